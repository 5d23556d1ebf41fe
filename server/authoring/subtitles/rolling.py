"""Rolling captions scroll: each cue repeats the last rows of the cue before it."""

from dataclasses import replace
from itertools import pairwise

from authoring.subtitles.cues import Cue

MAX_SCROLL_GAP_MS = 100
# YouTube scrolls with a cue of 10 ms that holds only the repeated row.
MAX_TRANSITION_DURATION_MS = 50


def remove_rolling_duplicates(cues: list[Cue]) -> list[Cue]:
    """Returns `cues`, which are in time order, with each row only in the cue that says it."""
    if not is_rolling_track(cues):
        return cues
    return [cues[0]] + [
        replace(cue, rows=cue.rows[count_repeated_rows(previous_cue, cue) :])
        for previous_cue, cue in pairwise(cues)
    ]


def is_rolling_track(cues: list[Cue]) -> bool:
    """Decides for the whole track, because in an ordinary one a repeated row is said twice."""
    scroll_count = 0
    for previous_cue, cue in pairwise(cues):
        row_count = count_repeated_rows(previous_cue, cue)
        if row_count and 0 < cue.duration_ms <= MAX_TRANSITION_DURATION_MS:
            return True
        if row_count and any(cue.rows[row_count:]):
            scroll_count += 1
    return scroll_count > 0 and scroll_count >= len(cues) / 2


def count_repeated_rows(previous_cue: Cue, cue: Cue) -> int:
    """Returns the number of leading rows of `cue` that scrolled up from `previous_cue`."""
    if cue.start_ms - previous_cue.end_ms > MAX_SCROLL_GAP_MS:
        return 0
    previous_rows = tuple(row for row in previous_cue.rows if row)
    # The bottom row is new speech, even if it equals the row above, except in a transition.
    is_transition = cue.duration_ms <= MAX_TRANSITION_DURATION_MS
    max_row_count = len(cue.rows) if is_transition else len(cue.rows) - 1
    for row_count in range(min(max_row_count, len(previous_rows)), 0, -1):
        if cue.rows[:row_count] == previous_rows[-row_count:]:
            return row_count
    return 0
