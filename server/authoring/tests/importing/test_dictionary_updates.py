import pytest
from django.core.management import call_command

from authoring.importing.snapshots import load_current_lines, load_imported_lines
from authoring.tests.importing.helpers import get_values, import_files
from authoring.tests.subtitle_files import build_srt
from dictionary.annotation import build_tokens
from dictionary.lexicon import load_lexicon
from dictionary.tests.source_files import write_core_file


@pytest.fixture(autouse=True)
def _write_new_lemmas(settings, tmp_path):
    settings.CONTENT_DIR = tmp_path
    write_core_file(tmp_path, "นม\tnom\tnoun\tmilk", "ชานม\tchaa-nom\tnoun\tmilk tea")


def import_corrected_line(words, names=()):
    thai = "".join(words)
    lesson = import_files(build_srt(thai))
    lesson.lines.update(tokens=build_tokens(thai, words, load_lexicon(), names))
    return lesson


def get_lemma_ids(lesson):
    return [token["lemma_id"] for token in lesson.lines.get().tokens]


def test_line_with_an_unknown_word_is_segmented_again():
    lesson = import_files(build_srt("ชอบชานม"))

    call_command("load_core_dictionary")

    assert get_values(lesson, "romanisation") == ["chɔ̂ɔp chaa-nom"]


def test_corrected_line_gains_lemmas_within_its_word_boundaries():
    lesson = import_corrected_line(["ครับ", "ออก", "กำลัง", "กาย", "ชา", "นม"])

    call_command("load_core_dictionary")

    assert get_lemma_ids(lesson) == ["ครับ", "ออก", "กำลัง", "กาย", "ชา", "นม"]


def test_name_gains_no_lemma():
    lesson = import_corrected_line(["นม", "มา"], names=["นม"])

    call_command("load_core_dictionary")

    assert get_lemma_ids(lesson) == [None, "มา"]


def test_only_a_lesson_that_gains_a_lemma_gets_a_new_version():
    lesson, other_lesson = import_files(build_srt("นม")), import_files(build_srt("แมว"))

    call_command("load_core_dictionary")

    lesson.refresh_from_db()
    other_lesson.refresh_from_db()
    assert (lesson.transcript_version, other_lesson.transcript_version) == (2, 1)


def test_linked_word_does_not_count_as_a_correction():
    lesson = import_files(build_srt("ชอบนม"))

    call_command("load_core_dictionary")

    assert load_imported_lines(lesson) == load_current_lines(lesson)
