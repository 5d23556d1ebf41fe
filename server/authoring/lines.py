import json
from collections.abc import Iterable

from django.db import connection

from catalog.models import Lesson, TranscriptLine
from dictionary.annotation import romanise_tokens, tokenise_line
from dictionary.lexicon import Lexicon
from dictionary.normalisation import normalise_thai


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


def store_annotations(lines: Iterable[TranscriptLine]) -> None:
    """Writes the tokens and romanisation of stored lines."""
    rows = [
        {"id": line.id, "tokens": line.tokens, "romanisation": line.romanisation} for line in lines
    ]
    # One JSON parameter, because the ORM's bulk methods take longer to build SQL than to run it.
    query = """
        UPDATE catalog_transcriptline AS line
        SET tokens = annotation.tokens, romanisation = annotation.romanisation
        FROM json_to_recordset(%s) AS annotation (id bigint, tokens jsonb, romanisation text)
        WHERE line.id = annotation.id
    """
    with connection.cursor() as cursor:
        cursor.execute(query, [json.dumps(rows, ensure_ascii=False)])
