"""Turns a line of Thai into tokens and a romanisation."""

import re
import unicodedata
from collections.abc import Collection, Iterable, Sequence

from dictionary.lexicon import Lexicon
from dictionary.normalisation import normalise_thai
from dictionary.script import REPETITION_MARK
from dictionary.segmentation import segment_words
from dictionary.tokens import Token, get_utf16_length

CHUNK_PATTERN = re.compile(r"(?P<thai>[ก-ฺเ-ๅ็-๎]+)|\d+(?:[.,:]\d+)*|[A-Za-z]+|\S")


def tokenise_line(thai: str, lexicon: Lexicon, names: Collection[str] = ()) -> list[Token]:
    """Segment `thai`, a result of normalise_thai, and link each word to its default lemma."""
    if thai != normalise_thai(thai):
        raise ValueError(f"thai must be a result of normalise_thai: thai={thai!r}")
    words = []
    for match in CHUNK_PATTERN.finditer(thai):
        words += segment_words(match[0], lexicon, names) if match["thai"] else [match[0]]
    return build_tokens(thai, words, lexicon, names)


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
    parts: list[str] = []
    for token in tokens:
        if token["text"] == REPETITION_MARK and parts:
            parts.append(parts[-1])
        elif "romanisation" in token:
            parts.append(token["romanisation"])
        else:
            parts.append(lexicon.romanisations.get(token["lemma_id"] or "", token["text"]))
    return unicodedata.normalize("NFC", " ".join(parts))
