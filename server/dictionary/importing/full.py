"""Imports the full dictionary: senses from Volubilis, pronunciations from WikiPron or Volubilis."""

from collections import defaultdict
from collections.abc import Callable, Iterator, Sequence
from copy import copy
from pathlib import Path

from django.db import transaction

from dictionary.importing.homographs import Homograph, get_initials, group_homographs
from dictionary.importing.storage import DictionaryUpdate, lock_lemmas, store_lemmas
from dictionary.importing.volubilis import read_volubilis
from dictionary.importing.wikipron import read_wikipron
from dictionary.lemma_ids import build_lemma_id
from dictionary.models import Lemma, LemmaSource, PartOfSpeech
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
    stored_lemmas = Lemma.objects.in_bulk()
    stored_lemmas_by_spelling = defaultdict(list)
    for lemma in stored_lemmas.values():
        stored_lemmas_by_spelling[lemma.thai].append(lemma)
    lemmas = []
    for spelling, spelling_entries in entries.items():
        homographs = group_homographs(spelling, spelling_entries, wikipron_readings)
        for lemma in _build_lemmas(spelling, homographs, stored_lemmas_by_spelling[spelling]):
            lemma.is_in_wiktionary = spelling in wikipron_readings
            lemmas.append(lemma)

    report_progress(f"Storing {len(lemmas):,} lemmas")
    return store_lemmas(lemmas, stored_lemmas)


def _build_lemmas(
    spelling: str, homographs: Sequence[Homograph], stored_lemmas: Sequence[Lemma]
) -> Iterator[Lemma]:
    """Yield updated copies of the stored lemmas of each homograph, or a new lemma for it."""
    matches = [_find_stored_lemmas(homograph, stored_lemmas) for homograph in homographs]
    # A lemma that sounds like no homograph is a spoken or corrected form of the first.
    if matches and not any(matches):
        matches[0] = list(stored_lemmas)
    for index, (homograph, matched_lemmas) in enumerate(zip(homographs, matches, strict=True)):
        is_homograph = index > 0 or bool(stored_lemmas)
        lemmas = [copy(lemma) for lemma in matched_lemmas] or [
            _create_lemma(spelling, homograph, is_homograph=is_homograph)
        ]
        for lemma in lemmas:
            if lemma.source == LemmaSource.IMPORTED:
                _set_own_fields(lemma, homograph)
            else:
                _set_further_fields(lemma, homograph, is_shared=len(lemmas) > 1)
            yield lemma


def _find_stored_lemmas(homograph: Homograph, stored_lemmas: Sequence[Lemma]) -> list[Lemma]:
    initials = get_initials(homograph.reading)
    return [
        lemma
        for lemma in stored_lemmas
        if get_initials(parse_romanisation(lemma.romanisation)) == initials
    ]


def _create_lemma(spelling: str, homograph: Homograph, *, is_homograph: bool) -> Lemma:
    romanisation = format_romanisation(homograph.reading)
    lemma_id = build_lemma_id(spelling, romanisation, is_homograph=is_homograph)
    return Lemma(id=lemma_id, thai=spelling, source=LemmaSource.IMPORTED)


def _set_further_fields(lemma: Lemma, homograph: Homograph, *, is_shared: bool) -> None:
    """Lemmas that differ only in tone share a homograph, and divide it by part of speech."""
    parts_of_speech = lemma.meaning_pos if is_shared else PartOfSpeech.values
    lemma.further_senses = [sense for sense in homograph.senses if sense["pos"] in parts_of_speech]
    lemma.further_classifiers = (
        homograph.classifiers if PartOfSpeech.NOUN in parts_of_speech else []
    )


def _set_own_fields(lemma: Lemma, homograph: Homograph) -> None:
    lemma.romanisation = format_romanisation(homograph.reading)
    lemma.tones = [syllable.tone.value for syllable in homograph.reading]
    lemma.meanings = [sense["meaning"] for sense in homograph.senses[:MAX_MEANING_COUNT]]
    lemma.meaning_pos = [sense["pos"] for sense in homograph.senses[:MAX_MEANING_COUNT]]
    lemma.further_senses = homograph.senses[MAX_MEANING_COUNT:]
    lemma.classifiers = homograph.classifiers
