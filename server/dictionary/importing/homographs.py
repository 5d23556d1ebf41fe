"""Groups the senses of a spelling by reading."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from dictionary.importing.pronunciations import ReadingsBySpelling, choose_reading
from dictionary.importing.volubilis import VolubilisEntry
from dictionary.models import Sense
from dictionary.paiboon import Reading


@dataclass
class Homograph:
    reading: Reading
    senses: list[Sense] = field(default_factory=list)
    classifiers: list[str] = field(default_factory=list)


def group_homographs(
    spelling: str, entries: Sequence[VolubilisEntry], wikipron_readings: ReadingsBySpelling
) -> list[Homograph]:
    """Group `entries` in their order. Returns no group if neither source has a reading."""
    # Beside rows that have a reading, a row without one is usually a longer word cut short.
    usable_entries = [entry for entry in entries if entry.readings] or entries
    homographs: dict[tuple[str, ...], Homograph] = {}
    for entry in usable_entries:
        reading = choose_reading(spelling, entry.readings, wikipron_readings)
        if reading is None:
            continue
        homograph = homographs.setdefault(get_initials(reading), Homograph(reading))
        if all(sense["meaning"] != entry.sense["meaning"] for sense in homograph.senses):
            homograph.senses.append(entry.sense)
        homograph.classifiers = list(dict.fromkeys(homograph.classifiers + entry.classifiers))
    groups = list(homographs.values())
    # A second reading that only Volubilis has is usually a typing error.
    return groups if spelling in wikipron_readings else groups[:1]


def get_initials(reading: Reading) -> tuple[str, ...]:
    """Return the initial consonant of each syllable, which tells homographs apart.

    Readings that differ only in tone or vowel length are variants of one word.
    """
    return tuple(syllable.initial for syllable in reading)
