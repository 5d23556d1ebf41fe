import gzip
from unittest.mock import Mock

import pytest

from catalog.response_cache import get_or_render_body
from catalog.services import record_lesson_changes
from catalog.tests.factories import PublishedLessonFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def lesson():
    return PublishedLessonFactory()


@pytest.fixture(params=["/lessons", "/lessons/{id}/transcript"])
def path(request, lesson):
    return request.param.format(id=lesson.id)


def test_gzip_body_equals_the_plain_body(client, path):
    response = client.get(path, headers={"Accept-Encoding": "gzip, deflate"})

    assert response["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.content) == client.get(path).content


def test_matching_etag_gives_304(client, path):
    etag = client.get(path)["ETag"]

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 304


def test_etag_stops_matching_after_a_change(client, lesson, path):
    etag = client.get(path)["ETag"]

    record_lesson_changes(lesson_ids=[lesson.id])

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 200


def test_http_caches_must_revalidate(client, path):
    assert client.get(path)["Cache-Control"] == "no-cache"


def test_data_that_changed_while_loading_is_not_cached_under_the_old_key():
    get_or_render_body(Mock(side_effect=["old-key", "new-key"]), lambda: "new data")

    body = get_or_render_body(lambda: "old-key", lambda: "old data")

    assert gzip.decompress(body.gzip_content) == b'"old data"'
