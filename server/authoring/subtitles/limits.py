from authoring.subtitles.cues import format_timestamp
from authoring.subtitles.errors import SubtitleError

MAX_LINE_COUNT = 5000
# Rolling captions take two cues for a line, and a third to clear the screen.
MAX_CUE_COUNT = 3 * MAX_LINE_COUNT
MAX_CUE_LENGTH = 2000
MAX_DURATION_HOURS = 24

LINE_LIMIT_CAUSE = f"has more than {MAX_LINE_COUNT:,} lines. Split it into several lessons."


def validate_cue(file_name: str, start_ms: int, end_ms: int, text: str) -> None:
    if end_ms < start_ms:
        fault = f"has a broken timestamp: it ends at {format_timestamp(end_ms)}, before it starts"
    elif end_ms > MAX_DURATION_HOURS * 3_600_000:
        fault = f"has a broken timestamp: it ends after {MAX_DURATION_HOURS} hours"
    elif len(text) > MAX_CUE_LENGTH:
        fault = f"is longer than {MAX_CUE_LENGTH:,} characters"
    else:
        return
    raise SubtitleError(file_name, f"the cue at {format_timestamp(start_ms)} {fault}.")
