"""Tells Thai from English, within a file and between files."""

import re
from dataclasses import replace

from authoring.subtitles.alignment import find_best_index, get_overlap_ms
from authoring.subtitles.cues import Cue
from authoring.subtitles.timing import repair_end_times

THAI_LETTER_PATTERN = re.compile(r"[ก-ฺเ-๎]")
LATIN_LETTER_PATTERN = re.compile(r"[A-Za-z]")
# Both languages in one row: "สวัสดี / Hello".
LANGUAGE_SEPARATOR_PATTERN = re.compile(r" / | ?\| ?")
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

    Latin text is a translation if it is shown together with Thai and most of the Thai has such
    text. Otherwise it is speech, such as a brand name, and stays in the Thai track.
    """
    cue_pairs = [split_cue(cue) for cue in cues]
    thai_cues = [thai_cue for thai_cue, _ in cue_pairs if thai_cue.rows]
    if not thai_cues:
        return cues, []
    thai_spans = repair_end_times(thai_cues)
    speech_cues, translation_cues = [], []
    for thai_cue, english_cue in cue_pairs:
        if thai_cue.rows:
            speech_cues.append(thai_cue)
        if english_cue.rows and (thai_cue.rows or has_overlap(thai_spans, english_cue)):
            translation_cues.append(english_cue)
        elif english_cue.rows:
            speech_cues.append(english_cue)
    if len(translation_cues) <= len(thai_cues) / 2:
        return cues, []
    return speech_cues, translation_cues


def has_overlap(thai_cues: list[Cue], english_cue: Cue) -> bool:
    return get_overlap_ms(thai_cues[find_best_index(thai_cues, english_cue)], english_cue) > 0


def split_cue(cue: Cue) -> tuple[Cue, Cue]:
    rows = [part for row in cue.rows for part in split_bilingual_row(row)]
    thai_shares = [get_thai_share(row) for row in rows]
    max_thai_share = max(share or 0 for share in thai_shares)
    # A number or a Latin name is its own translation.
    if max_thai_share == 0 and len(rows) == 2 and rows[0] == rows[1]:
        return replace(cue, rows=(rows[0],)), replace(cue, rows=(rows[1],))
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
