import pytest

from dictionary.importing.files import DataFileError
from dictionary.importing.volubilis import read_volubilis
from dictionary.importing.wikipron import read_wikipron
from dictionary.paiboon import format_romanisation
from dictionary.tests.source_files import (
    VOLUBILIS_HEADER,
    build_volubilis_row,
    write_volubilis_file,
    write_wikipron_file,
)


@pytest.fixture
def read_rows(tmp_path):
    return lambda *rows: read_volubilis(write_volubilis_file(tmp_path, *rows))


def test_everyday_sense_comes_first(read_rows):
    entries = read_rows(
        build_volubilis_row("ตา", "-tā", "knot in wood", level="U"),
        build_volubilis_row("ตา", "-tā", "grandfather", level="A1 B"),
        build_volubilis_row("ตา", "-tā", "eye", level="A0 B"),
    )

    meanings = [entry.sense["meaning"] for entry in entries["ตา"]]
    assert meanings == ["eye", "grandfather", "knot in wood"]


def test_sense_with_more_filled_cells_comes_first_within_a_level(read_rows):
    entries = read_rows(
        build_volubilis_row("ตา", "-tā", "knot in wood"),
        build_volubilis_row("ตา", "-tā", "eye", classifiers="ข้าง"),
    )

    assert [entry.sense["meaning"] for entry in entries["ตา"]] == ["eye", "knot in wood"]


def test_obsolete_sense_comes_last(read_rows):
    entries = read_rows(
        build_volubilis_row("ตา", "-tā", "occasion", usage="(obsol.)"),
        build_volubilis_row("ตา", "-tā", "eye"),
    )

    assert [entry.sense["meaning"] for entry in entries["ตา"]] == ["eye", "occasion (obsolete)"]


@pytest.mark.parametrize(
    ("cells", "pos", "meaning"),
    [
        ({"english": "a\u00a0; b ; c ; d", "type": "v. exp."}, "verb", "a, b, c"),
        ({"english": "old man", "usage": "(inf.)"}, "noun", "old man (informal)"),
        ({"english": "[classif. : turns ; moves]"}, "classifier", "(classif.: turns, moves)"),
        ({"english": "Ta", "type": "n. prop."}, "proper noun", "Ta"),
        ({"english": "turn", "type": "X"}, "word", "turn"),
    ],
)
def test_cells_become_a_readable_sense(read_rows, cells, pos, meaning):
    [entry] = read_rows(build_volubilis_row("ตา", "-tā", **cells))["ตา"]

    assert entry.sense == {"pos": pos, "meaning": meaning}


def test_each_variant_spelling_gets_its_reading(read_rows):
    entries = read_rows(build_volubilis_row("ตา ; คุณตา", "-tā ; -khun -tā", "grandfather"))

    assert {
        spelling: format_romanisation(entry.readings[0]) for spelling, [entry] in entries.items()
    } == {"ตา": "dtaa", "คุณตา": "kun-dtaa"}


@pytest.mark.parametrize(
    "row",
    [
        pytest.param(build_volubilis_row("ตา", "-tā", ""), id="no English"),
        pytest.param(build_volubilis_row("ไป...มา", "-pai ... -mā", "to and fro"), id="ellipsis"),
        pytest.param(build_volubilis_row("ง", "-ngø", "a consonant"), id="letter name"),
    ],
)
def test_row_that_defines_no_word_is_skipped(read_rows, row):
    assert read_rows(row) == {}


@pytest.mark.parametrize("read_file", [read_volubilis, read_wikipron])
def test_missing_file_is_named(tmp_path, read_file):
    with pytest.raises(DataFileError, match="missing: No such file"):
        read_file(tmp_path / "missing")


def test_text_file_is_refused_as_volubilis(tmp_path):
    with pytest.raises(DataFileError, match="not an Excel workbook"):
        read_volubilis(write_wikipron_file(tmp_path))


def test_workbook_without_a_required_column_is_refused(tmp_path):
    path = write_volubilis_file(tmp_path, header=VOLUBILIS_HEADER | {"english": "FRA"})

    with pytest.raises(DataFileError, match="row 2 lacks ENG"):
        read_volubilis(path)


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"PK\x03\x04\xff", "not a UTF-8 text file"),
        (b"one\ttwo\tthree", ":1: expected a word, a tab and its IPA"),
        ("งู\t120".encode(), "no row has Thai IPA with tones"),
    ],
)
def test_other_file_is_refused_as_wikipron(tmp_path, content, message):
    path = tmp_path / "other.tsv"
    path.write_bytes(content)

    with pytest.raises(DataFileError, match=message):
        read_wikipron(path)
