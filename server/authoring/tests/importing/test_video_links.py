import pytest
from django.core.exceptions import ValidationError

from authoring.importing.video_links import parse_video_id


@pytest.mark.parametrize(
    "link",
    [
        "test_id-001",
        " https://youtu.be/test_id-001?si=abc&t=42\n",
        "youtu.be/test_id-001&t=42",
        "https://www.youtube.com/watch?v=test_id-001&t=42s",
        "https://m.youtube.com/watch?app=desktop&v=test_id-001#t=1m",
        "WWW.YouTube.com/watch?v=test_id-001",
        "https://youtube.com/shorts/test_id-001/?feature=share",
        "https://www.youtube.com/embed/test_id-001?start=5",
        "//www.youtube-nocookie.com/embed/test_id-001",
        "https://www.youtube.com/live/test_id-001",
    ],
)
def test_link_gives_the_video_id(link):
    assert parse_video_id(link) == "test_id-001"


@pytest.mark.parametrize(
    "link",
    [
        "",
        "test_id-01",
        "https://youtu.be/test_id-0012",
        "https://www.youtube.com/watch",
        "https://www.youtube.com/playlist?list=PL0",
        "https://www.youtube.com/embed/videoseries?list=PL0",
        "https://youtube.com.example/watch?v=test_id-001",
        "https://[youtube.com/watch?v=test_id-001",
    ],
)
def test_text_that_is_not_a_video_link_is_rejected(link):
    with pytest.raises(ValidationError, match="is not a link to a YouTube video"):
        parse_video_id(link)
