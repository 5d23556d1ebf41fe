"""Turns a lesson's subtitle files into timed pairs of Thai and English."""

import math
from dataclasses import dataclass, replace

from authoring.subtitles.alignment import MAX_PAIRING_GAP_MS, align_translations
from authoring.subtitles.cues import Cue, build_warnings
from authoring.subtitles.errors import SubtitleError
from authoring.subtitles.languages import is_english_track, is_thai_track, split_languages
from authoring.subtitles.limits import LINE_LIMIT_CAUSE, MAX_LINE_COUNT, validate_cue
from authoring.subtitles.reading import ENGLISH_ENCODINGS, THAI_ENCODINGS, SubtitleFile, read_cues
from authoring.subtitles.rolling import is_auto_caption_track, remove_rolling_duplicates
from authoring.subtitles.sentences import (
    collect_word_times,
    divide_into_sentences,
    merge_untranslated_cues,
)
from authoring.subtitles.sounds import remove_sound_descriptions
from authoring.subtitles.timing import merge_simultaneous_cues, repair_end_times
from authoring.subtitles.word_cuts import rejoin_cut_words
from dictionary.lexicon import Lexicon


@dataclass(frozen=True)
class SubtitleLine:
    start_ms: int
    end_ms: int
    thai: str
    english: str


@dataclass(frozen=True)
class SubtitleTranscript:
    # Ordered, non-overlapping and with positive durations.
    lines: list[SubtitleLine]
    # The end of the last cue, which may be a sound description, rounded up.
    duration_sec: int
    warnings: list[str]


@dataclass(frozen=True)
class Track:
    cues: list[Cue]
    end_ms: int
    is_auto_captioned: bool
    warnings: list[str]


def read_transcript(
    thai_file: SubtitleFile, english_file: SubtitleFile | None, lexicon: Lexicon
) -> SubtitleTranscript:
    """Raises SubtitleError if a file cannot be imported."""
    thai_track, english_track = read_thai_file(thai_file)
    if english_file is not None:
        english_track = read_english_file(english_file, replaced_cues=english_track.cues)

    english_cues = repair_end_times(english_track.cues)
    thai_cues = divide_into_lines(thai_track, english_cues, lexicon)
    alignment = align_translations(thai_cues, english_cues)
    lines = [
        SubtitleLine(cue.start_ms, cue.end_ms, cue.text, english)
        for cue, english in zip(thai_cues, alignment.translations, strict=True)
    ]
    timing_warnings = build_warnings(
        {
            "Estimated the end of cues that have no duration": [
                cue for cue in thai_track.cues if cue.duration_ms == 0
            ],
            "Paired English that overlaps no Thai line with the nearest": alignment.nearby_cues,
            f"Left out English over {MAX_PAIRING_GAP_MS // 1000} seconds from any Thai line": (
                alignment.unpaired_cues
            ),
        }
    )
    return SubtitleTranscript(
        lines=lines,
        duration_sec=math.ceil(max(thai_track.end_ms, lines[-1].end_ms) / 1000),
        warnings=thai_track.warnings + english_track.warnings + timing_warnings,
    )


def divide_into_lines(track: Track, english_cues: list[Cue], lexicon: Lexicon) -> list[Cue]:
    cues = rejoin_cut_words(repair_end_times(track.cues), lexicon)
    if not english_cues:
        return cues
    if word_times := collect_word_times(track.cues):
        return divide_into_sentences(cues, word_times, english_cues, lexicon)
    return merge_untranslated_cues(cues, english_cues) if track.is_auto_captioned else cues


def read_thai_file(file: SubtitleFile) -> tuple[Track, Track]:
    """Returns the Thai track and the English one, which is empty unless `file` is bilingual."""
    track = read_track(file, THAI_ENCODINGS)
    if not is_thai_track(track.cues):
        cause = "is given as the Thai file, but its text is not Thai. Are the files swapped?"
        raise SubtitleError(file.name, cause)
    thai_cues, english_cues = split_languages(track.cues)
    return replace(track, cues=thai_cues), replace(track, cues=english_cues, warnings=[])


def read_english_file(file: SubtitleFile, replaced_cues: list[Cue]) -> Track:
    track = read_track(file, ENGLISH_ENCODINGS)
    _, bilingual_cues = split_languages(track.cues)
    cues = bilingual_cues or track.cues
    if not is_english_track(cues):
        raise SubtitleError(file.name, "is given as the English file, but its text is not English.")
    summary = f"{file.name}: replaces the English in the Thai file"
    warnings = track.warnings + build_warnings({summary: replaced_cues})
    return replace(track, cues=cues, warnings=warnings)


def read_track(file: SubtitleFile, encodings: list[str]) -> Track:
    """Returns the speech of `file` as cues with increasing start times."""
    cues = sorted(read_cues(file, encodings), key=lambda cue: cue.start_ms)
    speech_cues, sound_cues = remove_sound_descriptions(remove_rolling_duplicates(cues))
    merged_cues = merge_simultaneous_cues(speech_cues)
    if not merged_cues:
        raise SubtitleError(file.name, "has no spoken text.")
    if len(merged_cues) > MAX_LINE_COUNT:
        raise SubtitleError(file.name, LINE_LIMIT_CAUSE)
    for cue in merged_cues:
        validate_cue(file.name, cue.start_ms, cue.end_ms, cue.text)
    warnings = build_warnings({f"{file.name}: left out sound descriptions": sound_cues})
    return Track(merged_cues, cues[-1].end_ms, is_auto_caption_track(cues), warnings)
