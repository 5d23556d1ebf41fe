"""Imports the full dictionary: senses from Volubilis, pronunciations from WikiPron or Volubilis."""

from collections import defaultdict
from collections.abc import Callable, Iterator, Sequence
from copy import copy
from pathlib import Path

from django.db import transaction

from dictionary.importing.homographs import Homograph, get_consonants, group_homographs
from dictionary.importing.storage import DictionaryUpdate, lock_lemmas, store_lemmas
from dictionary.importing.volubilis import read_volubilis
from dictionary.importing.wikipron import read_wikipron
from dictionary.lemma_ids import build_lemma_id
from dictionary.models import Lemma, LemmaSource
from dictionary.paiboon import format_romanisation, parse_romanisation

# The Word sheet shows these. The others appear under "More definitions".
MAX_MEANING_COUNT = 4


@transaction.atomic
def import_dictionary(
    *, volubilis_path: Path, wikipron_path: Path, report_progress: Callable[[str], None]
) -> DictionaryUpdate:
    """Add and update imported lemmas. Core and editor lemmas only gain further senses.

    No lemma is deleted, because devices and lessons store its ID. Raises DataFileError.
    """
    report_progress(f"Reading {wikipron_path}")
    wikipron_readings = read_wikipron(wikipron_path)
    report_progress(f"Reading {volubilis_path}")
    entries = read_volubilis(volubilis_path)

    report_progress(f"Matching {len(entries):,} headwords with their pronunciations")
    lock_lemmas()
    stored_lemmas = Lemma.objects.order_by("id").in_bulk()
    stored_lemmas_by_spelling = defaultdict(list)
    for lemma in stored_lemmas.values():
        stored_lemmas_by_spelling[lemma.thai].append(lemma)
    lemmas = []
    for spelling, spelling_entries in entries.items():
        homographs = group_homographs(spelling_entries, wikipron_readings.get(spelling, []))
        for lemma in _build_lemmas(spelling, homographs, stored_lemmas_by_spelling[spelling]):
            lemma.is_in_wiktionary = spelling in wikipron_readings
            lemmas.append(lemma)

    report_progress(f"Storing {len(lemmas):,} lemmas")
    return store_lemmas(lemmas, stored_lemmas)


def _build_lemmas(
    spelling: str, homographs: Sequence[Homograph], stored_lemmas: Sequence[Lemma]
) -> Iterator[Lemma]:
    """Yield a lemma per homograph: an updated copy of the stored lemma for it, or a new one."""
    matches = [_find_stored_lemma(homograph, stored_lemmas) for homograph in homographs]
    default_lemma = next((lemma for lemma in stored_lemmas if lemma.id == spelling), None)
    # A default lemma that sounds like no homograph is a spoken or corrected form of the first.
    if matches and matches[0] is None and default_lemma not in matches:
        matches[0] = default_lemma
    for index, (homograph, stored_lemma) in enumerate(zip(homographs, matches, strict=True)):
        if stored_lemma:
            lemma = copy(stored_lemma)
        else:
            romanisation = format_romanisation(homograph.reading)
            is_homograph = index > 0 or default_lemma is not None
            lemma_id = build_lemma_id(spelling, romanisation, is_homograph=is_homograph)
            lemma = Lemma(id=lemma_id, thai=spelling, source=LemmaSource.IMPORTED)
        _set_imported_fields(lemma, homograph)
        yield lemma


def _find_stored_lemma(homograph: Homograph, stored_lemmas: Sequence[Lemma]) -> Lemma | None:
    for lemma in stored_lemmas:
        if get_consonants(parse_romanisation(lemma.romanisation)) == get_consonants(
            homograph.reading
        ):
            return lemma
    return None


def _set_imported_fields(lemma: Lemma, homograph: Homograph) -> None:
    if lemma.source != LemmaSource.IMPORTED:
        lemma.further_senses = homograph.senses
        lemma.further_classifiers = homograph.classifiers
        return
    lemma.romanisation = format_romanisation(homograph.reading)
    lemma.tones = [syllable.tone.value for syllable in homograph.reading]
    lemma.meanings = [sense["meaning"] for sense in homograph.senses[:MAX_MEANING_COUNT]]
    lemma.meaning_pos = [sense["pos"] for sense in homograph.senses[:MAX_MEANING_COUNT]]
    lemma.further_senses = homograph.senses[MAX_MEANING_COUNT:]
    lemma.classifiers = homograph.classifiers
