"""Divides auto-captions into sentences.

Auto-captions have no punctuation and wrap wherever the row is full, but they time every word. The
English file shows when each sentence starts.
"""

import re
from bisect import bisect_left
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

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
class TimedWord:
    start_ms: int
    end_ms: int
    # Includes the space after the word, or a line break if it ends its cue.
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
    if not word_times or not english_cues:
        return thai_cues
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
    return [join_words(words[start:end]) for start, end in pairwise(boundaries)]


def split_timed_words(
    cues: list[Cue], word_times: dict[int, int], lexicon: Lexicon
) -> Iterator[TimedWord]:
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
                yield TimedWord(start_ms, token_start_ms, text[word_start:token_start])
                word_start, start_ms = token_start, token_start_ms
        yield TimedWord(start_ms, cue.end_ms, f"{text[word_start:]}\n")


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


def join_words(words: list[TimedWord]) -> Cue:
    text = THAI_LINE_BREAK_PATTERN.sub("", "".join(word.text for word in words))
    return Cue(words[0].start_ms, words[-1].end_ms, (" ".join(text.split()),))
