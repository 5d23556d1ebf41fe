import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image
from pytest_django.asserts import assertContains

from authoring.editing.lesson_services import update_lesson_details
from authoring.tests.admin.support import (
    LESSON_FIELDS,
    build_png_upload,
    get_form_revision,
    get_lesson_url,
    post_line_update,
    reload_model,
)
from authoring.tests.editing.support import create_line
from catalog.models import Lesson
from catalog.notifications import notify_catalog_changed
from catalog.tests.factories import LessonFactory, PublishedLessonFactory, SeriesFactory


def post_details(client, lesson, **overrides):
    url = get_lesson_url(lesson, "change")
    fields = {
        "revision": get_form_revision(client, url),
        "video_id": lesson.video_id,
        "duration_sec": 60,
    }
    return client.post(url, LESSON_FIELDS | fields | overrides)


def post_transition(client, lesson, transition):
    return client.post(get_lesson_url(lesson, "status"), {"transition": transition}, follow=True)


def test_changed_details_raise_the_transcript_version(admin_client, lesson):
    post_details(admin_client, lesson, creator_name="Mali")

    assert Lesson.objects.get(creator_name="Mali").transcript_version == 2


def test_saving_unchanged_details_keeps_the_transcript_version(admin_client, lesson):
    response = post_details(admin_client, lesson)

    assert (response.status_code, reload_model(lesson).transcript_version) == (302, 1)


def test_saving_details_does_not_undo_a_concurrent_publication(lesson):
    Lesson.objects.update(status="published")
    lesson.title = "Tea"

    update_lesson_details(lesson=lesson, changed_fields=["title"])

    assert Lesson.objects.get(title="Tea").status == "published"


def test_a_stale_form_does_not_overwrite_a_newer_title(admin_client, lesson):
    stale_revision = get_form_revision(admin_client, get_lesson_url(lesson, "change"))
    post_details(admin_client, lesson, title="Tea")

    response = post_details(admin_client, lesson, revision=stale_revision, topic="Drinks")

    assertContains(response, "This lesson was changed elsewhere")
    assert reload_model(lesson).title == "Tea"


def test_a_line_edit_does_not_make_the_details_form_stale(admin_client, lesson):
    revision = get_form_revision(admin_client, get_lesson_url(lesson, "change"))
    post_line_update(admin_client, create_line(lesson, "กาแฟ"), english="A coffee.")

    post_details(admin_client, lesson, revision=revision, title="Tea")

    assert reload_model(lesson).title == "Tea"


def test_a_new_cover_of_a_published_lesson_notifies_the_apps(
    admin_client, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks() as callbacks:
        post_details(admin_client, PublishedLessonFactory(), cover=build_png_upload())

    assert notify_catalog_changed in callbacks


def test_a_lesson_whose_video_id_is_not_from_youtube_stays_editable(admin_client):
    post_details(admin_client, LessonFactory(video_id="sample-cafe-video"), title="Tea")

    assert Lesson.objects.get(title="Tea").video_id == "sample-cafe-video"


def test_a_new_video_clears_the_flag_of_the_old_one(admin_client):
    lesson = LessonFactory(video_status="removed")

    post_details(admin_client, lesson, video_id="https://youtu.be/testvideo02")

    assert reload_model(lesson).video_status == "unchecked"


def test_a_published_lesson_keeps_its_video(admin_client):
    response = post_details(admin_client, PublishedLessonFactory(), video_id="")

    assertContains(response, "Withdraw the lesson before you remove its video.")


def test_a_series_needs_a_part_number(admin_client, lesson):
    response = post_details(admin_client, lesson, series=SeriesFactory().id)

    assertContains(response, "Set both a series and a part")


def test_an_uploaded_cover_is_resized(admin_client, lesson):
    post_details(admin_client, lesson, cover=build_png_upload())

    with Image.open(reload_model(lesson).cover.path) as cover:
        assert cover.size == (960, 540)


def test_a_cover_must_be_an_image(admin_client, lesson):
    response = post_details(admin_client, lesson, cover=SimpleUploadedFile("cover.png", b"text"))

    assertContains(response, "Upload a valid image.")


@pytest.mark.parametrize(
    ("status", "transition", "expected_status"),
    [
        ("draft", "request_review", "in_review"),
        ("draft", "publish", "published"),
        ("in_review", "publish", "published"),
        ("in_review", "withdraw", "draft"),
        ("published", "withdraw", "draft"),
        ("published", "request_review", "published"),
    ],
)
def test_a_transition_sets_the_status(admin_client, status, transition, expected_status):
    lesson = create_line(LessonFactory(status=status), "กาแฟ").lesson

    post_transition(admin_client, lesson, transition)

    assert reload_model(lesson).status == expected_status


@pytest.mark.parametrize(
    ("video_id", "message"), [("", "needs a video"), ("testvideo01", "needs lines")]
)
def test_publishing_an_incomplete_lesson_names_what_it_needs(admin_client, video_id, message):
    response = post_transition(admin_client, LessonFactory(video_id=video_id), "publish")

    assertContains(response, message)


def test_deleting_a_published_lesson_notifies_the_apps(
    admin_client, django_capture_on_commit_callbacks
):
    lesson = create_line(PublishedLessonFactory(), "กาแฟ").lesson

    with django_capture_on_commit_callbacks() as callbacks:
        admin_client.post(get_lesson_url(lesson, "delete"), {"post": "yes"})

    assert (Lesson.objects.count(), len(callbacks)) == (0, 1)
