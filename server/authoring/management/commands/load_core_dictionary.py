from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db import transaction

from authoring.dictionary_updates import apply_dictionary_update
from dictionary.importing.core import load_core_dictionary
from dictionary.importing.files import DataFileError


class Command(BaseCommand):
    help = "Loads the core dictionary from content/dictionary. Safe to repeat."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        try:
            update = load_core_dictionary()
        except DataFileError as error:
            raise CommandError(error) from error
        for warning in apply_dictionary_update(update=update):
            self.stderr.write(warning, self.style.WARNING)
        self.stdout.write(f"Core dictionary: {update}.")
