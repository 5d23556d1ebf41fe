from django.contrib import admin
from django.db.models import Prefetch, QuerySet
from django.http import HttpRequest
from django.template.loader import render_to_string
from unfold.admin import ModelAdmin

from catalog.models import Lesson, Series


@admin.register(Series)
class SeriesAdmin(ModelAdmin):
    actions = None
    list_display = ["title", "render_parts"]
    readonly_fields = ["render_parts"]
    search_fields = ["title"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Series]:
        parts = Prefetch("lessons", Lesson.objects.order_by("part"))
        return Series.objects.prefetch_related(parts).order_by("title")

    @admin.display(description="Parts")
    def render_parts(self, series: Series) -> str:
        context = {"lessons": series.lessons.all()}
        return render_to_string("authoring/partials/lesson_links.html", context)
