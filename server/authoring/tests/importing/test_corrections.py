import pytest
from django.db.models import F

from authoring.lines import build_line
from authoring.tests.importing.helpers import get_values, import_files, reimport_files
from authoring.tests.subtitle_files import build_srt, build_timed_srt
from catalog.tests.factories import build_token
from dictionary.lexicon import load_lexicon

THAI = build_srt("สวัสดีครับ", "ชา", "กาแฟ")
THAI_WITH_CHANGED_LAST_LINE = build_srt("สวัสดีครับ", "ชา", "กาแฟเย็น")
CORRECTED_TOKENS = [build_token("ชา", is_name=True, is_confirmed=True)]


@pytest.fixture
def lesson():
    return import_files(THAI, build_srt("Hello", "Tea", "Coffee"))


def edit_lines(lesson, *cues):
    """Replaces the lines of `lesson` with `(start_ms, end_ms, thai)` values, as an editor."""
    lesson.lines.all().delete()
    for index, (start_ms, end_ms, thai) in enumerate(cues):
        values = {"index": index, "start_ms": start_ms, "end_ms": end_ms, "thai": thai}
        build_line(lesson=lesson, english="", lexicon=load_lexicon(), **values).save()


def test_corrected_words_survive_a_change_to_the_next_line(lesson):
    lesson.lines.filter(index=1).update(tokens=CORRECTED_TOKENS)

    reimport_files(lesson, THAI_WITH_CHANGED_LAST_LINE)

    assert lesson.lines.get(thai="ชา").tokens == CORRECTED_TOKENS


def test_corrected_words_survive_lines_inserted_around_them(lesson):
    lesson.lines.filter(index=1).update(tokens=CORRECTED_TOKENS)

    reimport_files(lesson, build_srt("สวัสดีครับ", "ชอบ", "ชา", "บาท", "กาแฟ"))

    assert lesson.lines.get(thai="ชา").tokens == CORRECTED_TOKENS


def test_corrected_words_survive_a_second_reimport(lesson):
    lesson.lines.filter(index=1).update(tokens=CORRECTED_TOKENS)

    reimport_files(lesson, THAI_WITH_CHANGED_LAST_LINE)
    reimport_files(lesson, THAI)

    assert lesson.lines.get(thai="ชา").tokens == CORRECTED_TOKENS


def test_line_with_corrected_words_takes_new_english(lesson):
    lesson.lines.filter(index=1).update(tokens=CORRECTED_TOKENS)

    reimport_files(lesson, THAI, build_srt("Hello", "Cha", "Coffee"))

    assert get_values(lesson, "english", "tokens")[1] == ("Cha", CORRECTED_TOKENS)


def test_edited_english_survives(lesson):
    lesson.lines.filter(index=0).update(english="Good morning")

    reimport_files(lesson, THAI, build_srt("Hello", "Some tea", "Coffee"))

    assert get_values(lesson, "english") == ["Good morning", "Some tea", "Coffee"]


@pytest.mark.parametrize(
    "edited_lines",
    [
        [(0, 2000, "สวัสดีครับ"), (2000, 4000, "ช้า")],
        [(0, 2000, "สวัสดีครับ"), (2300, 3500, "ชา")],
        [(0, 1200, "สวัสดี"), (1200, 2000, "ครับ"), (2000, 4000, "ชา")],
        [(0, 4000, "สวัสดีครับ ชา")],
        [(0, 2000, "สวัสดีครับ")],
    ],
    ids=["text", "timing", "split", "merge", "deletion"],
)
def test_line_edit_survives_a_change_to_the_next_line(lesson, edited_lines):
    edit_lines(lesson, *edited_lines, (4000, 6000, "กาแฟ"))

    reimport_files(lesson, THAI_WITH_CHANGED_LAST_LINE)

    expected_lines = [*edited_lines, (4000, 6000, "กาแฟเย็น")]
    assert get_values(lesson, "start_ms", "end_ms", "thai") == expected_lines


def test_shift_of_all_timings_also_applies_to_a_new_line(lesson):
    lesson.lines.update(start_ms=F("start_ms") + 500, end_ms=F("end_ms") + 500)

    reimport_files(lesson, build_srt("สวัสดีครับ", "ชา", "กาแฟ", "บาท"))

    assert get_values(lesson, "start_ms") == [500, 2500, 4500, 6500]


def test_retimed_file_replaces_the_shift(lesson):
    lesson.lines.update(start_ms=F("start_ms") + 500, end_ms=F("end_ms") + 500)

    reimport_files(lesson, THAI.replace(",000", ",500"))

    assert get_values(lesson, "start_ms") == [500, 2500, 4500]


def test_split_line_follows_its_retimed_cue():
    lesson = import_files(build_srt("สวัสดีครับ"))
    edit_lines(lesson, (0, 1500, "สวัสดี"), (1500, 2000, "ครับ"))

    reimport_files(lesson, build_timed_srt((5000, 9000, "สวัสดีครับ")))

    assert get_values(lesson, "start_ms", "end_ms") == [(5000, 8000), (8000, 9000)]


def test_extended_line_ends_when_a_new_line_starts(lesson):
    lesson.lines.filter(index=2).update(end_ms=7000)

    reimport_files(lesson, build_srt("สวัสดีครับ", "ชา", "กาแฟ", "บาท"))

    assert get_values(lesson, "start_ms", "end_ms")[2:] == [(4000, 6000), (6000, 8000)]


def test_correction_stays_on_its_own_occurrence_of_a_repeated_line():
    lesson = import_files(build_srt("ชา", "ชา"))
    lesson.lines.filter(index=1).update(tokens=CORRECTED_TOKENS)

    reimport_files(lesson, build_srt("กาแฟ", "ชา"))

    assert get_values(lesson, "start_ms", "tokens")[1] == (2000, CORRECTED_TOKENS)


def test_file_wins_where_both_changed_the_thai(lesson):
    edit_lines(lesson, (0, 2000, "สวัสดีครับ"), (2000, 4000, "ชา"), (4000, 6000, "ชอบกาแฟ"))

    reimport_files(lesson, THAI_WITH_CHANGED_LAST_LINE)

    assert get_values(lesson, "thai") == ["สวัสดีครับ", "ชา", "กาแฟเย็น"]


def test_replaced_correction_is_reported(lesson):
    edit_lines(lesson, (0, 2000, "สวัสดีครับ"), (2000, 4000, "ชา"), (4000, 6000, "ชอบกาแฟ"))

    result = reimport_files(lesson, THAI_WITH_CHANGED_LAST_LINE)

    assert result.warnings == [
        "Replaced corrections on lines that changed in the file: 0:04.000 “ชอบกาแฟ”."
    ]
