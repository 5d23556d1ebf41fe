from authoring.tests.importing.helpers import import_files
from authoring.tests.subtitle_files import build_srt
from dictionary.tests.factories import LemmaFactory


def test_cover_word_defaults_to_the_most_frequent_noun():
    LemmaFactory(thai="ดื่ม", romanisation="dʉ̀ʉm", pos="verb")

    lesson = import_files(build_srt("ดื่มชา", "ดื่มกาแฟ", "ดื่มกาแฟ"), cover_word="")

    assert lesson.cover_word == "กาแฟ"


def test_given_cover_word_is_not_replaced():
    assert import_files(build_srt("กาแฟ"), cover_word="ชา").cover_word == "ชา"


def test_lesson_without_a_noun_has_no_cover_word():
    assert import_files(build_srt("711"), cover_word="").cover_word == ""
