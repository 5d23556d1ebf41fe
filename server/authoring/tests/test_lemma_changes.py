import pytest

from authoring.lemma_changes import apply_lemma_changes
from catalog.tests.factories import TranscriptLineFactory, build_token
from dictionary.tests.factories import LemmaFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def line():
    LemmaFactory(thai="เย็น", romanisation="yen", meanings=["cold", "calm", "evening"])
    token = build_token("เย็น", lemma_id="เย็น", meaning_index=1)
    return TranscriptLineFactory(thai="เย็น", romanisation="yén", tokens=[token])


def test_token_follows_its_meaning_to_a_new_index(line):
    apply_lemma_changes(previous_meanings={"เย็น": ["cold", "evening"]})

    line.refresh_from_db()
    assert line.tokens[0]["meaning_index"] == 2


def test_token_of_a_removed_meaning_gets_the_first_meaning(line):
    apply_lemma_changes(previous_meanings={"เย็น": ["cold", "dusk"]})

    line.refresh_from_db()
    assert line.tokens[0]["meaning_index"] == 0


def test_removed_meaning_is_reported(line):
    warnings = apply_lemma_changes(previous_meanings={"เย็น": ["cold", "dusk"]})

    assert warnings == [
        'Ordering coffee, line 1: เย็น now means "cold" because "dusk" is no longer one of its '
        "meanings."
    ]


def test_line_gets_the_current_romanisation(line):
    apply_lemma_changes(previous_meanings={"เย็น": ["cold", "calm"]})

    line.refresh_from_db()
    assert line.romanisation == "yen"


def test_only_lessons_that_use_the_lemma_get_a_new_version(line):
    other_lesson = TranscriptLineFactory().lesson

    apply_lemma_changes(previous_meanings={"เย็น": ["cold", "calm"]})

    line.lesson.refresh_from_db()
    other_lesson.refresh_from_db()
    assert (line.lesson.transcript_version, other_lesson.transcript_version) == (2, 1)
