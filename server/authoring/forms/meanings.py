"""A form field for the ordered meanings of a lemma."""

from typing import Any, NamedTuple

from django import forms
from django.core.exceptions import ValidationError
from unfold.widgets import INPUT_CLASSES

from authoring.forms.fields import SingleLineField
from dictionary.models import PartOfSpeech

MAX_MEANING_LENGTH = 500


class MeaningRow(NamedTuple):
    # Identifies the meaning after it is reworded or moved. Empty in a new row.
    stored_text: str
    pos: str
    # Empty if the meaning is removed.
    text: str


class MeaningsWidget(forms.Widget):
    template_name = "authoring/widgets/meanings.html"

    def get_context(self, name: str, value: Any, attrs: dict[str, Any] | None) -> dict[str, Any]:
        return {
            "name": name,
            "rows": [*(value or []), MeaningRow("", PartOfSpeech.NOUN, "")],
            "pos_choices": PartOfSpeech.choices,
            "input_classes": " ".join(INPUT_CLASSES),
        }

    def value_from_datadict(self, data: Any, files: Any, name: str) -> list[MeaningRow]:
        columns = [data.getlist(f"{name}_{column}") for column in MeaningRow._fields]
        return [row for row in map(MeaningRow, *columns) if row.stored_text or row.text]


class MeaningsField(forms.Field):
    widget = MeaningsWidget
    pos_field = forms.ChoiceField(choices=PartOfSpeech.choices)
    text_field = SingleLineField(max_length=MAX_MEANING_LENGTH, required=False)

    def clean(self, value: list[MeaningRow]) -> list[MeaningRow]:
        rows = [
            row._replace(pos=self.pos_field.clean(row.pos), text=self.text_field.clean(row.text))
            for row in value
        ]
        texts = [row.text for row in rows if row.text]
        if not texts:
            raise ValidationError("Enter at least one meaning.", code="required")
        if len(set(texts)) < len(texts):
            raise ValidationError("Enter each meaning only once.", code="duplicate")
        return rows
