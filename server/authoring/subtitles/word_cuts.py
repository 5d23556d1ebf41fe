"""Rejoins words that a row break or a cue boundary cuts in two."""

import math
import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import pairwise

from authoring.subtitles.cues import Cue, count_non_space_characters
from dictionary.lexicon import Lexicon
from dictionary.script import LETTER_CLASS
from dictionary.segmentation import segment_words
from dictionary.words import split_line

THAI_RUN_PATTERN = re.compile(f"{LETTER_CLASS}+")
# The repetition mark, the abbreviation mark and the น. of a time belong to the word before them.
TRAILING_MARK_PATTERN = re.compile(r"(?:ๆ|ฯ(?!ลฯ))+|(?<=\d)น\.")
# Auto-captions clear the screen after a timeout, also in the middle of a slowly spoken word.
MAX_WORD_GAP_MS = 5000
# The last word of a sentence and the first of the next can spell a compound by chance: ครับ / ผม.
# Such a compound ends with one of these words and has a low get_cohesion.
CLAUSE_INITIAL_WORDS = {"ผม", "ฉัน", "เรา", "คุณ", "เขา", "เธอ", "มัน", "แต่", "ที่"}
MIN_COHESION = 5


@dataclass(frozen=True)
class WordCut:
    offset: int
    prefix: str
    suffix: str


def rejoin_cut_words(cues: list[Cue], lexicon: Lexicon) -> list[Cue]:
    """Moves the rest of each cut word, and the time it takes, to the row where the word starts."""
    text, offsets_by_cue = concatenate_rows(cues)
    row_ends = {offset for offsets in offsets_by_cue for offset in offsets[1:]}
    word_ends = {
        cut.offset: cut.offset + len(cut.suffix)
        for cut in find_word_cuts(text, row_ends, lexicon)
        if cut.suffix not in CLAUSE_INITIAL_WORDS or get_cohesion(cut, lexicon) >= MIN_COHESION
    }

    joined_cues: list[Cue] = []
    for cue, offsets in zip(cues, offsets_by_cue, strict=True):
        new_offsets = [skip_trailing_marks(text, word_ends.get(end, end)) for end in offsets]
        start_ms = cue.start_ms
        if joined_cues and new_offsets[0] > offsets[0]:
            start_ms = get_remainder_start_ms(cue, text[new_offsets[0] : offsets[-1]])
            joined_cues[-1] = replace(joined_cues[-1], end_ms=start_ms)
        rows = [text[start:end].strip() for start, end in pairwise(new_offsets)]
        if any(rows):
            joined_cues.append(Cue(start_ms, cue.end_ms, tuple(rows)))
    return joined_cues


def concatenate_rows(cues: list[Cue]) -> tuple[str, list[list[int]]]:
    """Returns the text without breaks, and the offsets of each cue's start and row ends."""
    text = ""
    offsets_by_cue = []
    previous_end_ms = 0
    for cue in cues:
        if cue.start_ms - previous_end_ms > MAX_WORD_GAP_MS:
            text += " "
        offsets = [len(text)]
        for row in cue.rows:
            text += row
            offsets.append(len(text))
        offsets_by_cue.append(offsets)
        previous_end_ms = cue.end_ms
    return text, offsets_by_cue


def find_word_cuts(text: str, row_ends: set[int], lexicon: Lexicon) -> Iterator[WordCut]:
    for match in THAI_RUN_PATTERN.finditer(text):
        if row_ends.isdisjoint(range(match.start() + 1, match.end())):
            continue
        word_start = match.start()
        for word in split_line(match[0], lexicon):
            for length in range(1, len(word)):
                if word_start + length in row_ends and word in lexicon.word_costs:
                    yield WordCut(word_start + length, word[:length], word[length:])
            word_start += len(word)


def get_cohesion(cut: WordCut, lexicon: Lexicon) -> float:
    """Returns the log of how many times more probable the whole word is than its two parts."""
    parts = segment_words(cut.prefix, lexicon) + segment_words(cut.suffix, lexicon)
    parts_cost = sum(lexicon.word_costs.get(part, math.inf) for part in parts)
    return parts_cost - lexicon.word_costs[cut.prefix + cut.suffix]


def skip_trailing_marks(text: str, offset: int) -> int:
    match = TRAILING_MARK_PATTERN.match(text, offset)
    return match.end() if match and text[offset - 1 : offset].strip() else offset


def get_remainder_start_ms(cue: Cue, remainder: str) -> int:
    """Returns when `remainder`, the end of the text of `cue`, starts to be spoken."""
    character_count = count_non_space_characters(remainder)
    word_start_ms = cue.word_start_ms.get(character_count)
    if word_start_ms is not None and cue.start_ms < word_start_ms < cue.end_ms:
        return word_start_ms
    total_count = count_non_space_characters(cue.text)
    return cue.start_ms + cue.duration_ms * (total_count - character_count) // total_count
