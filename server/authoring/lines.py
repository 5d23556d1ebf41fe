from collections.abc import Sequence

from catalog.models import Lesson, TranscriptLine
from dictionary.annotation import romanise_tokens, tokenise_line
from dictionary.lexicon import Lexicon
from dictionary.normalisation import normalise_thai

UPSERT_BATCH_SIZE = 1000


def build_line(
    *,
    lesson: Lesson,
    index: int,
    start_ms: int,
    end_ms: int,
    thai: str,
    english: str,
    lexicon: Lexicon,
) -> TranscriptLine:
    """Returns an unsaved line with normalised Thai, its tokens and its romanisation."""
    normalised_thai = normalise_thai(thai)
    tokens = tokenise_line(normalised_thai, lexicon)
    return TranscriptLine(
        lesson=lesson,
        index=index,
        start_ms=start_ms,
        end_ms=end_ms,
        thai=normalised_thai,
        romanisation=romanise_tokens(tokens, lexicon),
        english=english,
        tokens=tokens,
    )


def store_annotations(locked_lines: Sequence[TranscriptLine]) -> None:
    """Writes the tokens and romanisation of stored lines that no other transaction can delete."""
    # An upsert, because bulk_update spends most of its time building a CASE branch for each row.
    TranscriptLine.objects.bulk_create(
        locked_lines,
        batch_size=UPSERT_BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["tokens", "romanisation"],
    )
