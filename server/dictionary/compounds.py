"""Adjusts a segmentation so that each word is the unit that a learner would look up."""

import math
from collections.abc import Collection, Iterable, Sequence
from itertools import groupby

from dictionary.corpus import load_corpus
from dictionary.lexicon import Lexicon
from dictionary.segmentation import segment_words

# A compound stays whole if it is this many times as frequent as its parts would be by chance.
MIN_FREQUENCY_RATIO = 10
# Volubilis also lists free phrases, so a headword that Wiktionary lacks needs more evidence.
MIN_VOLUBILIS_FREQUENCY_RATIO = 500
MAX_COMPOUND_PART_COUNT = 5

# Almost every short syllable is also some rare word.
MAX_SYLLABLE_LENGTH = 3
MIN_COMMON_WORD_COUNT = 1000


def split_phrases(words: Iterable[str], lexicon: Lexicon, names: Collection[str]) -> list[str]:
    """Divide each of `words` that is only a phrase of other words."""
    parts = []
    for word in words:
        if word in lexicon.curated_ids or word in names:
            parts.append(word)
        else:
            parts += _split_phrase(word, lexicon)
    return parts


def join_curated_compounds(words: Sequence[str], lexicon: Lexicon) -> list[str]:
    """Join each longest sequence of `words` that spells a core or editor headword."""
    joined_words = []
    start = 0
    while start < len(words):
        end = min(start + MAX_COMPOUND_PART_COUNT, len(words))
        while end > start + 1 and "".join(words[start:end]) not in lexicon.curated_ids:
            end -= 1
        joined_words.append("".join(words[start:end]))
        start = end
    return joined_words


def join_fragments(words: Iterable[str], lexicon: Lexicon, names: Collection[str]) -> list[str]:
    """Join adjacent fragments, such as the syllables of a foreign name, unless all have lemmas."""
    joined_words = []
    for is_fragment, group in groupby(
        words, lambda word: word not in names and _is_fragment(word, lexicon)
    ):
        parts = list(group)
        if is_fragment and any(lexicon.find_lemma_id(part) is None for part in parts):
            joined_words.append("".join(parts))
        else:
            joined_words += parts
    return joined_words


def _split_phrase(word: str, lexicon: Lexicon) -> list[str]:
    if word not in lexicon.word_costs or "." in word or word in lexicon.proper_noun_ids:
        return [word]
    parts = segment_words(word, lexicon, max_word_length=len(word) - 1)
    if any(part not in lexicon.romanisations or _is_fragment(part, lexicon) for part in parts):
        return [word]
    if parts == [word] or _is_established_compound(word, parts, lexicon):
        return [word]
    return split_phrases(parts, lexicon, names=())


def _is_established_compound(word: str, parts: Sequence[str], lexicon: Lexicon) -> bool:
    if word not in load_corpus().counts:
        return False
    word_costs = lexicon.word_costs
    frequency_ratio = math.exp(sum(word_costs[part] for part in parts) - word_costs[word])
    if word in lexicon.romanisations and word not in lexicon.wiktionary_ids:
        return frequency_ratio >= MIN_VOLUBILIS_FREQUENCY_RATIO
    return frequency_ratio >= MIN_FREQUENCY_RATIO


def _is_fragment(word: str, lexicon: Lexicon) -> bool:
    """Whether `word` may be only a part of a longer word: it is short and rare, or in no list."""
    if word in lexicon.curated_ids or word.endswith("."):
        return False
    corpus = load_corpus()
    if len(word) <= MAX_SYLLABLE_LENGTH and corpus.counts[word] < MIN_COMMON_WORD_COUNT:
        return True
    return word not in corpus.listed_words and lexicon.find_lemma_id(word) is None
