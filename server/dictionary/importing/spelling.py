"""Detects a reading that belongs to a longer or shorter word than its spelling.

Volubilis has rows in which one of the two is cut short, such as a three-syllable headword with
only its first syllable transcribed.
"""

import re
from functools import cache

from dictionary.paiboon import Reading
from dictionary.script import REPETITION_MARK

# Each stands for syllables that are spoken but not written.
OMISSION_MARKS = "ๆฯ."
INITIAL_LETTERS = {
    **{"g": "ก", "k": "ขฃคฅฆ", "ng": "ง", "j": "จ", "ch": "ฉชฌ", "y": "ญย", "h": "หฮ", "": "อ"},
    **{"d": "ฎดฑ", "dt": "ฏต", "t": "ฐฑฒถทธ", "n": "ณน", "s": "ซศษสท", "r": "รฤ", "l": "ลฬฦ"},
    **{"b": "บ", "bp": "ป", "p": "ผพภป", "f": "ฝฟ", "m": "ม", "w": "ว"},
}

# Each match is the written vowel of a different syllable.
WRITTEN_VOWEL_PATTERN = re.compile(
    """
      เ (?:[ก-ฮ]{1,3} [่-๋]? [ะาิีื] [่-๋]? [ยอ]? ะ?)?
    | [แ-ไ] (?:[ก-ฮ]{1,2} [่-๋]? ะ)?
    | [ะัาำีึืู] (?:[่-๋]?วะ)?
    | (?<![ดตธมร]) [ิุ] (?!์)  # after these consonants it can be silent
    """,
    re.VERBOSE,
)
SILENT_LETTERS = "(?:[ก-ฮ]{1,2}[ิุ]?์)*"
# A consonant letter that is never part of a vowel, a tone indicator or a silent ending.
SOUNDED_CONSONANT_PATTERN = re.compile("(?![ยรวหอธฐ]|.{1,2}[ิุ]?์)[ก-ฮ]")


def is_reading_plausible(spelling: str, reading: Reading) -> bool:
    """Whether `reading` starts and ends as `spelling` does and has about as many sounds."""
    letters = spelling.rstrip(OMISSION_MARKS)
    last_syllable = reading[-1]
    if spelling.endswith(REPETITION_MARK) and last_syllable not in reading[:-1]:
        return False
    end_pattern = _compile_end_pattern(last_syllable.initial, bool(last_syllable.final))
    return (
        _compile_start_pattern(reading[0].initial).match(letters) is not None
        and end_pattern.search(letters) is not None
        and len(reading) >= len(WRITTEN_VOWEL_PATTERN.findall(letters))
        and _count_consonants(reading) >= len(SOUNDED_CONSONANT_PATTERN.findall(letters))
        and _has_letter_for_each_initial(spelling, reading)
    )


def _has_letter_for_each_initial(spelling: str, reading: Reading) -> bool:
    if any(mark in spelling for mark in OMISSION_MARKS):
        return True
    # Each search resumes the iterator, so the letters must be in the order of the syllables.
    letters = iter(spelling)
    return all(
        any(letter in initial_letters for letter in letters)
        for initial_letters in (_get_initial_letters(syllable.initial) for syllable in reading)
    )


def _count_consonants(reading: Reading) -> int:
    return sum(
        (1 if syllable.initial in INITIAL_LETTERS else 2) + bool(syllable.final)
        for syllable in reading
    )


@cache
def _compile_start_pattern(initial: str) -> re.Pattern[str]:
    return re.compile(f"[เ-ไ]?[หอ]?[{_get_initial_letters(initial)}]")


@cache
def _compile_end_pattern(initial: str, has_final: bool) -> re.Pattern[str]:
    final = "(?:(?<=ำ)|ร{0,2}[ก-ฮ][ก-ฮ]?[ิุ]?)" if has_final else ""
    return re.compile(
        f"[{_get_initial_letters(initial)}][รลฤ]?[ะ-ูๅ็-๋อยว]*{SILENT_LETTERS}{final}{SILENT_LETTERS}$"
    )


def _get_initial_letters(initial: str) -> str:
    """Return the letters that can spell `initial`, or its first consonant if it is a cluster."""
    return INITIAL_LETTERS.get(initial) or INITIAL_LETTERS[initial[:-1]]
