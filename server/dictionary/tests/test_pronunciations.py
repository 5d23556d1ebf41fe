import pytest

from dictionary.importing.spelling import is_reading_plausible
from dictionary.importing.volubilis_phonetics import parse_phonetics
from dictionary.importing.wikipron import parse_ipa
from dictionary.paiboon import format_romanisation, parse_romanisation


@pytest.mark.parametrize(
    ("ipa", "expected"),
    [
        ("p l aː ˧ m ɯ k̚ ˨˩", "bplaa-mʉ̀k"),
        ("ʔ a ˨˩ r ɔ j ˨˩", "à-rɔ̀i"),
        ("h i w ˩˩˦", "hǐu"),
        ("tʰ i a̯ w ˥˩", "tîao"),
        ("t o ʔ ˦˥", "dtó"),
        ("t͡ɕʰ ɤː n ˧", "chəən"),
    ],
)
def test_ipa_is_converted_to_paiboon(ipa, expected):
    assert format_romanisation(parse_ipa(ipa)) == expected


@pytest.mark.parametrize("ipa", ["", "m aː", "m aː ˧ m aː", "m a n s ˧"])
def test_ipa_without_a_tone_or_a_paiboon_form_has_no_reading(ipa):
    assert parse_ipa(ipa) is None


@pytest.mark.parametrize(
    ("phonetics", "expected"),
    [
        ("-plā _meuk", "bplaa-mʉ̀k"),
        ("_a_rǿi", "à-rɔ̀i"),
        ("/khø", "kɔ̌ɔ"),
        ("\\pheūoen", "pʉ̂an"),
        ("¯laēo", "lɛ́ɛo"),
        ("-Chīeng _Mai", "chiang-mài"),
    ],
)
def test_volubilis_phonetics_are_converted_to_paiboon(phonetics, expected):
    assert format_romanisation(parse_phonetics(phonetics)) == expected


@pytest.mark.parametrize("phonetics", ["", "-plā meuk", "-kāfaē"])
def test_volubilis_phonetics_with_a_toneless_syllable_have_no_reading(phonetics):
    assert parse_phonetics(phonetics) is None


@pytest.mark.parametrize(
    ("spelling", "romanisation"),
    [
        ("ผลไม้", "pǒn-lá-máai"),
        ("อยาก", "yàak"),
        ("ทราบ", "sâap"),
        ("ธรรมชาติ", "tam-má-châat"),
        ("วันจันทร์", "wan-jan"),
        ("น้ำ", "náam"),
        ("ช้าๆ", "cháa-cháa"),
    ],
)
def test_irregular_reading_is_plausible(spelling, romanisation):
    assert is_reading_plausible(spelling, parse_romanisation(romanisation))


@pytest.mark.parametrize(
    ("spelling", "romanisation"),
    [
        pytest.param("รถไฟ", "rót", id="end missing"),
        pytest.param("รถไฟ", "fai", id="start missing"),
        pytest.param("คนขับรถ", "kon-rót", id="middle missing"),
        pytest.param("ช้าๆ", "cháa", id="repetition missing"),
        pytest.param("ไฟ", "rót-fai", id="longer word"),
        pytest.param("คนรถ", "kon-kàp-rót", id="middle added"),
    ],
)
def test_reading_of_another_word_is_implausible(spelling, romanisation):
    assert not is_reading_plausible(spelling, parse_romanisation(romanisation))
