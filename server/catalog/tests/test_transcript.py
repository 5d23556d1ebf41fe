import pytest

from catalog.services import record_lesson_changes, withdraw_lesson
from catalog.tests.factories import (
    LessonFactory,
    PublishedLessonFactory,
    TranscriptLineFactory,
    build_token,
)
from dictionary.tests.factories import LemmaFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def lesson():
    return PublishedLessonFactory()


def get_transcript(client, lesson):
    return client.get(f"/lessons/{lesson.id}/transcript")


def test_line_has_the_documented_fields_and_no_editor_keys(client, lesson):
    TranscriptLineFactory(lesson=lesson, tokens=[build_token("กาแฟ", is_confirmed=True)])

    assert get_transcript(client, lesson).json()["lines"] == [
        {
            "lessonId": str(lesson.id),
            "index": 0,
            "startMs": 0,
            "endMs": 2000,
            "thai": "กาแฟ",
            "romanisation": "gaa-fɛɛ",
            "english": "Coffee.",
            "tokens": [
                {"text": "กาแฟ", "lemmaId": None, "startChar": 0, "endChar": 4, "meaningIndex": 0}
            ],
        }
    ]


def test_each_used_lemma_is_listed_once(client, lesson):
    LemmaFactory(thai="ชา", romanisation="chaa")
    LemmaFactory(
        thai="เย็น",
        romanisation="yen",
        meanings=["cold", "evening"],
        meaning_pos=["adjective", "noun"],
    )
    TranscriptLineFactory.create_batch(2, lesson=lesson, tokens=[build_token(lemma_id="เย็น")])

    assert get_transcript(client, lesson).json()["lemmas"] == [
        {
            "id": "เย็น",
            "thai": "เย็น",
            "romanisation": "yen",
            "tones": ["mid"],
            "pos": "adjective",
            "meanings": ["cold", "evening"],
            "meaningPos": ["adjective", "noun"],
        }
    ]


def test_lines_are_ordered_by_index(client, lesson):
    TranscriptLineFactory(lesson=lesson, index=1)
    TranscriptLineFactory(lesson=lesson, index=0)

    assert [line["index"] for line in get_transcript(client, lesson).json()["lines"]] == [0, 1]


@pytest.mark.parametrize("status", ["draft", "in_review"])
def test_unpublished_transcript_is_not_served(client, status):
    response = get_transcript(client, LessonFactory(status=status))

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_withdrawn_transcript_is_not_served_from_the_cache(client, lesson):
    get_transcript(client, lesson)

    withdraw_lesson(lesson=lesson)

    assert get_transcript(client, lesson).status_code == 404


def test_recorded_change_replaces_the_cached_transcript(client, lesson):
    TranscriptLineFactory(lesson=lesson)
    get_transcript(client, lesson)

    lesson.lines.update(english="A coffee.")
    record_lesson_changes(lesson_ids=[lesson.id])

    transcript = get_transcript(client, lesson).json()
    assert (transcript["transcriptVersion"], transcript["lines"][0]["english"]) == (2, "A coffee.")


@pytest.mark.parametrize("line_count", [1, 20])
def test_query_count_is_constant(client, lesson, django_assert_num_queries, line_count):
    for index in range(line_count):
        lemma = LemmaFactory(id=f"lemma-{index}")
        TranscriptLineFactory(lesson=lesson, tokens=[build_token(lemma_id=lemma.id)])

    with django_assert_num_queries(5):
        get_transcript(client, lesson)


def test_cached_transcript_takes_one_query(client, lesson, django_assert_num_queries):
    get_transcript(client, lesson)

    with django_assert_num_queries(1):
        get_transcript(client, lesson)
