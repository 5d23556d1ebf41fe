"""An editor's changes to the dictionary, and their effects on lessons."""

from collections.abc import Sequence

from django.db import transaction

from authoring.editing.locking import LineReference, lock_lessons
from authoring.editing.readings import TokenReading, is_unknown_occurrence
from authoring.editing.word_services import set_word_reading, update_occurrences
from authoring.lemma_changes import apply_lemma_changes
from catalog.models import Lesson, TranscriptLine
from catalog.selectors import get_lessons_using_lemma
from catalog.services import record_lesson_changes
from dictionary.lemma_ids import build_lemma_id
from dictionary.models import Lemma, LemmaSource
from dictionary.paiboon import get_tones


@transaction.atomic
def create_lemma(*, lemma: Lemma) -> None:
    """Stores the unsaved `lemma` and links it wherever its spelling is an unknown word."""
    insert_lemma(lemma)
    link_unknown_occurrences(lemma, lock_lessons_containing(lemma.thai))


@transaction.atomic
def create_lemma_for_word(*, lemma: Lemma, reference: LineReference, token_index: int) -> None:
    """Like `create_lemma`, and links the referenced token even if it has another lemma."""
    insert_lemma(lemma)
    lessons = lock_lessons_containing(lemma.thai)
    set_word_reading(
        reference=reference,
        token_index=token_index,
        reading=TokenReading(lemma_id=lemma.id),
        is_lesson_wide=False,
    )
    link_unknown_occurrences(lemma, lessons)


@transaction.atomic
def update_lemma(*, lemma: Lemma, meanings_by_previous_index: Sequence[str]) -> list[str]:
    """Stores `lemma`, updates the lessons that use it and returns warnings.

    `meanings_by_previous_index` has the current wording of each meaning in the previous order.
    """
    save_as_editor_lemma(lemma)
    lock_lessons(get_lessons_using_lemma(lemma.id))
    return apply_lemma_changes(previous_meanings={lemma.id: meanings_by_previous_index})


def insert_lemma(lemma: Lemma) -> None:
    is_homograph = Lemma.objects.filter(id=lemma.thai).exists()
    lemma.id = build_lemma_id(lemma.thai, lemma.romanisation, is_homograph=is_homograph)
    save_as_editor_lemma(lemma, force_insert=True)


def save_as_editor_lemma(lemma: Lemma, *, force_insert: bool = False) -> None:
    lemma.tones = get_tones(lemma.romanisation)
    lemma.source = LemmaSource.EDITOR
    lemma.save(force_insert=force_insert)


def lock_lessons_containing(thai: str) -> list[Lesson]:
    lines = TranscriptLine.objects.filter(thai__contains=thai)
    return lock_lessons(Lesson.objects.filter(id__in=lines.values("lesson_id")))


def link_unknown_occurrences(lemma: Lemma, lessons: Sequence[Lesson]) -> None:
    changed_lines = update_occurrences(
        lines=TranscriptLine.objects.filter(lesson__in=lessons, thai__contains=lemma.thai),
        word=lemma.thai,
        is_replaceable=is_unknown_occurrence,
        reading=TokenReading(lemma_id=lemma.id),
    )
    record_lesson_changes(lesson_ids={line.lesson_id for line in changed_lines})
