"""Divides auto-captions into sentences.

Auto-captions have no punctuation and wrap wherever the row is full, but in WebVTT they time every
word. The English file shows when each sentence starts.
"""

import re
from bisect import bisect_left
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby, pairwise

from authoring.subtitles.alignment import find_best_index, get_overlap_ms
from authoring.subtitles.cues import Cue, count_non_space_characters
from dictionary.annotation import tokenise_line
from dictionary.lexicon import Lexicon
from dictionary.script import REPETITION_MARK

# A clause counts as a sentence. An ellipsis means that the next cue continues it.
SENTENCE_END_PATTERN = re.compile(r"(?<!\.)[.?!,;:][\"”’')]?$")
THAI_LINE_BREAK_PATTERN = re.compile(r"(?<=[ก-๎])\n(?=[ก-๎])")
MAX_START_DIFFERENCE_MS = 500
MIN_WORD_DURATION_MS = 150
# A longer sentence is too long to repeat aloud, so it retains its cue boundaries.
MAX_LINE_DURATION_MS = 10_000


@dataclass(frozen=True)
class TimedText:
    start_ms: int
    end_ms: int
    # Includes the space after the text, or a line break if it ends its cue.
    text: str


def collect_word_times(cues: list[Cue]) -> dict[int, int]:
    """Maps the count of non-space characters before a word in the track to its start time."""
    start_ms_by_offset = {}
    cue_end_offset = 0
    for cue in cues:
        cue_end_offset += count_non_space_characters(cue.text)
        for character_count, start_ms in cue.word_start_ms.items():
            start_ms_by_offset[cue_end_offset - character_count] = start_ms
    return start_ms_by_offset


def divide_into_sentences(
    thai_cues: list[Cue], word_times: dict[int, int], english_cues: list[Cue], lexicon: Lexicon
) -> list[Cue]:
    """`word_times` is the result of collect_word_times for the text of `thai_cues`."""
    words = list(split_timed_words(thai_cues, word_times, lexicon))
    start_times = [word.start_ms for word in words]
    line_starts = {index + 1 for index, word in enumerate(words) if word.text.endswith("\n")}
    for start_ms, end_ms in find_sentence_spans(english_cues):
        start_index = find_nearest_index(start_times, start_ms)
        if abs(start_times[start_index] - start_ms) > MAX_START_DIFFERENCE_MS:
            continue
        if end_ms - start_ms <= MAX_LINE_DURATION_MS:
            end_index = bisect_left(start_times, end_ms - MIN_WORD_DURATION_MS)
            line_starts.difference_update(range(start_index, end_index))
        line_starts.add(start_index)
    boundaries = sorted({0, *line_starts})
    return [join_texts(words[start:end]) for start, end in pairwise(boundaries)]


def merge_untranslated_cues(thai_cues: list[Cue], english_cues: list[Cue]) -> list[Cue]:
    """Merges each cue that would get no English into the adjacent cue that gets its English."""
    paired_indexes = [find_best_index(thai_cues, cue) for cue in english_cues]
    translated_indexes = set(paired_indexes)

    def find_target_index(index: int) -> int:
        english_index = find_best_index(english_cues, thai_cues[index])
        english_cue = english_cues[english_index]
        should_merge = (
            index not in translated_indexes
            and get_overlap_ms(thai_cues[index], english_cue) > 0
            and english_cue.duration_ms <= MAX_LINE_DURATION_MS
        )
        return paired_indexes[english_index] if should_merge else index

    rows = [TimedText(cue.start_ms, cue.end_ms, f"{cue.text}\n") for cue in thai_cues]
    return [
        join_texts([rows[index] for index in indexes])
        for _, indexes in groupby(range(len(rows)), find_target_index)
    ]


def split_timed_words(
    cues: list[Cue], word_times: dict[int, int], lexicon: Lexicon
) -> Iterator[TimedText]:
    """Splits only between dictionary words, since the captions also time single syllables."""
    track_offset = 0
    for cue in cues:
        text, start_ms = cue.text, cue.start_ms
        word_start = token_end = 0
        for token in tokenise_line(text, lexicon):
            token_start = text.index(token["text"], token_end)
            token_end = token_start + len(token["text"])
            token_start_ms = word_times.get(track_offset, start_ms)
            track_offset += count_non_space_characters(token["text"])
            starts_word = token_start > 0 and token["text"] != REPETITION_MARK
            if starts_word and start_ms < token_start_ms < cue.end_ms:
                yield TimedText(start_ms, token_start_ms, text[word_start:token_start])
                word_start, start_ms = token_start, token_start_ms
        yield TimedText(start_ms, cue.end_ms, f"{text[word_start:]}\n")


def find_sentence_spans(english_cues: list[Cue]) -> Iterator[tuple[int, int]]:
    """Yields `start_ms` and `end_ms` of each run of cues that ends with punctuation."""
    start_index = 0
    for index, cue in enumerate(english_cues):
        if SENTENCE_END_PATTERN.search(cue.text):
            yield english_cues[start_index].start_ms, cue.end_ms
            start_index = index + 1


def find_nearest_index(start_times: list[int], time_ms: int) -> int:
    next_index = bisect_left(start_times, time_ms, hi=len(start_times) - 1)
    indexes = (max(next_index - 1, 0), next_index)
    return min(indexes, key=lambda index: abs(start_times[index] - time_ms))


def join_texts(parts: list[TimedText]) -> Cue:
    text = THAI_LINE_BREAK_PATTERN.sub("", "".join(part.text for part in parts))
    return Cue(parts[0].start_ms, parts[-1].end_ms, (" ".join(text.split()),))
