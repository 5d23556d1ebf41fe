import pytest
from django.core.management import call_command

from catalog.models import Lesson
from catalog.selectors import get_published_lessons
from catalog.services import withdraw_lesson
from development.management.commands.seed_database import Command


@pytest.fixture(autouse=True)
def _seed_database(db, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    call_command(Command())


def test_seed_publishes_twelve_lessons():
    assert get_published_lessons().count() == 12


def test_seed_creates_the_editor_login(client):
    assert client.login(username="editor", password="siang-editor")


def test_second_seed_changes_no_lesson_even_if_withdrawn():
    withdraw_lesson(lesson=Lesson.objects.first())
    expected_rows = list(Lesson.objects.order_by("id").values())

    call_command(Command())

    assert list(Lesson.objects.order_by("id").values()) == expected_rows
