"""Applies a dictionary import to the lessons that are already stored."""

from dataclasses import replace

from django.db import transaction

from authoring.editing.locking import lock_lessons
from authoring.importing.snapshots import LineSnapshot, load_imported_lines, store_imported_lines
from authoring.lemma_changes import apply_lemma_changes
from authoring.lines import store_annotations
from catalog.models import Lesson
from catalog.services import record_lesson_changes
from dictionary.annotation import romanise_tokens, tokenise_line
from dictionary.importing.storage import DictionaryUpdate
from dictionary.lexicon import Lexicon, load_lexicon
from dictionary.tokens import Token, is_unknown_word


@transaction.atomic
def apply_dictionary_update(*, update: DictionaryUpdate) -> list[str]:
    """Returns the warnings of apply_lemma_changes."""
    lessons = lock_lessons(Lesson.objects.all())
    warnings = apply_lemma_changes(previous_meanings=update.previous_meanings)
    if update.created_count:
        lexicon = load_lexicon()
        for lesson in lessons:
            link_unknown_words(lesson, lexicon)
    return warnings


def link_unknown_words(lesson: Lesson, lexicon: Lexicon) -> None:
    """Segments each line with an unknown word again. A corrected line only gains lemmas."""
    old_lines = load_imported_lines(lesson)
    new_lines = [annotate_if_incomplete(line, lexicon) for line in old_lines]
    old_tokens = {line.thai: line.tokens for line in old_lines}
    new_tokens = {line.thai: line.tokens for line in new_lines}
    # The next re-import would otherwise take the new tokens for an editor's corrections.
    if new_lines != old_lines:
        store_imported_lines(lesson, new_lines)

    changed_lines = []
    for line in lesson.lines.all():
        if line.tokens == old_tokens.get(line.thai):
            tokens = new_tokens[line.thai]
        else:
            tokens = [link_if_unknown(token, lexicon) for token in line.tokens]
        if tokens != line.tokens:
            line.tokens = tokens
            line.romanisation = romanise_tokens(tokens, lexicon)
            changed_lines.append(line)
    if changed_lines:
        store_annotations(changed_lines)
        record_lesson_changes(lesson_ids=[lesson.id])


def annotate_if_incomplete(line: LineSnapshot, lexicon: Lexicon) -> LineSnapshot:
    if not any(map(is_unknown_word, line.tokens)):
        return line
    tokens = tokenise_line(line.thai, lexicon)
    return replace(line, tokens=tokens, romanisation=romanise_tokens(tokens, lexicon))


def link_if_unknown(token: Token, lexicon: Lexicon) -> Token:
    if not is_unknown_word(token):
        return token
    return {**token, "lemma_id": lexicon.find_lemma_id(token["text"])}
