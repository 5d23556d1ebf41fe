import pytest
from hypothesis import given, settings

from dictionary.annotation import build_tokens, romanise_tokens, tokenise_line
from dictionary.normalisation import normalise_thai
from dictionary.tests.strategies import mixed_text
from dictionary.tokens import is_unknown_word


def romanise_line(thai, lexicon):
    return romanise_tokens(tokenise_line(thai, lexicon), lexicon)


@pytest.mark.parametrize(
    ("word", "lemma_id"),
    [("กาแฟ", "กาแฟ"), ("มากกกก", "มาก"), ("กรุงเทพฯ", "กรุงเทพ"), ("ค่อย ๆ", "ค่อยๆ")],
)
def test_written_form_links_to_its_lemma(lexicon, word, lemma_id):
    assert [token["lemma_id"] for token in tokenise_line(word, lexicon)] == [lemma_id]


def test_name_has_no_lemma_although_it_spells_a_word(lexicon):
    [token] = tokenise_line("หิน", lexicon, names=["หิน"])

    assert (token["is_name"], token["lemma_id"]) == (True, None)


def test_only_thai_words_can_be_unknown(lexicon):
    tokens = tokenise_line("ขอชาๆ 2 latte สมศรี!", lexicon, names=["สมศรี"])

    assert [token["text"] for token in tokens if is_unknown_word(token)] == ["ชา"]


def test_offsets_count_utf16_code_units(lexicon):
    tokens = tokenise_line("ขอ😀 กาแฟ", lexicon)

    assert [(token["start_char"], token["end_char"]) for token in tokens] == [
        (0, 2),
        (2, 4),
        (5, 9),
    ]


@settings(derandomize=True, deadline=None)
@given(text=mixed_text)
def test_offsets_select_the_text_of_each_token(lexicon, text):
    thai = normalise_thai(text)
    code_units = thai.encode("utf-16-le")

    for token in tokenise_line(thai, lexicon):
        selection = code_units[2 * token["start_char"] : 2 * token["end_char"]]
        assert selection.decode("utf-16-le") == token["text"]


@settings(derandomize=True, deadline=None)
@given(text=mixed_text)
def test_tokens_omit_only_whitespace(lexicon, text):
    thai = normalise_thai(text)

    token_text = "".join(token["text"] for token in tokenise_line(thai, lexicon))

    assert "".join(token_text.split()) == "".join(thai.split())


def test_line_that_is_not_normalised_is_refused(lexicon):
    with pytest.raises(ValueError, match="must be a result of normalise_thai"):
        tokenise_line("กา\u200bแฟ", lexicon)


def test_explicit_words_get_their_default_lemmas(lexicon):
    tokens = build_tokens("ไม่ได้", ["ไม่", "ได้"], lexicon)

    assert [token["lemma_id"] for token in tokens] == ["ไม่", "ได้"]


@pytest.mark.parametrize("words", [["ขอ"], ["กาแฟ"], ["ขอ", "ชา"], ["ขอ", "", "กาแฟ"]])
def test_words_that_do_not_spell_the_line_are_refused(lexicon, words):
    with pytest.raises(ValueError, match="words must spell thai"):
        build_tokens("ขอกาแฟ", words, lexicon)


def test_romanisation_has_spaces_between_words(lexicon):
    assert romanise_line("ขอกาแฟ", lexicon) == "kɔ̌ɔ gaa-fɛɛ"


def test_romanisation_includes_numbers_and_punctuation(lexicon):
    romanisation = romanise_line("กาแฟ(เย็น) 45.50 บาท เปิด 7:00 น.", lexicon)

    assert romanisation == "gaa-fɛɛ (yen) 45.50 bàat bpə̀ət 7:00 naa-lí-gaa"


@pytest.mark.parametrize("thai", ["ไปช้าๆ", "ไปช้า ๆ"])
def test_repetition_mark_repeats_the_word(lexicon, thai):
    assert romanise_line(thai, lexicon) == "bpai cháa cháa"


def test_unknown_word_gets_no_guessed_pronunciation(lexicon):
    assert romanise_line("ขอชา", lexicon) == "kɔ̌ɔ ชา"


def test_name_uses_its_confirmed_romanisation(lexicon):
    [token] = tokenise_line("สมศรี", lexicon, names=["สมศรี"])

    assert romanise_tokens([token | {"romanisation": "sǒm-sǐi"}], lexicon) == "sǒm-sǐi"
