"""Reads WikiPron's Thai file: one `spelling<TAB>IPA segments` row per pronunciation."""

import re
from collections import defaultdict
from pathlib import Path

from dictionary.importing.files import DataFileError, read_lines
from dictionary.importing.spelling import is_reading_plausible
from dictionary.models import Tone
from dictionary.normalisation import normalise_headword
from dictionary.paiboon import Reading, RomanisationError, parse_syllable

TONES = {"˧": Tone.MID, "˨˩": Tone.LOW, "˥˩": Tone.FALLING, "˦˥": Tone.HIGH, "˩˩˦": Tone.RISING}

# A segment that is in neither table is written the same in IPA and Paiboon.
ONSETS = {
    **{"k": "g", "kʰ": "k", "p": "bp", "pʰ": "p", "t": "dt", "tʰ": "t"},
    **{"t͡ɕ": "j", "t͡ɕʰ": "ch", "j": "y", "ŋ": "ng", "ʔ": ""},
}
CODAS = {"k̚": "k", "p̚": "p", "t̚": "t", "t͡ɕʰ": "ch", "ŋ": "ng", "j": "i", "w": "o", "ʔ": ""}
VOWELS = {
    **{"a": "a", "e": "e", "i": "i", "o": "o", "u": "u", "ɔ": "ɔ", "ɛ": "ɛ", "ɤ": "ə", "ɯ": "ʉ"},
    **{"aː": "aa", "eː": "ee", "iː": "ii", "oː": "oo", "uː": "uu"},
    **{"ɔː": "ɔɔ", "ɛː": "ɛɛ", "ɤː": "əə", "ɯː": "ʉʉ", "a̯": "a"},
}


def read_wikipron(path: Path) -> dict[str, list[Reading]]:
    """Return the readings of each spelling. Raises DataFileError."""
    readings = defaultdict(list)
    for line_number, line in read_lines(path):
        cells = line.split("\t")
        if len(cells) != 2:
            raise DataFileError(f"{path}:{line_number}: expected a word, a tab and its IPA")
        spelling = normalise_headword(cells[0])
        reading = parse_ipa(cells[1])
        if reading and is_reading_plausible(spelling, reading):
            readings[spelling].append(reading)
    if not readings:
        raise DataFileError(f"{path}: not a WikiPron file: no row has Thai IPA with tones")
    return dict(readings)


def parse_ipa(ipa: str) -> Reading | None:
    """Convert space-separated IPA, or return None if a syllable has no tone or no Paiboon form."""
    syllables = []
    onset = rime = ""
    for segment in ipa.split():
        if segment in TONES:
            try:
                syllable = parse_syllable(onset + re.sub("^i+o", "iu", rime))
            except RomanisationError:
                return None
            syllables.append(syllable._replace(tone=TONES[segment]))
            onset = rime = ""
        elif segment in VOWELS:
            rime += VOWELS[segment]
        elif rime:
            rime += CODAS.get(segment, segment)
        else:
            onset += ONSETS.get(segment, segment)
    return tuple(syllables) if syllables and not onset + rime else None
