import pytest
from django.core.exceptions import ValidationError

from authoring.editing.boundaries import merge_tokens, split_token
from authoring.tests.editing.support import get_spans, get_values, parse_tokens
from catalog.tests.factories import build_token


def test_split_links_both_parts_to_their_lemmas(lexicon):
    tokens = split_token(parse_tokens("กาแฟเย็น"), 0, 4, lexicon)

    assert get_values(tokens, "lemma_id") == ["กาแฟ", "เย็น"]


def test_split_after_an_emoji_gives_utf16_offsets(lexicon):
    tokens = split_token(parse_tokens("😀 กาแฟเย็น"), 1, 4, lexicon)

    assert get_spans(tokens) == [("😀", 0, 2), ("กาแฟ", 3, 7), ("เย็น", 7, 11)]


@pytest.mark.parametrize("offset", [-1, 0, 1, 2, 4, 99])
def test_split_rejects_an_offset_that_is_not_between_clusters(lexicon, offset):
    with pytest.raises(ValidationError, match="cannot be split there"):
        split_token(parse_tokens("เย็น"), 0, offset, lexicon)


def test_merge_links_the_joined_word_to_its_lemma(lexicon):
    tokens = merge_tokens("ขอกาแฟ", parse_tokens("ขอ|กา|แฟ"), 1, lexicon)

    assert get_values(tokens, "lemma_id") == ["ขอ", "กาแฟ"]


def test_merge_keeps_a_space_between_the_words(lexicon):
    tokens = merge_tokens("เย็น ๆ", parse_tokens("เย็น ๆ"), 0, lexicon)

    assert get_spans(tokens) == [("เย็น ๆ", 0, 6)]


def test_split_at_a_space_gives_it_to_neither_part(lexicon):
    tokens = split_token([build_token("เย็น ๆ")], 0, 4, lexicon)

    assert get_spans(tokens) == [("เย็น", 0, 4), ("ๆ", 5, 6)]


@pytest.mark.parametrize("index", [-1, 1])
def test_merge_rejects_an_index_without_a_pair_of_tokens(lexicon, index):
    with pytest.raises(ValidationError, match="no word to merge with"):
        merge_tokens("กาแฟ", parse_tokens("กา|แฟ"), index, lexicon)
