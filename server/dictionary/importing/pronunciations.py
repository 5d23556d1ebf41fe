"""Chooses the reading of a Volubilis sense. WikiPron is the more accurate source."""

from collections.abc import Mapping, Sequence

from dictionary.models import Tone
from dictionary.paiboon import Reading, Syllable

ReadingsBySpelling = Mapping[str, Sequence[Reading]]


def choose_reading(
    spelling: str, volubilis_readings: Sequence[Reading], wikipron_readings: ReadingsBySpelling
) -> Reading | None:
    """Return None if neither source has a usable reading."""
    if spelling in wikipron_readings:
        # max() keeps the first of equals. The longer readings are often used only in compounds.
        return max(
            sorted(wikipron_readings[spelling], key=len),
            key=lambda reading: [_score_agreement(reading, other) for other in volubilis_readings],
        )
    if not volubilis_readings:
        return None
    reading = volubilis_readings[0]
    if composed_reading := _compose_reading(spelling, reading, wikipron_readings):
        return composed_reading
    return None if any(map(_has_impossible_tone, reading)) else reading


def _compose_reading(
    spelling: str, volubilis_reading: Reading, wikipron_readings: ReadingsBySpelling
) -> Reading | None:
    """Join the readings of the WikiPron words that make up `spelling`, if there are such words.

    The result differs from `volubilis_reading` only in tones and vowel lengths.
    """
    if not spelling:
        return None if volubilis_reading else ()
    for end in range(len(spelling), 1, -1):
        if spelling[:end] not in wikipron_readings:
            continue
        head = max(
            wikipron_readings[spelling[:end]],
            key=lambda reading: _score_agreement(reading, volubilis_reading[: len(reading)]),
        )
        if _get_sounds(head) != _get_sounds(volubilis_reading[: len(head)]):
            continue
        tail = _compose_reading(spelling[end:], volubilis_reading[len(head) :], wikipron_readings)
        if tail is not None:
            return head + tail
    return None


def _get_sounds(reading: Reading) -> list[tuple[str, set[str], str]]:
    """Return the syllables without their tones and vowel lengths."""
    return [(syllable.initial, set(syllable.vowel), syllable.final) for syllable in reading]


def _has_impossible_tone(syllable: Syllable) -> bool:
    """A dead syllable, which ends in a stop or a short vowel, never has the mid tone."""
    is_dead = syllable.final in {"k", "p", "t"} or (not syllable.final and len(syllable.vowel) == 1)
    return is_dead and syllable.tone == Tone.MID


def _score_agreement(reading: Reading, other_reading: Reading) -> tuple[int, int, int]:
    """Return a sort key: by closeness in syllable count, then equal tones, then equal sounds."""
    pairs = list(zip(reading, other_reading, strict=False))
    return (
        -abs(len(reading) - len(other_reading)),
        sum(left.tone == right.tone for left, right in pairs),
        sum(
            (left.initial == right.initial)
            + (left.vowel == right.vowel)
            + (left.final == right.final)
            for left, right in pairs
        ),
    )
