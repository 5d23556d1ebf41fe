import re

import thaiphon
from thaiphon.errors import ThaiphonError

from dictionary.normalisation import normalise_headword
from dictionary.paiboon import RomanisationError, normalise_romanisation
from dictionary.script import ABBREVIATION_MARK, LETTER_CLASS

# Spelling rules do not cover numbers, abbreviations with periods or other scripts.
SPELLED_WORD_PATTERN = re.compile(f"{LETTER_CLASS}+ๆ?")


def suggest_romanisation(thai: str) -> str | None:
    """Guess the romanisation of `thai` from spelling rules, or return None if they give none.

    The guess can be wrong, so an editor must confirm it before it is stored.
    """
    headword = normalise_headword(thai).rstrip(ABBREVIATION_MARK)
    if not SPELLED_WORD_PATTERN.fullmatch(headword):
        return None
    try:
        return normalise_romanisation(thaiphon.transcribe(headword, scheme="paiboon"))
    except (ThaiphonError, RomanisationError):
        return None
