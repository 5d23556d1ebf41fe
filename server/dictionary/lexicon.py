"""The in-memory view of the dictionary that annotation needs."""

import math
from dataclasses import dataclass
from functools import lru_cache

from django.db.models import Func, IntegerField, Sum
from django.db.models.functions import Concat
from pythainlp.corpus import tnc

from dictionary.models import Lemma


@dataclass(frozen=True)
class Lexicon:
    # By lemma ID. The ID of a spelling's default lemma is the spelling.
    romanisations: dict[str, str]
    word_costs: dict[str, float]
    sorted_words: list[str]

    def find_lemma_id(self, word: str) -> str | None:
        """Return the ID of the default lemma of `word`, if it has one."""
        return word if word in self.romanisations else None


def load_lexicon() -> Lexicon:
    """Return the current lexicon. It is rebuilt only when the lemmas in the database differ."""
    row_hash = Func(
        Concat("id", "romanisation", "source"), function="hashtext", output_field=IntegerField()
    )
    return _build_lexicon(Lemma.objects.aggregate(checksum=Sum(row_hash))["checksum"])


@lru_cache(maxsize=1)
def _build_lexicon(checksum: int | None) -> Lexicon:
    romanisations = dict(Lemma.objects.values_list("id", "romanisation"))
    counts = {word: count for word, count in tnc.word_freqs() if count > 5 and len(word) > 1}
    counts |= {word: counts.get(word, 1000) for word in romanisations}
    total = sum(counts.values())
    costs = {word: math.log(total / count) for word, count in counts.items()}
    return Lexicon(romanisations, costs, sorted(costs))
