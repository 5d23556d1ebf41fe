"""Word segmentation: the sequence of words with the lowest cost, by the Viterbi algorithm."""

import math
import re
from collections.abc import Collection, Iterator, Sequence

from dictionary.corpus import load_corpus
from dictionary.lexicon import Lexicon
from dictionary.script import find_cluster_boundaries, find_elongation_end

# A given name is as probable as a common word, so it does not cut into longer words.
NAME_COST = 6.0
# An unknown word costs this, plus the cost of each cluster in its spelling.
UNKNOWN_WORD_COST = 9.0
UNSEEN_CLUSTER_COST = 13.0
# Added to the cost of the word that is elongated.
ELONGATION_COST = 10.0
UNKNOWN_ABBREVIATION_COST = 16.0

ABBREVIATION_PATTERN = re.compile(r"(?:[ก-ฮ]{1,4}\.){1,5}")


def segment_words(
    text: str, lexicon: Lexicon, names: Collection[str] = (), max_word_length: float = math.inf
) -> list[str]:
    """Divide `text`, a run of Thai letters and periods, into its most probable words."""
    cluster_costs = load_corpus().cluster_costs
    boundaries = find_cluster_boundaries(text)
    # For each offset: the cost of the cheapest path to it, and where that path's last word starts.
    paths = dict.fromkeys(boundaries, (math.inf, 0))
    paths[0] = (0.0, 0)
    unknown_path = (math.inf, 0)
    for index, start in enumerate(boundaries[:-1]):
        path_cost = paths[start][0]

        # The next cluster either continues an unknown word or starts one.
        end = boundaries[index + 1]
        unknown_cost, unknown_start = min(unknown_path, (path_cost + UNKNOWN_WORD_COST, start))
        cluster_cost = cluster_costs.get(text[start:end], UNSEEN_CLUSTER_COST)
        unknown_path = (unknown_cost + cluster_cost, unknown_start)
        paths[end] = min(paths[end], unknown_path)

        for end, word_cost in _find_words(text, boundaries, index, lexicon, names):
            if (
                end in paths
                and end - start <= max_word_length
                and path_cost + word_cost < paths[end][0]
            ):
                paths[end] = (path_cost + word_cost, start)

    words = []
    end = len(text)
    while end > 0:
        start = paths[end][1]
        words.append(text[start:end])
        end = start
    return words[::-1]


def _find_words(
    text: str, boundaries: Sequence[int], index: int, lexicon: Lexicon, names: Collection[str]
) -> Iterator[tuple[int, float]]:
    """Yield the end offset and cost of each name and word that starts at `boundaries[index]`."""
    start = boundaries[index]
    for name in names:
        if text.startswith(name, start):
            yield start + len(name), NAME_COST
    if abbreviation := ABBREVIATION_PATTERN.match(text, start):
        yield abbreviation.end(), UNKNOWN_ABBREVIATION_COST
    for end_index in range(index + 1, len(boundaries)):
        end = boundaries[end_index]
        word = text[start:end]
        if word_cost := lexicon.word_costs.get(word):
            yield end, word_cost
            if elongation_end := find_elongation_end(text, end):
                yield elongation_end, word_cost + ELONGATION_COST
                # The last repeated letter can also be the start of the next word.
                yield elongation_end - 1, word_cost + ELONGATION_COST
        elif not lexicon.has_prefix(word):
            return
