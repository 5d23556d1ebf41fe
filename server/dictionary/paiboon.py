"""Paiboon romanisation: syllable structure and tone marks."""

import re
import unicodedata
from typing import NamedTuple

from dictionary.models import Tone

TONE_MARKS = {
    Tone.MID: "",
    Tone.LOW: "\u0300",
    Tone.FALLING: "\u0302",
    Tone.HIGH: "\u0301",
    Tone.RISING: "\u030c",
}
TONES_BY_MARK = {mark: tone for tone, mark in TONE_MARKS.items()}

# Matches one syllable in NFD. The finals f, s, l and ch occur in loanwords.
SYLLABLE_PATTERN = re.compile(
    "(?P<initial>(?:(?:bp|dt|ch|ng|[bdfghjklmnprstwy])[lrw]?)?)"
    "(?P<first_vowel>[aeiouɔɛəʉ])(?P<mark>[\u0300\u0301\u0302\u030c]?)"
    "(?P<other_vowels>[aeiouɔɛəʉ]*)"
    "(?P<final>(?:ng|ch|[kptmnfsl])?)"
)
VOWELS = {
    *("a", "e", "i", "o", "u", "ɔ", "ɛ", "ə", "ʉ"),
    *("aa", "ee", "ii", "oo", "uu", "ɔɔ", "ɛɛ", "əə", "ʉʉ", "ia", "ʉa", "ua"),
    *("ai", "aai", "ɔi", "ɔɔi", "oi", "ooi", "ui", "uui", "uai", "əi", "əəi", "ʉai"),
    *("ao", "aao", "iu", "eo", "eeo", "ɛo", "ɛɛo", "əəo", "iao"),
}


class RomanisationError(ValueError):
    pass


class Syllable(NamedTuple):
    initial: str
    vowel: str
    final: str
    tone: Tone


Reading = tuple[Syllable, ...]


def parse_syllable(text: str) -> Syllable:
    match = SYLLABLE_PATTERN.fullmatch(unicodedata.normalize("NFD", text))
    if match:
        vowel = match["first_vowel"] + match["other_vowels"]
        if vowel in VOWELS:
            return Syllable(match["initial"], vowel, match["final"], TONES_BY_MARK[match["mark"]])
    raise RomanisationError(
        f"{text!r} is not a Paiboon syllable. Put a hyphen between syllables and the tone mark "
        "on the first vowel letter, as in kɔ̀ɔp-kun."
    )


def parse_romanisation(romanisation: str) -> Reading:
    return tuple(parse_syllable(text) for text in re.split("[- ]", romanisation))


def format_romanisation(reading: Reading) -> str:
    text = "-".join(
        f"{initial}{vowel[0]}{TONE_MARKS[tone]}{vowel[1:]}{final}"
        for initial, vowel, final, tone in reading
    )
    return unicodedata.normalize("NFC", text)


def normalise_romanisation(romanisation: str) -> str:
    """Return the stored form: lowercase NFC with hyphens. Raises RomanisationError."""
    return format_romanisation(parse_romanisation(" ".join(romanisation.lower().split())))


def get_tones(romanisation: str) -> list[str]:
    """Return one Tone value per syllable. Raises RomanisationError."""
    return [syllable.tone.value for syllable in parse_romanisation(romanisation)]
