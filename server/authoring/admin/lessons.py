from typing import Any

from django.contrib import admin, messages
from django.http import HttpRequest, HttpResponse
from django.template.defaultfilters import pluralize
from django.template.loader import render_to_string
from django.urls import URLPattern, path
from django.utils.html import format_html

from authoring.admin.base import RevisionCheckedAdmin
from authoring.admin.lesson_list import LessonChangeList, ProblemFilter
from authoring.editing.lesson_services import delete_lesson, update_lesson_details
from authoring.forms.lessons import LessonCreationForm, LessonDetailsForm
from authoring.importing.services import create_lesson_from_transcript
from authoring.templatetags.authoring import render_problem_badges
from authoring.views.base import add_warnings, redirect_to_transcript
from authoring.views.reimport import ReimportView
from authoring.views.status import StatusView
from authoring.views.transcript import TranscriptView
from catalog.models import Lesson

LESSON_VIEWS = {"transcript": TranscriptView, "reimport": ReimportView, "status": StatusView}

CATALOG_FIELDSETS = [
    ("In the catalog", {"fields": ["title", "topic", "level", "series", "part", "is_preview"]}),
    ("Creator credit", {"fields": ["creator_name", "creator_url"]}),
    ("Cover", {"fields": ["cover", "cover_word"]}),
]


@admin.register(Lesson)
class LessonAdmin(RevisionCheckedAdmin):
    # The bulk deletion would bypass `delete_model`, so apps would not be notified.
    actions = None
    list_display = ["render_summary", "render_status", "render_problems", "render_access"]
    list_filter = ["status", ProblemFilter, "level", "video_status", "is_preview", "series"]
    list_per_page = 50
    ordering = ["-created_at"]
    search_fields = ["title", "topic", "video_id", "creator_name", "series__title"]
    search_help_text = "Title, topic, series, creator or video ID"
    show_facets = admin.ShowFacets.NEVER

    change_form_template = "authoring/lesson_form.html"
    object_history_template = "authoring/lesson_history.html"

    def get_urls(self) -> list[URLPattern]:
        lesson_urls = [
            path(
                f"<uuid:lesson_id>/{name}/",
                self.admin_site.admin_view(view.as_view()),
                name=f"catalog_lesson_{name}",
            )
            for name, view in LESSON_VIEWS.items()
        ]
        return lesson_urls + super().get_urls()

    def get_changelist(self, request: HttpRequest, **kwargs: Any) -> Any:
        return LessonChangeList

    def get_fieldsets(self, request: HttpRequest, obj: Any = None) -> list[Any]:
        source_fields = ["duration_sec"] if obj else ["thai_file", "english_file"]
        return [("Video", {"fields": ["video_id", *source_fields]}), *CATALOG_FIELDSETS]

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any
    ) -> Any:
        form = LessonDetailsForm if obj else LessonCreationForm
        return super().get_form(request, obj, change, form=form, **kwargs)

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        if change:
            update_lesson_details(lesson=obj, changed_fields=form.changed_data)
            return
        result = create_lesson_from_transcript(lesson=obj, transcript=form.transcript)
        add_warnings(request, result.warnings)

    def response_add(
        self, request: HttpRequest, obj: Any, post_url_continue: str | None = None
    ) -> HttpResponse:
        line_count = obj.lines.count()
        messages.success(request, f"Created a draft of {line_count:,} line{pluralize(line_count)}.")
        return redirect_to_transcript(obj)

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> Any:
        """Counts a lesson's lines instead of listing each."""
        _, counts, permissions, protected = super().get_deleted_objects(objs, request)
        return [f"Lesson: {lesson}" for lesson in objs], counts, permissions, protected

    def delete_model(self, request: HttpRequest, obj: Lesson) -> None:
        delete_lesson(lesson=obj)

    @admin.display(description="Lesson", ordering="title")
    def render_summary(self, lesson: Lesson) -> str:
        return render_to_string("authoring/partials/lesson_summary.html", {"lesson": lesson})

    @admin.display(description="Status", ordering="status")
    def render_status(self, lesson: Lesson) -> str:
        return render_to_string("authoring/partials/status_badges.html", {"lesson": lesson})

    @admin.display(description="Needs attention")
    def render_problems(self, lesson: Any) -> str:
        badges = render_problem_badges(lesson.problem_counts)
        return format_html('<span class="row hint">{}</span>', badges or "Nothing")

    @admin.display(description="Access", ordering="is_preview")
    def render_access(self, lesson: Lesson) -> str:
        return "Free" if lesson.is_preview else "Plus"
