"""Adds each lesson's problem counts to the admin's list."""

from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse
from unfold.views import ChangeList

from authoring.editing.problems import Problem, count_lesson_problems
from catalog.models import Lesson

ANY_PROBLEM = "any"


class ProblemFilter(admin.SimpleListFilter):
    title = "what needs attention"
    parameter_name = "problem"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, Any]]:
        return [(ANY_PROBLEM, "Anything"), *Problem.choices]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Lesson]) -> QuerySet[Lesson]:
        if self.value() is None:
            return queryset
        lesson_ids = [
            lesson_id
            for lesson_id, counts in count_lesson_problems(queryset).items()
            if self.value() in counts or (self.value() == ANY_PROBLEM and counts)
        ]
        return queryset.filter(id__in=lesson_ids)


class LessonChangeList(ChangeList):
    def get_results(self, request: HttpRequest) -> None:
        super().get_results(request)
        problem_counts = count_lesson_problems(self.result_list)
        for lesson in self.result_list:
            lesson.problem_counts = problem_counts[lesson.id]

    def url_for_result(self, result: Any) -> str:
        return reverse("admin:catalog_lesson_transcript", args=[result.id])
