from typing import NotRequired, TypedDict

from dictionary.script import is_thai_word


class Token(TypedDict):
    """A word, number or punctuation mark of a line. Whitespace has no token."""

    text: str
    lemma_id: str | None
    # UTF-16 offsets into the line, end exclusive, as JavaScript's String.slice takes them.
    start_char: int
    end_char: int
    # The index into Lemma.meanings of the meaning that fits the line.
    meaning_index: int
    is_name: bool
    # An editor chose this token's lemma and meaning.
    is_confirmed: NotRequired[bool]
    # The pronunciation that an editor confirmed for a name.
    romanisation: NotRequired[str]


def get_utf16_length(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2


def is_unknown_word(token: Token) -> bool:
    """Whether `token` is a Thai word that has no lemma and is not marked as a name."""
    return token["lemma_id"] is None and not token["is_name"] and is_thai_word(token["text"])
