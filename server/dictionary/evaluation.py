"""Scores a segmenter against a gold corpus. Only Thai words count, and ๆ is split off."""

import re
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path

from dictionary.importing.files import DataFileError, read_lines
from dictionary.lexicon import Lexicon
from dictionary.normalisation import normalise_thai
from dictionary.script import REPETITION_MARK, is_thai_word

CONLLU_COLUMN_COUNT = 10
WORD_PATTERN = re.compile(r"ๆ|[^ๆ\s]+")

Span = tuple[int, int]


@dataclass(frozen=True)
class Score:
    f1: float
    # The share of words that overlap a gold word without containing it or lying inside it.
    crossing_rate: float
    # The share of words that have a lemma.
    coverage: float


def read_gold_corpus(path: Path) -> list[list[str]]:
    """Return each sentence as its words and spaces. Raises DataFileError."""
    if path.suffix == ".conllu":
        sentences = _read_conllu(path)
    elif path.suffix == ".label":
        sentences = [line.split("|") for _, line in read_lines(path)]
    else:
        raise DataFileError(f"{path}: expected a .conllu or .label file")
    if not any(is_thai_word(word) for words in sentences for word in words):
        raise DataFileError(f"{path}: contains no Thai words")
    return [[normalise_thai(word) for word in words] for words in sentences]


def score_segmenter(
    segment_text: Callable[[str], list[str]], sentences: Iterable[Sequence[str]], lexicon: Lexicon
) -> Score:
    gold_count = correct_count = crossing_count = 0
    words = []
    for gold_words in sentences:
        text = "".join(gold_words)
        gold_spans = _find_spans(text, gold_words)
        spans = _find_spans(text, segment_text(text))
        gold_count += len(gold_spans)
        correct_count += len(spans & gold_spans)
        crossing_count += sum(_is_crossing(span, gold_spans) for span in spans)
        words += [text[start:end] for start, end in spans]
    lemma_ids = [lexicon.find_lemma_id(word) for word in words if word != REPETITION_MARK]
    return Score(
        f1=2 * correct_count / (len(words) + gold_count),
        crossing_rate=crossing_count / len(words),
        coverage=1 - lemma_ids.count(None) / len(lemma_ids),
    )


def _read_conllu(path: Path) -> list[list[str]]:
    sentences: list[list[str]] = []
    for line_number, line in read_lines(path):
        if line.startswith("#"):
            continue
        cells = line.split("\t")
        if len(cells) != CONLLU_COLUMN_COUNT:
            raise DataFileError(
                f"{path}:{line_number}: expected {CONLLU_COLUMN_COUNT} columns, found {len(cells)}"
            )
        word_id, word, *_, annotations = cells
        # Any other ID is that of a multiword token or an empty node.
        if not word_id.isdigit():
            continue
        if word_id == "1" or not sentences:
            sentences.append([])
        sentences[-1] += [word] if "SpaceAfter=No" in annotations else [word, " "]
    return sentences


def _find_spans(text: str, words: Iterable[str]) -> set[Span]:
    spans = set()
    end = 0
    for word in words:
        start = text.index(word, end)
        end = start + len(word)
        spans |= {
            match.span()
            for match in WORD_PATTERN.finditer(text, start, end)
            if is_thai_word(match[0]) or match[0] == REPETITION_MARK
        }
    return spans


def _is_crossing(span: Span, gold_spans: Iterable[Span]) -> bool:
    start, end = span
    return any(
        start < gold_start < end < gold_end or gold_start < start < gold_end < end
        for gold_start, gold_end in gold_spans
    )
