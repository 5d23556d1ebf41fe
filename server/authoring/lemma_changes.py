"""Keeps lessons consistent with lemmas that changed."""

from collections.abc import Mapping, Sequence

from django.db import transaction

from authoring.lines import store_annotations
from catalog.models import TranscriptLine
from catalog.selectors import get_lines_using_lemma
from catalog.services import record_lesson_changes
from dictionary.annotation import romanise_tokens
from dictionary.lexicon import load_lexicon
from dictionary.models import Lemma


@transaction.atomic
def apply_lemma_changes(*, previous_meanings: Mapping[str, Sequence[str]]) -> list[str]:
    """Update the lines and versions of the lessons that use a lemma ID in `previous_meanings`.

    Each token keeps the meaning that it had. Returns a warning for each token whose meaning no
    longer exists; such a token gets the first meaning.
    """
    if not previous_meanings:
        return []
    lexicon = load_lexicon()
    meanings = dict(Lemma.objects.filter(id__in=previous_meanings).values_list("id", "meanings"))
    lines = dict.fromkeys(
        line
        for lemma_id in meanings
        for line in get_lines_using_lemma(lemma_id).select_related("lesson").select_for_update()
    )
    warnings = []
    changed_lines = []
    for line in lines:
        stored_values = ([token.copy() for token in line.tokens], line.romanisation)
        warnings += _remap_meaning_indexes(line, previous_meanings, meanings)
        line.romanisation = romanise_tokens(line.tokens, lexicon)
        if (line.tokens, line.romanisation) != stored_values:
            changed_lines.append(line)
    store_annotations(changed_lines)
    record_lesson_changes(lesson_ids={line.lesson_id for line in lines})
    return warnings


def _remap_meaning_indexes(
    line: TranscriptLine,
    previous_meanings: Mapping[str, Sequence[str]],
    meanings: Mapping[str, Sequence[str]],
) -> list[str]:
    warnings = []
    for token in line.tokens:
        lemma_id = token["lemma_id"]
        if lemma_id not in meanings:
            continue
        meaning = previous_meanings[lemma_id][token["meaning_index"]]
        if meaning in meanings[lemma_id]:
            token["meaning_index"] = meanings[lemma_id].index(meaning)
        else:
            token["meaning_index"] = 0
            warnings.append(
                f"{line.lesson.title}, line {line.index + 1}: {token['text']} now means "
                f'"{meanings[lemma_id][0]}" because "{meaning}" is no longer one of its meanings.'
            )
    return warnings
