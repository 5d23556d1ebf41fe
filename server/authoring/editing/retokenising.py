"""Carries an editor's corrections over to the edited text of a line."""

from collections.abc import Iterator, Sequence
from difflib import SequenceMatcher

from authoring.editing.boundaries import get_string_index, shift_tokens
from dictionary.annotation import tokenise_line
from dictionary.lexicon import Lexicon
from dictionary.script import find_cluster_boundaries
from dictionary.tokens import Token, get_utf16_length


def retokenise_line(
    *, old_thai: str, old_tokens: Sequence[Token], new_thai: str, lexicon: Lexicon
) -> list[Token]:
    """Keeps each corrected token whose text is unchanged and segments the text between them.

    A token counts as corrected if automatic annotation of `old_thai` does not produce it.
    """
    automatic_tokens = tokenise_line(old_thai, lexicon)
    corrected_tokens = [token for token in old_tokens if token not in automatic_tokens]

    def tokenise_range(start: int, end: int) -> list[Token]:
        range_tokens = tokenise_line(new_thai[start:end], lexicon)
        return shift_tokens(range_tokens, get_utf16_length(new_thai[:start]))

    tokens = []
    previous_end = 0
    for start, token in locate_unchanged_tokens(corrected_tokens, old_thai, new_thai):
        tokens += tokenise_range(previous_end, start)
        tokens += shift_tokens([token], get_utf16_length(new_thai[:start]) - token["start_char"])
        previous_end = start + len(token["text"])
    return tokens + tokenise_range(previous_end, len(new_thai))


def locate_unchanged_tokens(
    tokens: Sequence[Token], old_thai: str, new_thai: str
) -> Iterator[tuple[int, Token]]:
    """Yields each token of `old_thai` that is intact in `new_thai`, with its index there."""
    blocks = SequenceMatcher(a=old_thai, b=new_thai, autojunk=False).get_matching_blocks()
    # A mark typed after a word changes the word although its own characters still match.
    boundaries = set(find_cluster_boundaries(new_thai))
    for token in tokens:
        old_start = get_string_index(old_thai, token["start_char"])
        length = len(token["text"])
        for block in blocks:
            new_start = old_start - block.a + block.b
            is_in_block = block.a <= old_start and old_start + length <= block.a + block.size
            if is_in_block and {new_start, new_start + length} <= boundaries:
                yield new_start, token
