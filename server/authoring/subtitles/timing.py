"""Makes cues non-overlapping, with positive durations."""

from dataclasses import replace

from authoring.subtitles.cues import Cue

# An overlapping cue that starts this soon after another is displayed together with it.
MAX_SIMULTANEOUS_OFFSET_MS = 250
MIN_ESTIMATED_DURATION_MS = 1000
SPEECH_MS_PER_CHARACTER = 80


def merge_simultaneous_cues(cues: list[Cue]) -> list[Cue]:
    """Merges cues that start together, such as two speakers. `cues` are in time order."""
    groups: list[list[Cue]] = []
    for cue in cues:
        if groups and is_simultaneous_cue(groups[-1][0], cue):
            groups[-1].append(cue)
        else:
            groups.append([cue])
    return [merge_cues(group) for group in groups]


def is_simultaneous_cue(first_cue: Cue, cue: Cue) -> bool:
    offset_ms = cue.start_ms - first_cue.start_ms
    return offset_ms == 0 or offset_ms < min(MAX_SIMULTANEOUS_OFFSET_MS, first_cue.duration_ms)


def merge_cues(cues: list[Cue]) -> Cue:
    distinct_rows = dict.fromkeys(cue.rows for cue in cues)
    return Cue(
        start_ms=cues[0].start_ms,
        end_ms=max(cue.end_ms for cue in cues),
        rows=tuple(row for rows in distinct_rows for row in rows),
        word_start_ms=cues[-1].word_start_ms,
    )


def repair_end_times(cues: list[Cue]) -> list[Cue]:
    """Estimates a missing duration and ends each cue by the next. Start times must increase."""
    repaired_cues = []
    for index, cue in enumerate(cues):
        end_ms = cue.start_ms + (cue.duration_ms or estimate_duration_ms(cue.text))
        if index + 1 < len(cues):
            end_ms = min(end_ms, cues[index + 1].start_ms)
        repaired_cues.append(replace(cue, end_ms=end_ms))
    return repaired_cues


def estimate_duration_ms(text: str) -> int:
    return max(MIN_ESTIMATED_DURATION_MS, len(text) * SPEECH_MS_PER_CHARACTER)
