from authoring.tests.importing.helpers import get_values, import_files, reimport_files
from authoring.tests.subtitle_files import build_srt
from dictionary.tests.factories import LemmaFactory


def test_same_files_do_not_raise_the_version():
    lesson = import_files(build_srt("ชา"), build_srt("Tea"))

    reimport_files(lesson, build_srt("ชา"), build_srt("Tea"))

    assert lesson.transcript_version == 1


def test_changed_file_raises_the_version():
    lesson = import_files(build_srt("ชา"))

    reimport_files(lesson, build_srt("กาแฟ"))

    assert lesson.transcript_version == 2


def test_lines_are_added_changed_and_removed():
    lesson = import_files(build_srt("ชา", "กาแฟ", "ครับ"))

    reimport_files(lesson, build_srt("สวัสดี", "ชา", "กาแฟเย็น"))

    assert get_values(lesson, "index", "start_ms", "thai") == [
        (0, 0, "สวัสดี"),
        (1, 2000, "ชา"),
        (2, 4000, "กาแฟเย็น"),
    ]


def test_thai_file_alone_retains_the_english():
    lesson = import_files(build_srt("ชา", "กาฟ"), build_srt("Tea", "Coffee"))

    reimport_files(lesson, build_srt("ชา", "กาแฟ"))

    assert get_values(lesson, "thai", "english") == [("ชา", "Tea"), ("กาแฟ", "Coffee")]


def test_uncorrected_line_links_a_lemma_added_since_the_last_import():
    lesson = import_files(build_srt("นม"))
    LemmaFactory(thai="นม", romanisation="nom")

    reimport_files(lesson, build_srt("นม"))

    assert get_values(lesson, "romanisation") == ["nom"]


def test_default_duration_follows_the_last_line():
    lesson = import_files(build_srt("ชา"))

    reimport_files(lesson, build_srt("ชา", "กาแฟ"))

    assert lesson.duration_sec == 4


def test_entered_duration_is_retained():
    lesson = import_files(build_srt("ชา"), duration_sec=90)

    reimport_files(lesson, build_srt("ชา", "กาแฟ"))

    assert lesson.duration_sec == 90
