from authoring.editing.readings import find_occurrences, is_unknown_occurrence
from authoring.tests.editing.support import parse_tokens


def test_an_occurrence_can_span_several_tokens():
    tokens = parse_tokens("ขอ|ลา|เต้|เย็น")

    assert find_occurrences(tokens, "ลาเต้", is_unknown_occurrence) == [slice(1, 3)]


def test_an_occurrence_does_not_span_a_space():
    assert find_occurrences(parse_tokens("ลา เต้"), "ลาเต้", is_unknown_occurrence) == []


def test_occurrences_do_not_overlap():
    tokens = parse_tokens("นา|นา|นา")

    assert find_occurrences(tokens, "นานา", is_unknown_occurrence) == [slice(0, 2)]


def test_known_words_that_spell_another_word_are_not_an_unknown_occurrence():
    assert find_occurrences(parse_tokens("ตา|กลม"), "ตากลม", is_unknown_occurrence) == []
