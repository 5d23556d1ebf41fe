import pytest
from pytest_django.asserts import assertContains

from authoring.tests.admin.support import get_form_revision, post_operation, reload_model
from authoring.tests.editing.support import create_line, get_values
from catalog.tests.factories import LessonFactory
from dictionary.models import Lemma

LEMMA_LIST_URL = "/admin/dictionary/lemma/"
UNCHANGED_ROWS = [("cold", "cold"), ("evening", "evening")]


def post_lemma(client, path="เย็น/change/", rows=UNCHANGED_ROWS, **overrides):
    """Each of `rows` is a meaning's stored text and its new text."""
    fields = {
        "revision": get_form_revision(client, LEMMA_LIST_URL + path),
        "romanisation": "yen",
        "meaning_rows_stored_text": [stored_text for stored_text, _ in rows],
        "meaning_rows_text": [text for _, text in rows],
        "meaning_rows_pos": ["noun"] * len(rows),
    }
    return client.post(LEMMA_LIST_URL + path, fields | overrides)


@pytest.fixture
def line(admin_client, lesson):
    """Uses เย็น as "cold" and then as "evening"."""
    line = create_line(lesson, "เย็น เย็น")
    post_operation(admin_client, line, "choose_meaning", word=1, choice="เย็น|evening")
    return line


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("ลม", ["ลม", "กลม"]),
        ("กาเเฟ", ["กาแฟ"]),
        ("kɔ̌ɔ", ["ขอ"]),
        ("gaafee", ["กาแฟ"]),
        ("dtaa", ["ตา", "ตาก"]),
        ("Evening", ["เย็น"]),
        ("[^(.*\\", []),
        ("-", []),
    ],
)
def test_search_finds_thai_romanisation_or_english(admin_client, query, expected_ids):
    response = admin_client.get(LEMMA_LIST_URL, {"q": query})

    assert [lemma.id for lemma in response.context["cl"].result_list] == expected_ids


def test_an_edit_marks_the_lemma_as_the_editors(admin_client):
    post_lemma(admin_client, classifiers="วัน")

    assert Lemma.objects.get(id="เย็น").source == "editor"


def test_saving_without_a_change_keeps_the_source(admin_client):
    response = post_lemma(admin_client, rows=[*UNCHANGED_ROWS, ("", "")])

    assert (response.status_code, Lemma.objects.get(id="เย็น").source) == (302, "core")


def test_tones_follow_an_edited_pronunciation(admin_client):
    post_lemma(admin_client, romanisation="yén")

    assert Lemma.objects.get(id="เย็น").tones == ["high"]


def test_lines_follow_an_edited_pronunciation(admin_client, line):
    post_lemma(admin_client, romanisation="yén")

    assert reload_model(line).romanisation == "yén yén"


def test_an_edit_raises_the_version_of_only_the_lessons_that_use_the_lemma(admin_client):
    lessons = [create_line(LessonFactory(), thai).lesson for thai in ["เย็น", "กาแฟ"]]

    post_lemma(admin_client, rows=[("cold", "iced"), ("evening", "evening")])

    assert [reload_model(lesson).transcript_version for lesson in lessons] == [2, 1]


def test_tokens_keep_meanings_that_are_both_moved_and_reworded(admin_client, line):
    post_lemma(admin_client, rows=[("", "calm"), ("evening", "dusk"), ("cold", "iced")])

    assert Lemma.objects.get(id="เย็น").meanings == ["calm", "dusk", "iced"]
    assert get_values(reload_model(line).tokens, "meaning_index") == [2, 1]


def test_a_new_order_of_meanings_is_saved(admin_client):
    post_lemma(admin_client, rows=[("evening", "evening"), ("cold", "cold")])

    assert Lemma.objects.get(id="เย็น").meanings == ["evening", "cold"]


def test_a_new_part_of_speech_is_saved(admin_client):
    post_lemma(admin_client, meaning_rows_pos=["adjective", "noun"])

    assert Lemma.objects.get(id="เย็น").meaning_pos == ["adjective", "noun"]


def test_a_stale_form_does_not_overwrite_a_newer_pronunciation(admin_client):
    stale_revision = get_form_revision(admin_client, f"{LEMMA_LIST_URL}เย็น/change/")
    post_lemma(admin_client, romanisation="yén")

    response = post_lemma(admin_client, revision=stale_revision, classifiers="วัน")

    assertContains(response, "This lemma was changed elsewhere")
    assert Lemma.objects.get(id="เย็น").romanisation == "yén"


def test_a_new_first_meaning_leaves_a_homograph_unconfirmed(admin_client, lesson):
    create_line(lesson, "เขา")
    rows = [("", "they"), ("he, she", "he, she")]

    post_lemma(admin_client, "เขา/change/", rows=rows, romanisation="káo")

    assert lesson.lines.get().tokens[0]["meaning_index"] == 1
    assertContains(admin_client.get("/admin/"), "1 unconfirmed tone")


def test_an_unused_meaning_can_be_removed(admin_client, lesson):
    create_line(lesson, "เย็น")

    post_lemma(admin_client, rows=[("cold", "cold"), ("evening", "")])

    assert Lemma.objects.get(id="เย็น").meanings == ["cold"]


@pytest.mark.parametrize(
    ("rows", "message"),
    [
        ([("cold", "cold"), ("evening", "")], "“evening” is used in “Ordering coffee”."),
        ([("cold", ""), ("evening", "")], "Enter at least one meaning."),
        ([("cold", "cold"), ("evening", "cold")], "Enter each meaning only once."),
        ([("cold", "cold")], "The meanings were changed elsewhere."),
    ],
)
def test_invalid_meanings_are_explained(admin_client, line, rows, message):
    assertContains(post_lemma(admin_client, rows=rows), message)


def test_an_added_lemma_is_linked_where_its_spelling_was_unknown(admin_client, lesson):
    line = create_line(lesson, "ขอ|ชา")

    post_lemma(admin_client, "add/", rows=[("", "tea")], thai="ชา\u200b", romanisation="chaa")

    assert reload_model(line).romanisation == "kɔ̌ɔ chaa"


def test_a_lemma_needs_a_thai_spelling(admin_client):
    response = post_lemma(admin_client, "add/", rows=[("", "tea")], thai="tea")

    assertContains(response, "A dictionary word needs Thai letters")


def test_an_unused_lemma_can_be_deleted(admin_client):
    admin_client.post(f"{LEMMA_LIST_URL}เย็น/delete/", {"post": "yes"})

    assert not Lemma.objects.filter(id="เย็น").exists()


def test_a_lemma_in_use_cannot_be_deleted(admin_client, line):
    admin_client.post(f"{LEMMA_LIST_URL}เย็น/delete/", {"post": "yes"})

    assert Lemma.objects.filter(id="เย็น").exists()


def test_a_default_lemma_cannot_be_deleted_while_it_has_a_homograph(admin_client):
    admin_client.post(f"{LEMMA_LIST_URL}เขา/delete/", {"post": "yes"})

    assert Lemma.objects.filter(id="เขา").exists()
