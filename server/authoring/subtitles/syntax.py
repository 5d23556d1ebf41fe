"""Checks and tidies the timing rows of a file before it is parsed."""

import re
from itertools import islice

from authoring.subtitles.cues import quote_text
from authoring.subtitles.errors import SubtitleError
from authoring.subtitles.limits import LINE_LIMIT_CAUSE, MAX_CUE_COUNT

# Some converters round 59.9996 seconds up to 60.
TIMESTAMP = r"(?:\d{1,4}:)?[0-5]?\d:(?:[0-5]?\d|60)[,.]\d{1,3}"
TIMING = rf"[ \t]*{TIMESTAMP}(?:[ \t]*-->[ \t]*|,){TIMESTAMP}(?!\S)"
TIMING_PATTERN = re.compile(TIMING, re.ASCII)

# A row that is meant as a timing, even if it is mistyped.
TIMING_CANDIDATE_PATTERN = re.compile(
    r"""
    (?: \n\n \d+ [ ]* \n (?=\S)                              # it follows a cue number
      | ^ (?= [ \t]* \d{1,4}:\w\w?:\w\w?[,.:]\w )            # it starts with a timestamp
      | ^ (?= [ \t\w:.,-]{0,20} --> ) (?= .{0,30} \d:\d\d )  # it has an arrow and a time
    )
    (?P<row>.+)
    """,
    re.VERBOSE | re.MULTILINE | re.ASCII,
)
# The empty line stands where the top row of an auto-caption, a single space, was trimmed.
TRIMMED_ROW_PATTERN = re.compile(rf"^({TIMING}.*)\n\n(?!(?:.+\n)?{TIMING}|NOTE|$)", re.MULTILINE)
TIMING_ROW_START_PATTERN = re.compile(rf"^(?={TIMING})", re.MULTILINE)
BLANK_TOP_ROW_PATTERN = re.compile(rf"^({TIMING}.*\n)[ \t]*\n", re.MULTILINE)
# The SRT parser would take the middle of "a<b and c>d" for a tag and drop its words.
LITERAL_BRACKET_PATTERN = re.compile(r"<(?=[bisu] \w[^<>=]*>)", re.IGNORECASE)


def validate_timing_rows(file_name: str, text: str) -> None:
    """The parser would append a cue whose timing is mistyped to the text of the cue before it."""
    matches = list(islice(TIMING_CANDIDATE_PATTERN.finditer(text), MAX_CUE_COUNT + 1))
    if not matches:
        cause = "is not a subtitle file: it has no SRT, WebVTT or SBV timestamps."
        raise SubtitleError(file_name, cause)
    if len(matches) > MAX_CUE_COUNT:
        raise SubtitleError(file_name, LINE_LIMIT_CAUSE)
    for match in matches:
        if not TIMING_PATTERN.match(match["row"]):
            raise build_timing_error(file_name, text, match.start("row"))


def build_timing_error(file_name: str, text: str, offset: int) -> SubtitleError:
    line_number = text.count("\n", 0, offset) + 1
    row = quote_text(text[offset:].partition("\n")[0])
    return SubtitleError(file_name, f"line {line_number} has a broken or missing timestamp: {row}.")


def detect_format(text: str) -> str:
    """Uses the content, because downloads often have a wrong extension or none."""
    if text.lstrip().startswith("WEBVTT"):
        return "vtt"
    return "srt" if re.search(r"\d\s*-->\s*\d", text) else "sbv"


def normalise_layout(text: str, subtitle_format: str) -> str:
    """Restores the cue numbers and blank lines that the parser needs and players do not."""
    text = text.lstrip()
    if subtitle_format == "vtt":
        return TRIMMED_ROW_PATTERN.sub("\\1\n \n", text)
    if subtitle_format == "sbv":
        return TIMING_ROW_START_PATTERN.sub("\n", BLANK_TOP_ROW_PATTERN.sub(r"\1", text))
    text = LITERAL_BRACKET_PATTERN.sub("&lt;", text)
    return f"1\n{text}" if TIMING_PATTERN.match(text) else text
