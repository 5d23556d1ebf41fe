"""Edits of whole lines. Lines stay ordered, non-overlapping and of positive duration."""

import math
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db.models import F, Max, Min

from authoring.editing.boundaries import get_string_index, shift_tokens
from authoring.editing.locking import LineReference, StaleLineError, edit_lesson, edit_line
from authoring.editing.retokenising import retokenise_line
from authoring.subtitles.cues import format_timestamp
from authoring.subtitles.limits import MAX_CUE_LENGTH, MAX_DURATION_HOURS, MAX_LINE_COUNT
from catalog.models import Lesson, LessonStatus, TranscriptLine
from dictionary.annotation import romanise_tokens
from dictionary.lexicon import Lexicon, load_lexicon
from dictionary.tokens import Token, get_utf16_length

MAX_TIME_MS = MAX_DURATION_HOURS * 3_600_000


def update_line(
    *, reference: LineReference, thai: str, english: str, start_ms: int, end_ms: int
) -> None:
    """`thai` is a result of normalise_thai. An adjacent line that would overlap is shortened."""
    if end_ms <= start_ms:
        raise ValidationError("The line must end after it starts.", code="invalid_duration")
    with edit_line(reference) as line:
        lexicon = load_lexicon()
        tokens = line.tokens
        if thai != line.thai:
            tokens = retokenise_line(
                old_thai=line.thai, old_tokens=line.tokens, new_thai=thai, lexicon=lexicon
            )
        line.thai, line.english, line.start_ms, line.end_ms = thai, english, start_ms, end_ms
        extend_duration(line.lesson, end_ms)
        shorten_adjacent_lines(line)
        save_line(line, tokens, lexicon)


def split_line(*, reference: LineReference, token_index: int) -> None:
    """Starts a new line at the token. The first line keeps the English."""
    with edit_line(reference) as line:
        if not 0 < token_index < len(line.tokens) or line.end_ms - line.start_ms < 2:
            raise ValidationError("The line cannot be split there.", code="invalid_split")
        if line.lesson.lines.count() >= MAX_LINE_COUNT:
            raise ValidationError(
                f"A lesson can have at most {MAX_LINE_COUNT:,} lines.", code="max_line_count"
            )
        start_char = line.tokens[token_index]["start_char"]
        text_index = get_string_index(line.thai, start_char)
        first_duration_ms = max(1, (line.end_ms - line.start_ms) * text_index // len(line.thai))
        new_line = TranscriptLine(
            lesson=line.lesson,
            index=line.index + 1,
            start_ms=line.start_ms + first_duration_ms,
            end_ms=line.end_ms,
            thai=line.thai[text_index:],
        )
        line.thai, line.end_ms = line.thai[:text_index].rstrip(), new_line.start_ms
        line.lesson.lines.filter(index__gt=line.index).update(index=F("index") + 1)
        lexicon = load_lexicon()
        save_line(new_line, shift_tokens(line.tokens[token_index:], -start_char), lexicon)
        save_line(line, line.tokens[:token_index], lexicon)


def merge_with_next_line(*, reference: LineReference, next_line_id: int) -> None:
    with edit_line(reference) as line:
        next_line = line.lesson.lines.filter(id=next_line_id, index=line.index + 1).first()
        if next_line is None:
            raise StaleLineError
        tokens = line.tokens + shift_tokens(next_line.tokens, get_utf16_length(f"{line.thai} "))
        line.thai = f"{line.thai} {next_line.thai}"
        line.english = f"{line.english} {next_line.english}".strip()
        line.end_ms = next_line.end_ms
        if max(len(line.thai), len(line.english)) > MAX_CUE_LENGTH:
            raise ValidationError(
                f"A line can have at most {MAX_CUE_LENGTH:,} characters.", code="max_length"
            )
        remove_line(next_line)
        save_line(line, tokens, load_lexicon())


def delete_line(*, reference: LineReference) -> None:
    with edit_line(reference) as line:
        if line.lesson.status == LessonStatus.PUBLISHED and line.lesson.lines.count() == 1:
            raise ValidationError(
                "Withdraw the lesson before you delete its only line.", code="only_line"
            )
        remove_line(line)


def shift_timings(*, lesson_id: UUID, offset_ms: int) -> None:
    with edit_lesson(lesson_id) as lesson:
        extent = lesson.lines.aggregate(
            min_ms=Min("start_ms", default=0), max_ms=Max("end_ms", default=0)
        )
        if extent["min_ms"] + offset_ms < 0:
            raise ValidationError(
                f"The first line starts at {format_timestamp(extent['min_ms'])}, "
                "so it would start before the video.",
                code="negative_time",
            )
        extend_duration(lesson, extent["max_ms"] + offset_ms)
        lesson.lines.update(start_ms=F("start_ms") + offset_ms, end_ms=F("end_ms") + offset_ms)


def save_line(line: TranscriptLine, tokens: list[Token], lexicon: Lexicon) -> None:
    line.tokens = tokens
    line.romanisation = romanise_tokens(tokens, lexicon)
    line.save()


def remove_line(line: TranscriptLine) -> None:
    line.delete()
    line.lesson.lines.filter(index__gt=line.index).update(index=F("index") - 1)


def shorten_adjacent_lines(line: TranscriptLine) -> None:
    previous_lines = line.lesson.lines.filter(index=line.index - 1)
    next_lines = line.lesson.lines.filter(index=line.index + 1)
    covered_line = (
        previous_lines.filter(start_ms__gte=line.start_ms)
        | next_lines.filter(end_ms__lte=line.end_ms)
    ).first()
    if covered_line:
        raise ValidationError(
            f"That leaves no time for line {covered_line.index + 1}, which runs from "
            f"{format_timestamp(covered_line.start_ms)} "
            f"to {format_timestamp(covered_line.end_ms)}.",
            code="covers_line",
        )
    previous_lines.filter(end_ms__gt=line.start_ms).update(end_ms=line.start_ms)
    next_lines.filter(start_ms__lt=line.end_ms).update(start_ms=line.end_ms)


def extend_duration(lesson: Lesson, end_ms: int) -> None:
    if end_ms > MAX_TIME_MS:
        raise ValidationError(
            f"A lesson can last at most {MAX_DURATION_HOURS} hours.", code="max_duration"
        )
    lesson.duration_sec = max(lesson.duration_sec, math.ceil(end_ms / 1000))
    lesson.save(update_fields=["duration_sec"])
