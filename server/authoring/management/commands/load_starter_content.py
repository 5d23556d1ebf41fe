from typing import Any

from django.core.exceptions import ValidationError
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError

from authoring.starter import load_starter_lessons
from authoring.subtitles.errors import SubtitleError


class Command(BaseCommand):
    help = "Loads the core dictionary and creates the missing starter lessons as drafts."

    def handle(self, *args: Any, **options: Any) -> None:
        call_command("load_core_dictionary", stdout=self.stdout, stderr=self.stderr)
        try:
            results = load_starter_lessons()
        except SubtitleError as error:
            raise CommandError(error) from error
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error
        for result in results:
            for warning in result.warnings:
                self.stderr.write(f"Warning: {warning}", self.style.WARNING)
        self.stdout.write(f"Starter lessons: {len(results)} created.")
