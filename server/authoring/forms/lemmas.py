from typing import Any

from django.core.exceptions import ValidationError
from django.utils.text import get_text_list
from unfold.widgets import UnfoldAdminTextInputWidget

from authoring.forms.fields import RomanisationField
from authoring.forms.meanings import MeaningRow, MeaningsField
from authoring.forms.revisions import RevisionCheckedForm
from catalog.models import Lesson
from dictionary.entries import get_own_senses
from dictionary.lemma_ids import build_lemma_id
from dictionary.models import MAX_HEADWORD_LENGTH, Lemma
from dictionary.normalisation import normalise_headword
from dictionary.script import is_thai_word

MAX_LISTED_LESSON_COUNT = 3


def validate_lemma(*, thai: str, romanisation: str, lemma_id: str = "") -> None:
    """`lemma_id` is empty for a new lemma."""
    if not is_thai_word(thai) or len(thai) > MAX_HEADWORD_LENGTH:
        raise ValidationError(
            f"A dictionary word needs Thai letters and at most {MAX_HEADWORD_LENGTH} characters.",
            code="invalid_headword",
        )
    # An ID outlives a change of pronunciation, so it can be taken when the pronunciation is not.
    homograph_id = build_lemma_id(thai, romanisation, is_homograph=True)
    for lemma in Lemma.objects.filter(thai=thai).exclude(id=lemma_id):
        if lemma.romanisation == romanisation or lemma.id == homograph_id:
            raise ValidationError(
                f"The dictionary already has {lemma}. Edit that entry instead.", code="duplicate"
            )


class LemmaForm(RevisionCheckedForm):
    romanisation = RomanisationField(help_text="Paiboon. The tone marks set the tones.")
    meaning_rows = MeaningsField(
        label="Meanings", help_text="The everyday meaning comes first. Clear one to remove it."
    )

    class Meta:
        model = Lemma
        fields = ["thai", "romanisation", "classifiers"]
        help_texts = {"classifiers": "Separate them with commas."}
        widgets = {"classifiers": UnfoldAdminTextInputWidget}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.id:
            self.initial["meaning_rows"] = [
                MeaningRow(stored_text=sense["meaning"], pos=sense["pos"], text=sense["meaning"])
                for sense in get_own_senses(self.instance)
            ]

    def clean_thai(self) -> str:
        return normalise_headword(self.cleaned_data["thai"])

    def clean_meaning_rows(self) -> list[MeaningRow]:
        rows: list[MeaningRow] = self.cleaned_data["meaning_rows"]
        stored_meanings = self.instance.meanings or []
        new_texts = {row.stored_text: row.text for row in rows if row.stored_text}
        if new_texts.keys() != set(stored_meanings):
            raise ValidationError(
                "The meanings were changed elsewhere. Open this entry again.", code="stale"
            )
        self.meanings_by_previous_index = [new_texts[meaning] for meaning in stored_meanings]
        for meaning_index, text in enumerate(self.meanings_by_previous_index):
            if not text:
                self.validate_meaning_is_unused(meaning_index)
        self.instance.meanings = [row.text for row in rows if row.text]
        self.instance.meaning_pos = [row.pos for row in rows if row.text]
        return rows

    def validate_meaning_is_unused(self, meaning_index: int) -> None:
        token = {"lemma_id": self.instance.id, "meaning_index": meaning_index}
        lessons = Lesson.objects.filter(lines__tokens__contains=[token]).distinct()
        if titles := [f"“{lesson}”" for lesson in lessons[:MAX_LISTED_LESSON_COUNT]]:
            raise ValidationError(
                f"“{self.instance.meanings[meaning_index]}” is used in "
                f"{get_text_list(titles, 'and')}. Reword it, or choose another meaning there.",
                code="meaning_in_use",
            )

    def clean(self) -> None:
        super().clean()
        if not self.errors:
            validate_lemma(
                thai=self.cleaned_data.get("thai", self.instance.thai),
                romanisation=self.cleaned_data["romanisation"],
                lemma_id=self.instance.id,
            )
