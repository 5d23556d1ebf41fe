import pytest

from authoring.editing.problems import count_lesson_problems, find_token_problem
from authoring.tests.editing.support import create_line
from catalog.models import Lesson
from catalog.services import record_lesson_changes
from catalog.tests.factories import LessonFactory, build_token
from dictionary.tests.factories import LemmaFactory


@pytest.mark.parametrize(
    ("token", "expected"),
    [
        (build_token("ลาเต้"), "unknown"),
        (build_token("มะลิ", is_name=True), "unconfirmed"),
        (build_token("เขา", lemma_id="เขา"), "unconfirmed"),
        (build_token("มะลิ", is_name=True, romanisation="má-lí"), None),
        (build_token("เขา", lemma_id="เขา", is_confirmed=True), None),
        (build_token("กาแฟ", lemma_id="กาแฟ"), None),
        (build_token("45.50"), None),
    ],
)
def test_a_token_has_a_problem_until_its_meaning_and_tones_are_settled(token, expected):
    assert find_token_problem(token, {"เขา"}) == expected


def test_counts_follow_a_new_transcript_version():
    lesson = LessonFactory()
    count_lesson_problems([lesson])
    create_line(lesson, "ลาเต้ มอคค่า", english="")
    record_lesson_changes(lesson_ids=[lesson.id])

    counts = count_lesson_problems(Lesson.objects.all())

    assert counts == {lesson.id: {"unknown": 2, "untranslated": 1}}


def test_counts_add_up_the_lines_of_each_lesson():
    lessons = LessonFactory.create_batch(2)
    for lesson in [lessons[0], *lessons]:
        create_line(lesson, "เขา ขอ ลาเต้ 2", english="")

    assert list(count_lesson_problems(lessons).values()) == [
        {"unconfirmed": 2, "unknown": 2, "untranslated": 2},
        {"unconfirmed": 1, "unknown": 1, "untranslated": 1},
    ]


def test_counts_follow_a_new_homograph():
    lesson = create_line(LessonFactory(), "ตา").lesson
    count_lesson_problems([lesson])
    LemmaFactory(id="ตา:dtǎa", thai="ตา", romanisation="dtǎa")

    assert count_lesson_problems([lesson]) == {lesson.id: {"unconfirmed": 1}}


def test_the_lines_of_an_unchanged_lesson_are_not_read_again(django_assert_num_queries):
    lesson = create_line(LessonFactory(), "ลาเต้").lesson
    count_lesson_problems([lesson])

    with django_assert_num_queries(1):
        assert count_lesson_problems([lesson]) == {lesson.id: {"unknown": 1}}
