"""Chooses the reading of each sense, and groups the senses of a spelling by reading."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from dictionary.importing.volubilis import VolubilisEntry
from dictionary.models import Sense
from dictionary.paiboon import Reading


@dataclass
class Homograph:
    reading: Reading
    senses: list[Sense] = field(default_factory=list)
    classifiers: list[str] = field(default_factory=list)


def group_homographs(
    entries: Sequence[VolubilisEntry], wikipron_readings: Sequence[Reading]
) -> list[Homograph]:
    """Group `entries` in their order. Returns no group if neither source has a reading."""
    # Beside rows that have a reading, a row without one is usually a longer word cut short.
    usable_entries = [entry for entry in entries if entry.readings] or entries
    homographs: dict[tuple[str, ...], Homograph] = {}
    for entry in usable_entries:
        reading = _choose_reading(entry.readings, wikipron_readings)
        if reading is None:
            continue
        homograph = homographs.setdefault(get_initials(reading), Homograph(reading))
        if all(sense["meaning"] != entry.sense["meaning"] for sense in homograph.senses):
            homograph.senses.append(entry.sense)
        homograph.classifiers = list(dict.fromkeys(homograph.classifiers + entry.classifiers))
    groups = list(homographs.values())
    # A second reading that only Volubilis has is usually a typing error.
    return groups if wikipron_readings else groups[:1]


def get_initials(reading: Reading) -> tuple[str, ...]:
    """Return the initial consonant of each syllable, which tells homographs apart.

    Readings that differ only in tone or vowel length are variants of one word.
    """
    return tuple(syllable.initial for syllable in reading)


def _choose_reading(
    volubilis_readings: Sequence[Reading], wikipron_readings: Sequence[Reading]
) -> Reading | None:
    if not wikipron_readings:
        return volubilis_readings[0] if volubilis_readings else None
    # max() keeps the first of equals. The longer readings are often forms used only in compounds.
    return max(
        sorted(wikipron_readings, key=len),
        key=lambda reading: [_score_agreement(reading, other) for other in volubilis_readings],
    )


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
