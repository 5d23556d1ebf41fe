"""Reads the Volubilis workbook: a title row, a header row, then one row per sense."""

import re
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

from python_calamine import CalamineError, CalamineWorkbook

from dictionary.importing.files import DataFileError
from dictionary.importing.spelling import is_reading_plausible
from dictionary.importing.volubilis_phonetics import parse_phonetics
from dictionary.models import MAX_HEADWORD_LENGTH, PartOfSpeech, Sense
from dictionary.normalisation import normalise_headword
from dictionary.paiboon import Reading
from dictionary.script import is_thai_word

COLUMNS = ["THA", "THAIPHON", "ENG", "TYPE", "USAGE", "CLASSIF", "LEVEL"]
MAX_SYNONYM_COUNT = 3

# The levels of everyday senses. All other levels rank after them.
LEVEL_RANKS = {"A0": 0, "A1": 1, "A2": 2}

# By the first abbreviation in TYPE.
PARTS_OF_SPEECH = {
    "n": PartOfSpeech.NOUN,
    "v": PartOfSpeech.VERB,
    "aux": PartOfSpeech.VERB,
    "adj": PartOfSpeech.ADJECTIVE,
    "adv": PartOfSpeech.ADVERB,
    "pr": PartOfSpeech.PRONOUN,
    "part": PartOfSpeech.PARTICLE,
    "classif": PartOfSpeech.CLASSIFIER,
    "prep": PartOfSpeech.PREPOSITION,
    "conj": PartOfSpeech.CONJUNCTION,
    "num": PartOfSpeech.NUMBER,
    "interj": PartOfSpeech.INTERJECTION,
    "excl": PartOfSpeech.INTERJECTION,
    "onomat": PartOfSpeech.INTERJECTION,
    "art": PartOfSpeech.DETERMINER,
    "xp": PartOfSpeech.PHRASE,
    "loc": PartOfSpeech.PHRASE,
    "org": PartOfSpeech.PROPER_NOUN,
    "[TM]": PartOfSpeech.PROPER_NOUN,
    "pref": PartOfSpeech.PREFIX,
    "suff": PartOfSpeech.SUFFIX,
    "abv": PartOfSpeech.ABBREVIATION,
}
USAGE_LABELS = {
    **{"form": "formal", "inf": "informal", "oral": "spoken", "vulg": "vulgar"},
    **{"pej": "pejorative", "obsol": "obsolete", "poet": "poetic", "reg": "regional"},
    **{"royal": "royal"},
}

# Thai letters, and the single periods of an abbreviation. This excludes patterns with an ellipsis.
HEADWORD_PATTERN = re.compile(r"(?:[ก-๎]\.?)+")
PARENTHESES_PATTERN = re.compile(r"\([^)]*\)")
VARIANT_SEPARATOR_PATTERN = re.compile(r"[][;=]")
SYNONYM_SEPARATOR_PATTERN = re.compile(r";(?![^(]*\))")


class VolubilisEntry(NamedTuple):
    sense: Sense
    # Empty if the row has no usable phonetics.
    readings: list[Reading]
    classifiers: list[str]


def read_volubilis(path: Path) -> dict[str, list[VolubilisEntry]]:
    """Return the entries of each spelling, everyday senses first. Raises DataFileError."""
    entries = defaultdict(list)
    for row in sorted(_read_rows(path), key=_rank_row):
        meaning = _format_meaning(row["ENG"], row["USAGE"])
        if not meaning:
            continue
        sense = Sense(pos=_get_part_of_speech(row["TYPE"], meaning).value, meaning=meaning)
        classifiers = re.findall("[ก-๎]+", row["CLASSIF"])
        for spelling, readings in _pair_variants(row["THA"], row["THAIPHON"]):
            # A single letter as a noun is its name, which a stray letter in a line does not mean.
            if len(spelling) > 1 or sense["pos"] != PartOfSpeech.NOUN:
                entries[spelling].append(VolubilisEntry(sense, readings, classifiers))
    return dict(entries)


def _read_rows(path: Path) -> Iterator[dict[str, str]]:
    try:
        with path.open("rb") as file, CalamineWorkbook.from_filelike(file) as workbook:
            rows = workbook.get_sheet_by_index(0, load_merged_cells=False).to_python()
    except OSError as error:
        raise DataFileError(f"{path}: {error.strerror}") from error
    except CalamineError as error:
        raise DataFileError(f"{path}: not an Excel workbook") from error
    # Each header cell is a column name followed by notes.
    header = [re.split(r"\s", str(cell))[0] for cell in rows[1]] if len(rows) > 1 else []
    if missing_columns := [column for column in COLUMNS if column not in header]:
        raise DataFileError(
            f"{path}: not a Volubilis workbook: row 2 lacks {', '.join(missing_columns)}"
        )
    indexes = {column: header.index(column) for column in COLUMNS}
    # A commoner sense has translations into more languages. _rank_row keeps this order for ties.
    for row in sorted(rows[2:], key=lambda row: row.count("")):
        yield {column: " ".join(str(row[index]).split()) for column, index in indexes.items()}


def _rank_row(row: dict[str, str]) -> tuple[int, bool]:
    """Order by level. Within a level, senses with a usage label such as "obsolete" come last."""
    return LEVEL_RANKS.get(row["LEVEL"][:2], len(LEVEL_RANKS)), bool(row["USAGE"])


def _format_meaning(english: str, usage: str) -> str:
    english = english.replace("[", "(").replace("]", ")")
    synonyms = _split_cell(english, SYNONYM_SEPARATOR_PATTERN)
    meaning = ", ".join(synonyms[:MAX_SYNONYM_COUNT]).replace(" ;", ",").replace(" :", ":")
    labels = [USAGE_LABELS[word] for word in re.findall(r"\w+", usage) if word in USAGE_LABELS]
    return f"{meaning} ({', '.join(labels)})" if meaning and labels else meaning


def _get_part_of_speech(word_type: str, meaning: str) -> PartOfSpeech:
    if word_type == "n. prop.":
        return PartOfSpeech.PROPER_NOUN
    if meaning.startswith("(classif"):
        return PartOfSpeech.CLASSIFIER
    return PARTS_OF_SPEECH.get(word_type.partition(".")[0], PartOfSpeech.UNCLASSIFIED)


def _pair_variants(thai: str, phonetics: str) -> Iterator[tuple[str, list[Reading]]]:
    """Yield each spelling in the cell `thai` with its readings from the cell `phonetics`."""
    spellings = [normalise_headword(variant) for variant in _split_variants(thai)]
    readings = [parse_phonetics(variant) for variant in _split_variants(phonetics)]
    for index, spelling in enumerate(spellings):
        if not _is_headword(spelling):
            continue
        candidates = [readings[index]] if len(readings) == len(spellings) else readings
        yield (
            spelling,
            [
                reading
                for reading in candidates
                if reading and is_reading_plausible(spelling, reading)
            ],
        )


def _is_headword(spelling: str) -> bool:
    return (
        len(spelling) <= MAX_HEADWORD_LENGTH
        and is_thai_word(spelling)
        and HEADWORD_PATTERN.fullmatch(spelling) is not None
    )


def _split_variants(cell: str) -> list[str]:
    return _split_cell(PARENTHESES_PATTERN.sub("", cell), VARIANT_SEPARATOR_PATTERN)


def _split_cell(cell: str, separator_pattern: re.Pattern[str]) -> list[str]:
    return [text.strip() for text in separator_pattern.split(cell) if text.strip()]
