"""Serialises the edits of a lesson and rejects those made on an outdated page."""

import hashlib
import json
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet

from catalog.models import Lesson, TranscriptLine
from catalog.services import record_lesson_changes


@dataclass(frozen=True)
class LineReference:
    """A line as an editor's page showed it."""

    lesson_id: UUID
    line_id: int
    revision: str


class StaleLineError(ValidationError):
    def __init__(self) -> None:
        super().__init__("This line was changed elsewhere.", code="stale_line")


def compute_revision(*values: object) -> str:
    return hashlib.sha256(json.dumps(values, sort_keys=True, default=str).encode()).hexdigest()[:16]


def get_line_revision(line: TranscriptLine) -> str:
    return compute_revision(line.start_ms, line.end_ms, line.thai, line.english, line.tokens)


def lock_lessons(lessons: QuerySet[Lesson]) -> list[Lesson]:
    # A fixed order prevents deadlocks between transactions that lock several lessons.
    return list(lessons.order_by("id").select_for_update())


@contextmanager
def edit_lesson(lesson_id: UUID) -> Iterator[Lesson]:
    """Yields the locked lesson in a transaction that also raises its `transcript_version`."""
    with transaction.atomic():
        yield Lesson.objects.select_for_update().get(id=lesson_id)
        record_lesson_changes(lesson_ids=[lesson_id])


@contextmanager
def edit_line(reference: LineReference) -> Iterator[TranscriptLine]:
    """Like `edit_lesson`. Raises StaleLineError if the line no longer matches `reference`."""
    with edit_lesson(reference.lesson_id) as lesson:
        line = lesson.lines.filter(id=reference.line_id).first()
        if line is None or get_line_revision(line) != reference.revision:
            raise StaleLineError
        yield line
