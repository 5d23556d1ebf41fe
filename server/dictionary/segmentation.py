"""Word segmentation: the cheapest path through a unigram model."""

import math
from bisect import bisect_left
from collections.abc import Collection

from dictionary.lexicon import Lexicon
from dictionary.script import find_cluster_boundaries

NAME_COST = 6.0
UNKNOWN_CLUSTER_COST = 20.0


def segment_words(text: str, lexicon: Lexicon, names: Collection[str] = ()) -> list[str]:
    """Divide `text`, a run of Thai letters, into its most probable words."""
    boundaries = find_cluster_boundaries(text)
    paths = dict.fromkeys(boundaries, (math.inf, 0))
    paths[0] = (0.0, 0)
    for index, start in enumerate(boundaries[:-1]):
        path_cost = paths[start][0]
        end = boundaries[index + 1]
        paths[end] = min(paths[end], (path_cost + UNKNOWN_CLUSTER_COST, start))
        for name in names:
            end = start + len(name)
            if name and end in paths and text.startswith(name, start):
                paths[end] = min(paths[end], (path_cost + NAME_COST, start))
        for end_index in range(index + 1, len(boundaries)):
            end = boundaries[end_index]
            word = text[start:end]
            if word in lexicon.word_costs:
                paths[end] = min(paths[end], (path_cost + lexicon.word_costs[word], start))
                continue
            word_index = bisect_left(lexicon.sorted_words, word, hi=len(lexicon.sorted_words) - 1)
            if not lexicon.sorted_words[word_index].startswith(word):
                break
    words = []
    end = len(text)
    while end > 0:
        start = paths[end][1]
        words.append(text[start:end])
        end = start
    return words[::-1]
