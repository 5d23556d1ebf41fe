"""The in-memory view of the dictionary that annotation needs."""

from bisect import bisect_left
from dataclasses import dataclass
from functools import cached_property, lru_cache

from django.db.models import F, Func, IntegerField, Sum, TextField
from django.db.models.functions import Concat

from dictionary.models import Lemma, LemmaSource, PartOfSpeech
from dictionary.script import ABBREVIATION_MARK, remove_elongation
from dictionary.word_costs import build_word_costs


@dataclass(frozen=True)
class Lexicon:
    # By lemma ID. The ID of a spelling's default lemma is the spelling.
    romanisations: dict[str, str]
    # The IDs of core and editor lemmas.
    curated_ids: set[str]
    proper_noun_ids: set[str]
    wiktionary_ids: set[str]

    def find_lemma_id(self, word: str) -> str | None:
        """Return the ID of the default lemma of `word`, if it has one."""
        if word in self.romanisations:
            return word
        variants = (
            word.replace(" ", ""),
            word.removesuffix(ABBREVIATION_MARK),
            remove_elongation(word),
        )
        return next((variant for variant in variants if variant in self.romanisations), None)

    @cached_property
    def word_costs(self) -> dict[str, float]:
        return build_word_costs(self.romanisations, self.proper_noun_ids, self.curated_ids)

    @cached_property
    def _sorted_words(self) -> list[str]:
        return sorted(self.word_costs)

    def has_prefix(self, prefix: str) -> bool:
        """Whether a word in word_costs starts with `prefix`."""
        index = bisect_left(self._sorted_words, prefix)
        return index < len(self._sorted_words) and self._sorted_words[index].startswith(prefix)


def load_lexicon() -> Lexicon:
    """Return the current lexicon. It is rebuilt only when the lemmas in the database differ."""
    row_text = Concat(
        "id",
        "romanisation",
        "source",
        "meaning_pos__0",
        "is_in_wiktionary",
        output_field=TextField(),
    )
    row_hash = Func(row_text, function="hashtext", output_field=IntegerField())
    return _build_lexicon(Lemma.objects.aggregate(checksum=Sum(row_hash))["checksum"])


@lru_cache(maxsize=1)
def _build_lexicon(checksum: int | None) -> Lexicon:
    """Read the lexicon from the database. `checksum` is only the cache key."""
    rows = Lemma.objects.annotate(first_pos=F("meaning_pos__0")).values_list(
        "id", "romanisation", "source", "first_pos", "is_in_wiktionary", named=True
    )
    return Lexicon(
        romanisations={row.id: row.romanisation for row in rows},
        curated_ids={row.id for row in rows if row.source != LemmaSource.IMPORTED},
        proper_noun_ids={row.id for row in rows if row.first_pos == PartOfSpeech.PROPER_NOUN},
        wiktionary_ids={row.id for row in rows if row.is_in_wiktionary},
    )
