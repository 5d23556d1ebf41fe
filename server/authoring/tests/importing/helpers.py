from authoring.importing.services import create_lesson, reimport_lesson
from authoring.tests.subtitle_files import build_file
from catalog.tests.factories import LessonFactory


def build_file_arguments(thai, english):
    return {"thai_file": build_file("th.srt", thai), "english_file": build_file("en.srt", english)}


def import_files(thai, english=None, duration_sec=None, **fields):
    lesson = LessonFactory.build(duration_sec=duration_sec, **fields)
    return create_lesson(lesson=lesson, **build_file_arguments(thai, english)).lesson


def reimport_files(lesson, thai, english=None):
    return reimport_lesson(lesson=lesson, **build_file_arguments(thai, english))


def get_values(lesson, *fields):
    return list(lesson.lines.values_list(*fields, flat=len(fields) == 1))
