import json
from argparse import BooleanOptionalAction
from pathlib import Path
from typing import Any
from uuid import UUID

from django.core.exceptions import NON_FIELD_ERRORS, ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction

from authoring.importing.services import ImportResult, create_lesson, reimport_lesson
from authoring.importing.video_links import parse_video_id
from authoring.subtitles.errors import SubtitleError
from authoring.subtitles.reading import load_subtitle_file
from catalog.models import Lesson, Level, Series
from catalog.selectors import build_transcript
from catalog.serializers import TranscriptSerializer
from catalog.services import publish_lesson, record_lesson_changes

# A constant, so that the output of two dry runs can be compared.
DRY_RUN_LESSON_ID = UUID(int=0)


class Command(BaseCommand):
    help = "Creates a lesson from subtitle files, or updates the lesson that has the same video."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--video", required=True, metavar="URL_OR_ID", help="YouTube video.")
        parser.add_argument(
            "--thai-file", required=True, type=Path, help="SRT, WebVTT or SBV; may be bilingual."
        )
        parser.add_argument("--english-file", type=Path, help="SRT, WebVTT or SBV.")
        parser.add_argument("--title", required=True, type=str.strip)
        parser.add_argument("--topic", required=True, type=str.strip)
        parser.add_argument("--level", required=True, type=str.lower, choices=Level.values)
        parser.add_argument("--series", type=str.strip, help="Title of a series. Needs --part.")
        parser.add_argument("--part", type=int, help="Part number in the series, from 1.")
        parser.add_argument("--duration-sec", type=int, help="Default: the end of the last cue.")
        parser.add_argument(
            "--free-preview",
            dest="is_preview",
            action=BooleanOptionalAction,
            help="Open the lesson to learners without a subscription.",
        )
        parser.add_argument("--publish", action="store_true", help="Default: save a draft.")
        parser.add_argument(
            "--dry-run", action="store_true", help="Store nothing and print the transcript JSON."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            with transaction.atomic():
                result = import_lesson(options)
                format_output = format_transcript if options["dry_run"] else format_summary
                output = format_output(result.lesson)
                transaction.set_rollback(options["dry_run"])
        except SubtitleError as error:
            raise CommandError(error) from error
        except ValidationError as error:
            raise CommandError(format_validation_error(error)) from error
        for warning in result.warnings:
            self.stderr.write(f"Warning: {warning}", self.style.WARNING)
        self.stdout.write(output)


def import_lesson(options: dict[str, Any]) -> ImportResult:
    video_id = parse_video_id(options["video"])
    thai_file = load_subtitle_file(options["thai_file"])
    english_file = load_subtitle_file(options["english_file"]) if options["english_file"] else None
    fields = build_lesson_fields(options)

    if lesson := find_lesson(video_id):
        result = reimport_lesson(lesson=lesson, thai_file=thai_file, english_file=english_file)
        update_lesson_fields(lesson, fields)
    else:
        lesson = Lesson(video_id=video_id, **fields)
        if options["dry_run"]:
            lesson.id = DRY_RUN_LESSON_ID
        result = create_lesson(lesson=lesson, thai_file=thai_file, english_file=english_file)

    if options["publish"]:
        publish_lesson(lesson=lesson)
    lesson.refresh_from_db()
    return result


def build_lesson_fields(options: dict[str, Any]) -> dict[str, Any]:
    """Returns the fields that `options` set, so that an omitted option changes nothing."""
    names = ["title", "topic", "level", "part", "duration_sec", "is_preview"]
    fields = {name: options[name] for name in names if options[name] is not None}
    if fields.get("duration_sec", 1) < 1:
        raise CommandError(f"--duration-sec must be at least 1: {fields['duration_sec']}")
    if options["series"]:
        fields["series"] = get_or_create_series(options["series"])
    return fields


def get_or_create_series(title: str) -> Series:
    try:
        Series(title=title).clean_fields()
    except ValidationError as error:
        raise ValidationError({"series": error.messages}) from error
    return Series.objects.get_or_create(title=title)[0]


def find_lesson(video_id: str) -> Lesson | None:
    lessons = list(Lesson.objects.select_for_update().filter(video_id=video_id))
    if len(lessons) > 1:
        raise CommandError(
            f"{len(lessons)} lessons have the video {video_id}. Re-import one in the admin."
        )
    return lessons[0] if lessons else None


def update_lesson_fields(lesson: Lesson, fields: dict[str, Any]) -> None:
    changed_names = [name for name, value in fields.items() if getattr(lesson, name) != value]
    if not changed_names:
        return
    for name in changed_names:
        setattr(lesson, name, fields[name])
    lesson.full_clean()
    lesson.save(update_fields=changed_names)
    record_lesson_changes(lesson_ids=[lesson.id])


def format_transcript(lesson: Lesson) -> str:
    transcript = build_transcript(
        lesson_id=lesson.id, transcript_version=lesson.transcript_version, lines=lesson.lines.all()
    )
    return json.dumps(TranscriptSerializer(transcript).data, ensure_ascii=False)


def format_summary(lesson: Lesson) -> str:
    return (
        f"Imported “{lesson.title}”: id={lesson.id}, status={lesson.status}, "
        f"line_count={lesson.lines.count()}, transcript_version={lesson.transcript_version}"
    )


def format_validation_error(error: ValidationError) -> str:
    if not hasattr(error, "error_dict"):
        return " ".join(error.messages)
    return " ".join(
        message if name == NON_FIELD_ERRORS else f"{name}: {message}"
        for name, messages in error.message_dict.items()
        for message in messages
    )
