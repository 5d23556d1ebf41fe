"""Turns a line of Thai into tokens and a romanisation."""

from collections.abc import Collection, Iterable, Sequence

from dictionary.lexicon import Lexicon
from dictionary.normalisation import normalise_thai
from dictionary.script import REPETITION_MARK
from dictionary.tokens import Token, get_utf16_length
from dictionary.words import split_line

# Between adjacent tokens, the romanisation has no space after or before these.
OPENING_PUNCTUATION = tuple("([{“‘\"'#@฿$/-")
CLOSING_PUNCTUATION = tuple(")]}”’\"'.,:;!?…%/-")


def tokenise_line(thai: str, lexicon: Lexicon, names: Collection[str] = ()) -> list[Token]:
    """Segment `thai`, a result of normalise_thai, and link each word to its default lemma."""
    if thai != normalise_thai(thai):
        raise ValueError(f"thai must be a result of normalise_thai: thai={thai!r}")
    return build_tokens(thai, split_line(thai, lexicon, names), lexicon, names)


def build_tokens(
    thai: str, words: Iterable[str], lexicon: Lexicon, names: Collection[str] = ()
) -> list[Token]:
    """Build the tokens of `thai` from `words`, which must spell it apart from whitespace."""
    tokens = []
    offset = 0
    end_char = 0
    for word in words:
        start = thai.find(word, offset)
        if not word or start < 0 or thai[offset:start].strip():
            raise ValueError(f"words must spell thai: word={word!r}, offset={offset}, {thai=}")
        start_char = end_char + start - offset
        end_char = start_char + get_utf16_length(word)
        offset = start + len(word)
        is_name = word in names
        tokens.append(
            Token(
                text=word,
                lemma_id=None if is_name else lexicon.find_lemma_id(word),
                start_char=start_char,
                end_char=end_char,
                meaning_index=0,
                is_name=is_name,
            )
        )
    if thai[offset:].strip():
        raise ValueError(f"words must spell thai: remainder={thai[offset:]!r}, {thai=}")
    return tokens


def romanise_tokens(tokens: Sequence[Token], lexicon: Lexicon) -> str:
    """Return the line's romanisation. A token without a lemma stays as it is written.

    An unmarked Paiboon syllable has the mid tone, so even a guess without marks would teach one.
    """
    romanisation = ""
    word = REPETITION_MARK
    for index, token in enumerate(tokens):
        if token["text"] != REPETITION_MARK:
            word = _romanise_token(token, lexicon)
        if index > 0 and _is_space_needed(tokens[index - 1], token):
            romanisation += " "
        romanisation += word
    return romanisation


def _romanise_token(token: Token, lexicon: Lexicon) -> str:
    if token["lemma_id"] is not None:
        return lexicon.romanisations[token["lemma_id"]]
    return token.get("romanisation", token["text"])


def _is_space_needed(previous_token: Token, token: Token) -> bool:
    return previous_token["end_char"] < token["start_char"] or not (
        previous_token["text"] in OPENING_PUNCTUATION
        or token["text"].startswith(CLOSING_PUNCTUATION)
    )
