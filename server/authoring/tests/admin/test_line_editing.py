import pytest
from pytest_django.asserts import assertContains

from authoring.tests.admin.support import (
    get_lesson_url,
    list_lines,
    post_line_update,
    post_operation,
    reload_model,
)
from authoring.tests.editing.support import create_line, get_spans, get_values
from catalog.tests.factories import PublishedLessonFactory


@pytest.fixture
def lines(lesson):
    """Three lines of two seconds each, from 0:00."""
    return [
        create_line(lesson, "กาแฟ|เย็น", english="Iced coffee."),
        create_line(lesson, "ตา|กลม", english="Round eyes."),
        create_line(lesson, "ลม", english="Wind."),
    ]


def post_shift(client, lesson, seconds):
    return client.post(get_lesson_url(lesson), {"operation": "shift_timings", "seconds": seconds})


def test_edited_thai_is_romanised_again(admin_client, lines):
    post_line_update(admin_client, lines[0], thai="ขอกาแฟ")

    assert reload_model(lines[0]).romanisation == "kɔ̌ɔ gaa-fɛɛ"


def test_pasted_thai_is_normalised_to_one_line(admin_client, lines):
    post_line_update(admin_client, lines[0], thai=" ขอ\r\nกา\u200bเเฟ ")

    assert reload_model(lines[0]).thai == "ขอ กาแฟ"


def test_a_chosen_meaning_survives_a_later_edit_of_its_line(admin_client, lines):
    post_operation(admin_client, lines[0], "choose_meaning", word=1, choice="เย็น|evening")

    post_line_update(admin_client, reload_model(lines[0]), thai="ขอกาแฟเย็น")

    assert get_values(reload_model(lines[0]).tokens, "meaning_index") == [0, 0, 1]


@pytest.mark.parametrize(
    ("text", "expected_ms"), [("65", 65_000), ("1:05.25", 65_250), ("01:00:05,120", 3_605_120)]
)
def test_a_time_is_read_as_seconds_or_a_timestamp(admin_client, lines, text, expected_ms):
    post_line_update(admin_client, lines[2], end_ms=text)

    assert reload_model(lines[2]).end_ms == expected_ms


def test_a_longer_line_shortens_the_adjacent_lines(admin_client, lesson, lines):
    post_line_update(admin_client, lines[1], start_ms="1.5", end_ms="4.5")

    assert list_lines(lesson, "start_ms", "end_ms") == [(0, 1500), (1500, 4500), (4500, 6000)]


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"end_ms": "2"}, "The line must end after it starts."),
        ({"start_ms": "0"}, "That leaves no time for line 1"),
        ({"end_ms": "6"}, "That leaves no time for line 3"),
        ({"start_ms": "soon"}, "Enter a time such as 1:05.250."),
        ({"end_ms": "99999:00:00"}, "A lesson can last at most 24 hours."),
        ({"thai": "\u200b"}, "This field is required."),
        ({"thai": "ก" * 2001}, "at most 2000 characters"),
    ],
)
def test_an_invalid_edit_is_explained_and_not_stored(admin_client, lesson, lines, fields, message):
    response = post_line_update(admin_client, lines[1], **fields)

    assertContains(response, message)
    assert list_lines(lesson, "start_ms", "end_ms", "thai")[1] == (2000, 4000, "ตากลม")


def test_a_rejected_edit_keeps_the_typed_text(admin_client, lines):
    response = post_line_update(admin_client, lines[1], english="Typed text", end_ms="1")

    assertContains(response, "Typed text</textarea>")


def test_splitting_a_line_divides_its_text_and_time(admin_client, lesson, lines):
    post_operation(admin_client, lines[0], "split_line", word=1)

    assert list_lines(lesson, "index", "start_ms", "end_ms", "thai", "english")[:3] == [
        (0, 0, 1000, "กาแฟ", "Iced coffee."),
        (1, 1000, 2000, "เย็น", ""),
        (2, 2000, 4000, "ตากลม", "Round eyes."),
    ]


def test_splitting_a_line_after_an_emoji_restarts_the_offsets(admin_client, lesson):
    post_operation(admin_client, create_line(lesson, "😀 กาแฟ|เย็น"), "split_line", word=1)

    assert get_spans(lesson.lines.get(thai="กาแฟเย็น").tokens) == [("กาแฟ", 0, 4), ("เย็น", 4, 8)]


def test_a_line_cannot_be_split_before_its_first_word(admin_client, lines):
    response = post_operation(admin_client, lines[0], "split_line", word=0)

    assert response.context["forms"]["split_line"].has_error("__all__", "invalid_split")


def test_a_line_cannot_be_split_at_the_line_limit(admin_client, lines, monkeypatch):
    monkeypatch.setattr("authoring.editing.line_services.MAX_LINE_COUNT", 3)

    response = post_operation(admin_client, lines[0], "split_line", word=1)

    assertContains(response, "A lesson can have at most 3 lines.")


def test_merging_lines_joins_their_text_and_time(admin_client, lesson, lines):
    post_operation(admin_client, lines[0], "merge_lines", next_line_id=lines[1].id)

    assert list_lines(lesson, "index", "start_ms", "end_ms", "thai", "english") == [
        (0, 0, 4000, "กาแฟเย็น ตากลม", "Iced coffee. Round eyes."),
        (1, 4000, 6000, "ลม", "Wind."),
    ]


def test_merging_lines_keeps_the_words_of_both(admin_client, lines):
    post_operation(admin_client, lines[1], "merge_lines", next_line_id=lines[2].id)

    assert get_spans(reload_model(lines[1]).tokens) == [("ตา", 0, 2), ("กลม", 2, 5), ("ลม", 6, 8)]


def test_deleting_a_line_renumbers_the_following_lines(admin_client, lesson, lines):
    post_operation(admin_client, lines[0], "delete_line")

    assert list_lines(lesson, "index", "thai") == [(0, "ตากลม"), (1, "ลม")]


def test_a_published_lesson_keeps_its_only_line(admin_client):
    line = create_line(PublishedLessonFactory(), "ลม")

    response = post_operation(admin_client, line, "delete_line")

    assertContains(response, "Withdraw the lesson before you delete its only line.")


def test_shifting_moves_every_line(admin_client, lesson, lines):
    post_shift(admin_client, lesson, "1.25")

    assert list_lines(lesson, "start_ms", "end_ms") == [(1250, 3250), (3250, 5250), (5250, 7250)]


def test_shifting_raises_the_transcript_version(admin_client, lesson, lines):
    post_shift(admin_client, lesson, "1")

    assert reload_model(lesson).transcript_version == 2


def test_shifting_past_the_end_extends_the_duration(admin_client, lesson, lines):
    post_shift(admin_client, lesson, "60.5")

    assert reload_model(lesson).duration_sec == 67


def test_shifting_before_the_start_of_the_video_is_refused(admin_client, lesson, lines):
    assertContains(post_shift(admin_client, lesson, "-0.001"), "it would start before the video")
