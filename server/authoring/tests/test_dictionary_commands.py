import pytest
from django.core.management import CommandError, call_command

from catalog.tests.factories import TranscriptLineFactory, build_token
from dictionary.models import Lemma
from dictionary.tests.factories import LemmaFactory
from dictionary.tests.source_files import (
    build_volubilis_row,
    write_core_file,
    write_volubilis_file,
    write_wikipron_file,
)

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def _use_small_core_dictionary(settings, tmp_path):
    settings.CONTENT_DIR = tmp_path
    write_core_file(tmp_path, "สระ\tsà\tnoun\tswimming pool\t")


@pytest.fixture
def source_paths(tmp_path):
    return {
        "volubilis": write_volubilis_file(
            tmp_path,
            build_volubilis_row("สระ", "_sa_ra", "vowel"),
            build_volubilis_row("สระ", "_sa", "pond"),
            build_volubilis_row("ชา", "-chā", "tea"),
        ),
        "wikipron": write_wikipron_file(tmp_path, "สระ\ts a ˨˩", "สระ\ts a ˨˩ r a ˨˩"),
    }


def create_lesson_using(thai):
    LemmaFactory(thai=thai, meanings=["outdated"], source="imported")
    return TranscriptLineFactory(thai=thai, tokens=[build_token(thai, lemma_id=thai)]).lesson


def test_core_lemma_has_the_plain_id_also_when_the_import_runs_first(source_paths):
    call_command("import_dictionary", **source_paths)
    call_command("load_core_dictionary")

    assert dict(Lemma.objects.filter(thai="สระ").values_list("id", "meanings")) == {
        "สระ": ["swimming pool"],
        "สระ:sà-rà": ["vowel"],
    }


def test_import_reports_progress_and_its_result(source_paths, capsys):
    call_command("import_dictionary", **source_paths)

    assert capsys.readouterr().out.splitlines()[-2:] == [
        "Storing 3 lemmas",
        "Full dictionary: 2 lemmas added, 1 updated.",
    ]


def test_import_raises_the_version_of_a_lesson_with_a_changed_lemma(source_paths):
    lesson = create_lesson_using("ชา")

    call_command("import_dictionary", **source_paths)

    lesson.refresh_from_db()
    assert lesson.transcript_version == 2


def test_core_load_raises_the_version_of_a_lesson_with_a_changed_lemma():
    lesson = create_lesson_using("สระ")

    call_command("load_core_dictionary")

    lesson.refresh_from_db()
    assert lesson.transcript_version == 2


def test_swapped_files_give_a_command_error(source_paths):
    with pytest.raises(CommandError, match=r"volubilis\.xlsx: not a UTF-8 text file"):
        call_command(
            "import_dictionary",
            volubilis=source_paths["wikipron"],
            wikipron=source_paths["volubilis"],
        )


def test_invalid_core_file_gives_a_command_error(tmp_path):
    write_core_file(tmp_path, "ชา")

    with pytest.raises(CommandError, match=r"words\.tsv:2: expected 5"):
        call_command("load_core_dictionary")
