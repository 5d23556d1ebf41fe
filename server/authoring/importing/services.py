"""Stores subtitle files as the lines of a lesson."""

import math
from dataclasses import dataclass

from django.db import transaction

from authoring.importing.merging import merge_lines, restore_english
from authoring.importing.snapshots import (
    LineSnapshot,
    load_current_lines,
    load_imported_lines,
    store_current_lines,
    store_imported_lines,
    take_snapshot,
)
from authoring.lines import build_line
from authoring.subtitles.reading import SubtitleFile
from authoring.subtitles.transcript import read_transcript
from catalog.models import Lesson
from catalog.services import record_lesson_changes
from dictionary.lexicon import load_lexicon


@dataclass(frozen=True)
class ImportResult:
    lesson: Lesson
    warnings: list[str]


@transaction.atomic
def create_lesson(
    *, lesson: Lesson, thai_file: SubtitleFile, english_file: SubtitleFile | None = None
) -> ImportResult:
    """Saves the new `lesson` with its lines. `duration_sec` defaults to the end of the last line.

    Raises SubtitleError for a file and ValidationError for a field of `lesson`.
    """
    lines, warnings = read_annotated_lines(lesson, thai_file, english_file)
    lesson.duration_sec = lesson.duration_sec or get_duration_sec(lines)
    lesson.full_clean()
    lesson.save()
    store_current_lines(lesson, lines)
    store_imported_lines(lesson, lines)
    return ImportResult(lesson, warnings)


@transaction.atomic
def reimport_lesson(
    *, lesson: Lesson, thai_file: SubtitleFile, english_file: SubtitleFile | None = None
) -> ImportResult:
    """Applies what changed in the files since the last import. Raises SubtitleError."""
    incoming, file_warnings = read_annotated_lines(lesson, thai_file, english_file)
    stored_lesson = Lesson.objects.select_for_update().get(id=lesson.id)
    base, current = load_imported_lines(lesson), load_current_lines(lesson)
    if not any(line.english for line in incoming):
        incoming = restore_english(base=base, incoming=incoming)

    lines, merge_warnings = merge_lines(base=base, current=current, incoming=incoming)
    if incoming != base:
        store_imported_lines(lesson, incoming)
    if lines != current:
        store_current_lines(lesson, lines)
        # Any other duration was entered by an editor.
        if stored_lesson.duration_sec in (get_duration_sec(base), get_duration_sec(current)):
            stored_lesson.duration_sec = get_duration_sec(lines)
            stored_lesson.save(update_fields=["duration_sec"])
        record_lesson_changes(lesson_ids=[lesson.id])
        lesson.refresh_from_db(fields=["duration_sec", "transcript_version"])
    return ImportResult(lesson, file_warnings + merge_warnings)


def read_annotated_lines(
    lesson: Lesson, thai_file: SubtitleFile, english_file: SubtitleFile | None
) -> tuple[list[LineSnapshot], list[str]]:
    """Returns the lines and the warnings of the files."""
    lexicon = load_lexicon()
    transcript = read_transcript(thai_file, english_file, lexicon)
    lines = [
        take_snapshot(build_line(lesson=lesson, index=index, lexicon=lexicon, **vars(line)))
        for index, line in enumerate(transcript.lines)
    ]
    return lines, transcript.warnings


def get_duration_sec(lines: list[LineSnapshot]) -> int:
    return math.ceil(lines[-1].end_ms / 1000) if lines else 0
