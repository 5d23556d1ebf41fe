"""Lines as plain values, which a re-import compares, and their storage."""

from dataclasses import dataclass, fields

from authoring.models import ImportedTranscript
from catalog.models import Lesson, TranscriptLine
from config.bulk_insert import insert_instances
from dictionary.tokens import Token


@dataclass(frozen=True)
class LineSnapshot:
    start_ms: int
    end_ms: int
    thai: str
    romanisation: str
    english: str
    tokens: list[Token]


def take_snapshot(line: TranscriptLine) -> LineSnapshot:
    return LineSnapshot(**{field.name: getattr(line, field.name) for field in fields(LineSnapshot)})


def load_current_lines(lesson: Lesson) -> list[LineSnapshot]:
    return [take_snapshot(line) for line in TranscriptLine.objects.filter(lesson=lesson)]


def store_current_lines(lesson: Lesson, lines: list[LineSnapshot]) -> None:
    TranscriptLine.objects.filter(lesson=lesson).delete()
    insert_instances(
        TranscriptLine,
        (
            TranscriptLine(lesson=lesson, index=index, **vars(line))
            for index, line in enumerate(lines)
        ),
    )


def load_imported_lines(lesson: Lesson) -> list[LineSnapshot]:
    transcript = ImportedTranscript.objects.filter(lesson=lesson).first()
    return [LineSnapshot(**values) for values in transcript.lines] if transcript else []


def store_imported_lines(lesson: Lesson, lines: list[LineSnapshot]) -> None:
    ImportedTranscript.objects.update_or_create(
        lesson=lesson, defaults={"lines": [vars(line) for line in lines]}
    )
