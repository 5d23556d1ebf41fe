import pytest

from dictionary.paiboon import RomanisationError, get_tones, normalise_romanisation


def test_each_mark_gives_its_tone():
    assert get_tones("maa-màa-mâa-máa-mǎa") == ["mid", "low", "falling", "high", "rising"]


def test_marks_are_read_on_letters_without_a_precomposed_form():
    assert get_tones("kɔ̌ɔ-pʉ̂an-lɛ́ɛo-bpə̀ət") == ["rising", "falling", "high", "low"]


@pytest.mark.parametrize(
    "romanisation",
    [
        pytest.param("", id="empty"),
        pytest.param("gaafɛɛ", id="no hyphen"),
        pytest.param("gaa-", id="trailing hyphen"),
        pytest.param("maá", id="mark on the second letter"),
        pytest.param("máà", id="two marks"),
        pytest.param("khun", id="another system"),
        pytest.param("maaa", id="no such vowel"),
        pytest.param("กา", id="Thai script"),
    ],
)
def test_invalid_romanisation_is_refused(romanisation):
    with pytest.raises(RomanisationError, match="is not a Paiboon syllable"):
        get_tones(romanisation)


def test_stored_form_is_lowercase_nfc_with_hyphens():
    assert normalise_romanisation(" Sa\u0300  baai ") == "s\u00e0-baai"
