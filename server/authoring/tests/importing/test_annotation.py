import pytest

from authoring.tests.importing.helpers import import_files
from authoring.tests.subtitle_files import build_srt


def import_line(text):
    return import_files(build_srt(text)).lines.get()


def import_words(text):
    return [token["text"] for token in import_line(text).tokens]


@pytest.mark.parametrize(
    ("text", "expected_lemma_id"),
    [("ก\u0e4d\u0e32ลัง", "กำลัง"), ("กา\u0e40\u0e40ฟ", "กาแฟ"), ("กา\u200bแ\ufeffฟ", "กาแฟ")],
    ids=["decomposed sara am", "sara e twice", "zero-width characters"],
)
def test_typing_variant_links_the_lemma_of_the_clean_spelling(text, expected_lemma_id):
    assert [token["lemma_id"] for token in import_line(text).tokens] == [expected_lemma_id]


def test_brackets_are_separate_tokens():
    assert import_words("กาแฟ(เย็น)") == ["กาแฟ", "(", "เย็น", ")"]


def test_numbers_stay_whole():
    assert import_words("45.50 บาท เปิด 7:00") == ["45.50", "บาท", "เปิด", "7:00"]


def test_latin_words_stay_whole():
    assert import_words("ชอบiced latteครับ") == ["ชอบ", "iced", "latte", "ครับ"]


def test_abbreviation_mark_stays_in_its_word():
    assert import_words("ไปกรุงเทพฯครับ") == ["ไป", "กรุงเทพฯ", "ครับ"]


def test_repetition_mark_repeats_the_word_in_the_romanisation():
    assert import_line("ช้าๆ").romanisation == "cháa cháa"


def test_offsets_after_markup_and_an_emoji_count_utf16_units_of_the_stored_text():
    token = import_line("<i>ชา</i> 😀 กาแฟ").tokens[-1]

    assert (token["start_char"], token["end_char"]) == (6, 10)
