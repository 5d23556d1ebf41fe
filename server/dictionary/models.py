from django.contrib.postgres.fields import ArrayField
from django.db import models


class Tone(models.TextChoices):
    MID = "mid"
    LOW = "low"
    FALLING = "falling"
    HIGH = "high"
    RISING = "rising"


class LemmaSource(models.TextChoices):
    CORE = "core", "Core dictionary"
    IMPORTED = "imported", "Imported"
    EDITOR = "editor", "Editor"


class Lemma(models.Model):
    """One spelling with one pronunciation."""

    # Devices store the ID, so it is derived from the spelling and equal in every database.
    id = models.CharField(primary_key=True, max_length=255, editable=False)
    thai = models.CharField(max_length=100, db_index=True)
    romanisation = models.CharField(max_length=200)
    tones = ArrayField(models.CharField(max_length=7, choices=Tone))
    pos = models.CharField("part of speech", max_length=40)
    meanings = ArrayField(models.TextField())
    classifiers = ArrayField(models.TextField(), default=list, blank=True)
    source = models.CharField(max_length=8, choices=LemmaSource)

    def __str__(self) -> str:
        return f"{self.thai} ({self.romanisation})"
