from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from operator import attrgetter

from django.db import connection

from config.bulk_insert import insert_instances
from dictionary.models import Lemma

BATCH_SIZE = 2000
TRANSCRIPT_FIELDS = ["thai", "romanisation", "tones", "meanings", "meaning_pos"]
STORED_FIELDS = [
    *TRANSCRIPT_FIELDS,
    "classifiers",
    "source",
    "further_senses",
    "further_classifiers",
    "is_in_wiktionary",
]

get_transcript_values = attrgetter(*TRANSCRIPT_FIELDS)
get_stored_values = attrgetter(*STORED_FIELDS)


@dataclass(frozen=True)
class DictionaryUpdate:
    created_count: int
    updated_count: int
    # Has a key for each lemma ID whose TRANSCRIPT_FIELDS changed. Tokens index these lists.
    previous_meanings: dict[str, list[str]]

    def __str__(self) -> str:
        return f"{self.created_count:,} lemmas added, {self.updated_count:,} updated"


def lock_lemmas() -> None:
    """Block other writers until the transaction ends, so that no concurrent edit is overwritten."""
    with connection.cursor() as cursor:
        cursor.execute(f"LOCK TABLE {Lemma._meta.db_table} IN EXCLUSIVE MODE")


def store_lemmas(lemmas: Iterable[Lemma], stored_lemmas: Mapping[str, Lemma]) -> DictionaryUpdate:
    """Write each of `lemmas` that is missing from `stored_lemmas` or differs from it."""
    created_lemmas = []
    updated_lemmas = []
    previous_meanings = {}
    for lemma in lemmas:
        stored_lemma = stored_lemmas.get(lemma.id)
        if stored_lemma is None:
            created_lemmas.append(lemma)
        elif get_stored_values(lemma) != get_stored_values(stored_lemma):
            updated_lemmas.append(lemma)
            if get_transcript_values(lemma) != get_transcript_values(stored_lemma):
                previous_meanings[lemma.id] = stored_lemma.meanings
    insert_instances(Lemma, created_lemmas)
    Lemma.objects.bulk_create(
        updated_lemmas,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=STORED_FIELDS,
    )
    return DictionaryUpdate(len(created_lemmas), len(updated_lemmas), previous_meanings)
