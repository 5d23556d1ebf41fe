"""The transcript editor's forms for whole lines."""

from decimal import Decimal
from typing import Any

from django import forms
from django.http import QueryDict
from unfold.widgets import UnfoldAdminDecimalFieldWidget, UnfoldAdminTextareaWidget

from authoring.editing import line_services
from authoring.editing.locking import LineReference, StaleLineError, get_line_revision
from authoring.forms.fields import SingleLineField, ThaiLineField, TimestampField
from authoring.subtitles.limits import MAX_CUE_LENGTH
from catalog.models import Lesson, TranscriptLine


class OperationForm(forms.Form):
    """One operation of the transcript editor."""

    # The token of the selected line whose panel is open after `save`.
    next_token_index: int | None = None

    def __init__(self, data: QueryDict | None) -> None:
        # Several of these forms share a page and some field names.
        super().__init__(data, auto_id=f"{type(self).__name__}-%s")

    def save(self) -> str:
        """Runs the operation and returns a message for the editor. Raises ValidationError."""
        raise NotImplementedError


class ShiftTimingsForm(OperationForm):
    seconds = forms.DecimalField(
        max_digits=8,
        decimal_places=3,
        help_text="Negative if the lines appear too late.",
        widget=UnfoldAdminDecimalFieldWidget,
    )

    def __init__(self, data: QueryDict | None, *, lesson: Lesson) -> None:
        super().__init__(data)
        self.lesson = lesson

    def save(self) -> str:
        seconds: Decimal = self.cleaned_data["seconds"]
        line_services.shift_timings(lesson_id=self.lesson.id, offset_ms=int(seconds * 1000))
        return f"Shifted all lines by {seconds:+} s."


class LineForm(OperationForm):
    revision = forms.CharField(widget=forms.HiddenInput)

    def __init__(self, data: QueryDict | None, *, line: TranscriptLine) -> None:
        super().__init__(data)
        self.line = line
        self.line_number = line.index + 1
        self.initial["revision"] = get_line_revision(line)

    @property
    def reference(self) -> LineReference:
        return LineReference(self.line.lesson_id, self.line.id, self.cleaned_data["revision"])

    def clean(self) -> None:
        if "revision" in self.changed_data:
            raise StaleLineError


class UpdateLineForm(LineForm):
    thai = ThaiLineField(
        max_length=MAX_CUE_LENGTH,
        widget=UnfoldAdminTextareaWidget(attrs={"rows": 2, "lang": "th"}),
    )
    english = SingleLineField(
        max_length=MAX_CUE_LENGTH,
        required=False,
        widget=UnfoldAdminTextareaWidget(attrs={"rows": 2}),
    )
    start_ms = TimestampField(label="Start")
    end_ms = TimestampField(label="End")

    def __init__(self, data: QueryDict | None, **kwargs: Any) -> None:
        super().__init__(data, **kwargs)
        self.initial.update(forms.model_to_dict(self.line, fields=list(self.fields)))
        self.fields["thai" if self.line.english else "english"].widget.attrs["autofocus"] = True

    def save(self) -> str:
        line_services.update_line(
            reference=self.reference,
            thai=self.cleaned_data["thai"],
            english=self.cleaned_data["english"],
            start_ms=self.cleaned_data["start_ms"],
            end_ms=self.cleaned_data["end_ms"],
        )
        return f"Saved line {self.line_number}."


class MergeLinesForm(LineForm):
    next_line_id = forms.IntegerField()

    def save(self) -> str:
        line_services.merge_with_next_line(
            reference=self.reference, next_line_id=self.cleaned_data["next_line_id"]
        )
        return f"Merged lines {self.line_number} and {self.line_number + 1}."


class DeleteLineForm(LineForm):
    def save(self) -> str:
        line_services.delete_line(reference=self.reference)
        return f"Deleted line {self.line_number}: {self.line.thai}"


LINE_FORMS: dict[str, type[LineForm]] = {
    "update_line": UpdateLineForm,
    "merge_lines": MergeLinesForm,
    "delete_line": DeleteLineForm,
}
