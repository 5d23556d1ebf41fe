"""Removes captions that describe a sound instead of transcribing speech."""

import re
from dataclasses import replace

from authoring.subtitles.cues import Cue

SOUND_NAMES = (
    r"(?:เสียง)?(?:เพลง|ดนตรี|ปรบมือ|หัวเราะ|ร้องไห้|ถอนหายใจ|กระแอม|สูดหายใจ)"
    r"|music|music playing|applause|laughter|laughs|laughing|chuckles|sighs|inaudible"
)
# Beside speech, other bracketed text is a translator's note or is spoken, so it stays.
SOUND_LABEL_PATTERN = re.compile(rf"[\[(] ?(?:{SOUND_NAMES}) ?[\])]\.?", re.IGNORECASE)
SOUND_ROW_PATTERN = re.compile(r"[-–> ]*(?:(?:\[[^\[\]]*\]|\(เสียง[^()]*\)|[♪♫🎵🎶])[ .]*)+")
# Auto-captions mark a change of speaker with ">>".
SPEAKER_MARK_PATTERN = re.compile(r"^>>+")


def remove_sound_descriptions(cues: list[Cue]) -> tuple[list[Cue], list[Cue]]:
    """Returns the cues that have speech, without blank rows, and the removed descriptions."""
    speech_cues, sound_cues = [], []
    for cue in cues:
        speech_rows, descriptions = [], []
        # A long description wraps over several rows.
        rows = (cue.text,) if SOUND_ROW_PATTERN.fullmatch(cue.text) else cue.rows
        for row in rows:
            speech, row_descriptions = split_row(row)
            descriptions += row_descriptions
            if speech:
                speech_rows.append(speech)
        if speech_rows:
            speech_cues.append(replace(cue, rows=tuple(speech_rows)))
        if descriptions:
            sound_cues.append(replace(cue, rows=tuple(descriptions)))
    return speech_cues, sound_cues


def split_row(row: str) -> tuple[str, list[str]]:
    """Returns the speech and the sound descriptions of `row`."""
    if SOUND_ROW_PATTERN.fullmatch(row):
        return "", [row]
    speech = " ".join(SOUND_LABEL_PATTERN.sub(" ", SPEAKER_MARK_PATTERN.sub("", row)).split())
    return speech if speech.strip("-–.… ") else "", SOUND_LABEL_PATTERN.findall(row)
