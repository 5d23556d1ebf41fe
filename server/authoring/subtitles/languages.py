"""Tells Thai from English, within a file and between files."""

import re
from dataclasses import replace

from authoring.subtitles.cues import Cue

THAI_LETTER_PATTERN = re.compile(r"[ก-ฺเ-๎]")
LATIN_LETTER_PATTERN = re.compile(r"[A-Za-z]")
# Both languages in one row: "สวัสดี / Hello".
LANGUAGE_SEPARATOR_PATTERN = re.compile(r" / | ?\| ?")
MIN_BILINGUAL_CUE_SHARE = 0.5
# A teacher may speak much English, and a translation may quote Thai.
MIN_THAI_CUE_SHARE = 0.2
MIN_ENGLISH_LETTER_SHARE = 0.5


def is_thai_track(cues: list[Cue]) -> bool:
    texts = [cue.text for cue in cues if any(map(str.isalpha, cue.text))]
    thai_cue_count = sum(1 for text in texts if THAI_LETTER_PATTERN.search(text))
    return thai_cue_count >= MIN_THAI_CUE_SHARE * len(texts)


def is_english_track(cues: list[Cue]) -> bool:
    text = "".join(cue.text for cue in cues)
    latin_count = len(LATIN_LETTER_PATTERN.findall(text))
    return latin_count >= MIN_ENGLISH_LETTER_SHARE * sum(map(str.isalpha, text))


def get_thai_share(text: str) -> float | None:
    """Returns the share of Thai among Thai and Latin letters, or None if there are neither."""
    thai_count = len(THAI_LETTER_PATTERN.findall(text))
    letter_count = thai_count + len(LATIN_LETTER_PATTERN.findall(text))
    return thai_count / letter_count if letter_count else None


def split_languages(cues: list[Cue]) -> tuple[list[Cue], list[Cue]]:
    """Returns the Thai and the English track of a file.

    Unless most cues have both languages, a Latin row is speech, such as a brand name, and there
    is no English track.
    """
    cue_pairs = [split_cue(cue) for cue in cues]
    thai_cues = [thai_cue for thai_cue, _ in cue_pairs if thai_cue.rows]
    english_cues = [english_cue for _, english_cue in cue_pairs if english_cue.rows]
    bilingual_count = len(thai_cues) + len(english_cues) - len(cues)
    if not thai_cues or bilingual_count < MIN_BILINGUAL_CUE_SHARE * len(thai_cues):
        return cues, []
    return thai_cues, english_cues


def split_cue(cue: Cue) -> tuple[Cue, Cue]:
    rows = [part for row in cue.rows for part in split_bilingual_row(row)]
    thai_shares = [get_thai_share(row) for row in rows]
    max_thai_share = max(share or 0 for share in thai_shares)
    thai_rows: list[str] = []
    english_rows: list[str] = []
    is_english = False
    for row, share in zip(rows, thai_shares, strict=True):
        # A row without letters continues the row above. A translation may quote a Thai word.
        if share is not None:
            is_english = share <= max_thai_share / 3
        (english_rows if is_english else thai_rows).append(row)
    return replace(cue, rows=tuple(thai_rows)), replace(cue, rows=tuple(english_rows))


def split_bilingual_row(row: str) -> list[str]:
    parts = LANGUAGE_SEPARATOR_PATTERN.split(row)
    thai_shares = [get_thai_share(part) for part in parts]
    return parts if len(parts) == 2 and 0 in thai_shares and any(thai_shares) else [row]
