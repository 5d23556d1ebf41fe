"""Finds what an editor should check before publishing a lesson."""

from collections import Counter
from collections.abc import Collection, Iterable
from uuid import UUID

from django.core.cache import cache
from django.db.models import F, TextChoices

from authoring.editing.locking import compute_revision
from authoring.editing.readings import has_chosen_reading
from catalog.models import Lesson, TranscriptLine
from dictionary.models import Lemma
from dictionary.script import is_thai_word
from dictionary.tokens import Token, is_unknown_word


class Problem(TextChoices):
    UNKNOWN_WORD = "unknown", "Unknown words"
    UNCONFIRMED_TONES = "unconfirmed", "Unconfirmed tones"
    NO_ENGLISH = "untranslated", "No English"


def get_homograph_spellings() -> set[str]:
    # The ID of a spelling's default lemma is the spelling.
    return set(Lemma.objects.exclude(id=F("thai")).values_list("thai", flat=True))


def find_token_problem(token: Token, homograph_spellings: Collection[str]) -> Problem | None:
    """Tones are unconfirmed for a name without a pronunciation and for an unchosen homograph."""
    if is_unknown_word(token):
        return Problem.UNKNOWN_WORD
    if token["is_name"] and is_thai_word(token["text"]) and "romanisation" not in token:
        return Problem.UNCONFIRMED_TONES
    if token["lemma_id"] in homograph_spellings and not has_chosen_reading(token):
        return Problem.UNCONFIRMED_TONES
    return None


def find_line_problems(line: TranscriptLine, homograph_spellings: Collection[str]) -> list[Problem]:
    problems = [
        problem
        for token in line.tokens
        if (problem := find_token_problem(token, homograph_spellings))
    ]
    return problems if line.english else [*problems, Problem.NO_ENGLISH]


def count_lesson_problems(lessons: Iterable[Lesson]) -> dict[UUID, Counter[Problem]]:
    """Reads only the lines of lessons whose `transcript_version` has no cached counts."""
    homograph_spellings = get_homograph_spellings()
    cache_key = f"problem_counts:{compute_revision(sorted(homograph_spellings))}"
    entries: dict[UUID, tuple[int, Counter[Problem]]] = cache.get(cache_key, {})
    versions = {lesson.id: lesson.transcript_version for lesson in lessons}
    new_counts: dict[UUID, Counter[Problem]] = {
        lesson_id: Counter()
        for lesson_id, version in versions.items()
        if lesson_id not in entries or entries[lesson_id][0] != version
    }
    lines = TranscriptLine.objects.filter(lesson_id__in=new_counts).order_by()
    for line in lines.only("lesson_id", "tokens", "english").iterator():
        new_counts[line.lesson_id].update(find_line_problems(line, homograph_spellings))
    for lesson_id, counts in new_counts.items():
        entries[lesson_id] = (versions[lesson_id], counts)
    cache.set(cache_key, entries, timeout=None)
    return {lesson_id: entries[lesson_id][1] for lesson_id in versions}
