from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.loader import render_to_string
from django.utils.html import format_html
from django.utils.text import Truncator

from authoring.admin.base import RevisionCheckedAdmin
from authoring.editing.lemma_search import search_lemmas
from authoring.editing.lemma_services import create_lemma, update_lemma
from authoring.forms.lemmas import LemmaForm
from authoring.templatetags.authoring import colour_tones
from authoring.views.base import add_warnings
from catalog.selectors import get_lessons_using_lemma
from dictionary.models import Lemma

MAX_SUMMARY_LENGTH = 80
MAX_LESSON_LINK_COUNT = 20
SUMMARY_FIELDS = ["list_further_senses", "source", "render_lessons"]


@admin.register(Lemma)
class LemmaAdmin(RevisionCheckedAdmin):
    form = LemmaForm
    actions = None
    list_display = ["render_thai", "render_pronunciation", "summarise_meanings", "source"]
    list_filter = ["source"]
    list_per_page = 50
    ordering = ["id"]
    sortable_by = []
    search_fields = ["thai"]
    search_help_text = "Thai, romanisation or English"
    show_full_result_count = False

    class Media:
        js = ["authoring/widgets.js"]

    def get_fields(self, request: HttpRequest, obj: Lemma | None = None) -> list[Any]:
        if obj is None:
            return ["thai", "romanisation", "meaning_rows", "classifiers"]
        meanings_field = "meaning_rows" if self.has_change_permission(request) else "meanings"
        return ["render_thai", "romanisation", meanings_field, "classifiers", *SUMMARY_FIELDS]

    def get_readonly_fields(self, request: HttpRequest, obj: Lemma | None = None) -> list[str]:
        # Devices store the ID, which is derived from the spelling, so the spelling is fixed.
        return ["render_thai", *SUMMARY_FIELDS] if obj else []

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Lemma], search_term: str
    ) -> tuple[QuerySet[Lemma], bool]:
        query = search_term.strip()
        return (search_lemmas(queryset, query) if query else queryset), False

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        if not change:
            create_lemma(lemma=obj)
        elif form.has_changed():
            meanings = form.meanings_by_previous_index
            add_warnings(request, update_lemma(lemma=obj, meanings_by_previous_index=meanings))

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> Any:
        """Protects a lemma that lessons use, and a spelling's default while it has homographs."""
        deleted, counts, permissions, protected = super().get_deleted_objects(objs, request)
        for lemma in objs:
            homographs = Lemma.objects.filter(thai=lemma.id).exclude(id=lemma.id)
            protected += [f"Lesson: {lesson}" for lesson in get_lessons_using_lemma(lemma.id)]
            protected += [f"Homograph: {homograph}" for homograph in homographs]
        return deleted, counts, permissions, protected

    @admin.display(description="Thai")
    def render_thai(self, lemma: Lemma) -> str:
        return format_html('<span class="headword" lang="th">{}</span>', lemma.thai)

    @admin.display(description="Pronunciation")
    def render_pronunciation(self, lemma: Lemma) -> str:
        return format_html('<span class="romanisation">{}</span>', colour_tones(lemma.romanisation))

    @admin.display(description="Meanings")
    def summarise_meanings(self, lemma: Lemma) -> str:
        return Truncator("; ".join(lemma.meanings)).chars(MAX_SUMMARY_LENGTH)

    @admin.display(description="More definitions")
    def list_further_senses(self, lemma: Lemma) -> str:
        return "; ".join(sense["meaning"] for sense in lemma.further_senses) or "None imported"

    @admin.display(description="Used in")
    def render_lessons(self, lemma: Lemma) -> str:
        lessons = list(get_lessons_using_lemma(lemma.id).only("title"))
        context = {
            "lessons": lessons[:MAX_LESSON_LINK_COUNT],
            "omitted_count": len(lessons[MAX_LESSON_LINK_COUNT:]),
        }
        return render_to_string("authoring/partials/lesson_links.html", context)
