from pathlib import Path
from typing import Any

from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction

from authoring.dictionary_updates import apply_dictionary_update
from dictionary.importing.files import DataFileError
from dictionary.importing.full import import_dictionary


class Command(BaseCommand):
    help = "Loads the core dictionary, then imports Volubilis and WikiPron. Safe to repeat."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--volubilis", type=Path, required=True, metavar="FILE", help="The .xlsx workbook."
        )
        parser.add_argument(
            "--wikipron", type=Path, required=True, metavar="FILE", help="tha_thai_broad.tsv."
        )

    def handle(self, *args: Any, volubilis: Path, wikipron: Path, **options: Any) -> None:
        # The core dictionary decides which homograph has the plain ID, so it must be stored first.
        call_command("load_core_dictionary", stdout=self.stdout, stderr=self.stderr)
        try:
            with transaction.atomic():
                update = import_dictionary(
                    volubilis_path=volubilis,
                    wikipron_path=wikipron,
                    report_progress=self.stdout.write,
                )
                warnings = apply_dictionary_update(update=update)
        except DataFileError as error:
            raise CommandError(error) from error
        for warning in warnings:
            self.stderr.write(warning, self.style.WARNING)
        self.stdout.write(f"Full dictionary: {update}.")
