import logging
from http import HTTPStatus

import httpx
from celery import shared_task
from django.conf import settings

from catalog.models import Lesson, VideoStatus

OEMBED_TIMEOUT_SEC = 10

VIDEO_STATUSES_BY_HTTP_STATUS: dict[int, VideoStatus] = {
    HTTPStatus.OK: VideoStatus.AVAILABLE,
    HTTPStatus.BAD_REQUEST: VideoStatus.REMOVED,
    HTTPStatus.NOT_FOUND: VideoStatus.REMOVED,
    HTTPStatus.UNAUTHORIZED: VideoStatus.BLOCKED,  # Embedding is disabled.
    HTTPStatus.FORBIDDEN: VideoStatus.BLOCKED,  # The video is private.
}

logger = logging.getLogger(__name__)


def fetch_video_status(client: httpx.Client, video_id: str) -> VideoStatus | None:
    """Returns None if the reply says nothing about the video, as with a timeout or a 5xx."""
    parameters = {"url": f"https://www.youtube.com/watch?v={video_id}", "format": "json"}
    try:
        response = client.get(settings.YOUTUBE_OEMBED_URL, params=parameters)
    except httpx.RequestError as error:
        logger.warning("The oEmbed request failed: video_id=%s, error=%r", video_id, error)
        return None
    return VIDEO_STATUSES_BY_HTTP_STATUS.get(response.status_code)


@shared_task
def check_videos() -> None:
    """Sets `video_status`, which the admin shows to editors. No lesson is withdrawn."""
    video_ids = set(Lesson.objects.exclude(video_id="").values_list("video_id", flat=True))
    with httpx.Client(timeout=OEMBED_TIMEOUT_SEC) as client:
        for video_id in sorted(video_ids):
            if video_status := fetch_video_status(client, video_id):
                Lesson.objects.filter(video_id=video_id).update(video_status=video_status)
