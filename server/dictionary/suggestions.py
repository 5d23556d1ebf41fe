import thaiphon
from thaiphon.errors import ThaiphonError

from dictionary.normalisation import normalise_headword
from dictionary.paiboon import RomanisationError, normalise_romanisation
from dictionary.script import ABBREVIATION_MARK, is_thai_word


def suggest_romanisation(thai: str) -> str | None:
    """Guess the romanisation of `thai` from spelling rules, or return None if they give none.

    The guess can be wrong, so an editor must confirm it before it is stored.
    """
    headword = normalise_headword(thai).rstrip(ABBREVIATION_MARK)
    if not is_thai_word(headword):
        return None
    try:
        return normalise_romanisation(thaiphon.transcribe(headword, scheme="paiboon"))
    except (ThaiphonError, RomanisationError):
        return None
