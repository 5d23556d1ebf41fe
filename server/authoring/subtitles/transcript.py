"""Turns a lesson's subtitle files into timed pairs of Thai and English."""

from dataclasses import dataclass

from authoring.subtitles.alignment import MAX_PAIRING_GAP_MS, align_translations
from authoring.subtitles.cues import Cue, build_warnings
from authoring.subtitles.errors import SubtitleError
from authoring.subtitles.languages import get_thai_share, split_languages
from authoring.subtitles.reading import (
    ENGLISH_ENCODINGS,
    LINE_LIMIT_CAUSE,
    MAX_LINE_COUNT,
    THAI_ENCODINGS,
    SubtitleFile,
    read_cues,
)
from authoring.subtitles.rolling import remove_rolling_duplicates
from authoring.subtitles.sounds import remove_sound_descriptions
from authoring.subtitles.timing import merge_simultaneous_cues, repair_end_times
from authoring.subtitles.word_cuts import rejoin_cut_words
from dictionary.lexicon import Lexicon

# Shares of a file's letters. A teacher may speak much English, and a translation may quote Thai.
MIN_THAI_FILE_SHARE = 0.1
MAX_ENGLISH_FILE_THAI_SHARE = 0.5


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
    warnings: list[str]


@dataclass(frozen=True)
class Track:
    cues: list[Cue]
    warnings: list[str]


def read_transcript(
    thai_file: SubtitleFile, english_file: SubtitleFile | None, lexicon: Lexicon
) -> SubtitleTranscript:
    """Raises SubtitleError if a file cannot be imported."""
    thai_track, english_track = read_thai_file(thai_file)
    if english_file is not None:
        english_track = read_english_file(english_file, replaced_cues=english_track.cues)

    thai_cues = rejoin_cut_words(repair_end_times(thai_track.cues), lexicon)
    alignment = align_translations(thai_cues, repair_end_times(english_track.cues))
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
    return SubtitleTranscript(lines, thai_track.warnings + english_track.warnings + timing_warnings)


def read_thai_file(file: SubtitleFile) -> tuple[Track, Track]:
    """Returns the Thai track and the English one, which is empty unless `file` is bilingual."""
    track = read_track(file, THAI_ENCODINGS)
    thai_share = get_track_thai_share(track.cues)
    if thai_share is not None and thai_share < MIN_THAI_FILE_SHARE:
        cause = "is given as the Thai file, but its text is not Thai. Are the files swapped?"
        raise SubtitleError(file.name, cause)
    thai_cues, english_cues = split_languages(track.cues)
    return Track(thai_cues, track.warnings), Track(english_cues, [])


def read_english_file(file: SubtitleFile, replaced_cues: list[Cue]) -> Track:
    track = read_track(file, ENGLISH_ENCODINGS)
    _, bilingual_cues = split_languages(track.cues)
    cues = bilingual_cues or track.cues
    thai_share = get_track_thai_share(cues)
    if thai_share is not None and thai_share > MAX_ENGLISH_FILE_THAI_SHARE:
        cause = "is given as the English file, but its text is Thai. Are the files swapped?"
        raise SubtitleError(file.name, cause)
    summary = f"{file.name}: replaces the English in the Thai file"
    return Track(cues, track.warnings + build_warnings({summary: replaced_cues}))


def read_track(file: SubtitleFile, encodings: list[str]) -> Track:
    """Returns the speech of `file` as cues with increasing start times."""
    cues = sorted(read_cues(file, encodings), key=lambda cue: cue.start_ms)
    speech_cues, sound_cues = remove_sound_descriptions(remove_rolling_duplicates(cues))
    merged_cues = merge_simultaneous_cues(speech_cues)
    if not merged_cues:
        raise SubtitleError(file.name, "has no spoken text.")
    if len(merged_cues) > MAX_LINE_COUNT:
        raise SubtitleError(file.name, LINE_LIMIT_CAUSE)
    warnings = build_warnings({f"{file.name}: left out sound descriptions": sound_cues})
    return Track(merged_cues, warnings)


def get_track_thai_share(cues: list[Cue]) -> float | None:
    return get_thai_share(" ".join(cue.text for cue in cues))
