import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from authoring.editing.retokenising import retokenise_line
from authoring.tests.editing.support import get_spans, get_values, parse_tokens
from dictionary.annotation import build_tokens, tokenise_line
from dictionary.normalisation import normalise_thai

FRAGMENTS = ["กาแฟ", "เย็น", "ตา", "ก", "ลม", "เ", "่", "ำ", "ๆ", " ", "😀", "4.5", "ok"]
thai_lines = st.lists(st.sampled_from(FRAGMENTS), max_size=10).map("".join).map(normalise_thai)


@pytest.mark.parametrize("words", [["ตา", "กลม"], ["ตาก", "ลม"]])
def test_a_word_boundary_survives_an_edit_elsewhere_in_the_line(lexicon, words):
    old_tokens = build_tokens("ตากลม", words, lexicon)

    tokens = retokenise_line(
        old_thai="ตากลม", old_tokens=old_tokens, new_thai="เขาตากลม", lexicon=lexicon
    )

    assert get_values(tokens, "text") == ["เขา", *words]


def test_a_chosen_meaning_stays_with_its_own_occurrence(lexicon):
    old_tokens = parse_tokens("กาแฟ|เย็น เย็น")
    old_tokens[2]["meaning_index"] = 1

    tokens = retokenise_line(
        old_thai="กาแฟเย็น เย็น", old_tokens=old_tokens, new_thai="😀กาแฟเย็น เย็น", lexicon=lexicon
    )

    assert get_values(tokens, "meaning_index") == [0, 0, 0, 1]


def test_a_correction_is_dropped_when_a_mark_is_added_to_its_word(lexicon):
    old_tokens = build_tokens("ปู", ["ปู"], lexicon, names=["ปู"])

    tokens = retokenise_line(old_thai="ปู", old_tokens=old_tokens, new_thai="ปู่", lexicon=lexicon)

    assert [(token["text"], token["is_name"]) for token in tokens] == [("ปู่", False)]


@settings(
    derandomize=True, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(old_thai=thai_lines, new_thai=thai_lines)
def test_tokens_always_cover_the_new_text_at_their_offsets(lexicon, old_thai, new_thai):
    old_tokens = [token | {"is_confirmed": True} for token in tokenise_line(old_thai, lexicon)]

    tokens = retokenise_line(
        old_thai=old_thai, old_tokens=old_tokens, new_thai=new_thai, lexicon=lexicon
    )

    expected_tokens = build_tokens(new_thai, get_values(tokens, "text"), lexicon)
    assert get_spans(tokens) == get_spans(expected_tokens)
