"""Rules for a token's reading: its lemma and meaning, or its pronunciation as a name."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from dictionary.tokens import Token, is_unknown_word

# Decides whether a reading may replace the adjacent tokens that spell one occurrence of a word.
OccurrenceFilter = Callable[[Sequence[Token]], bool]


@dataclass(frozen=True, kw_only=True)
class TokenReading:
    lemma_id: str | None = None
    meaning_index: int = 0
    is_name: bool = False
    romanisation: str = ""


def get_reading(token: Token) -> TokenReading:
    return TokenReading(
        lemma_id=token["lemma_id"],
        meaning_index=token["meaning_index"],
        is_name=token["is_name"],
        romanisation=token.get("romanisation", ""),
    )


def has_chosen_reading(token: Token) -> bool:
    """Whether an editor or a lesson's script chose the reading, which is otherwise a default."""
    return token.get("is_confirmed", False) or token["is_name"]


def apply_reading(
    tokens: Sequence[Token], spans: Sequence[slice], reading: TokenReading
) -> list[Token]:
    """Replaces the tokens in each of the ordered, disjoint `spans` with one that has `reading`."""
    result = list(tokens)
    for span in reversed(spans):
        parts = tokens[span]
        token = Token(
            text="".join(part["text"] for part in parts),
            lemma_id=reading.lemma_id,
            start_char=parts[0]["start_char"],
            end_char=parts[-1]["end_char"],
            meaning_index=reading.meaning_index,
            is_name=reading.is_name,
            is_confirmed=reading.lemma_id is not None,
        )
        if reading.romanisation:
            token["romanisation"] = reading.romanisation
        result[span] = [token]
    return result


def find_occurrences(
    tokens: Sequence[Token], word: str, is_replaceable: OccurrenceFilter
) -> list[slice]:
    """Returns the spans of adjacent tokens that spell `word`.

    A span can have several tokens because segmentation divides a word that it does not know.
    """
    spans: list[slice] = []
    for start, token in enumerate(tokens):
        text, end = token["text"], start + 1
        while text != word and word.startswith(text) and end < len(tokens):
            space = " " * (tokens[end]["start_char"] - tokens[end - 1]["end_char"])
            text, end = text + space + tokens[end]["text"], end + 1
        overlaps_previous_span = bool(spans) and start < spans[-1].stop
        if text == word and not overlaps_previous_span and is_replaceable(tokens[start:end]):
            spans.append(slice(start, end))
    return spans


def is_unknown_occurrence(parts: Sequence[Token]) -> bool:
    return any(map(is_unknown_word, parts)) and not any(map(has_chosen_reading, parts))


def build_same_reading_filter(token: Token) -> OccurrenceFilter:
    """Accepts an occurrence unless its reading was chosen and is not the one chosen for `token`."""
    chosen_reading = get_reading(token) if has_chosen_reading(token) else None
    return lambda parts: all(
        not has_chosen_reading(part) or get_reading(part) == chosen_reading for part in parts
    )
