from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from authoring.importing.merging import merge_lines
from authoring.importing.snapshots import LineSnapshot
from catalog.tests.factories import build_token

seeded = settings(derandomize=True, database=None, deadline=None)


@st.composite
def draw_lines(draw):
    """Few distinct values, so that independent draws share lines."""
    lines = []
    end_ms = 0
    for thai in draw(st.lists(st.sampled_from(["ชา", "กาแฟ", "ชากาแฟ"]), max_size=5)):
        start_ms = end_ms + draw(st.sampled_from([0, 1000]))
        end_ms = start_ms + draw(st.sampled_from([1, 1000]))
        english = draw(st.sampled_from(["", "Tea", "Coffee"]))
        lines.append(LineSnapshot(start_ms, end_ms, thai, "", english, [build_token(thai)]))
    return lines


@seeded
@given(draw_lines(), draw_lines())
def test_unchanged_file_retains_every_correction(base, current):
    assert merge_lines(base=base, current=current, incoming=base) == (current, [])


@seeded
@given(draw_lines(), draw_lines())
def test_uncorrected_lesson_equals_the_new_import(base, incoming):
    assert merge_lines(base=base, current=base, incoming=incoming) == (incoming, [])


@seeded
@given(draw_lines(), draw_lines(), draw_lines())
def test_merged_lines_never_overlap(base, current, incoming):
    lines, _ = merge_lines(base=base, current=current, incoming=incoming)

    assert all(
        0 <= line.start_ms < line.end_ms <= next_line.start_ms
        for line, next_line in pairwise(lines)
    )
