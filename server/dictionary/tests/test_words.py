import pytest

from dictionary.words import split_line


def test_known_words_are_separated(lexicon):
    assert split_line("ขอกาแฟมาก", lexicon) == ["ขอ", "กาแฟ", "มาก"]


def test_letters_of_two_words_form_no_cluster(lexicon):
    assert split_line("ทะเลคือบ้าน", lexicon) == ["ทะเล", "คือ", "บ้าน"]


def test_curated_compound_of_very_common_words_stays_whole(lexicon):
    assert split_line("ไม่ได้ไป", lexicon) == ["ไม่ได้", "ไป"]


def test_word_without_a_lemma_is_not_divided_into_known_words(lexicon):
    assert split_line("ซื้อปากกา", lexicon) == ["ซื้อ", "ปากกา"]


def test_foreign_name_is_one_word(lexicon):
    assert split_line("ไปบ้านชวาร์ซเน็กเกอร์มา", lexicon) == ["ไป", "บ้าน", "ชวาร์ซเน็กเกอร์", "มา"]


def test_imported_phrase_that_the_corpus_lacks_is_divided(lexicon):
    assert split_line("ซื้อบ้าน", lexicon) == ["ซื้อ", "บ้าน"]


def test_imported_compound_that_mostly_occurs_by_chance_is_divided(lexicon):
    assert split_line("คนในบ้าน", lexicon) == ["คน", "ใน", "บ้าน"]


def test_imported_proper_noun_stays_whole(lexicon):
    assert split_line("ไปหัวหิน", lexicon) == ["ไป", "หัวหิน"]


def test_given_name_stays_whole(lexicon):
    assert split_line("มาเย็นไป", lexicon, names=["มาเย็น"]) == ["มาเย็น", "ไป"]


def test_given_name_does_not_cut_a_longer_word(lexicon):
    assert split_line("ขอกาแฟ", lexicon, names=["กา"]) == ["ขอ", "กาแฟ"]


def test_elongated_word_stays_whole(lexicon):
    assert split_line("เย็นมากกกก", lexicon) == ["เย็น", "มากกกก"]


def test_elongation_leaves_the_first_letter_of_the_next_word(lexicon):
    assert split_line("มากกกกาแฟ", lexicon) == ["มากกก", "กาแฟ"]


def test_double_letter_between_words_is_no_elongation(lexicon):
    assert split_line("มากกว่า", lexicon) == ["มาก", "กว่า"]


@pytest.mark.parametrize("number", ["45.50", "7:00", "1,250", "1/2", "๒๕"])
def test_number_stays_whole(lexicon, number):
    assert split_line(f"ขอ{number}บาท", lexicon) == ["ขอ", number, "บาท"]


@pytest.mark.parametrize("word", ["latte", "don't", "Wi-Fi", "café", "MP3"])
def test_latin_word_stays_whole(lexicon, word):
    assert split_line(f"ขอ{word}เย็น", lexicon) == ["ขอ", word, "เย็น"]


@pytest.mark.parametrize("emoji", ["😀", "👍🏽", "👩\u200d🍳", "🇹🇭", "❤\ufe0f", "1\ufe0f\u20e3"])
def test_emoji_sequence_stays_whole(lexicon, emoji):
    assert split_line(f"ไป{emoji}{emoji}", lexicon) == ["ไป", emoji, emoji]


def test_brackets_are_separate(lexicon):
    assert split_line("กาแฟ(เย็น)", lexicon) == ["กาแฟ", "(", "เย็น", ")"]


def test_repetition_mark_is_separate(lexicon):
    assert split_line("ช้าๆ", lexicon) == ["ช้า", "ๆ"]


def test_abbreviation_mark_belongs_to_its_word(lexicon):
    assert split_line("ไปกรุงเทพฯมา", lexicon) == ["ไป", "กรุงเทพฯ", "มา"]


def test_et_cetera_sign_is_separate(lexicon):
    assert split_line("กาแฟฯลฯ", lexicon) == ["กาแฟ", "ฯลฯ"]


def test_known_abbreviation_includes_its_period(lexicon):
    assert split_line("7:00 น.ไป", lexicon) == ["7:00", "น.", "ไป"]


def test_unknown_abbreviation_stays_whole(lexicon):
    assert split_line("ไปร.พ.มา", lexicon) == ["ไป", "ร.พ.", "มา"]


@pytest.mark.parametrize("punctuation", [".", "..."])
def test_period_after_a_word_forms_no_abbreviation(lexicon, punctuation):
    assert split_line(f"คน{punctuation}", lexicon) == ["คน", punctuation]
