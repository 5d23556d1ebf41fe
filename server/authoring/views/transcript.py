"""The transcript editor. The query string holds its state: `problem`, `page`, `line`, `word`."""

from collections.abc import Callable
from functools import cached_property, partial
from http import HTTPStatus
from typing import Any

from django.core.exceptions import NON_FIELD_ERRORS, ValidationError
from django.http import HttpRequest, HttpResponse, QueryDict
from django.shortcuts import redirect
from django.utils.http import urlencode

from authoring.forms.lines import LINE_FORMS, OperationForm, ShiftTimingsForm
from authoring.forms.words import WORD_FORMS
from authoring.importing.video_links import VIDEO_ID_PATTERN
from authoring.views.base import LessonView
from authoring.views.transcript_context import build_list_context, build_word_context
from catalog.models import TranscriptLine

FormFactory = Callable[[QueryDict | None], OperationForm]


class TranscriptView(LessonView):
    def get_permission_required(self) -> list[str]:
        if self.request.method != "POST":
            return ["catalog.view_lesson"]
        if self.request.POST.get("operation") == "add_lemma":
            return ["catalog.change_lesson", "dictionary.add_lemma"]
        return ["catalog.change_lesson"]

    @cached_property
    def lines(self) -> list[TranscriptLine]:
        return list(self.lesson.lines.all())

    @cached_property
    def selected_line(self) -> TranscriptLine | None:
        line_id = self.request.GET.get("line")
        return next((line for line in self.lines if str(line.id) == line_id), None)

    @cached_property
    def token_index(self) -> int | None:
        token_count = len(self.selected_line.tokens) if self.selected_line else 0
        parameter = self.request.GET.get("word")
        return next((index for index in range(token_count) if str(index) == parameter), None)

    def get(self, request: HttpRequest, **kwargs: Any) -> HttpResponse:
        return self.render_editor(bound_forms={})

    def post(self, request: HttpRequest, **kwargs: Any) -> HttpResponse:
        operation = request.POST.get("operation", "")
        create_form = self.get_form_factories().get(operation)
        if create_form is None:
            # The selected line or word no longer exists.
            return HttpResponse(status=HTTPStatus.CONFLICT)
        form = create_form(request.POST)
        if form.is_valid():
            try:
                self.report_change(form.save())
                return redirect(self.build_next_url(form.next_token_index))
            except ValidationError as error:
                form.add_error(None, error)
        if form.has_error(NON_FIELD_ERRORS, "stale_line"):
            return HttpResponse(status=HTTPStatus.CONFLICT)
        return self.render_editor(bound_forms={operation: form})

    def get_form_factories(self) -> dict[str, FormFactory]:
        """Returns the operations that apply to the selection, by name."""
        factories: dict[str, FormFactory] = {
            "shift_timings": partial(ShiftTimingsForm, lesson=self.lesson)
        }
        line, token_index = self.selected_line, self.token_index
        if line and token_index is not None:
            for operation, word_form in WORD_FORMS.items():
                factories[operation] = partial(word_form, line=line, token_index=token_index)
        elif line:
            for operation, line_form in LINE_FORMS.items():
                factories[operation] = partial(line_form, line=line)
        return factories

    def build_list_query(self) -> str:
        """Returns the query string of the current page without a selection."""
        parameters = self.request.GET
        return "?" + urlencode({name: parameters.get(name, "") for name in ("problem", "page")})

    def build_next_url(self, token_index: int | None) -> str:
        url = self.request.path + self.build_list_query()
        if self.selected_line and token_index is not None:
            return f"{url}&line={self.selected_line.id}&word={token_index}"
        return url

    def render_editor(self, bound_forms: dict[str, OperationForm]) -> HttpResponse:
        line = self.selected_line
        forms = {name: create_form(None) for name, create_form in self.get_form_factories().items()}
        context = build_list_context(self.lines, self.request.GET, line) | {
            "forms": forms | bound_forms,
            "list_query": self.build_list_query(),
            "has_preview": VIDEO_ID_PATTERN.fullmatch(self.lesson.video_id) is not None,
            "selected_line": line,
            "token_index": self.token_index,
        }
        if line and self.token_index is not None:
            context |= build_word_context(self.lines, line, self.token_index)
            context["open_section"] = next(iter(bound_forms), context["open_section"])
        elif line:
            context["next_line"] = self.lesson.lines.filter(index=line.index + 1).first()
        return self.render_page("authoring/transcript/page.html", context)
