"""Facts about Thai script that need no dictionary."""

import re

REPETITION_MARK = "ๆ"
ABBREVIATION_MARK = "ฯ"

CONSONANT_PATTERN = re.compile("[ก-ฮ]")

# A character cluster is a sequence that spelling rules never divide between two words.
CLUSTER_PATTERN = re.compile(
    """
    (?: เ[ก-ฮ]{1,2} (?: ี[่-๋]?ย | ื[่-๋]?อ )  # the vowels ia and ʉa
      | [เ-ไ]?[ก-ฮ] [ัื][่-๋]? [ก-ฮ]          # vowel marks that need a following consonant
      | [เ-ไ]?[ก-ฮ]
      | .
    )
    [ะ-ฺๅ็-๎]*                                # vowels and marks that follow their consonant
    (?: [ก-ฮ][ิุ]?์ )*                         # silent letters
    """,
    re.VERBOSE,
)


def is_thai_word(text: str) -> bool:
    """Whether `text` has a Thai letter, unlike numbers, punctuation and Latin words."""
    return CONSONANT_PATTERN.search(text) is not None


def find_cluster_boundaries(text: str) -> list[int]:
    """Return the offsets at which a word can start or end, including 0 and len(text)."""
    return [0, *(match.end() for match in CLUSTER_PATTERN.finditer(text))]
