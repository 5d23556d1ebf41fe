import pytest

from authoring.tests.subtitle_files import build_srt, build_timed_srt
from authoring.tests.subtitles.helpers import read_thai, read_timed_thai
from dictionary.tests.factories import LemmaFactory

WHOLE_CUES = ["สวัสดีครับ"] * 20


def test_cut_word_moves_to_the_line_where_it_starts():
    assert read_thai(build_srt("ชอบออกกำลัง", "กายทุกวัน")) == ["ชอบออกกำลังกาย", "ทุกวัน"]


def test_moved_text_takes_its_share_of_the_time():
    lines = read_timed_thai(build_srt("ออกกำลัง", "กายชา"))

    assert lines == [(0, 3200, "ออกกำลังกาย"), (3200, 4000, "ชา")]


def test_word_timestamp_sets_the_new_boundary():
    text = "WEBVTT\n\n00:00.000 --> 00:02.000\nออกกำลัง\n\n00:02.000 --> 00:04.000\nกาย<00:02.400>ชา"

    assert read_timed_thai(text) == [(0, 2400, "ออกกำลังกาย"), (2400, 4000, "ชา")]


def test_word_cut_twice_becomes_one_line():
    assert read_timed_thai(build_srt("ออก", "กำลัง", "กาย")) == [(0, 6000, "ออกกำลังกาย")]


def test_word_cut_by_a_row_break_is_rejoined():
    assert read_thai(build_srt("ชอบออกกำลัง\nกาย")) == ["ชอบออกกำลังกาย"]


def test_repetition_mark_stays_with_its_word():
    assert read_thai(build_srt("ช้า", "ๆ ครับ")) == ["ช้าๆ", "ครับ"]


def test_time_unit_stays_with_its_number():
    assert read_thai(build_srt("เปิด 7:00", "น.ทุกวัน")) == ["เปิด 7:00น.", "ทุกวัน"]


def test_words_around_a_long_pause_stay_apart():
    assert read_thai(build_timed_srt((0, 1000, "ทำ"), (9000, 10_000, "งาน"))) == ["ทำ", "งาน"]


@pytest.mark.parametrize(
    ("prefix", "suffix", "expected_word"),
    [("ทำ", "งาน", "ทำงาน"), ("สวัส", "ดี", "สวัสดี"), ("ขอบ", "คุณ", "ขอบคุณ")],
)
def test_only_cut_word_of_a_long_file_is_rejoined(prefix, suffix, expected_word):
    assert read_thai(build_srt(prefix, suffix, *WHOLE_CUES))[0] == expected_word


def test_core_compound_of_very_common_words_is_rejoined():
    LemmaFactory(thai="ที่นี่", romanisation="tîi-nîi")

    assert read_thai(build_srt("มาที่", "นี่ทุกวัน")) == ["มาที่นี่", "ทุกวัน"]


def test_phrase_that_is_taught_as_separate_words_is_not_moved():
    LemmaFactory(thai="ชอบกาแฟเย็น", romanisation="chɔ̂ɔp-gaa-fɛɛ-yen", source="imported")

    assert read_thai(build_srt("ชอบ", "กาแฟเย็น")) == ["ชอบ", "กาแฟเย็น"]


def test_pronoun_that_starts_a_sentence_stays_in_its_line():
    assert read_thai(build_srt("สวัสดีครับ", "ผมชอบชา")) == ["สวัสดีครับ", "ผมชอบชา"]


def test_conjunction_that_starts_a_clause_stays_in_its_line():
    assert read_thai(build_srt("มาแล้ว", "แต่ช้า")) == ["มาแล้ว", "แต่ช้า"]
