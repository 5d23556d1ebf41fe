"""Searches the dictionary by Thai, romanisation or English."""

import unicodedata

from django.db.models import Case, Func, Q, QuerySet, TextField, Value, When
from django.db.models.functions import Length

from dictionary.models import Lemma, LemmaSource
from dictionary.normalisation import normalise_headword
from dictionary.paiboon import TONE_MARKS
from dictionary.script import is_thai_word

ASCII_VOWELS = dict(zip("aeiouɔɛəʉ", "aeiouoeeu", strict=True))
# Each vowel letter, also precomposed with a tone mark, and the letter typed for it on any keyboard.
FOLDED_LETTERS = {
    unicodedata.normalize("NFC", vowel + mark)[0]: ascii_vowel
    for vowel, ascii_vowel in ASCII_VOWELS.items()
    for mark in TONE_MARKS.values()
}
SOURCE_LETTERS = "".join(FOLDED_LETTERS)
TARGET_LETTERS = "".join(FOLDED_LETTERS.values())
IGNORED_CHARACTERS = "".join(TONE_MARKS.values()) + "- "


def search_lemmas(lemmas: QuerySet[Lemma], query: str) -> QuerySet[Lemma]:
    """Orders exact matches first, then lemmas that were not imported, then short spellings."""
    if is_thai_word(query):
        headword = normalise_headword(query)
        is_match, is_exact = Q(thai__contains=headword), Q(thai=headword)
    else:
        table = str.maketrans(SOURCE_LETTERS, TARGET_LETTERS, IGNORED_CHARACTERS)
        folded_query = query.lower().translate(table) or query
        is_match = Q(meanings__icontains=query) | Q(folded_romanisation__startswith=folded_query)
        is_exact = Q(meanings__overlap=[query, f"to {query}"]) | Q(folded_romanisation=folded_query)
    folded_romanisation = Func(
        "romanisation",
        Value(SOURCE_LETTERS + IGNORED_CHARACTERS),
        Value(TARGET_LETTERS),
        function="translate",
        output_field=TextField(),
    )
    return (
        lemmas.alias(folded_romanisation=folded_romanisation)
        .filter(is_match)
        .order_by(
            Case(When(is_exact, then=0), default=1),
            Case(When(source=LemmaSource.IMPORTED, then=1), default=0),
            Length("thai"),
            "id",
        )
    )
