from typing import TypedDict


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
