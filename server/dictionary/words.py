"""Divides a line into the texts of its tokens."""

import re
from collections.abc import Collection

from dictionary.compounds import join_curated_compounds, join_fragments, split_phrases
from dictionary.lexicon import Lexicon
from dictionary.script import ABBREVIATION_MARK, REPETITION_MARK
from dictionary.segmentation import segment_words

CHUNK_PATTERN = re.compile(
    r"""
      ฯลฯ
    | (?P<letters> (?: [ก-ฮะ-ฺเ-ๅ็-๎]+ (?:\.(?!\.))? )+ ) (?P<mark> ฯ(?!ลฯ) | \ ?ๆ | )
    | \d+ (?:[.,:/]\d+)* (?!\ufe0f)                          # 45.50, 1,000, 7:00, 1/2
    | [^\W\d_ก-๛] (?: ['’.&-]?[^\Wก-๛] | [\u0300-\u036f] )*  # a word in another script
    | \.+
    | [\U0001f1e6-\U0001f1ff]{2}                             # a flag
    | \S (?: [\ufe0f\u20e3\U0001f3fb-\U0001f3ff\U000e0020-\U000e007f] | \u200d\S )*  # symbol, emoji
    """,
    re.VERBOSE,
)


def split_line(thai: str, lexicon: Lexicon, names: Collection[str] = ()) -> list[str]:
    """Return the words, numbers and punctuation marks of `thai`, in order."""
    words = []
    for match in CHUNK_PATTERN.finditer(thai):
        if not match["letters"]:
            words.append(match[0])
            continue
        words += _split_letters(match["letters"], lexicon, names)
        if mark := match["mark"]:
            if mark == ABBREVIATION_MARK or words[-1] + REPETITION_MARK in lexicon.curated_ids:
                words[-1] += mark
            else:
                words.append(REPETITION_MARK)
    return words


def _split_letters(letters: str, lexicon: Lexicon, names: Collection[str]) -> list[str]:
    words = segment_words(letters, lexicon, names)
    words = split_phrases(words, lexicon, names)
    words = join_curated_compounds(words, lexicon)
    return join_fragments(words, lexicon, names)
