import json
import sys
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from catalog.selectors import collect_lemma_ids
from catalog.serializers import LemmaSerializer, TokenSerializer
from dictionary.annotation import romanise_tokens, tokenise_line
from dictionary.lexicon import load_lexicon
from dictionary.models import Lemma
from dictionary.normalisation import normalise_thai


class Command(BaseCommand):
    help = "Reads Thai lines on stdin and prints each as JSON with its tokens and lemmas."

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            lines = [normalise_thai(line.decode().rstrip("\r\n")) for line in sys.stdin.buffer]
        except UnicodeDecodeError as error:
            raise CommandError("stdin is not UTF-8 text") from error
        lexicon = load_lexicon()
        tokens_by_line = [tokenise_line(thai, lexicon) for thai in lines]
        lemma_ids = collect_lemma_ids(token for tokens in tokens_by_line for token in tokens)
        serialize_lemma = LemmaSerializer().to_representation
        serialize_token = TokenSerializer().to_representation
        lemmas = {
            lemma.id: serialize_lemma(lemma) for lemma in Lemma.objects.filter(id__in=lemma_ids)
        }
        for thai, tokens in zip(lines, tokens_by_line, strict=True):
            annotation = {
                "thai": thai,
                "romanisation": romanise_tokens(tokens, lexicon),
                "tokens": [serialize_token(token) for token in tokens],
                "lemmas": [lemmas[lemma_id] for lemma_id in sorted(collect_lemma_ids(tokens))],
            }
            self.stdout.write(json.dumps(annotation, ensure_ascii=False))
