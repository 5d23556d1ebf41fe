from authoring.tests.subtitle_files import build_timed_srt
from authoring.tests.subtitles.helpers import read_pairs, read_thai, read_timed_thai

AUTO_CAPTIONS = (
    "WEBVTT\n\n"
    "00:00.000 --> 00:03.000\nสวัสดี<00:01.000>ครับ<00:02.000>ชอบ\n\n"
    "00:03.000 --> 00:08.000\nกา<00:03.500>แฟ<00:05.000>เย็น\n"
)
CAPTION_ROWS = ["สวัสดีครับชอบ", "กาแฟเย็น"]
OVERLAPPING_CAPTIONS = build_timed_srt((0, 4000, "ชอบ"), (2000, 6000, "กาแฟ"), (4000, 6000, "ชา"))


def test_auto_captions_are_divided_where_english_sentences_start():
    english = build_timed_srt((0, 2100, "Hello."), (2100, 8000, "I like iced coffee."))

    assert read_timed_thai(AUTO_CAPTIONS, english) == [
        (0, 2000, "สวัสดีครับ"),
        (2000, 8000, "ชอบกาแฟเย็น"),
    ]


def test_sentence_in_two_english_cues_gives_one_line():
    english = build_timed_srt((0, 2000, "Hi."), (2000, 3000, "I like"), (3000, 8000, "it iced."))

    assert read_pairs(AUTO_CAPTIONS, english)[1] == ("ชอบกาแฟเย็น", "I like it iced.")


def test_timed_syllable_does_not_divide_a_word():
    english = build_timed_srt((0, 3500, "Hello, I like it."), (3500, 8000, "Iced coffee."))

    assert read_thai(AUTO_CAPTIONS, english) == CAPTION_ROWS


def test_sentence_that_starts_at_no_word_changes_no_boundary():
    assert read_thai(AUTO_CAPTIONS, build_timed_srt((6500, 8000, "Iced."))) == CAPTION_ROWS


def test_english_without_punctuation_changes_no_boundary():
    english = build_timed_srt((0, 2000, "hello"), (2000, 8000, "I like iced coffee"))

    assert read_thai(AUTO_CAPTIONS, english) == CAPTION_ROWS


def test_sentence_over_ten_seconds_retains_its_cue_boundaries():
    english = build_timed_srt((0, 10_001, "Hello I like iced coffee."))

    assert read_thai(AUTO_CAPTIONS, english) == CAPTION_ROWS


def test_rows_without_word_times_merge_under_one_english_cue():
    english = build_timed_srt((0, 4000, "I like coffee."), (4000, 6000, "Tea."))

    assert read_pairs(OVERLAPPING_CAPTIONS, english) == [
        ("ชอบกาแฟ", "I like coffee."),
        ("ชา", "Tea."),
    ]


def test_row_outside_every_english_cue_is_not_merged():
    english = build_timed_srt((4000, 6000, "Tea."))

    assert read_thai(OVERLAPPING_CAPTIONS, english) == ["ชอบ", "กาแฟ", "ชา"]
