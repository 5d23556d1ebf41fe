import pytest

from catalog.models import Lesson
from catalog.tests.factories import LessonFactory, PublishedLessonFactory, SeriesFactory

pytestmark = pytest.mark.django_db


def get_field_values(client, field_name):
    return [lesson[field_name] for lesson in client.get("/lessons").json()]


def test_lesson_has_the_documented_fields(client):
    PublishedLessonFactory(id="00000000-0000-4000-8000-000000000001", cover_word="กาแฟ")

    assert client.get("/lessons").json() == [
        {
            "id": "00000000-0000-4000-8000-000000000001",
            "videoId": "testvideo01",
            "title": "Ordering coffee",
            "topic": "Café",
            "level": "beginner",
            "seriesId": None,
            "part": None,
            "partCount": None,
            "durationSec": 60,
            "isPreview": False,
            "transcriptVersion": 1,
            "coverUrl": None,
            "coverWord": "กาแฟ",
            "creatorName": "",
            "creatorUrl": "",
        }
    ]


@pytest.mark.parametrize("status", ["draft", "in_review"])
def test_unpublished_lesson_is_not_listed(client, status):
    LessonFactory(status=status)

    assert client.get("/lessons").json() == []


def test_part_count_is_the_highest_published_part(client):
    series = SeriesFactory()
    for part, status in enumerate(["published", "draft", "published", "draft"], start=1):
        LessonFactory(series=series, part=part, status=status)

    assert get_field_values(client, "partCount") == [3, 3]


def test_parts_of_a_series_are_adjacent_and_ordered(client):
    series = SeriesFactory()
    PublishedLessonFactory(title="Part 2", series=series, part=2)
    PublishedLessonFactory(title="Standalone")
    PublishedLessonFactory(title="Part 1", series=series, part=1)

    assert get_field_values(client, "title") == ["Part 1", "Part 2", "Standalone"]


def test_cover_url_has_the_origin_of_each_request(client, settings):
    settings.ALLOWED_HOSTS = ["testserver", "other.example"]
    PublishedLessonFactory(cover="covers/cafe.jpg")
    client.get("/lessons", headers={"Host": "other.example"})

    assert get_field_values(client, "coverUrl") == ["http://testserver/media/covers/cafe.jpg"]


def test_changed_title_replaces_the_cached_list(client):
    PublishedLessonFactory()
    client.get("/lessons")

    Lesson.objects.update(title="Ordering tea")

    assert get_field_values(client, "title") == ["Ordering tea"]


def test_revoked_token_does_not_block_the_catalog(client):
    assert client.get("/lessons", headers={"Authorization": "Bearer revoked"}).status_code == 200


@pytest.mark.parametrize("lesson_count", [1, 20])
def test_query_count_is_constant(client, django_assert_num_queries, lesson_count):
    for _ in range(lesson_count):
        PublishedLessonFactory(series=SeriesFactory(), part=1)

    with django_assert_num_queries(3):
        client.get("/lessons")
