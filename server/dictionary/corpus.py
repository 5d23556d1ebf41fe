"""Word statistics that do not depend on the dictionary, from data inside PyThaiNLP."""

import math
import re
from collections import Counter
from dataclasses import dataclass
from functools import cache

from pythainlp.corpus import thai_words, tnc

from dictionary.script import CLUSTER_PATTERN

# Excludes the single letters, repeated letters, numbers and Latin words in the sources.
WORD_PATTERN = re.compile(r"(?!(.)\1\1)[ก-ฮเ-ไ][ก-ฮะ-ๅ็-๎]+")


@dataclass(frozen=True)
class Corpus:
    # From the Thai National Corpus, which also counts the syllables of words that it did not know.
    counts: Counter[str]
    total_count: int
    # PyThaiNLP's word list, which has no such syllables.
    listed_words: frozenset[str]
    # The negative log probability of each character cluster in the spelling of a word.
    cluster_costs: dict[str, float]


@cache
def load_corpus() -> Corpus:
    counts = Counter(
        {word: count for word, count in tnc.word_freqs() if WORD_PATTERN.fullmatch(word)}
    )
    cluster_counts = Counter(CLUSTER_PATTERN.findall(" ".join(counts)))
    cluster_total = cluster_counts.total()
    return Corpus(
        counts=counts,
        total_count=counts.total(),
        listed_words=frozenset(filter(WORD_PATTERN.fullmatch, thai_words())),
        cluster_costs={
            cluster: math.log(cluster_total / count) for cluster, count in cluster_counts.items()
        },
    )
