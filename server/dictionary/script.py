"""Facts about Thai script that need no dictionary."""

import re

REPETITION_MARK = "ๆ"
ABBREVIATION_MARK = "ฯ"
# A regular expression class: consonants, vowels and tone marks, but neither of the marks above.
LETTER_CLASS = "[ก-ฮะ-ฺเ-ๅ็-๎]"

CONSONANT_PATTERN = re.compile("[ก-ฮ]")
# Informal writing lengthens a word by repeating its last letter: มากกกก.
# The upper bound keeps segmentation linear in a long run of one letter.
ELONGATION_PATTERN = re.compile(r"([ก-ฮะา])\1{1,50}")

# A character cluster is a sequence that spelling rules never divide between two words.
CLUSTER_PATTERN = re.compile(
    """
    (?:
        # The vowels ia and ʉa, written around one consonant or an initial pair.
        เ (?: [กขคตปพ][รลว] | ห[งญนมยรลว] | [ก-ฮ] ) (?: ี[่-๋]?ย | ื[่-๋]?อ )
        # Vowel marks that need a following consonant.
      | [เ-ไ]?[ก-ฮ] [ัื][่-๋]? [ก-ฮ]
      | [เ-ไ]?[ก-ฮ]
      | .
    )
    # Vowels and marks that follow their consonant.
    [ัิ-ฺ็-๎]* [าำๅ]? ะ?
    # Silent letters.
    (?: [ก-ฮ][ิุ]?์ )*
    """,
    re.VERBOSE,
)


def is_thai_word(text: str) -> bool:
    """Whether `text` has a Thai letter, unlike numbers, punctuation and Latin words."""
    return CONSONANT_PATTERN.search(text) is not None


def find_cluster_boundaries(text: str) -> list[int]:
    """Return the offsets at which a word can start or end, including 0 and len(text)."""
    return [0, *(match.end() for match in CLUSTER_PATTERN.finditer(text))]


def find_elongation_end(text: str, word_end: int) -> int | None:
    """Return the offset after the repeats of the letter before `word_end`, if it is elongated."""
    match = ELONGATION_PATTERN.match(text, word_end - 1)
    return match.end() if match else None


def remove_elongation(word: str) -> str:
    word_end = len(word.rstrip(word[-1:])) + 1
    return word[:word_end] if find_elongation_end(word, word_end) else word
