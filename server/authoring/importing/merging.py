"""A three-way merge of the last import, the editor's corrections and a new import.

The Thai text, the timing and the English of a line are merged separately. Each comes from the new
import if it changed in the file, and otherwise stays as the editor left it.
"""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import pairwise
from operator import attrgetter
from statistics import mode

from authoring.importing.line_values import (
    build_cue,
    copy_english,
    copy_timing,
    remove_overlaps,
    shift_lines,
)
from authoring.importing.matching import match_boundaries
from authoring.importing.snapshots import LineSnapshot
from authoring.subtitles.cues import build_warnings

Lines = list[LineSnapshot]
Aspect = Callable[[LineSnapshot], object]

THAI: Aspect = attrgetter("thai")
WORDS: Aspect = attrgetter("thai", "tokens")
TIMING: Aspect = attrgetter("start_ms", "end_ms")
ENGLISH: Aspect = attrgetter("english")


@dataclass(frozen=True)
class LineGroup:
    """Corresponding lines: one in each version, unless lines were split, merged or removed."""

    base: Lines
    current: Lines
    incoming: Lines

    def is_edited(self, aspect: Aspect) -> bool:
        return has_difference(self.base, self.current, aspect)

    def is_outdated(self, aspect: Aspect) -> bool:
        """Whether the file changed `aspect` to a value that the lesson does not have."""
        return all(
            has_difference(lines, self.incoming, aspect) for lines in (self.base, self.current)
        )


def has_difference(first_lines: Lines, second_lines: Lines, aspect: Aspect) -> bool:
    return list(map(aspect, first_lines)) != list(map(aspect, second_lines))


def merge_lines(*, base: Lines, current: Lines, incoming: Lines) -> tuple[Lines, list[str]]:
    """Returns the merged lines and a warning if the new import replaces corrections."""
    groups = list(group_lines(base, current, incoming))
    offset_ms = get_editor_offset_ms(groups)
    groups = [
        LineGroup(
            shift_lines(group.base, offset_ms),
            group.current,
            shift_lines(group.incoming, offset_ms),
        )
        for group in groups
    ]
    lines = remove_overlaps([line for group in groups for line in merge_group(group)])
    replaced_cues = [
        build_cue(line, line.thai)
        for group in groups
        if has_conflict(group)
        for line in group.current
    ]
    summary = "Replaced corrections on lines that changed in the file"
    return lines, build_warnings({summary: replaced_cues})


def restore_english(*, base: Lines, incoming: Lines) -> Lines:
    """Returns `incoming`, an import without English, with the English of `base`."""
    groups = group_lines(base, base, incoming)
    return [line for group in groups for line in copy_english(group.base, group.incoming)]


def group_lines(base: Lines, current: Lines, incoming: Lines) -> Iterator[LineGroup]:
    current_slices = match_boundaries(base, current)
    incoming_slices = match_boundaries(base, incoming)
    yield LineGroup([], current[current_slices[0]], incoming[incoming_slices[0]])
    for start, end in pairwise(sorted(current_slices.keys() & incoming_slices.keys())):
        yield LineGroup(
            base[start:end],
            current[current_slices[start].stop : current_slices[end].start],
            incoming[incoming_slices[start].stop : incoming_slices[end].start],
        )
        yield LineGroup([], current[current_slices[end]], incoming[incoming_slices[end]])


def get_editor_offset_ms(groups: list[LineGroup]) -> int:
    """Returns the editor's shift of all timings, which new lines need too.

    It is 0 if the file was retimed, because that replaces the shift.
    """
    offsets_ms = [
        0 if group.is_outdated(TIMING) else group.current[0].start_ms - group.incoming[0].start_ms
        for group in groups
        if group.current and group.incoming
    ]
    return mode(offsets_ms or [0])


def merge_group(group: LineGroup) -> Lines:
    # Words that the editor has not corrected come from the new import and its newer dictionary.
    has_word_corrections = group.is_edited(WORDS) and not group.is_outdated(THAI)
    lines = group.current if has_word_corrections else group.incoming
    lines = copy_timing(group.incoming if group.is_outdated(TIMING) else group.current, lines)
    return copy_english(group.incoming if group.is_outdated(ENGLISH) else group.current, lines)


def has_conflict(group: LineGroup) -> bool:
    return (
        (group.is_edited(WORDS) and group.is_outdated(THAI))
        or (group.is_edited(TIMING) and group.is_outdated(TIMING))
        or (group.is_edited(ENGLISH) and group.is_outdated(ENGLISH))
    )
