from authoring.tests.subtitle_files import build_srt, build_timed_srt
from authoring.tests.subtitles.helpers import read_thai, read_timed_thai

AUTO_CAPTIONS = (
    "WEBVTT\nKind: captions\nLanguage: th\n\n"
    "00:00:00.000 --> 00:00:01.990 align:start position:0%\n"
    " \nสวัสดี<00:00:01.000><c>ครับ</c>\n\n"
    "00:00:01.990 --> 00:00:02.000 align:start position:0%\n"
    "สวัสดีครับ\n \n\n"
    "00:00:02.000 --> 00:00:04.000 align:start position:0%\n"
    "สวัสดีครับ\nชอบ<00:00:03.000><c>กาแฟ</c>\n"
)


def test_auto_captions_give_each_line_once():
    assert read_timed_thai(AUTO_CAPTIONS) == [(0, 1990, "สวัสดีครับ"), (2000, 4000, "ชอบกาแฟ")]


def test_auto_captions_without_trailing_spaces_give_each_line_once():
    assert read_thai(AUTO_CAPTIONS.replace(" \n", "\n")) == ["สวัสดีครับ", "ชอบกาแฟ"]


def test_phrase_said_twice_in_auto_captions_stays_twice():
    text = build_timed_srt((0, 1990, "ชอบ"), (1990, 2000, "ชอบ"), (2000, 4000, "ชอบ\nชอบ"))

    assert read_thai(text) == ["ชอบ", "ชอบ"]


def test_phrase_said_again_after_a_pause_stays_twice():
    text = AUTO_CAPTIONS + "\n00:00:09.000 --> 00:00:10.000\n \nชอบกาแฟ\n"

    assert read_thai(text) == ["สวัสดีครับ", "ชอบกาแฟ", "ชอบกาแฟ"]


def test_three_row_roll_up_gives_each_line_once():
    text = build_srt("ชา", "ชา\nกาแฟ", "ชา\nกาแฟ\nครับ", "กาแฟ\nครับ\nสวัสดี")

    assert read_thai(text) == ["ชา", "กาแฟ", "ครับ", "สวัสดี"]


def test_overlap_saved_as_its_own_cue_gives_no_line():
    text = build_timed_srt((0, 2000, "ชา"), (2000, 2100, "กาแฟ\nชา"), (2100, 4000, "กาแฟ"))

    assert read_thai(text) == ["ชา", "กาแฟ"]


def test_identical_consecutive_cues_stay_twice():
    assert read_thai(build_srt("ชอบ", "ชอบ")) == ["ชอบ", "ชอบ"]


def test_row_echoed_once_in_an_ordinary_file_stays_twice():
    text = build_srt("สวัสดี\nกาแฟ", "กาแฟ\nครับ", "ชา")

    assert read_thai(text) == ["สวัสดี กาแฟ", "กาแฟ ครับ", "ชา"]


def test_sbv_with_blank_top_and_bottom_rows_gives_each_line_once():
    text = (
        "0:00:00.000,0:00:01.990\n \nชา\n\n"
        "0:00:01.990,0:00:02.000\nชา\n \n\n"
        "0:00:02.000,0:00:04.000\nชา\nกาแฟ\n"
    )

    assert read_thai(text) == ["ชา", "กาแฟ"]


def test_roll_up_with_short_gaps_gives_each_line_once():
    assert read_thai(build_timed_srt((0, 1800, "ชา"), (2000, 3800, "ชา\nกาแฟ"))) == ["ชา", "กาแฟ"]


def test_row_that_scrolls_after_a_pause_gives_one_line():
    text = AUTO_CAPTIONS + "\n00:00:09.000 --> 00:00:10.000\nชอบกาแฟ\nชา\n"

    assert read_thai(text) == ["สวัสดีครับ", "ชอบกาแฟ", "ชา"]


def test_last_row_left_on_screen_gives_one_line():
    assert read_thai(build_srt("ชา", "ชา\nไป", "ไป\nกาแฟ", "กาแฟ")) == ["ชา", "ไป", "กาแฟ"]


def test_bottom_row_said_again_in_an_ordinary_file_stays_twice():
    assert read_thai(build_srt("ชอบ\nกาแฟ", "กาแฟ")) == ["ชอบ กาแฟ", "กาแฟ"]
