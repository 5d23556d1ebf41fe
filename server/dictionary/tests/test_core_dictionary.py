import pytest

from dictionary.importing.core import load_core_dictionary
from dictionary.importing.files import DataFileError
from dictionary.models import Lemma
from dictionary.tests.factories import LemmaFactory
from dictionary.tests.source_files import write_core_file

pytestmark = pytest.mark.django_db

TEA_ROW = "ชา\tchaa\tnoun\ttea|[adjective] numb\tแก้ว|ถ้วย"


@pytest.fixture
def load_rows(content_directory):
    def load_rows(*rows):
        write_core_file(content_directory, *rows)
        return load_core_dictionary()

    return load_rows


def test_row_becomes_a_lemma(load_rows):
    load_rows(TEA_ROW)

    assert Lemma.objects.values("id", "tones", "meanings", "meaning_pos", "classifiers").get() == {
        "id": "ชา",
        "tones": ["mid"],
        "meanings": ["tea", "numb"],
        "meaning_pos": ["noun", "adjective"],
        "classifiers": ["แก้ว", "ถ้วย"],
    }


def test_later_row_of_a_spelling_is_a_homograph(load_rows):
    load_rows("ไหม\tmái\tparticle\tquestion\t", "ไหม\tmǎi\tnoun\tsilk\t")

    assert dict(Lemma.objects.values_list("id", "romanisation")) == {"ไหม": "mái", "ไหม:mǎi": "mǎi"}


def test_file_with_a_bom_and_crlf_is_read(content_directory):
    path = write_core_file(content_directory, TEA_ROW, "")
    path.write_text(path.read_text("utf-8"), encoding="utf-8-sig", newline="\r\n")

    load_core_dictionary()

    assert Lemma.objects.get().classifiers == ["แก้ว", "ถ้วย"]


def test_repeated_load_changes_nothing(load_rows):
    load_rows(TEA_ROW)

    assert str(load_rows(TEA_ROW)) == "0 lemmas added, 0 updated"


def test_changed_lemma_is_reported_with_its_previous_meanings(load_rows):
    load_rows("ชา\tchaa\tnoun\tchai\t")

    assert load_rows(TEA_ROW).previous_meanings == {"ชา": ["chai"]}


def test_change_that_no_transcript_shows_is_not_reported(load_rows):
    load_rows("ชา\tchaa\tnoun\ttea|[adjective] numb\t")

    assert load_rows(TEA_ROW).previous_meanings == {}


def test_editor_lemma_is_not_overwritten(load_rows):
    LemmaFactory(thai="ชา", romanisation="chaa", meanings=["Thai tea"], source="editor")

    load_rows(TEA_ROW)

    assert Lemma.objects.get().meanings == ["Thai tea"]


def test_imported_meanings_become_further_senses(load_rows):
    LemmaFactory(thai="ชา", romanisation="chaa", meanings=["tea plant"], source="imported")

    load_rows(TEA_ROW)

    assert Lemma.objects.values_list("meanings", "further_senses").get() == (
        ["tea", "numb"],
        [{"pos": "noun", "meaning": "tea plant"}],
    )


@pytest.mark.parametrize(
    ("row", "message"),
    [
        ("งู\tnguu", "expected 5 tab-separated cells, found 2"),
        ("snake\tnguu\tnoun\tsnake\t", "thai must be a Thai word"),
        ("งู\tngoooo\tnoun\tsnake\t", "'ngoooo' is not a Paiboon syllable"),
        ("งู\tnguu\tanimal\tsnake\t", "pos must be one of"),
        ("งู\tnguu\tnoun\t\tตัว", "meanings must not be empty"),
        (TEA_ROW, r"ชา \(chaa\) is already defined at .*words.tsv:2"),
    ],
)
def test_invalid_row_is_reported_with_its_file_and_line(load_rows, row, message):
    with pytest.raises(DataFileError, match=f"words.tsv:3: {message}"):
        load_rows(TEA_ROW, row)


def test_file_without_a_header_is_refused(content_directory):
    write_core_file(content_directory).write_text(TEA_ROW, encoding="utf-8")

    with pytest.raises(DataFileError, match="the header must be thai, romanisation"):
        load_core_dictionary()
