import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import transaction

from catalog.models import Lesson
from catalog.services import publish_lesson, record_lesson_changes, withdraw_lesson
from catalog.tests.factories import PublishedLessonFactory, TranscriptLineFactory
from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def draft_lesson():
    return TranscriptLineFactory().lesson


@pytest.fixture
def published_lesson():
    return PublishedLessonFactory()


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/ws/catalog")
    await communicator.connect(timeout=10)
    yield communicator
    await communicator.disconnect(timeout=10)


def use_redis_port(settings, port):
    settings.CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [f"redis://127.0.0.1:{port}"]},
        }
    }


async def test_publishing_notifies_the_socket(socket, draft_lesson):
    await database_sync_to_async(publish_lesson)(lesson=draft_lesson)

    assert await socket.receive_json_from() == {"type": "catalogChanged"}


async def test_withdrawing_notifies_the_socket(socket, published_lesson):
    await database_sync_to_async(withdraw_lesson)(lesson=published_lesson)

    assert await socket.receive_json_from() == {"type": "catalogChanged"}


async def test_editing_a_published_lesson_notifies_the_socket(socket, published_lesson):
    await database_sync_to_async(record_lesson_changes)(lesson_ids=[published_lesson.id])

    assert await socket.receive_json_from() == {"type": "catalogChanged"}


async def test_editing_a_draft_sends_nothing(socket, draft_lesson):
    await database_sync_to_async(record_lesson_changes)(lesson_ids=[draft_lesson.id])

    assert await socket.receive_nothing()


async def test_rolled_back_publication_sends_nothing(socket, draft_lesson):
    @database_sync_to_async
    @transaction.atomic
    def publish_and_roll_back():
        publish_lesson(lesson=draft_lesson)
        transaction.set_rollback(True)

    await publish_and_roll_back()

    assert await socket.receive_nothing()


async def test_socket_accepts_any_origin():
    communicator = WebsocketCommunicator(application, "/ws/catalog", [(b"origin", b"file://")])

    is_connected, _ = await communicator.connect(timeout=10)
    await communicator.disconnect(timeout=10)

    assert is_connected


async def test_socket_is_refused_while_redis_is_down(settings, closed_port):
    use_redis_port(settings, closed_port)

    is_connected, _ = await WebsocketCommunicator(application, "/ws/catalog").connect(timeout=10)

    assert not is_connected


@pytest.mark.parametrize("port_fixture", ["closed_port", "unresponsive_port"])
def test_publishing_succeeds_while_redis_is_down(
    request, monkeypatch, settings, draft_lesson, port_fixture
):
    monkeypatch.setattr("catalog.notifications.SEND_TIMEOUT_SEC", 0.1)
    use_redis_port(settings, request.getfixturevalue(port_fixture))

    publish_lesson(lesson=draft_lesson)

    assert Lesson.objects.get().status == "published"
