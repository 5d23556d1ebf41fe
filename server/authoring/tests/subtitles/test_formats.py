import pytest

from authoring.tests.subtitle_files import build_srt
from authoring.tests.subtitles.helpers import read_pairs, read_thai, read_timed_thai

SRT = "1\n00:00:01,000 --> 00:00:02,500\nสวัสดีครับ\n\n2\n00:00:03,000 --> 00:00:04,000\nชอบกาแฟ\n"
VTT = "WEBVTT\n\n00:01.000 --> 00:02.500\nสวัสดีครับ\n\n00:03.000 --> 00:04.000\nชอบกาแฟ\n"
SBV = "0:00:01.000,0:00:02.500\nสวัสดีครับ\n\n0:00:03.000,0:00:04.000\nชอบกาแฟ\n"
EXPECTED_LINES = [(1000, 2500, "สวัสดีครับ"), (3000, 4000, "ชอบกาแฟ")]

each_format = pytest.mark.parametrize("text", [SRT, VTT, SBV], ids=["srt", "vtt", "sbv"])


@each_format
@pytest.mark.parametrize(
    "encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "tis-620", "cp874"]
)
def test_encoding_does_not_change_the_lines(text, encoding):
    assert read_timed_thai(text.encode(encoding)) == EXPECTED_LINES


@each_format
@pytest.mark.parametrize("line_ending", ["\r\n", "\r", "\r\r\n", " \n", "\t\n"])
def test_line_ending_does_not_change_the_lines(text, line_ending):
    assert read_timed_thai(text.replace("\n", line_ending)) == EXPECTED_LINES


@each_format
def test_last_cue_needs_no_final_newline(text):
    assert read_timed_thai(text.rstrip()) == EXPECTED_LINES


@each_format
def test_extra_blank_lines_do_not_change_the_lines(text):
    assert read_timed_thai("\n\n" + text.replace("\n\n", "\n\n\n\n")) == EXPECTED_LINES


@each_format
def test_cues_need_no_blank_line_between_them(text):
    assert read_timed_thai(text.replace("ครับ\n\n", "ครับ\n")) == EXPECTED_LINES


def test_srt_cues_need_no_numbers():
    assert read_timed_thai(SRT.removeprefix("1\n").replace("\n2\n", "\n")) == EXPECTED_LINES


def test_srt_milliseconds_may_follow_a_full_stop():
    assert read_timed_thai(SRT.replace(",", ".")) == EXPECTED_LINES


def test_webvtt_notes_styles_and_identifiers_are_not_text():
    text = VTT.replace(
        "WEBVTT\n\n", "WEBVTT\n\nSTYLE\n::cue { color: red }\n\nNOTE draft\n\nintro\n"
    )

    assert read_timed_thai(text) == EXPECTED_LINES


def test_english_file_may_be_windows_1252():
    english = build_srt("It’s a café.").encode("cp1252")

    assert read_pairs(build_srt("กาแฟ"), english) == [("กาแฟ", "It’s a café.")]


def test_two_row_cue_keeps_both_rows():
    assert read_thai(build_srt("สวัสดีครับ\nชอบกาแฟ")) == ["สวัสดีครับ ชอบกาแฟ"]


def test_blank_line_inside_a_cue_loses_no_text():
    assert read_thai(build_srt("สวัสดีครับ\n\nชอบกาแฟ")) == ["สวัสดีครับ ชอบกาแฟ"]


def test_number_after_an_empty_cue_is_the_only_line():
    assert read_timed_thai(build_srt("", "711")) == [(2000, 4000, "711")]


def test_number_in_the_last_row_of_a_cue_is_text():
    assert read_thai(build_srt("ไป\n711", "ครับ")) == ["ไป 711", "ครับ"]


@pytest.mark.parametrize("text", ["7:00 - 9:00 น.", "10:30:15 น.", "เปิด 7:00 --> 9:00"])
def test_spoken_time_is_not_a_timestamp(text):
    assert read_thai(build_srt(text)) == [text]


@pytest.mark.parametrize("word", ["สวัสดี", "มา", "หิว"])
def test_utf8_file_that_is_also_valid_cp874_is_read_as_utf8(word):
    assert read_thai(f"1\n00:00:01,000 --> 00:00:03,000\n{word}\n") == [word]
