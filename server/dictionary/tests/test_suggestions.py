import pytest

from dictionary.suggestions import suggest_romanisation


def test_suggestion_follows_the_spelling_rules():
    assert suggest_romanisation("ข้าวต้ม") == "kâao-dtôm"


def test_abbreviation_mark_is_silent():
    assert suggest_romanisation("กรุงเทพฯ") == "grung-têep"


@pytest.mark.parametrize("text", ["", "latte", "ๆ", "ร.พ.", "ม๑", "\u0e48ก"])
def test_text_that_is_no_spelled_thai_word_has_no_suggestion(text):
    assert suggest_romanisation(text) is None
