"""Decodes and parses an SRT, WebVTT or SBV file."""

import re
from dataclasses import dataclass
from pathlib import Path

import charset_normalizer
import webvtt

from authoring.subtitles.cues import Cue, format_timestamp, quote_text
from authoring.subtitles.errors import SubtitleError
from authoring.subtitles.markup import extract_rows, extract_word_times

MAX_FILE_MB = 5
MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024
MAX_LINE_COUNT = 5000
# Rolling captions take two cues for a line, and a third to clear the screen.
MAX_CUE_COUNT = 3 * MAX_LINE_COUNT
MAX_CUE_LENGTH = 2000
MAX_DURATION_HOURS = 24

# The legacy code pages overlap, so each language has only its own. cp874 includes TIS-620.
UNICODE_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be"]
THAI_ENCODINGS = [*UNICODE_ENCODINGS, "cp874"]
ENGLISH_ENCODINGS = [*UNICODE_ENCODINGS, "cp1252"]

LINE_LIMIT_CAUSE = f"has more than {MAX_LINE_COUNT:,} lines. Split it into several lessons."

# A row that is meant as a cue's timing, also when it is mistyped.
TIMING_ROW_PATTERN = re.compile(
    r"^(?:.{0,30}(?:\d:\d\d.{0,12}-->|-->.{0,12}\d:\d\d)|[ \t]*\d{1,3}:\w\w?:\w\w?[,.:]\w)",
    re.MULTILINE | re.ASCII,
)


@dataclass(frozen=True)
class SubtitleFile:
    name: str
    content: bytes


def load_subtitle_file(path: Path) -> SubtitleFile:
    """Reads no more of `path` than shows that it is too large. Raises SubtitleError."""
    try:
        with path.open("rb") as file:
            return SubtitleFile(str(path), file.read(MAX_FILE_BYTES + 1))
    except OSError as error:
        raise SubtitleError(str(path), f"cannot be read: {error.strerror}.") from error


def read_cues(file: SubtitleFile, encodings: list[str]) -> list[Cue]:
    """Returns the cues of `file` in file order, as plain text. Raises SubtitleError."""
    text = decode_file(file, encodings)
    validate_cue_count(file.name, text)
    subtitle_format = detect_format(text)
    cues = []
    for caption in parse_captions(file.name, text, subtitle_format):
        validate_caption(file.name, caption)
        # The parser escapes the text of SRT and SBV, and `text` undoes that. For WebVTT, `text`
        # would drop everything after a literal "<".
        markup = caption.raw_text if subtitle_format == "vtt" else caption.text
        start_ms, end_ms = caption.start_in_milliseconds, caption.end_in_milliseconds
        cues.append(Cue(start_ms, end_ms, extract_rows(markup), extract_word_times(markup)))
    return cues


def decode_file(file: SubtitleFile, encodings: list[str]) -> str:
    if len(file.content) > MAX_FILE_BYTES:
        raise SubtitleError(file.name, f"is larger than {MAX_FILE_MB} MB.")
    match = charset_normalizer.from_bytes(file.content, cp_isolation=encodings).best()
    if match is None:
        cause = "is not a subtitle file, or has an unknown encoding. Save it as UTF-8."
        raise SubtitleError(file.name, cause)
    return re.sub(r"\r\n?", "\n", str(match))


def validate_cue_count(file_name: str, text: str) -> None:
    cue_count = len(TIMING_ROW_PATTERN.findall(text))
    if cue_count == 0:
        cause = "is not a subtitle file: it has no SRT, WebVTT or SBV timestamps."
        raise SubtitleError(file_name, cause)
    if cue_count > MAX_CUE_COUNT:
        raise SubtitleError(file_name, LINE_LIMIT_CAUSE)


def detect_format(text: str) -> str:
    """Uses the content, because downloads often have a wrong extension or none."""
    if text.lstrip().startswith("WEBVTT"):
        return "vtt"
    return "srt" if re.search(r"\d *--> *\d", text) else "sbv"


def parse_captions(file_name: str, text: str, subtitle_format: str) -> list[webvtt.Caption]:
    try:
        document = webvtt.from_string(text, format=subtitle_format)
    except webvtt.WebVTTError as error:
        beginning = quote_text(" ".join(text.lstrip()[:100].split()))
        cause = f"does not start with a WEBVTT header or a valid cue: {beginning}."
        raise SubtitleError(file_name, cause) from error

    for issue in document.parse_issues:
        if not issue.message.startswith("Cue without text"):
            raise build_timestamp_error(file_name, issue.line, " ".join(issue.lines))
    # The parser reads a timing row without a valid arrow as text of the previous cue.
    for caption in document.captions:
        for row in caption.text.split("\n"):
            if TIMING_ROW_PATTERN.match(row):
                line_number = text.count("\n", 0, text.find(row)) + 1
                raise build_timestamp_error(file_name, line_number, row)
    return document.captions


def build_timestamp_error(file_name: str, line_number: int, text: str) -> SubtitleError:
    cause = f"line {line_number} has a broken or missing timestamp: {quote_text(text)}."
    return SubtitleError(file_name, cause)


def validate_caption(file_name: str, caption: webvtt.Caption) -> None:
    start_ms, end_ms = caption.start_in_milliseconds, caption.end_in_milliseconds
    if end_ms < start_ms:
        fault = f"has a broken timestamp: it ends at {format_timestamp(end_ms)}, before it starts"
    elif end_ms > MAX_DURATION_HOURS * 3_600_000:
        fault = f"has a broken timestamp: it ends after {MAX_DURATION_HOURS} hours"
    elif len(caption.raw_text) > MAX_CUE_LENGTH:
        fault = f"is longer than {MAX_CUE_LENGTH:,} characters"
    else:
        return
    raise SubtitleError(file_name, f"the cue at {format_timestamp(start_ms)} {fault}.")
