"""A three-way merge of the last import, the editor's corrections and a new import.

The Thai text, the timing and the English of a line are merged separately. Each comes from the new
import if it changed in the file, and otherwise stays as the editor left it.
"""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import pairwise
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
from dictionary.tokens import Token

Lines = list[LineSnapshot]
Selector = Callable[[Lines], object]


def get_thai(lines: Lines) -> str:
    """Ignores spaces and line breaks, which do not change what is said."""
    return "".join(line.thai for line in lines).replace(" ", "")


def get_tokens(lines: Lines) -> list[list[Token]]:
    return [line.tokens for line in lines]


def get_timing(lines: Lines) -> list[tuple[int, int]]:
    return [(line.start_ms, line.end_ms) for line in lines]


def get_english(lines: Lines) -> list[str]:
    return [line.english for line in lines if line.english]


@dataclass(frozen=True)
class LineGroup:
    """Corresponding lines: one in each version, unless lines were split, merged or removed."""

    base: Lines
    current: Lines
    incoming: Lines

    def is_edited(self, get_value: Selector) -> bool:
        return get_value(self.current) != get_value(self.base)

    def is_outdated(self, get_value: Selector) -> bool:
        """Whether the file changed to a value that the lesson does not have yet."""
        return get_value(self.incoming) not in (get_value(self.base), get_value(self.current))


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
        0
        if group.is_outdated(get_timing)
        else group.current[0].start_ms - group.incoming[0].start_ms
        for group in groups
        if group.current and group.incoming
    ]
    return mode(offsets_ms or [0])


def merge_group(group: LineGroup) -> Lines:
    # Words that the editor has not corrected come from the new import and its newer dictionary.
    has_word_corrections = group.is_edited(get_tokens) and not group.is_outdated(get_thai)
    lines = group.current if has_word_corrections else group.incoming
    lines = copy_timing(group.incoming if group.is_outdated(get_timing) else group.current, lines)
    return copy_english(group.incoming if group.is_outdated(get_english) else group.current, lines)


def has_conflict(group: LineGroup) -> bool:
    return (
        (group.is_edited(get_tokens) and group.is_outdated(get_thai))
        or (group.is_edited(get_timing) and group.is_outdated(get_timing))
        or (group.is_edited(get_english) and group.is_outdated(get_english))
    )
