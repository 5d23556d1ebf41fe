import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from pytest_django.asserts import assertContains, assertNotContains

from authoring.tests.admin.support import LESSON_LIST_URL, get_lesson_url, post_operation
from authoring.tests.editing.support import create_line
from catalog.tests.factories import LessonFactory, SeriesFactory
from dictionary.tests.factories import LemmaFactory

MARKUP = '"><em>x</em>'


def get_listed_thai(response):
    return [line.thai for line, _ in response.context["rows"]]


def count_queries(send_request):
    with CaptureQueriesContext(connection) as context:
        assert send_request().status_code in (200, 302)
    return len(context)


@pytest.mark.parametrize(
    ("problem", "expected_thai"),
    [("unknown", "ลาเต้"), ("unconfirmed", "เขา"), ("untranslated", "ลม")],
)
def test_a_filter_lists_only_lines_with_its_problem(admin_client, lesson, problem, expected_thai):
    for notation in ["กาแฟ", "ลาเต้", "เขา"]:
        create_line(lesson, notation)
    create_line(lesson, "ลม", english="")

    response = admin_client.get(get_lesson_url(lesson), {"problem": problem})

    assert get_listed_thai(response) == [expected_thai]


def test_the_page_that_has_the_selected_line_is_shown(admin_client, lesson):
    for _ in range(50):
        create_line(lesson, "กาแฟ")
    line = create_line(lesson, "ลม")

    response = admin_client.get(get_lesson_url(lesson), {"page": 1, "line": line.id})

    assert get_listed_thai(response) == ["ลม"]


def test_invalid_query_parameters_are_ignored(admin_client, lesson):
    create_line(lesson, "ลม")

    response = admin_client.get(get_lesson_url(lesson), {"page": "x", "line": "x", "word": "-1"})

    assert get_listed_thai(response) == ["ลม"]


def test_a_lesson_without_lines_says_how_to_add_them(admin_client, lesson):
    assertContains(admin_client.get(get_lesson_url(lesson)), "Add subtitle files under Re-import.")


def test_the_preview_embeds_the_video_with_a_referer(admin_client, lesson):
    response = admin_client.get(get_lesson_url(lesson))

    assertContains(response, "https://www.youtube.com/embed/testvideo01?")
    assertContains(response, 'referrerpolicy="strict-origin-when-cross-origin"')


@pytest.mark.parametrize("video_id", ["", "sample-cafe-video"])
def test_a_lesson_without_a_youtube_id_loads_nothing_from_youtube(admin_client, video_id):
    response = admin_client.get(get_lesson_url(LessonFactory(video_id=video_id)))

    assertNotContains(response, "youtube.com")
    assertNotContains(response, "preview.js")


@pytest.mark.parametrize("url", ["/admin/", LESSON_LIST_URL])
def test_a_lesson_is_listed_with_its_problem_counts(admin_client, lesson, url):
    create_line(lesson, "ลาเต้ มอคค่า")

    assertContains(admin_client.get(url), "2 unknown words")


def test_an_empty_lesson_list_offers_to_add_one(admin_client):
    assertContains(admin_client.get(LESSON_LIST_URL), "Add the first one")


def test_the_overview_flags_a_removed_video(admin_client):
    LessonFactory(video_status="removed")

    assertContains(admin_client.get("/admin/"), "Video removed")


@pytest.mark.parametrize(
    ("problem", "expected_titles"), [("unknown", ["Latte"]), ("any", ["Hill", "Latte"])]
)
def test_the_lesson_list_filters_by_problem(admin_client, problem, expected_titles):
    for title, notation in [("Coffee", "กาแฟ"), ("Latte", "ลาเต้"), ("Hill", "เขา")]:
        create_line(LessonFactory(title=title), notation)

    response = admin_client.get(LESSON_LIST_URL, {"problem": problem})

    assert [lesson.title for lesson in response.context["cl"].result_list] == expected_titles


@pytest.mark.parametrize(
    "path",
    [
        "",
        "catalog/lesson/",
        "catalog/lesson/{lesson.id}/transcript/?line={line.id}",
        "catalog/lesson/{lesson.id}/transcript/?line={line.id}&word=0",
        "catalog/lesson/{lesson.id}/transcript/?line={line.id}&word=1",
        "catalog/lesson/{lesson.id}/change/",
        "catalog/lesson/{lesson.id}/reimport/",
        "catalog/lesson/{lesson.id}/history/",
        "catalog/lesson/{lesson.id}/delete/",
        "catalog/series/",
        "catalog/series/{lesson.series_id}/change/",
        "dictionary/lemma/",
        "dictionary/lemma/ชา/change/",
        "dictionary/lemma/ชา/delete/",
    ],
)
def test_markup_in_content_stays_text(admin_client, path):
    LemmaFactory(thai="ชา", meanings=[MARKUP], further_senses=[{"pos": "noun", "meaning": MARKUP}])
    text_fields = dict.fromkeys(["title", "topic", "cover_word", "video_id"], MARKUP)
    lesson = LessonFactory(series=SeriesFactory(title=MARKUP), part=1, **text_fields)
    line = create_line(lesson, f"ชา|{MARKUP} ลาเต้", english=MARKUP)
    post_operation(admin_client, create_line(lesson, MARKUP), "delete_line")

    response = admin_client.get("/admin/" + path.format(lesson=lesson, line=line))

    assertContains(response, "&lt;em&gt;x&lt;/em&gt;")
    assertNotContains(response, "<em>x")


@pytest.mark.parametrize(
    "path", ["", "catalog/lesson/", "catalog/lesson/{lesson.id}/transcript/?line={line.id}&word=0"]
)
def test_the_query_count_of_a_page_does_not_grow_with_the_content(admin_client, lesson, path):
    url = "/admin/" + path.format(lesson=lesson, line=create_line(lesson, "เขา"))
    expected_count = count_queries(lambda: admin_client.get(url))
    for _ in range(10):
        create_line(lesson, "เขา|ขอ|กาแฟ|เย็น")
        create_line(LessonFactory(series=SeriesFactory(), part=1), "ลาเต้")

    assert count_queries(lambda: admin_client.get(url)) == expected_count


@pytest.mark.parametrize(
    ("operation", "fields"),
    [("split_line", {"word": 1}), ("mark_name", {"word": 0, "is_lesson_wide": True})],
)
def test_the_query_count_of_an_edit_does_not_grow_with_the_lesson(admin_client, operation, fields):
    def count_edit_queries(line_count):
        lesson = LessonFactory()
        lines = [create_line(lesson, "กาแฟ|เย็น") for _ in range(line_count)]
        return count_queries(lambda: post_operation(admin_client, lines[0], operation, **fields))

    # The first edit also fills Django's content type cache.
    count_edit_queries(1)

    assert count_edit_queries(20) == count_edit_queries(2)
