"""A unigram model of Thai words. A cost is a negative log probability, so costs add up."""

import math
from collections.abc import Iterable

from dictionary.corpus import load_corpus

# Rarer corpus entries that no word list confirms are mostly misspellings.
MIN_CORPUS_COUNT = 3

# Counts for words that the corpus lacks or undercounts.
UNSEEN_WORD_COUNT = 0.1
PROPER_NOUN_MIN_COUNT = 5
CURATED_MIN_COUNT = 100
ABBREVIATION_COUNT = 50
PERIOD_COUNT = 1_000_000


def build_word_costs(
    headwords: Iterable[str], proper_nouns: Iterable[str], curated_headwords: Iterable[str]
) -> dict[str, float]:
    """Include all corpus words beside the headwords, so that a word without a lemma stays whole."""
    corpus = load_corpus()
    counts: dict[str, float] = dict.fromkeys(corpus.listed_words, UNSEEN_WORD_COUNT)
    counts |= {word: count for word, count in corpus.counts.items() if count >= MIN_CORPUS_COUNT}
    for word in headwords:
        counts.setdefault(word, ABBREVIATION_COUNT if word.endswith(".") else UNSEEN_WORD_COUNT)
    for word in proper_nouns:
        counts[word] = max(counts[word], PROPER_NOUN_MIN_COUNT)
    for word in curated_headwords:
        counts[word] = max(counts[word], CURATED_MIN_COUNT)
    counts["."] = PERIOD_COUNT
    return {word: math.log(corpus.total_count / count) for word, count in counts.items()}
