"""Edits of the words in a line. `token_index` is an index into the referenced line's tokens."""

from collections.abc import Iterable

from authoring.editing.boundaries import merge_tokens, split_token
from authoring.editing.line_services import save_line
from authoring.editing.locking import LineReference, edit_line
from authoring.editing.readings import (
    OccurrenceFilter,
    TokenReading,
    apply_reading,
    build_same_reading_filter,
    find_occurrences,
)
from authoring.lines import store_annotations
from catalog.models import TranscriptLine
from dictionary.annotation import romanise_tokens
from dictionary.lexicon import load_lexicon


def split_word(*, reference: LineReference, token_index: int, offset: int) -> None:
    with edit_line(reference) as line:
        lexicon = load_lexicon()
        save_line(line, split_token(line.tokens, token_index, offset, lexicon), lexicon)


def merge_words(*, reference: LineReference, token_index: int) -> None:
    with edit_line(reference) as line:
        lexicon = load_lexicon()
        save_line(line, merge_tokens(line.thai, line.tokens, token_index, lexicon), lexicon)


def set_word_reading(
    *, reference: LineReference, token_index: int, reading: TokenReading, is_lesson_wide: bool
) -> None:
    """With `is_lesson_wide`, also sets every occurrence that has no other chosen reading."""
    with edit_line(reference) as line:
        token = line.tokens[token_index]
        if is_lesson_wide:
            update_occurrences(
                lines=line.lesson.lines.filter(thai__contains=token["text"]),
                word=token["text"],
                is_replaceable=build_same_reading_filter(token),
                reading=reading,
            )
        else:
            span = slice(token_index, token_index + 1)
            save_line(line, apply_reading(line.tokens, [span], reading), load_lexicon())


def update_occurrences(
    *,
    lines: Iterable[TranscriptLine],
    word: str,
    is_replaceable: OccurrenceFilter,
    reading: TokenReading,
) -> list[TranscriptLine]:
    """Returns the lines that changed. The caller locks their lessons and records the change."""
    lexicon = load_lexicon()
    changed_lines = []
    for line in lines:
        if spans := find_occurrences(line.tokens, word, is_replaceable):
            line.tokens = apply_reading(line.tokens, spans, reading)
            line.romanisation = romanise_tokens(line.tokens, lexicon)
            changed_lines.append(line)
    store_annotations(changed_lines)
    return changed_lines
