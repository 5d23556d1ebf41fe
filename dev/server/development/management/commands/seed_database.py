from typing import Any

from django.contrib.auth import get_user_model
from django.core.management import call_command
from django.core.management.base import BaseCommand

from authoring.starter import get_starter_lesson_id, list_starter_directories
from catalog.models import Lesson
from catalog.services import publish_lesson

EDITOR_USERNAME = "editor"
EDITOR_PASSWORD = "siang-editor"
YOUTUBE_ID_LENGTH = 11


class Command(BaseCommand):
    help = "Publishes the starter lessons with sample videos and creates the editor's test login."

    def handle(self, *args: Any, **options: Any) -> None:
        call_command("load_starter_content")
        publish_starter_lessons()
        create_editor_if_missing()


def publish_starter_lessons() -> None:
    """Skips a lesson that has a video, so one that the editor withdrew stays withdrawn."""
    for slug in list_starter_directories():
        lesson = Lesson.objects.get(id=get_starter_lesson_id(slug))
        if not lesson.video_id:
            lesson.video_id = build_sample_video_id(slug)
            lesson.save(update_fields=["video_id"])
            publish_lesson(lesson=lesson)


def build_sample_video_id(slug: str) -> str:
    """Returns an ID for the fake player whose length no YouTube ID has."""
    video_id = f"sample-{slug}"
    return f"{video_id}-video" if len(video_id) == YOUTUBE_ID_LENGTH else video_id


def create_editor_if_missing() -> None:
    user_model = get_user_model()
    if not user_model.objects.filter(username=EDITOR_USERNAME).exists():
        user_model.objects.create_superuser(EDITOR_USERNAME, password=EDITOR_PASSWORD)
