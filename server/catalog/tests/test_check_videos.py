from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import unquote

import pytest

from catalog.models import Lesson
from catalog.tasks import check_videos
from catalog.tests.factories import LessonFactory, PublishedLessonFactory

pytestmark = pytest.mark.django_db


class FakeOEmbedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_paths.append(unquote(self.path))
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(b"A plain text body")


@pytest.fixture
def oembed_server(settings):
    with HTTPServer(("127.0.0.1", 0), FakeOEmbedHandler) as server:
        server.status_code = 200
        server.request_paths = []
        settings.YOUTUBE_OEMBED_URL = f"http://127.0.0.1:{server.server_port}/oembed"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.mark.parametrize(
    ("status_code", "expected_video_status"),
    [(200, "available"), (400, "removed"), (404, "removed"), (401, "blocked"), (403, "blocked")],
)
def test_reply_sets_the_video_status(oembed_server, status_code, expected_video_status):
    LessonFactory()
    oembed_server.status_code = status_code

    check_videos()

    assert Lesson.objects.get().video_status == expected_video_status


@pytest.mark.parametrize("status_code", [302, 429, 500, 503])
def test_inconclusive_reply_flags_nothing(oembed_server, status_code):
    LessonFactory(video_status="available")
    oembed_server.status_code = status_code

    check_videos()

    assert Lesson.objects.get().video_status == "available"


def test_timeout_flags_nothing(monkeypatch, settings, unresponsive_port):
    monkeypatch.setattr("catalog.tasks.OEMBED_TIMEOUT_SEC", 0.05)
    settings.YOUTUBE_OEMBED_URL = f"http://127.0.0.1:{unresponsive_port}/oembed"
    LessonFactory(video_status="available")

    check_videos()

    assert Lesson.objects.get().video_status == "available"


def test_lesson_with_a_removed_video_stays_published(oembed_server):
    PublishedLessonFactory()
    oembed_server.status_code = 404

    check_videos()

    assert Lesson.objects.get().status == "published"


def test_shared_video_is_requested_once(oembed_server):
    LessonFactory.create_batch(2, video_id="testvideo01")

    check_videos()

    assert oembed_server.request_paths == [
        "/oembed?url=https://www.youtube.com/watch?v=testvideo01&format=json"
    ]


def test_lesson_without_a_video_is_skipped(oembed_server):
    LessonFactory(video_id="")

    check_videos()

    assert oembed_server.request_paths == []
