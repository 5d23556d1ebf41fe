"""Rules that move word boundaries. Each returns new tokens and leaves its arguments unchanged."""

from collections.abc import Sequence

from django.core.exceptions import ValidationError

from dictionary.annotation import build_tokens
from dictionary.lexicon import Lexicon
from dictionary.script import find_cluster_boundaries
from dictionary.tokens import Token


def get_string_index(text: str, utf16_offset: int) -> int:
    return len(text.encode("utf-16-le")[: 2 * utf16_offset].decode("utf-16-le"))


def shift_tokens(tokens: Sequence[Token], offset: int) -> list[Token]:
    """Adds `offset`, in UTF-16 code units, to the span of each token."""
    return [
        token | {"start_char": token["start_char"] + offset, "end_char": token["end_char"] + offset}
        for token in tokens
    ]


def split_token(tokens: Sequence[Token], index: int, offset: int, lexicon: Lexicon) -> list[Token]:
    """Divides `tokens[index]` at `offset` in its text. Both parts get their default lemma."""
    text = tokens[index]["text"]
    if offset not in find_cluster_boundaries(text)[1:-1]:
        raise ValidationError(f"{text} cannot be split there.", code="invalid_split")
    parts = build_tokens(text, [text[:offset].rstrip(), text[offset:].lstrip()], lexicon)
    shifted_parts = shift_tokens(parts, tokens[index]["start_char"])
    return [*tokens[:index], *shifted_parts, *tokens[index + 1 :]]


def merge_tokens(thai: str, tokens: Sequence[Token], index: int, lexicon: Lexicon) -> list[Token]:
    """Joins `tokens[index]` and the next token of `thai`. The result gets its default lemma."""
    if not 0 <= index < len(tokens) - 1:
        raise ValidationError("There is no word to merge with.", code="invalid_merge")
    start_char, end_char = tokens[index]["start_char"], tokens[index + 1]["end_char"]
    text = thai[get_string_index(thai, start_char) : get_string_index(thai, end_char)]
    merged_tokens = shift_tokens(build_tokens(text, [text], lexicon), start_char)
    return [*tokens[:index], *merged_tokens, *tokens[index + 2 :]]
