import re
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError

# "videoseries" and "live_stream" have the form of an ID but embed a playlist and a channel.
VIDEO_ID_PATTERN = re.compile(r"(?!videoseries|live_stream)[A-Za-z0-9_-]{11}")
HOST_PATTERN = re.compile(r"(?:(?:www|m|music)\.)?youtube(?:-nocookie)?\.com")


def parse_video_id(url_or_id: str) -> str:
    """Returns the ID of a YouTube link or a bare ID. Raises ValidationError for anything else."""
    text = url_or_id.strip()
    video_id = extract_link_id(text) if "/" in text else text
    if not VIDEO_ID_PATTERN.fullmatch(video_id):
        raise ValidationError(
            "“%(value)s” is not a link to a YouTube video or an 11-character video ID.",
            code="invalid_video",
            params={"value": text},
        )
    return video_id


def extract_link_id(link: str) -> str:
    """Returns the part of `link` that holds the video ID, or "" if there is none."""
    try:
        url = urlsplit(link if "//" in link else f"//{link}")
    except ValueError:
        return ""
    host = url.hostname or ""
    match url.path.strip("/").split("/"):
        case [video_id] if host in {"youtu.be", "www.youtu.be"}:
            return video_id.partition("&")[0]
        case ["watch"] if HOST_PATTERN.fullmatch(host):
            return parse_qs(url.query).get("v", [""])[0]
        case ["shorts" | "embed" | "live" | "v", video_id] if HOST_PATTERN.fullmatch(host):
            return video_id
        case _:
            return ""
