"""Converts the THAIPHON notation of Volubilis to Paiboon."""

import re
from functools import cache

from dictionary.models import Tone
from dictionary.paiboon import Reading, RomanisationError, Syllable, parse_syllable

TONES = {"-": Tone.MID, "_": Tone.LOW, "\\": Tone.FALLING, "¯": Tone.HIGH, "/": Tone.RISING}

# Any other consonant is written the same in both notations.
INITIALS = {"k": "g", "kh": "k", "p": "bp", "ph": "p", "t": "dt", "th": "t"}
VOWELS = {
    **{"a": "a", "ā": "aa", "i": "i", "ī": "ii", "u": "u", "ū": "uu", "eu": "ʉ", "eū": "ʉʉ"},
    **{"e": "e", "ē": "ee", "ae": "ɛ", "aē": "ɛɛ", "āe": "ɛɛ", "oe": "ə", "oē": "əə"},
    **{"o": "o", "ō": "oo", "ǿ": "ɔ", "ø": "ɔɔ", "ua": "ua", "ūa": "ua"},
    **{"ia": "ia", "īa": "ia", "īe": "ia", "iē": "ia", "eua": "ʉa", "eūa": "ʉa", "eūoe": "ʉa"},
    **{"ai": "ai", "āi": "aai", "ǿi": "ɔi", "øi": "ɔɔi", "ōi": "ooi", "ui": "ui", "ūi": "uui"},
    **{"oēi": "əəi", "uay": "uai", "ūay": "uai", "eūay": "ʉai"},
    **{"ao": "ao", "āo": "aao", "iu": "iu", "iū": "iu", "īo": "iao"},
    **{"eo": "eo", "ēo": "eeo", "aeo": "ɛo", "aēo": "ɛɛo"},
}

SYLLABLE_START_PATTERN = re.compile(r"\s+|(?=[-_\\¯/])")
SYLLABLE_PATTERN = re.compile(
    r"(?P<tone>[-_\\¯/])(?P<initial>[kptc]h|ng|[bdfhjklmnprstwy]|)(?P<cluster>[lrw]?)"
    r"(?P<vowel>.+?)(?P<final>ng|[kptmnfsl]|)"
)


def parse_phonetics(text: str) -> Reading | None:
    """Convert `text`, or return None if a syllable is misspelt or has no tone sign."""
    syllables = []
    for syllable_text in filter(None, SYLLABLE_START_PATTERN.split(text.lower().strip(".…?!"))):
        syllable = _convert_syllable(syllable_text)
        if syllable is None:
            return None
        syllables.append(syllable)
    return tuple(syllables) or None


@cache
def _convert_syllable(text: str) -> Syllable | None:
    match = SYLLABLE_PATTERN.fullmatch(text)
    if not match or match["vowel"] not in VOWELS:
        return None
    initial = INITIALS.get(match["initial"], match["initial"]) + match["cluster"]
    try:
        syllable = parse_syllable(initial + VOWELS[match["vowel"]] + match["final"])
    except RomanisationError:
        return None
    return syllable._replace(tone=TONES[match["tone"]])
