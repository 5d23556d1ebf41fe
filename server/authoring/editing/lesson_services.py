"""Edits of a lesson's details and review state."""

from collections.abc import Collection

from django.core.exceptions import ValidationError
from django.db import transaction

from authoring.editing.locking import edit_lesson
from catalog.models import Lesson, LessonStatus, VideoStatus
from catalog.services import withdraw_lesson


def update_lesson_details(*, lesson: Lesson, changed_fields: Collection[str]) -> None:
    """Stores only `changed_fields`, so a concurrent change of status or version is not undone."""
    if not changed_fields:
        return
    update_fields = set(changed_fields)
    if "video_id" in changed_fields:
        lesson.video_status = VideoStatus.UNCHECKED
        update_fields.add("video_status")
    with edit_lesson(lesson.id):
        lesson.save(update_fields=update_fields)


def request_review(*, lesson: Lesson) -> None:
    drafts = Lesson.objects.filter(id=lesson.id, status=LessonStatus.DRAFT)
    if not drafts.update(status=LessonStatus.IN_REVIEW):
        raise ValidationError("Only a draft can be sent to review.", code="not_draft")


@transaction.atomic
def delete_lesson(*, lesson: Lesson) -> None:
    if lesson.status == LessonStatus.PUBLISHED:
        withdraw_lesson(lesson=lesson)
    lesson.delete()
