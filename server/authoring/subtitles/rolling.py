"""Rolling captions scroll: each cue repeats the last rows of the cue before it."""

from dataclasses import replace
from itertools import pairwise

from authoring.subtitles.cues import Cue

MAX_SCROLL_GAP_MS = 500
# YouTube scrolls with a cue of 10 ms that holds only the repeated row.
MAX_TRANSITION_DURATION_MS = 50
MIN_SPEECH_DURATION_MS = 250


def remove_rolling_duplicates(cues: list[Cue]) -> list[Cue]:
    """Returns `cues`, which are in time order, with each row only in the cue that says it."""
    if not is_rolling_track(cues):
        return [cue for index, cue in enumerate(cues) if not is_overlap_cue(cues, index)]
    return [cues[0]] + [
        replace(cue, rows=cue.rows[count_repeated_rows(previous_cue, cue) :])
        for previous_cue, cue in pairwise(cues)
    ]


def is_overlap_cue(cues: list[Cue], index: int) -> bool:
    """Converters turn the overlap of two cues into a short cue that has the rows of both."""
    if not 0 < index < len(cues) - 1:
        return False
    previous_cue, cue, next_cue = cues[index - 1 : index + 2]
    has_both_texts = sorted(cue.rows) == sorted(previous_cue.rows + next_cue.rows)
    return has_both_texts and cue.duration_ms < MIN_SPEECH_DURATION_MS


def is_rolling_track(cues: list[Cue]) -> bool:
    """Decides for the whole track, because in an ordinary one a repeated row is said twice."""
    scrolled_cues = [
        cue
        for previous_cue, cue in pairwise(cues)
        if is_adjacent_cue(previous_cue, cue) and count_repeated_rows(previous_cue, cue)
    ]
    has_transition = any(0 < cue.duration_ms <= MAX_TRANSITION_DURATION_MS for cue in scrolled_cues)
    return has_transition or sum(len(cue.rows) > 1 for cue in scrolled_cues) >= len(cues) / 2


def is_auto_caption_track(cues: list[Cue]) -> bool:
    """Without repeated rows, auto-captions scroll by showing each cue during the next one."""
    overlap_count = sum(cue.start_ms < previous_cue.end_ms for previous_cue, cue in pairwise(cues))
    return overlap_count > len(cues) / 2 or is_rolling_track(cues)


def is_adjacent_cue(previous_cue: Cue, cue: Cue) -> bool:
    return cue.start_ms - previous_cue.end_ms <= MAX_SCROLL_GAP_MS


def count_repeated_rows(previous_cue: Cue, cue: Cue) -> int:
    """Returns the number of leading rows of `cue` that scrolled up from `previous_cue`."""
    previous_rows = tuple(row for row in previous_cue.rows if row)
    # The bottom row is new speech, even if it equals the row above, unless the cue only scrolls.
    is_transition = is_adjacent_cue(previous_cue, cue) and (
        cue.duration_ms <= MAX_TRANSITION_DURATION_MS or len(cue.rows) < len(previous_rows)
    )
    max_row_count = len(cue.rows) if is_transition else len(cue.rows) - 1
    for row_count in range(min(max_row_count, len(previous_rows)), 0, -1):
        if cue.rows[:row_count] == previous_rows[-row_count:]:
            return row_count
    return 0
