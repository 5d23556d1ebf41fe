from django.db import models

from catalog.models import Lesson


class ImportedTranscript(models.Model):
    """A lesson's lines as last imported. Any difference from them is an editor's correction."""

    lesson = models.OneToOneField(
        Lesson, primary_key=True, on_delete=models.CASCADE, related_name="imported_transcript"
    )
    # A list of authoring.importing.snapshots.LineSnapshot.
    lines = models.JSONField()

    def __str__(self) -> str:
        return f"Imported transcript of {self.lesson}"
