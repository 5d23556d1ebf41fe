"""Finds which lines of one version of a transcript became which lines of another."""

from collections.abc import Callable, Hashable, Iterator, Sequence
from difflib import SequenceMatcher
from operator import attrgetter

from authoring.importing.snapshots import LineSnapshot

LineKey = Callable[[LineSnapshot], Hashable]

# The strictest key is first, so that a repeated passage matches its own occurrence.
LINE_KEYS: list[LineKey] = [attrgetter("start_ms", "thai"), attrgetter("thai")]
# A diff by character takes quadratic time, so a longer run of changed lines stays one group.
MAX_CHARACTER_DIFF_LENGTH = 5000


def match_boundaries(
    old_lines: Sequence[LineSnapshot], new_lines: Sequence[LineSnapshot]
) -> dict[int, slice]:
    """Maps each line boundary that both versions have to the new lines inserted at it.

    Boundary n precedes old line n. The lines between two successive boundaries correspond, also
    after an edit, a split or a merge.
    """
    pairs = [(0, 0), *match_lines(old_lines, new_lines, LINE_KEYS)]
    boundaries: dict[int, slice] = {}
    for old_index, new_index in pairs:
        start_index = boundaries[old_index].start if old_index in boundaries else new_index
        boundaries[old_index] = slice(start_index, new_index)
    return boundaries


def match_lines(
    old_lines: Sequence[LineSnapshot], new_lines: Sequence[LineSnapshot], keys: list[LineKey]
) -> Iterator[tuple[int, int]]:
    """Yields the old and the new index of each shared boundary, in order."""
    if not keys:
        yield from match_line_breaks(old_lines, new_lines)
        return
    get_key, *fallback_keys = keys
    matcher = SequenceMatcher(a=list(map(get_key, old_lines)), b=list(map(get_key, new_lines)))
    for tag, old_start, old_end, new_start, new_end in matcher.get_opcodes():
        if tag == "equal":
            yield from zip(range(old_start, old_end), range(new_start, new_end), strict=True)
        elif tag == "replace":
            for old_offset, new_offset in match_lines(
                old_lines[old_start:old_end], new_lines[new_start:new_end], fallback_keys
            ):
                yield old_start + old_offset, new_start + new_offset
        yield old_end, new_end


def match_line_breaks(
    old_lines: Sequence[LineSnapshot], new_lines: Sequence[LineSnapshot]
) -> Iterator[tuple[int, int]]:
    """Yields the boundaries whose line break a diff by character retains."""
    old_text = "".join(f"{line.thai}\n" for line in old_lines)
    new_text = "".join(f"{line.thai}\n" for line in new_lines)
    if max(len(old_text), len(new_text)) > MAX_CHARACTER_DIFF_LENGTH:
        return
    matcher = SequenceMatcher(a=old_text, b=new_text, autojunk=False)
    for old_start, new_start, length in matcher.get_matching_blocks():
        old_index = old_text.count("\n", 0, old_start)
        new_index = new_text.count("\n", 0, new_start)
        for offset in range(1, old_text.count("\n", old_start, old_start + length) + 1):
            yield old_index + offset, new_index + offset
