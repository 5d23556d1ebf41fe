import pytest
from hypothesis import given, settings

from dictionary.normalisation import normalise_thai
from dictionary.tests.strategies import mixed_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        pytest.param("ท\u0e4d\u0e32", "ทำ", id="decomposed sara am"),
        pytest.param("น\u0e4d\u0e49\u0e32", "น้ำ", id="tone mark inside sara am"),
        pytest.param("น\u0e33\u0e49", "น้ำ", id="tone mark after sara am"),
        pytest.param("กา\u0e40\u0e40ฟ", "กาแฟ", id="sara e twice"),
        pytest.param("กา\u200bแ\u200dฟ\ufeff", "กาแฟ", id="zero-width characters"),
        pytest.param("ท\u0e48\u0e35", "ที่", id="tone mark before vowel"),
        pytest.param("ไม\u0e48\u0e48", "ไม่", id="repeated mark"),
    ],
)
def test_typing_variant_becomes_the_standard_spelling(text, expected):
    assert normalise_thai(text) == expected


def test_emoji_sequence_retains_its_joiner():
    assert normalise_thai("👩\u200d🍳") == "👩\u200d🍳"


@settings(derandomize=True, deadline=None)
@given(mixed_text)
def test_normalisation_is_idempotent(text):
    normalised_text = normalise_thai(text)

    assert normalise_thai(normalised_text) == normalised_text
