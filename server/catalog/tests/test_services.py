import pytest
from django.core.exceptions import ValidationError

from catalog.models import Lesson
from catalog.services import publish_lesson, record_lesson_changes, withdraw_lesson
from catalog.tests.factories import LessonFactory, PublishedLessonFactory, TranscriptLineFactory

pytestmark = pytest.mark.django_db


def test_lesson_with_a_video_and_lines_is_published():
    publish_lesson(lesson=TranscriptLineFactory().lesson)

    assert Lesson.objects.get().status == "published"


def test_lesson_without_a_video_is_not_published():
    with pytest.raises(ValidationError, match="needs a video"):
        publish_lesson(lesson=TranscriptLineFactory(lesson__video_id="").lesson)


def test_lesson_without_lines_is_not_published():
    with pytest.raises(ValidationError, match="needs lines"):
        publish_lesson(lesson=LessonFactory())


def test_withdrawn_lesson_is_a_draft():
    withdraw_lesson(lesson=PublishedLessonFactory())

    assert Lesson.objects.get().status == "draft"


def test_recording_changes_increments_only_the_given_lessons():
    changed_lesson = LessonFactory(title="Changed")
    LessonFactory(title="Unchanged")

    record_lesson_changes(lesson_ids=[changed_lesson.id])

    versions = dict(Lesson.objects.values_list("title", "transcript_version"))
    assert versions == {"Changed": 2, "Unchanged": 1}
