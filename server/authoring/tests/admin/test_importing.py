from django.core.files.uploadedfile import SimpleUploadedFile
from pytest_django.asserts import assertContains

from authoring.tests.admin.support import (
    LESSON_FIELDS,
    LESSON_LIST_URL,
    build_png_upload,
    build_srt_upload,
    get_lesson_url,
    list_lines,
    post_operation,
)
from catalog.models import Lesson


def post_creation(client, **overrides):
    fields = LESSON_FIELDS | {"thai_file": build_srt_upload("th.srt", "เขา", "กาแฟ")} | overrides
    return client.post(f"{LESSON_LIST_URL}add/", fields, follow=True)


def test_uploaded_files_become_the_lines_of_a_draft(admin_client):
    post_creation(admin_client, english_file=build_srt_upload("en.srt", "Hill.", "Coffee."))

    lesson = Lesson.objects.get(status="draft")
    assert list_lines(lesson, "thai", "english") == [("เขา", "Hill."), ("กาแฟ", "Coffee.")]


def test_the_video_id_is_taken_from_a_long_link(admin_client):
    post_creation(admin_client, video_id="https://www.youtube.com/watch?v=testvideo01&t=42s")

    assert Lesson.objects.get().video_id == "testvideo01"


def test_a_new_lesson_stores_its_resized_cover(admin_client):
    post_creation(admin_client, cover=build_png_upload())

    assert Lesson.objects.get().cover.width == 960


def test_import_warnings_are_shown_above_the_transcript(admin_client):
    response = post_creation(admin_client, thai_file=build_srt_upload("th.srt", "[เพลง]", "กาแฟ"))

    assertContains(response, "th.srt: left out sound descriptions")


def test_swapped_files_are_explained_and_store_nothing(admin_client):
    response = post_creation(admin_client, thai_file=build_srt_upload("en.srt", "Coffee."))

    assertContains(response, "Are the files swapped?")
    assert not Lesson.objects.exists()


def test_a_file_over_the_size_limit_is_refused(admin_client):
    upload = SimpleUploadedFile("large.srt", b"a" * (6 * 1024 * 1024))

    response = post_creation(admin_client, thai_file=upload)

    assertContains(response, "large.srt: is larger than 5 MB.")


def test_a_reimport_applies_a_changed_line_and_keeps_a_corrected_one(admin_client):
    post_creation(admin_client)
    lesson = Lesson.objects.get()
    first_line = lesson.lines.first()
    post_operation(admin_client, first_line, "choose_meaning", word=0, choice="เขา:kǎo|mountain")

    thai_file = build_srt_upload("th.srt", "เขา", "ขอกาแฟ")
    admin_client.post(get_lesson_url(lesson, "reimport"), {"thai_file": thai_file})

    assert list_lines(lesson, "romanisation") == ["kǎo", "kɔ̌ɔ gaa-fɛɛ"]


def test_a_reimport_of_an_invalid_file_names_the_file(admin_client, lesson):
    thai_file = SimpleUploadedFile("notes.txt", b"Not subtitles")

    response = admin_client.post(get_lesson_url(lesson, "reimport"), {"thai_file": thai_file})

    assertContains(response, "notes.txt: ")
