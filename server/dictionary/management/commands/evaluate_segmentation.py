from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from pythainlp.tokenize import word_tokenize

from dictionary.evaluation import read_gold_corpus, score_segmenter
from dictionary.importing.files import DataFileError
from dictionary.lexicon import load_lexicon
from dictionary.words import split_line


class Command(BaseCommand):
    help = "Scores word segmentation on a gold corpus, beside PyThaiNLP's default segmenter."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "file", type=Path, help="A .conllu file, or a .label file with | between words."
        )

    def handle(self, *args: Any, file: Path, **options: Any) -> None:
        try:
            sentences = read_gold_corpus(file)
        except DataFileError as error:
            raise CommandError(error) from error
        lexicon = load_lexicon()
        scores = {
            "siang": score_segmenter(lambda text: split_line(text, lexicon), sentences, lexicon),
            "newmm": score_segmenter(word_tokenize, sentences, lexicon),
        }
        self.stdout.write(f"{len(sentences):,} sentences, {len(lexicon.romanisations):,} lemmas")
        self.stdout.write(f"{'Segmenter':<10}{'F1':>7}{'Crossing':>10}{'Coverage':>10}")
        for name, score in scores.items():
            self.stdout.write(
                f"{name:<10}{score.f1 * 100:>7.1f}{score.crossing_rate:>10.2%}"
                f"{score.coverage:>10.1%}"
            )
