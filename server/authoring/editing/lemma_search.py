"""Searches the dictionary by Thai, romanisation or English."""

import re
import unicodedata

from django.db.models import Case, Q, QuerySet, When
from django.db.models.functions import Length

from dictionary.models import Lemma, LemmaSource
from dictionary.normalisation import normalise_headword
from dictionary.paiboon import TONE_MARKS
from dictionary.script import is_thai_word

MAX_QUERY_LENGTH = 200
MARKS = "".join(TONE_MARKS.values())
# The Paiboon vowels that a letter of an English keyboard stands for.
VOWELS_BY_LETTER = {"e": "eɛə", "o": "oɔ", "u": "uʉ"}


def search_lemmas(lemmas: QuerySet[Lemma], query: str) -> QuerySet[Lemma]:
    """Orders exact matches first, then lemmas that were not imported, then short spellings."""
    if len(query) > MAX_QUERY_LENGTH:
        return lemmas.none()
    if is_thai_word(query):
        headword = normalise_headword(query)
        is_match, is_exact = Q(thai__contains=headword), Q(thai=headword)
    else:
        romanisation = build_romanisation_pattern(query)
        # PostgreSQL matches the array's text, {"cold, iced",evening}. \m is the start of a word.
        english = rf"\m{re.escape(query)}"
        whole_meaning = rf'[{{",] ?(to )?{english}[}}",]'
        is_match = Q(romanisation__regex=f"^{romanisation}") | Q(meanings__iregex=english)
        is_exact = Q(romanisation__regex=f"^{romanisation}$") | Q(meanings__iregex=whole_meaning)
    return lemmas.filter(is_match).order_by(
        Case(When(is_exact, then=0), default=1),
        Case(When(source=LemmaSource.IMPORTED, then=1), default=0),
        Length("thai"),
        "id",
    )


def build_romanisation_pattern(query: str) -> str:
    """Returns a regular expression that matches `query` with any tone marks and hyphens."""
    pattern = ""
    for letter in re.sub(f"[{MARKS} -]", "", unicodedata.normalize("NFD", query.lower())) or query:
        variants = {
            unicodedata.normalize("NFC", variant + mark)[0]
            for variant in VOWELS_BY_LETTER.get(letter, letter)
            for mark in TONE_MARKS.values()
        }
        pattern += f"[{re.escape(''.join(sorted(variants)))}][{MARKS}-]*"
    return pattern
