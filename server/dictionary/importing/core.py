"""Loads the core dictionary. content/README.md describes the file format."""

import re
from pathlib import Path

from django.conf import settings
from django.db import transaction

from dictionary.entries import get_own_senses
from dictionary.importing.files import DataFileError, read_lines
from dictionary.importing.storage import DictionaryUpdate, lock_lemmas, store_lemmas
from dictionary.lemma_ids import build_lemma_id
from dictionary.models import Lemma, LemmaSource, PartOfSpeech, Sense
from dictionary.normalisation import normalise_headword
from dictionary.paiboon import get_tones, normalise_romanisation
from dictionary.script import is_thai_word

COLUMNS = ["thai", "romanisation", "pos", "meanings", "classifiers"]
POS_PREFIX_PATTERN = re.compile(r"\[(?P<pos>[^]]*)\]\s*(?P<meaning>.+)")


@transaction.atomic
def load_core_dictionary() -> DictionaryUpdate:
    """Store the core lemmas. They replace imported lemmas, but never an editor's."""
    core_lemmas = read_core_lemmas(settings.CONTENT_DIR / "dictionary")
    lock_lemmas()
    stored_lemmas = Lemma.objects.in_bulk([lemma.id for lemma in core_lemmas])
    lemmas = []
    for lemma in core_lemmas:
        if stored_lemma := stored_lemmas.get(lemma.id):
            if stored_lemma.source == LemmaSource.EDITOR:
                continue
            _copy_imported_data(stored_lemma, lemma)
        lemmas.append(lemma)
    return store_lemmas(lemmas, stored_lemmas)


def _copy_imported_data(stored_lemma: Lemma, core_lemma: Lemma) -> None:
    if stored_lemma.source == LemmaSource.IMPORTED:
        core_lemma.further_senses = get_own_senses(stored_lemma) + stored_lemma.further_senses
        core_lemma.further_classifiers = stored_lemma.classifiers
    else:
        core_lemma.further_senses = stored_lemma.further_senses
        core_lemma.further_classifiers = stored_lemma.further_classifiers
    core_lemma.is_in_wiktionary = stored_lemma.is_in_wiktionary


def read_core_lemmas(directory: Path) -> list[Lemma]:
    """Parse the TSV files of `directory` in name order. Raises DataFileError."""
    lemmas: dict[str, Lemma] = {}
    locations: dict[tuple[str, str], str] = {}
    for path in sorted(directory.glob("*.tsv")):
        lines = read_lines(path)
        if not lines or lines[0][1].split() != COLUMNS:
            raise DataFileError(f"{path}:1: the header must be {', '.join(COLUMNS)}")
        for line_number, line in lines[1:]:
            location = f"{path}:{line_number}"
            try:
                lemma = _parse_row(line)
            except ValueError as error:
                raise DataFileError(f"{location}: {error}") from error
            first_location = locations.setdefault((lemma.thai, lemma.romanisation), location)
            if first_location != location:
                raise DataFileError(f"{location}: {lemma} is already defined at {first_location}")
            lemma.id = build_lemma_id(
                lemma.thai, lemma.romanisation, is_homograph=lemma.thai in lemmas
            )
            lemmas[lemma.id] = lemma
    return list(lemmas.values())


def _parse_row(line: str) -> Lemma:
    cells = [cell.strip() for cell in line.rstrip().split("\t")]
    if len(cells) == len(COLUMNS) - 1:
        cells.append("")
    if len(cells) != len(COLUMNS):
        raise ValueError(f"expected {len(COLUMNS)} tab-separated cells, found {len(cells)}")
    thai, romanisation, pos, meanings, classifiers = cells
    if not is_thai_word(thai):
        raise ValueError(f"thai must be a Thai word: thai={thai!r}")
    senses = [_parse_sense(text, pos) for text in _split_cell(meanings)]
    if not senses:
        raise ValueError("meanings must not be empty")
    romanisation = normalise_romanisation(romanisation)
    return Lemma(
        thai=normalise_headword(thai),
        romanisation=romanisation,
        tones=get_tones(romanisation),
        meanings=[sense["meaning"] for sense in senses],
        meaning_pos=[sense["pos"] for sense in senses],
        classifiers=[normalise_headword(text) for text in _split_cell(classifiers)],
        source=LemmaSource.CORE,
    )


def _parse_sense(text: str, default_pos: str) -> Sense:
    """Parse `evening` or `[noun] evening`. Raises ValueError for an unknown part of speech."""
    match = POS_PREFIX_PATTERN.fullmatch(text)
    pos, meaning = match.groups() if match else (default_pos, text)
    if pos not in PartOfSpeech:
        raise ValueError(f"pos must be one of {', '.join(PartOfSpeech.values)}: pos={pos!r}")
    return Sense(pos=pos, meaning=meaning)


def _split_cell(cell: str) -> list[str]:
    return [text.strip() for text in cell.split("|") if text.strip()]
