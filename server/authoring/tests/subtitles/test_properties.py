from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from authoring.tests.subtitle_files import build_timed_srt
from authoring.tests.subtitles.helpers import read_files

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=50)


@st.composite
def draw_cues(draw, texts):
    """Draws a cue for each text, in any order, with overlaps and zero durations."""
    cues = []
    for text in texts:
        start_ms = draw(st.integers(0, 8000))
        cues.append((start_ms, start_ms + draw(st.integers(0, 3000)), text))
    return cues


thai_cues = draw_cues(["ชอบออกกำลัง", "กาย", "ช้า", "ๆ ครับ", "กา", "แฟเย็น 45 บาท"])
english_cues = draw_cues(["one", "two", "three"])


@seeded
@given(thai_cues)
def test_every_line_has_a_positive_duration(cues):
    lines = read_files(build_timed_srt(*cues)).lines

    assert all(line.start_ms < line.end_ms for line in lines)


@seeded
@given(thai_cues)
def test_every_line_ends_by_the_start_of_the_next(cues):
    lines = read_files(build_timed_srt(*cues)).lines

    assert all(line.end_ms <= next_line.start_ms for line, next_line in pairwise(lines))


@seeded
@given(thai_cues)
def test_no_thai_is_lost_or_repeated(cues):
    lines = read_files(build_timed_srt(*cues)).lines

    text = "".join(line.thai for line in lines).replace(" ", "")
    assert sorted(text) == sorted("ชอบออกกำลังกายช้าๆครับกาแฟเย็น45บาท")


@seeded
@given(thai_cues, english_cues)
def test_every_english_cue_is_paired_once(thai, english):
    lines = read_files(build_timed_srt(*thai), build_timed_srt(*english)).lines

    assert sorted(" ".join(line.english for line in lines).split()) == ["one", "three", "two"]
