"""Stores subtitle files as the lines of a lesson."""

import math
from dataclasses import dataclass

from django.db import transaction

from authoring.importing.cover_words import choose_cover_word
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
from authoring.subtitles.transcript import SubtitleLine, SubtitleTranscript, read_transcript
from catalog.models import Lesson
from catalog.services import record_lesson_changes
from dictionary.lexicon import Lexicon, load_lexicon


@dataclass(frozen=True)
class ImportResult:
    lesson: Lesson
    warnings: list[str]


def create_lesson(
    *, lesson: Lesson, thai_file: SubtitleFile, english_file: SubtitleFile | None = None
) -> ImportResult:
    """Raises SubtitleError for a file and ValidationError for a field of `lesson`."""
    transcript = read_transcript(thai_file, english_file, load_lexicon())
    return create_lesson_from_transcript(lesson=lesson, transcript=transcript)


@transaction.atomic
def create_lesson_from_transcript(
    *, lesson: Lesson, transcript: SubtitleTranscript
) -> ImportResult:
    """Saves the new `lesson` with its lines. `duration_sec` defaults to the end of the last cue."""
    lines = annotate_lines(lesson, transcript.lines, load_lexicon())
    lesson.duration_sec = lesson.duration_sec or transcript.duration_sec
    lesson.cover_word = lesson.cover_word or choose_cover_word(lines)
    lesson.full_clean()
    lesson.save()
    store_current_lines(lesson, lines)
    store_imported_lines(lesson, lines)
    return ImportResult(lesson, transcript.warnings)


def reimport_lesson(
    *, lesson: Lesson, thai_file: SubtitleFile, english_file: SubtitleFile | None = None
) -> ImportResult:
    """Raises SubtitleError."""
    transcript = read_transcript(thai_file, english_file, load_lexicon())
    return reimport_transcript(lesson=lesson, transcript=transcript)


@transaction.atomic
def reimport_transcript(*, lesson: Lesson, transcript: SubtitleTranscript) -> ImportResult:
    """Applies what changed in `transcript` since the last import."""
    incoming = annotate_lines(lesson, transcript.lines, load_lexicon())
    stored_lesson = Lesson.objects.select_for_update().get(id=lesson.id)
    base, current = load_imported_lines(lesson), load_current_lines(lesson)
    if not any(line.english for line in incoming):
        incoming = restore_english(base=base, incoming=incoming)

    lines, merge_warnings = merge_lines(base=base, current=current, incoming=incoming)
    if incoming != base:
        store_imported_lines(lesson, incoming)
    if lines != current:
        store_current_lines(lesson, lines)
        # A duration past the previous lines is the video's own, unless the new cues exceed it.
        if stored_lesson.duration_sec <= max(get_duration_sec(base), transcript.duration_sec):
            stored_lesson.duration_sec = transcript.duration_sec
            stored_lesson.save(update_fields=["duration_sec"])
        record_lesson_changes(lesson_ids=[lesson.id])
        lesson.refresh_from_db(fields=["duration_sec", "transcript_version"])
    return ImportResult(lesson, transcript.warnings + merge_warnings)


def annotate_lines(
    lesson: Lesson, lines: list[SubtitleLine], lexicon: Lexicon
) -> list[LineSnapshot]:
    return [
        take_snapshot(build_line(lesson=lesson, index=index, lexicon=lexicon, **vars(line)))
        for index, line in enumerate(lines)
    ]


def get_duration_sec(lines: list[LineSnapshot]) -> int:
    return math.ceil(lines[-1].end_ms / 1000) if lines else 0
