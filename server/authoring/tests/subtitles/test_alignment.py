import pytest

from authoring.tests.subtitle_files import build_srt, build_timed_srt
from authoring.tests.subtitles.helpers import read_files, read_pairs

THAI = build_srt("ชา", "กาแฟ")


def test_english_cue_is_paired_once_with_the_longest_overlap():
    english = build_timed_srt((1500, 3500, "Coffee."))

    assert read_pairs(THAI, english) == [("ชา", ""), ("กาแฟ", "Coffee.")]


def test_english_cues_within_one_line_are_joined_in_order():
    english = build_timed_srt((900, 2100, "please."), (0, 900, "Tea,"))

    assert read_pairs(THAI, english) == [("ชา", "Tea, please."), ("กาแฟ", "")]


def test_english_cue_without_duration_is_paired():
    english = build_timed_srt((2000, 2000, "Coffee."))

    assert read_pairs(THAI, english) == [("ชา", ""), ("กาแฟ", "Coffee.")]


def test_english_that_overlaps_no_line_is_paired_with_the_nearest():
    english = build_timed_srt((4500, 5000, "Coffee."))

    assert read_pairs(THAI, english) == [("ชา", ""), ("กาแฟ", "Coffee.")]


def test_english_that_overlaps_no_line_is_reported():
    assert read_files(THAI, build_timed_srt((4500, 5000, "Coffee."))).warnings == [
        "Paired English that overlaps no Thai line with the nearest: 0:04.500 “Coffee.”."
    ]


def test_english_far_from_every_line_is_reported_as_left_out():
    assert read_files(THAI, build_timed_srt((60_000, 61_000, "The end"))).warnings == [
        "Left out English over 30 seconds from any Thai line: 1:00.000 “The end”."
    ]


@pytest.mark.parametrize(
    "text",
    ["ชอบชา\nI like tea.", "I like\ntea.\nชอบชา", "ชอบชา / I like tea.", "ชอบชา|I like tea."],
)
def test_bilingual_cue_is_separated(text):
    assert read_pairs(build_srt(text)) == [("ชอบชา", "I like tea.")]


def test_thai_and_english_cues_with_the_same_times_are_paired():
    assert read_pairs(build_timed_srt((0, 900, "ชา"), (0, 900, "Tea."))) == [("ชา", "Tea.")]


def test_interleaved_tracks_with_different_times_are_paired():
    text = build_timed_srt((0, 2000, "ชา"), (600, 2400, "Tea."))

    assert read_pairs(text) == [("ชา", "Tea.")]


def test_latin_cue_shown_alone_in_a_bilingual_file_is_speech():
    assert read_pairs(build_srt("ชา\nTea.", "A B C")) == [("ชา", "Tea."), ("A B C", "")]


def test_number_in_both_rows_of_a_bilingual_cue_is_said_once():
    assert read_pairs(build_srt("ชา\nTea.", "711\n711")) == [("ชา", "Tea."), ("711", "711")]


def test_thai_row_of_a_bilingual_cue_may_be_mostly_latin():
    pairs = read_pairs(build_srt("ชอบ Minecraft Dungeons\nI like that game."))

    assert pairs == [("ชอบ Minecraft Dungeons", "I like that game.")]


def test_english_row_of_a_bilingual_cue_may_quote_thai():
    pairs = read_pairs(build_srt("ครับ\nMen say ครับ to be polite."))

    assert pairs == [("ครับ", "Men say ครับ to be polite.")]


def test_latin_row_in_a_thai_file_is_speech():
    pairs = read_pairs(build_srt("ชอบ\nMinecraft", "ชา"))

    assert pairs[0] == ("ชอบ Minecraft", "")


def test_english_file_replaces_the_english_of_a_bilingual_file():
    assert read_pairs(build_srt("ชา\nTee"), build_srt("Tea")) == [("ชา", "Tea")]


def test_replaced_english_is_reported():
    warnings = read_files(build_srt("ชา\nTee"), build_srt("Tea")).warnings

    assert warnings == ["en.srt: replaces the English in the Thai file: 0:00.000 “Tee”."]


def test_bilingual_file_may_be_given_as_both_files():
    assert read_pairs(build_srt("ชา\nTea"), build_srt("ชา\nTea")) == [("ชา", "Tea")]
