"""Pairs English cues with Thai lines by time."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from dataclasses import dataclass

from authoring.subtitles.cues import Cue

# English further than this from every Thai line translates speech that the Thai file lacks.
MAX_PAIRING_GAP_MS = 30_000


@dataclass(frozen=True)
class Alignment:
    # The English of each Thai cue, or "" if it has none.
    translations: list[str]
    # English cues that overlap no Thai cue and are paired with the nearest.
    nearby_cues: list[Cue]
    unpaired_cues: list[Cue]


def align_translations(thai_cues: Sequence[Cue], english_cues: Sequence[Cue]) -> Alignment:
    """Pairs each English cue with one of `thai_cues`, which are ordered and do not overlap."""
    texts_by_index: list[list[str]] = [[] for _ in thai_cues]
    nearby_cues, unpaired_cues = [], []
    for english_cue in english_cues:
        index = find_best_index(thai_cues, english_cue)
        overlap_ms = get_overlap_ms(thai_cues[index], english_cue)
        if overlap_ms < -MAX_PAIRING_GAP_MS:
            unpaired_cues.append(english_cue)
            continue
        texts_by_index[index].append(english_cue.text)
        if overlap_ms <= 0:
            nearby_cues.append(english_cue)
    return Alignment([" ".join(texts) for texts in texts_by_index], nearby_cues, unpaired_cues)


def find_best_index(thai_cues: Sequence[Cue], english_cue: Cue) -> int:
    """Returns the index of the Thai cue with the longest overlap, or else of the nearest."""
    start_index = bisect_right(thai_cues, english_cue.start_ms, key=lambda cue: cue.end_ms)
    end_index = bisect_left(thai_cues, english_cue.end_ms, key=lambda cue: cue.start_ms)
    indexes = range(max(start_index - 1, 0), min(end_index + 1, len(thai_cues)))
    return max(indexes, key=lambda index: get_overlap_ms(thai_cues[index], english_cue))


def get_overlap_ms(first_cue: Cue, second_cue: Cue) -> int:
    """A negative overlap is the gap between the cues."""
    return min(first_cue.end_ms, second_cue.end_ms) - max(first_cue.start_ms, second_cue.start_ms)
