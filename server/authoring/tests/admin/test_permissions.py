import pytest
from django.contrib.auth.models import Permission, User
from pytest_django.asserts import assertContains, assertNotContains

from authoring.tests.admin.support import get_lesson_url, post_operation
from authoring.tests.editing.support import create_line

LESSON_PAGES = ["transcript", "reimport", "status", "change"]


def log_in_user(client, *codenames, is_staff=True):
    user = User.objects.create_user("mali", is_staff=is_staff)
    user.user_permissions.set(Permission.objects.filter(codename__in=codenames))
    client.force_login(user)


@pytest.mark.parametrize("page_name", LESSON_PAGES)
def test_a_learner_is_sent_to_the_login_page(client, lesson, page_name):
    log_in_user(client, is_staff=False)

    assert client.post(get_lesson_url(lesson, page_name)).url.startswith("/admin/login/")


@pytest.mark.parametrize("page_name", LESSON_PAGES)
def test_changing_a_lesson_needs_the_change_permission(client, lesson, page_name):
    log_in_user(client, "view_lesson")

    assert client.post(get_lesson_url(lesson, page_name)).status_code == 403


def test_reading_a_transcript_needs_the_view_permission(client, lesson):
    log_in_user(client)

    assert client.get(get_lesson_url(lesson)).status_code == 403


def test_a_missing_permission_is_explained(client, lesson):
    log_in_user(client)

    assertContains(client.get(get_lesson_url(lesson)), "don’t have permission", status_code=403)


def test_the_overview_lists_no_lesson_without_the_view_permission(client, lesson):
    create_line(lesson, "ลาเต้")
    log_in_user(client)

    assertNotContains(client.get("/admin/"), "Ordering coffee")


@pytest.mark.parametrize("page_name", ["transcript", "change"])
def test_a_viewer_is_not_offered_publishing(client, lesson, page_name):
    log_in_user(client, "view_lesson")

    assertNotContains(client.get(get_lesson_url(lesson, page_name)), "Publish")


def test_a_viewer_can_read_a_lemma(client):
    log_in_user(client, "view_lemma")

    assertContains(client.get("/admin/dictionary/lemma/เย็น/change/"), "cold, evening")


def test_adding_a_lemma_from_a_transcript_needs_the_dictionary_permission(client, lesson):
    log_in_user(client, "view_lesson", "change_lesson")

    response = post_operation(client, create_line(lesson, "ลาเต้"), "add_lemma", word=0)

    assert response.status_code == 403


def test_session_tokens_have_no_admin_page(admin_client):
    assert admin_client.get("/admin/authtoken/tokenproxy/").status_code == 404
