"""Read queries over lessons and their lines."""

import json
from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from django.db import connection
from django.db.models import Max, Min, QuerySet, Window
from django.db.models.functions import Coalesce

from catalog.models import Lesson, LessonStatus, TranscriptLine
from dictionary.models import Lemma
from dictionary.tokens import Token

MAX_EXAMPLE_COUNT = 3
MAX_EXAMPLE_CANDIDATE_COUNT = 20
PREFERRED_EXAMPLE_LENGTH = 25


@dataclass(frozen=True)
class Transcript:
    lesson_id: UUID
    transcript_version: int
    lines: list[TranscriptLine]
    lemmas: list[Lemma]


class ExampleLine(NamedTuple):
    lesson_id: UUID
    lesson_title: str
    thai: str
    romanisation: str
    english: str


def get_published_lessons() -> QuerySet[Lesson]:
    return Lesson.objects.filter(status=LessonStatus.PUBLISHED)


def get_catalog_lessons() -> QuerySet[Lesson]:
    """Returns the published lessons, oldest first, with the parts of a series together."""
    series_key = Coalesce("series_id", "id")
    return (
        get_published_lessons()
        .annotate(
            # The highest part, not the row count: withdrawing part 2 must not give "Part 3 of 2".
            part_count=Window(Max("part"), partition_by=series_key),
            series_created_at=Window(Min("created_at"), partition_by=series_key),
        )
        .order_by("series_created_at", series_key, "part")
    )


def get_catalog_checksum() -> str:
    """Returns a value that changes with any column of any published lesson."""
    # The ORM has no expression for a whole row.
    query = """
        SELECT md5(coalesce(string_agg(lesson::text, '' ORDER BY id), ''))
        FROM catalog_lesson AS lesson
        WHERE status = %s
    """
    with connection.cursor() as cursor:
        cursor.execute(query, [LessonStatus.PUBLISHED.value])
        return str(cursor.fetchone()[0])


def get_published_version(lesson_id: UUID) -> int | None:
    """Returns the lesson's `transcript_version`, or None if the lesson is not published."""
    # Every transcript request runs this query, and the ORM takes longer to build it than to run it.
    query = "SELECT transcript_version FROM catalog_lesson WHERE id = %s AND status = %s"
    with connection.cursor() as cursor:
        cursor.execute(query, [lesson_id, LessonStatus.PUBLISHED.value])
        row = cursor.fetchone()
    return row[0] if row else None


def collect_lemma_ids(tokens: Iterable[Token]) -> set[str]:
    return {token["lemma_id"] for token in tokens if token["lemma_id"] is not None}


def build_transcript(
    *, lesson_id: UUID, transcript_version: int, lines: Iterable[TranscriptLine]
) -> Transcript:
    """Pairs `lines`, which need not be saved, with the lemmas that their tokens use."""
    lines = list(lines)
    lemma_ids = collect_lemma_ids(token for line in lines for token in line.tokens)
    lemmas = list(Lemma.objects.filter(id__in=lemma_ids).order_by("id"))
    return Transcript(lesson_id, transcript_version, lines, lemmas)


def get_lines_using_lemma(lemma_id: str) -> QuerySet[TranscriptLine]:
    """Includes the lines of drafts. Uses the GIN index on `tokens`."""
    return TranscriptLine.objects.filter(tokens__contains=[{"lemma_id": lemma_id}])


def get_lessons_using_lemma(lemma_id: str) -> QuerySet[Lesson]:
    return Lesson.objects.filter(id__in=get_lines_using_lemma(lemma_id).values("lesson_id"))


def get_example_lines(lemma_id: str) -> list[ExampleLine]:
    """Returns distinct translated lines of published lessons, preferring one short sentence."""
    # The ORM takes longer to build this query and its models than PostgreSQL takes to run it.
    # Without an order, PostgreSQL stops at the limit instead of reading every match.
    query = """
        SELECT lesson_id, title, thai, romanisation, english
        FROM catalog_transcriptline JOIN catalog_lesson ON catalog_lesson.id = lesson_id
        WHERE tokens @> %s AND english <> '' AND status = %s
        LIMIT %s
    """
    tokens = json.dumps([{"lemma_id": lemma_id}])
    with connection.cursor() as cursor:
        cursor.execute(query, [tokens, LessonStatus.PUBLISHED.value, MAX_EXAMPLE_CANDIDATE_COUNT])
        candidate_lines = [ExampleLine(*row) for row in cursor.fetchall()]
    distinct_lines = list({line.thai: line for line in candidate_lines}.values())
    distinct_lines.sort(key=lambda line: abs(len(line.thai) - PREFERRED_EXAMPLE_LENGTH))
    return distinct_lines[:MAX_EXAMPLE_COUNT]
