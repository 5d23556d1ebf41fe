import re
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from unfold.widgets import UnfoldAdminFileFieldWidget, UnfoldAdminTextInputWidget

from authoring.subtitles.cues import format_timestamp
from authoring.subtitles.reading import MAX_FILE_BYTES, SubtitleFile
from dictionary.normalisation import normalise_thai
from dictionary.paiboon import TONE_MARKS, RomanisationError, normalise_romanisation

MAX_ROMANISATION_LENGTH = 150
TIMESTAMP_PATTERN = re.compile(r"(?P<units>\d{1,5}(?::[0-5]\d){0,2})(?:[.,](?P<fraction>\d{1,3}))?")


class SingleLineField(forms.CharField):
    """Replaces each run of whitespace, line breaks included, with one space."""

    def to_python(self, value: Any) -> str:
        return " ".join((super().to_python(value) or "").split())


class ThaiLineField(SingleLineField):
    def to_python(self, value: Any) -> str:
        return super().to_python(normalise_thai(value or ""))


class TimestampField(forms.Field):
    """Cleans `h:mm:ss.mmm`, `m:ss.mmm` or seconds to milliseconds."""

    widget = UnfoldAdminTextInputWidget

    def prepare_value(self, value: Any) -> Any:
        return format_timestamp(value) if isinstance(value, int) else value

    def to_python(self, value: Any) -> int:
        match = TIMESTAMP_PATTERN.fullmatch((value or "").strip())
        if not match:
            raise ValidationError("Enter a time such as 1:05.250.", code="invalid")
        units = reversed(match["units"].split(":"))
        seconds: int = sum(int(unit) * 60**power for power, unit in enumerate(units))
        return seconds * 1000 + int((match["fraction"] or "").ljust(3, "0"))


class RomanisationWidget(UnfoldAdminTextInputWidget):
    """A text input with buttons for the Paiboon letters and tone marks that keyboards lack."""

    template_name = "authoring/widgets/romanisation.html"

    def get_context(self, name: str, value: Any, attrs: dict[str, Any] | None) -> dict[str, Any]:
        return super().get_context(name, value, attrs) | {"tone_marks": TONE_MARKS}


class RomanisationField(forms.CharField):
    widget = RomanisationWidget(
        attrs={"class": "romanisation", "autocomplete": "off", "spellcheck": "false"}
    )

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(label="Pronunciation", max_length=MAX_ROMANISATION_LENGTH, **kwargs)

    def to_python(self, value: Any) -> str:
        text = super().to_python(value)
        try:
            return normalise_romanisation(text) if text else ""
        except RomanisationError as error:
            raise ValidationError(str(error), code="invalid") from error


class SubtitleFileField(forms.FileField):
    widget = UnfoldAdminFileFieldWidget

    def clean(self, data: Any, initial: Any = None) -> SubtitleFile | None:
        upload = super().clean(data, initial)
        # One byte over the limit is enough for the reader to reject the file.
        return SubtitleFile(upload.name, upload.read(MAX_FILE_BYTES + 1)) if upload else None
