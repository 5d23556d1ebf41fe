"""Finds what an editor should check before publishing a lesson."""

from collections import Counter
from collections.abc import Collection, Iterable
from uuid import UUID

from django.core.cache import cache
from django.db import connection
from django.db.models import Count, F, TextChoices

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


def find_token_problems(
    tokens: Iterable[Token], homograph_spellings: Collection[str]
) -> list[Problem]:
    problems = (find_token_problem(token, homograph_spellings) for token in tokens)
    return [problem for problem in problems if problem]


def find_line_problems(line: TranscriptLine, homograph_spellings: Collection[str]) -> list[Problem]:
    problems = find_token_problems(line.tokens, homograph_spellings)
    return problems if line.english else [*problems, Problem.NO_ENGLISH]


def count_lesson_problems(lessons: Iterable[Lesson]) -> dict[UUID, Counter[Problem]]:
    """Reads only the lines of lessons whose `transcript_version` has no cached counts."""
    homograph_spellings = get_homograph_spellings()
    cache_key = f"problem_counts:{compute_revision(sorted(homograph_spellings))}"
    entries: dict[UUID, tuple[int, Counter[Problem]]] = cache.get(cache_key, {})
    versions = {lesson.id: lesson.transcript_version for lesson in lessons}
    outdated_ids = [
        lesson_id
        for lesson_id, version in versions.items()
        if lesson_id not in entries or entries[lesson_id][0] != version
    ]
    if outdated_ids:
        for lesson_id, counts in query_problem_counts(outdated_ids, homograph_spellings).items():
            entries[lesson_id] = (versions[lesson_id], counts)
        cache.set(cache_key, entries, timeout=None)
    return {lesson_id: entries[lesson_id][1] for lesson_id in versions}


def query_problem_counts(
    lesson_ids: list[UUID], homograph_spellings: Collection[str]
) -> dict[UUID, Counter[Problem]]:
    counts: dict[UUID, Counter[Problem]] = {lesson_id: Counter() for lesson_id in lesson_ids}
    # Most tokens have their spelling's only lemma and so no problem. Decoding them all is slow.
    query = """
        SELECT lesson_id, json_agg(token)
        FROM catalog_transcriptline, jsonb_array_elements(tokens) AS token
        WHERE lesson_id = ANY(%s)
            AND (token ->> 'lemma_id' IS NULL OR token ->> 'lemma_id' = ANY(%s))
        GROUP BY lesson_id
    """
    with connection.cursor() as cursor:
        cursor.execute(query, [lesson_ids, list(homograph_spellings)])
        for lesson_id, tokens in cursor:
            counts[lesson_id].update(find_token_problems(tokens, homograph_spellings))
    untranslated_lines = TranscriptLine.objects.filter(lesson_id__in=lesson_ids, english="")
    for lesson_id, line_count in untranslated_lines.values_list("lesson_id").annotate(Count("id")):
        counts[lesson_id][Problem.NO_ENGLISH] = line_count
    return counts
