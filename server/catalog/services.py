"""Writes that change what learners see."""

from collections.abc import Iterable
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import F

from catalog.models import Lesson, LessonStatus
from catalog.notifications import notify_catalog_changed


@transaction.atomic
def publish_lesson(*, lesson: Lesson) -> None:
    """Raises ValidationError if `lesson` has no video or no lines."""
    if not lesson.video_id:
        raise ValidationError("A lesson needs a video before it is published.", code="no_video")
    if not lesson.lines.exists():
        raise ValidationError("A lesson needs lines before it is published.", code="no_lines")
    lesson.status = LessonStatus.PUBLISHED
    lesson.save(update_fields=["status"])
    transaction.on_commit(notify_catalog_changed)


@transaction.atomic
def withdraw_lesson(*, lesson: Lesson) -> None:
    lesson.status = LessonStatus.DRAFT
    lesson.save(update_fields=["status"])
    transaction.on_commit(notify_catalog_changed)


@transaction.atomic
def record_lesson_changes(*, lesson_ids: Iterable[UUID]) -> None:
    """Increments `transcript_version`, by which the server and the app cache transcripts.

    Call it in the transaction that changes a lesson, its lines or their lemmas, and after any
    `Lesson.save()`: a loaded instance keeps the old version and would write it back.
    """
    lessons = Lesson.objects.filter(id__in=list(lesson_ids))
    lessons.update(transcript_version=F("transcript_version") + 1)
    if lessons.filter(status=LessonStatus.PUBLISHED).exists():
        transaction.on_commit(notify_catalog_changed)
