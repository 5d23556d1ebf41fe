"""The transcript editor's forms for the selected word."""

from functools import cached_property
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet
from django.http import QueryDict
from unfold.widgets import UnfoldAdminSelectWidget, UnfoldAdminTextInputWidget

from authoring.editing import word_services
from authoring.editing.lemma_services import create_lemma_for_word
from authoring.editing.line_services import split_line
from authoring.editing.readings import TokenReading
from authoring.forms.fields import RomanisationField, SingleLineField
from authoring.forms.lemmas import validate_lemma
from authoring.forms.lines import LineForm
from authoring.forms.meanings import MAX_MEANING_LENGTH
from catalog.models import TranscriptLine
from dictionary.lexicon import load_lexicon
from dictionary.models import Lemma, PartOfSpeech
from dictionary.normalisation import normalise_headword
from dictionary.suggestions import suggest_romanisation
from dictionary.tokens import Token


class WordForm(LineForm):
    def __init__(self, data: QueryDict | None, *, line: TranscriptLine, token_index: int) -> None:
        super().__init__(data, line=line)
        self.token_index = token_index
        self.token: Token = line.tokens[token_index]
        self.word = self.token["text"]

    def get_initial_for_field(self, field: forms.Field, field_name: str) -> Any:
        if field_name == "romanisation":
            return self.token.get("romanisation") or suggest_romanisation(self.word)
        return super().get_initial_for_field(field, field_name)


class SplitLineForm(WordForm):
    def save(self) -> str:
        split_line(reference=self.reference, token_index=self.token_index)
        return f"Split line {self.line_number}. Its English is on the first part."


class SplitWordForm(WordForm):
    offset = forms.IntegerField()

    def save(self) -> str:
        offset = self.cleaned_data["offset"]
        word_services.split_word(
            reference=self.reference, token_index=self.token_index, offset=offset
        )
        self.next_token_index = self.token_index
        return f"Split {self.word} into {self.word[:offset]} and {self.word[offset:]}."


class MergeWordsForm(WordForm):
    side = forms.ChoiceField(choices=[("previous", "previous"), ("next", "next")])

    def save(self) -> str:
        is_previous = self.cleaned_data["side"] == "previous"
        self.next_token_index = self.token_index - 1 if is_previous else self.token_index
        word_services.merge_words(reference=self.reference, token_index=self.next_token_index)
        return f"Merged two words in line {self.line_number}."


class ReadingForm(WordForm):
    is_lesson_wide = forms.BooleanField(required=False)

    def save_reading(self, reading: TokenReading, description: str) -> str:
        is_lesson_wide = self.cleaned_data["is_lesson_wide"]
        word_services.set_word_reading(
            reference=self.reference,
            token_index=self.token_index,
            reading=reading,
            is_lesson_wide=is_lesson_wide,
        )
        scope = "this lesson" if is_lesson_wide else f"line {self.line_number}"
        return f"{self.word} is {description} in {scope}."


class ChooseMeaningForm(ReadingForm):
    # `lemma ID|meaning`. An index would select another meaning after the lemma is reordered.
    choice = forms.CharField(error_messages={"required": "Choose a meaning."})

    @cached_property
    def lemmas(self) -> QuerySet[Lemma]:
        # The word can be a variant of a lemma's spelling, such as มากกก for มาก.
        spellings = [load_lexicon().find_lemma_id(self.word), self.token["lemma_id"]]
        return Lemma.objects.filter(thai__in=spellings).order_by("id")

    @transaction.atomic
    def save(self) -> str:
        for lemma in self.lemmas.select_for_update():
            for meaning_index, meaning in enumerate(lemma.meanings):
                if self.cleaned_data["choice"] == f"{lemma.id}|{meaning}":
                    reading = TokenReading(lemma_id=lemma.id, meaning_index=meaning_index)
                    return self.save_reading(reading, f"“{meaning}”")
        raise ValidationError("That meaning was changed elsewhere. Choose again.", code="stale")


class MarkNameForm(ReadingForm):
    romanisation = RomanisationField(
        required=False, help_text="If it is empty, learners see the name in Thai script only."
    )

    def save(self) -> str:
        reading = TokenReading(is_name=True, romanisation=self.cleaned_data["romanisation"])
        return self.save_reading(reading, "a name")


class AddLemmaForm(WordForm):
    romanisation = RomanisationField()
    meaning = SingleLineField(max_length=MAX_MEANING_LENGTH, widget=UnfoldAdminTextInputWidget)
    pos = forms.ChoiceField(
        label="Part of speech", choices=PartOfSpeech.choices, widget=UnfoldAdminSelectWidget
    )

    def save(self) -> str:
        lemma = Lemma(
            thai=normalise_headword(self.word),
            romanisation=self.cleaned_data["romanisation"],
            meanings=[self.cleaned_data["meaning"]],
            meaning_pos=[self.cleaned_data["pos"]],
        )
        validate_lemma(thai=lemma.thai, romanisation=lemma.romanisation)
        create_lemma_for_word(lemma=lemma, reference=self.reference, token_index=self.token_index)
        return f"Added {lemma.thai} to the dictionary and linked it wherever it was unknown."


WORD_FORMS: dict[str, type[WordForm]] = {
    "split_line": SplitLineForm,
    "split_word": SplitWordForm,
    "merge_words": MergeWordsForm,
    "choose_meaning": ChooseMeaningForm,
    "mark_name": MarkNameForm,
    "add_lemma": AddLemmaForm,
}
