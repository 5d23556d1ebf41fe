"""Converts a cue's HTML, WebVTT and ASS markup to plain text."""

import html
import re

from webvtt import Timestamp

from authoring.subtitles.cues import count_non_space_characters
from dictionary.normalisation import normalise_thai

ROW_BREAK_PATTERN = re.compile(r"\n|\\[Nn]|(?i:<br */?>)")
# Only known tag names, so that "<3" and "<your name>" stay text.
HTML_TAG_PATTERN = re.compile(
    r"</?(?:[bciu]|s|p|em|strong|strike|small|big|sub|sup|center|ruby|rt)(?:\.[^<>\s]*)? *>"
    r"|</?(?:v|lang|font|span|div)(?:[.\s][^<>]*)?>"
    r"|<\w+ +[\w-]+=[^<>]*>|</\w+>",
    re.IGNORECASE | re.ASCII,
)
ASS_TAG_PATTERN = re.compile(r"\{\\[^{}]*\}|\{/?[biu]\}")
WORD_TIMESTAMP_PATTERN = re.compile(r"<((?:\d\d:)?[0-5]\d:[0-5]\d\.\d{3})>")
# ASS writes a non-breaking space as \h.
SPACE_PATTERN = re.compile(r"(?:[\s\x00-\x1f\x7f-\x9f]|\\h)+")


def strip_markup(markup: str) -> str:
    text = markup
    for pattern in (WORD_TIMESTAMP_PATTERN, HTML_TAG_PATTERN, ASS_TAG_PATTERN):
        text = pattern.sub("", text)
    # Entities are decoded after the tags are removed, so "&lt;i&gt;" stays text.
    return SPACE_PATTERN.sub(" ", normalise_thai(html.unescape(text))).strip()


def extract_rows(markup: str) -> tuple[str, ...]:
    """Returns the plain rows. Blank rows are included, since rolling captions rely on them."""
    return tuple(strip_markup(row) for row in ROW_BREAK_PATTERN.split(markup))


def extract_word_times(markup: str) -> dict[int, int]:
    """Returns the value of `Cue.word_start_ms`."""
    _, *parts = WORD_TIMESTAMP_PATTERN.split(markup)
    word_start_ms = {}
    character_count = 0
    for word, timestamp in zip(parts[::-2], parts[-2::-2], strict=True):
        character_count += count_non_space_characters(strip_markup(word))
        word_start_ms[character_count] = Timestamp.from_string(timestamp).in_milliseconds()
    return word_start_ms
