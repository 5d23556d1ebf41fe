from authoring.tests.subtitle_files import build_timed_srt
from authoring.tests.subtitles.helpers import read_files, read_timed_thai


def test_unordered_cues_are_sorted():
    text = build_timed_srt((3000, 4000, "กาแฟ"), (1000, 2000, "ชา"))

    assert read_timed_thai(text) == [(1000, 2000, "ชา"), (3000, 4000, "กาแฟ")]


def test_overlapping_cue_ends_when_the_next_starts():
    text = build_timed_srt((0, 5000, "ชา"), (2000, 6000, "กาแฟ"))

    assert read_timed_thai(text) == [(0, 2000, "ชา"), (2000, 6000, "กาแฟ")]


def test_cues_that_start_together_become_one_line():
    text = build_timed_srt((0, 2000, "ชา"), (40, 3000, "กาแฟ"))

    assert read_timed_thai(text) == [(0, 3000, "ชา กาแฟ")]


def test_cue_saved_twice_gives_one_line():
    assert read_timed_thai(build_timed_srt((0, 2000, "ชา"), (0, 2000, "ชา"))) == [(0, 2000, "ชา")]


def test_cue_without_duration_lasts_as_long_as_its_text_takes():
    text = build_timed_srt((1000, 1000, "สวัสดีครับชอบกาแฟ"))

    assert read_timed_thai(text) == [(1000, 2360, "สวัสดีครับชอบกาแฟ")]


def test_estimated_duration_ends_when_the_next_cue_starts():
    text = build_timed_srt((1000, 1000, "ชา"), (1600, 3000, "กาแฟ"))

    assert read_timed_thai(text) == [(1000, 1600, "ชา"), (1600, 3000, "กาแฟ")]


def test_estimated_duration_is_reported():
    warnings = read_files(build_timed_srt((3_661_000, 3_661_000, "ชา"))).warnings

    assert warnings == ["Estimated the end of cues that have no duration: 1:01:01.000 “ชา”."]
