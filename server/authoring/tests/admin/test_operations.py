"""What holds for every operation on a line or a word."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from authoring.editing.line_services import split_line
from authoring.editing.locking import LineReference, StaleLineError, get_line_revision
from authoring.tests.admin.support import list_lines, post_line_update, post_operation, reload_model
from authoring.tests.editing.support import create_line

NEXT_LINE_ID = 1_000_000

OPERATIONS = {
    "update_line": {"thai": "ลม", "start_ms": "0", "end_ms": "1"},
    "merge_lines": {"next_line_id": NEXT_LINE_ID},
    "delete_line": {},
    "split_line": {"word": 1},
    "split_word": {"word": 0, "offset": 2},
    "merge_words": {"word": 0, "side": "next"},
    "choose_meaning": {"word": 1, "choice": "เย็น|evening"},
    "mark_name": {"word": 0},
    "add_lemma": {"word": 0, "romanisation": "laa-dtêe", "pos": "noun", "meaning": "latte"},
}


@pytest.fixture
def line(lesson):
    first_line = create_line(lesson, "ลาเต้|เย็น")
    create_line(lesson, "ลม", id=NEXT_LINE_ID)
    return first_line


@pytest.mark.parametrize("operation", OPERATIONS)
def test_an_operation_raises_the_transcript_version(admin_client, lesson, line, operation):
    post_operation(admin_client, line, operation, **OPERATIONS[operation])

    assert reload_model(lesson).transcript_version > 1


@pytest.mark.parametrize("operation", OPERATIONS)
def test_an_operation_from_a_stale_page_changes_nothing(admin_client, lesson, line, operation):
    post_line_update(admin_client, line, thai="กาแฟ เย็น")

    response = post_operation(admin_client, line, operation, **OPERATIONS[operation])

    assert response.status_code == 409
    assert reload_model(lesson).transcript_version == 2


def test_deleting_a_line_twice_deletes_no_other_line(admin_client, lesson, line):
    post_operation(admin_client, line, "delete_line")
    post_operation(admin_client, line, "delete_line")

    assert list_lines(lesson, "thai") == ["ลม"]


def test_merging_with_a_line_that_was_deleted_elsewhere_is_a_conflict(admin_client, lesson, line):
    create_line(lesson, "ตา")
    post_operation(admin_client, lesson.lines.get(id=NEXT_LINE_ID), "delete_line")

    response = post_operation(admin_client, line, "merge_lines", next_line_id=NEXT_LINE_ID)

    assert response.status_code == 409


@pytest.mark.django_db(transaction=True)
def test_only_one_of_several_concurrent_edits_is_applied(lesson, line):
    reference = LineReference(lesson.id, line.id, get_line_revision(line))

    def split_line_in_thread():
        try:
            split_line(reference=reference, token_index=1)
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=4) as executor:
        futures = [executor.submit(split_line_in_thread) for _ in range(4)]

    assert sum(isinstance(future.exception(), StaleLineError) for future in futures) == 3
    assert list_lines(lesson, "thai") == ["ลาเต้", "เย็น", "ลม"]
