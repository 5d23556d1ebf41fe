"""Decodes and parses an SRT, WebVTT or SBV file."""

import math
import re
from dataclasses import dataclass
from pathlib import Path

import charset_normalizer
import webvtt

from authoring.subtitles.cues import Cue, quote_text
from authoring.subtitles.errors import SubtitleError
from authoring.subtitles.limits import validate_cue
from authoring.subtitles.markup import extract_rows, extract_word_times
from authoring.subtitles.syntax import (
    build_timing_error,
    detect_format,
    normalise_layout,
    validate_timing_rows,
)

MAX_FILE_MB = 5
MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024

# The legacy code pages overlap, so each language has only its own. cp874 includes TIS-620.
UNICODE_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be"]
THAI_ENCODINGS = [*UNICODE_ENCODINGS, "cp874"]
ENGLISH_ENCODINGS = [*UNICODE_ENCODINGS, "cp1252"]

# A CRLF file that is converted to CRLF again has two carriage returns.
LINE_ENDING_PATTERN = re.compile(r"\r\r?\n|\r")


@dataclass(frozen=True)
class SubtitleFile:
    name: str
    content: bytes


def load_subtitle_file(path: Path) -> SubtitleFile:
    """Reads at most one byte over MAX_FILE_BYTES. Raises SubtitleError."""
    try:
        with path.open("rb") as file:
            return SubtitleFile(str(path), file.read(MAX_FILE_BYTES + 1))
    except OSError as error:
        raise SubtitleError(str(path), f"cannot be read: {error.strerror}.") from error


def read_cues(file: SubtitleFile, encodings: list[str]) -> list[Cue]:
    """Returns the cues of `file` in file order, as plain text. Raises SubtitleError."""
    text = decode_file(file, encodings)
    validate_timing_rows(file.name, text)
    subtitle_format = detect_format(text)
    cues = []
    for caption in parse_captions(file.name, text, subtitle_format):
        # The parser escapes the text of SRT and SBV, and `text` undoes that. For WebVTT, `text`
        # would drop everything after a literal "<".
        markup = caption.raw_text if subtitle_format == "vtt" else caption.text
        start_ms, end_ms = caption.start_in_milliseconds, caption.end_in_milliseconds
        validate_cue(file.name, start_ms, end_ms, markup)
        cues.append(Cue(start_ms, end_ms, extract_rows(markup), extract_word_times(markup)))
    return cues


def decode_file(file: SubtitleFile, encodings: list[str]) -> str:
    if len(file.content) > MAX_FILE_BYTES:
        raise SubtitleError(file.name, f"is larger than {MAX_FILE_MB} MB.")
    # The default threshold rejects valid text that has many symbols or zero-width characters.
    matches = charset_normalizer.from_bytes(
        file.content, cp_isolation=encodings, threshold=math.inf
    )
    # A few words of UTF-8 can also be valid in a legacy code page, and rank higher in it.
    match = next(filter(is_multibyte_utf8, matches), matches.best())
    if match is None:
        cause = "is not a subtitle file, or has an unknown encoding. Save it as UTF-8."
        raise SubtitleError(file.name, cause)
    return LINE_ENDING_PATTERN.sub("\n", str(match).replace("\0", ""))


def is_multibyte_utf8(match: charset_normalizer.CharsetMatch) -> bool:
    return match.encoding == "utf_8" and match.multi_byte_usage > 0


def parse_captions(file_name: str, text: str, subtitle_format: str) -> list[webvtt.Caption]:
    normalised_text = normalise_layout(text, subtitle_format)
    try:
        document = webvtt.from_string(normalised_text, format=subtitle_format)
    except webvtt.WebVTTError as error:
        first_row = quote_text(text.lstrip().partition("\n")[0])
        cause = f"starts with {first_row}, which is neither a WEBVTT header nor a cue."
        raise SubtitleError(file_name, cause) from error
    for issue in document.parse_issues:
        if not issue.message.startswith("Cue without text"):
            # issue.line counts the rows of normalised_text, which the editor does not see.
            offset = text.find("\n".join(["", *issue.lines])) + 1
            raise build_timing_error(file_name, text, offset)
    return document.captions
