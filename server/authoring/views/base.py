from collections.abc import Iterable
from functools import cached_property
from typing import Any

from django.contrib import admin, messages
from django.contrib.auth.mixins import PermissionRequiredMixin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.views import View

from catalog.models import Lesson


def add_warnings(request: HttpRequest, warnings: Iterable[str]) -> None:
    for warning in warnings:
        messages.warning(request, warning)


def redirect_to_transcript(lesson: Lesson) -> HttpResponse:
    return redirect("admin:catalog_lesson_transcript", lesson.id)


class LessonView(PermissionRequiredMixin, View):
    """An admin page of the lesson in the URL's `lesson_id`."""

    permission_required = "catalog.change_lesson"

    @cached_property
    def lesson(self) -> Lesson:
        return get_object_or_404(Lesson, id=self.kwargs["lesson_id"])

    def render_page(self, template_name: str, context: dict[str, Any]) -> HttpResponse:
        admin_context = admin.site.each_context(self.request) | {
            "title": self.lesson.title,
            "opts": Lesson._meta,
            "original": self.lesson,
        }
        return render(self.request, template_name, admin_context | context)

    def report_change(self, message: str) -> None:
        """Shows `message` to the editor and adds it to the lesson's history."""
        messages.success(self.request, message)
        admin.site.get_model_admin(Lesson).log_change(self.request, self.lesson, message)
