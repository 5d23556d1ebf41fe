from typing import TypedDict

from django.contrib.postgres.fields import ArrayField
from django.db import models

MAX_HEADWORD_LENGTH = 100


class Tone(models.TextChoices):
    MID = "mid"
    LOW = "low"
    FALLING = "falling"
    HIGH = "high"
    RISING = "rising"


class PartOfSpeech(models.TextChoices):
    NOUN = "noun"
    VERB = "verb"
    ADJECTIVE = "adjective"
    ADVERB = "adverb"
    PRONOUN = "pronoun"
    PARTICLE = "particle"
    CLASSIFIER = "classifier"
    PREPOSITION = "preposition"
    CONJUNCTION = "conjunction"
    NUMBER = "number"
    INTERJECTION = "interjection"
    DETERMINER = "determiner"
    PHRASE = "phrase"
    PROPER_NOUN = "proper noun", "Proper noun"
    PREFIX = "prefix"
    SUFFIX = "suffix"
    ABBREVIATION = "abbreviation"
    UNCLASSIFIED = "word"


class LemmaSource(models.TextChoices):
    CORE = "core", "Core dictionary"
    IMPORTED = "imported", "Imported"
    EDITOR = "editor", "Editor"


class Sense(TypedDict):
    pos: str
    meaning: str


class Lemma(models.Model):
    """One spelling with one pronunciation."""

    # Devices store the ID, so it is derived from the spelling and equal in every database.
    id = models.CharField(primary_key=True, max_length=255, editable=False)
    thai = models.CharField(max_length=MAX_HEADWORD_LENGTH, db_index=True)
    romanisation = models.CharField(max_length=200)
    tones = ArrayField(models.CharField(max_length=7, choices=Tone))
    meanings = ArrayField(models.TextField())
    meaning_pos = ArrayField(
        models.CharField(max_length=20, choices=PartOfSpeech),
        verbose_name="part of speech of each meaning",
    )
    classifiers = ArrayField(models.TextField(), default=list, blank=True)
    source = models.CharField(max_length=8, choices=LemmaSource)

    # Only a dictionary import writes these fields, on lemmas of every source.
    further_senses = models.JSONField(default=list, editable=False)  # A list of Sense.
    further_classifiers = ArrayField(models.TextField(), default=list, editable=False)
    is_in_wiktionary = models.BooleanField(default=False, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(meanings__len__gt=0, meanings__len=models.F("meaning_pos__len")),
                name="one_pos_per_meaning",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.thai} ({self.romanisation})"

    @property
    def pos(self) -> str:
        """The part of speech of the first meaning."""
        return self.meaning_pos[0]
