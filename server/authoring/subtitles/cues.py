from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from django.utils.text import Truncator

MAX_LISTED_CUE_COUNT = 5
MAX_QUOTE_LENGTH = 50


@dataclass(frozen=True)
class Cue:
    start_ms: int
    end_ms: int
    # The text as it is displayed, top row first.
    rows: tuple[str, ...]
    # Word timestamps of auto-captions. The key is the count of non-space characters from the
    # word to the end of the cue, which stays valid when text is removed from the start.
    word_start_ms: Mapping[int, int] = field(default_factory=dict)

    @property
    def text(self) -> str:
        return " ".join(row for row in self.rows if row)

    @property
    def duration_ms(self) -> int:
        return self.end_ms - self.start_ms


def count_non_space_characters(text: str) -> int:
    return len(text) - text.count(" ")


def format_timestamp(time_ms: int) -> str:
    """Returns `m:ss.mmm`, or `h:mm:ss.mmm` from one hour."""
    total_seconds, milliseconds = divmod(time_ms, 1000)
    total_minutes, seconds = divmod(total_seconds, 60)
    hours, minutes = divmod(total_minutes, 60)
    prefix = f"{hours}:{minutes:02}" if hours else str(minutes)
    return f"{prefix}:{seconds:02}.{milliseconds:03}"


def quote_text(text: str) -> str:
    return f"“{Truncator(text[: 2 * MAX_QUOTE_LENGTH]).chars(MAX_QUOTE_LENGTH)}”"


def build_warnings(cues_by_summary: Mapping[str, Sequence[Cue]]) -> list[str]:
    """Returns a warning, with a count and the first cues, for each summary that has cues."""
    warnings = []
    for summary, cues in cues_by_summary.items():
        examples = [
            f"{format_timestamp(cue.start_ms)} {quote_text(cue.text)}"
            for cue in cues[:MAX_LISTED_CUE_COUNT]
        ]
        if len(cues) > MAX_LISTED_CUE_COUNT:
            examples.append(f"and {len(cues) - MAX_LISTED_CUE_COUNT:,} more")
        if examples:
            warnings.append(f"{summary}: {', '.join(examples)}.")
    return warnings
