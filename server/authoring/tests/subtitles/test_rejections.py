import pytest

from authoring.tests.subtitle_files import build_srt, build_timed_srt
from authoring.tests.subtitles.helpers import read_error, read_thai


@pytest.mark.parametrize(
    "timing",
    [
        "00:00:0x,000 --> 00:00:04,000",
        "OO:00:03,000 --> 00:00:04,000",
        "00:00:03,000 -> 00:00:04,000",
        "00:00:03,000 —> 00:00:04,000",
        "00:00:03,000 00:00:04,000",
        "00:00:03,000 -->",
        "--> 00:00:04,000",
        "00:00:03 --> 00:00:04",
        "-00:00:03,000 --> 00:00:04,000",
        "00.00.03,000 --> 00.00.04,000",
        "start --> end",
    ],
)
def test_broken_srt_timestamp_is_rejected_with_its_line_number(timing):
    text = f"1\n00:00:01,000 --> 00:00:02,000\nชา\n\n2\n{timing}\nกาแฟ\n"

    assert read_error(text) == f"th.srt: line 6 has a broken or missing timestamp: “{timing}”."


def test_broken_timestamp_of_the_first_cue_is_rejected():
    error = read_error("1\n00:00:01,000 -> 00:00:02,000\nชา\n")

    assert error.startswith("th.srt: line 2 has a broken or missing timestamp")


def test_broken_webvtt_timestamp_is_rejected():
    error = read_error("WEBVTT\n\n00:01.000 --> 00:02.000\nชา\n\n00:0x.000 --> 00:04.000\nกาแฟ\n")

    assert error.startswith("th.srt: line 6 has a broken or missing timestamp")


def test_broken_sbv_timestamp_is_rejected():
    error = read_error("0:00:01.000,0:00:02.000\nชา\n\n0:00:03.000;0:00:04.000\nกาแฟ\n")

    assert error.startswith("th.srt: line 4 has a broken or missing timestamp")


def test_cue_that_ends_before_it_starts_is_rejected():
    assert read_error(build_timed_srt((5000, 4000, "ชา"))) == (
        "th.srt: the cue at 0:05.000 has a broken timestamp: it ends at 0:04.000, before it starts."
    )


def test_cue_that_ends_after_24_hours_is_rejected():
    assert read_error("1\n00:00:01,000 --> 999:00:00,000\nชา\n") == (
        "th.srt: the cue at 0:01.000 has a broken timestamp: it ends after 24 hours."
    )


def test_fault_in_the_english_file_names_that_file():
    assert read_error(build_srt("ชา"), "Tea.").startswith("en.srt: is not a subtitle file")


def test_swapped_files_are_rejected():
    assert read_error(build_srt("Tea."), build_srt("ชา")) == (
        "th.srt: is given as the Thai file, but its text is not Thai. Are the files swapped?"
    )


@pytest.mark.parametrize("encoding", ["utf-8", "cp874"])
def test_thai_given_as_the_english_file_is_rejected(encoding):
    thai = build_srt("สวัสดีครับ", "ชอบกาแฟเย็น")

    assert read_error(thai, thai.encode(encoding)) == (
        "en.srt: is given as the English file, but its text is not English."
    )


@pytest.mark.parametrize(
    "content",
    ["", "สวัสดีครับ\nชอบกาแฟ", "<html><p>404</p></html>", b"\x89PNG\r\n\x1a\n" + bytes(range(256))],
    ids=["empty", "plain text", "html", "binary"],
)
def test_file_that_is_not_subtitles_is_rejected(content):
    assert read_error(content).startswith("th.srt: is not a subtitle file")


def test_file_without_speech_is_rejected():
    assert read_error(build_srt("[เพลง]")) == "th.srt: has no spoken text."


def test_file_over_5_mb_is_rejected():
    assert read_error(b" " * (5 * 1024 * 1024 + 1)) == "th.srt: is larger than 5 MB."


def test_5000_lines_are_accepted():
    assert len(read_thai(build_srt(*["ชา"] * 5000))) == 5000


@pytest.mark.parametrize("line_count", [5001, 20_000])
def test_over_5000_lines_are_rejected(line_count):
    assert read_error(build_srt(*["ชา"] * line_count)) == (
        "th.srt: has more than 5,000 lines. Split it into several lessons."
    )


def test_cue_over_2000_characters_is_rejected():
    assert read_error(build_srt("ชา" * 1001)) == (
        "th.srt: the cue at 0:00.000 is longer than 2,000 characters."
    )


def test_simultaneous_cues_over_2000_characters_are_rejected():
    text = build_timed_srt(*((0, 0, f"กาแฟ {number}") for number in range(300)))

    assert read_error(text) == "th.srt: the cue at 0:00.000 is longer than 2,000 characters."


def test_sbv_timing_with_a_missing_colon_is_not_taken_for_text():
    message = read_error("0:00:01.000,0:00:03.000\nชา\n\n0:0003.000,0:00:05.000\nกาแฟ\n")

    assert message == "th.srt: line 4 has a broken or missing timestamp: “0:0003.000,0:00:05.000”."
