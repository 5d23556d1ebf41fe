from unittest.mock import Mock

import pytest

from accounts.models import Account
from accounts.tests.support import (
    build_client,
    create_session,
    get_emailed_code,
    get_wrong_code,
    request_code,
    verify_code,
)

pytestmark = pytest.mark.django_db


def test_emailed_code_gives_a_working_token():
    session = create_session("mali@example.com")

    assert build_client(session["token"]).get("/auth/account").json()["email"] == "mali@example.com"


def test_requesting_a_code_creates_no_account():
    request_code()

    assert not Account.objects.exists()


def test_email_case_and_spaces_give_the_same_account(clock):
    first_session = create_session("mali@example.com")
    clock.advance_time(seconds=30)

    assert create_session(" MALI@example.com ")["account"] == first_session["account"]


def test_wrong_code_is_refused():
    request_code()

    response = verify_code(get_wrong_code())

    assert (response.status_code, response.json()["code"]) == (400, "wrong_code")


def test_code_works_once():
    create_session()

    assert verify_code(get_emailed_code()).json()["code"] == "expired_code"


def test_code_does_not_work_for_another_address():
    request_code("mali@example.com")

    assert verify_code(get_emailed_code(), "somchai@example.com").status_code == 400


def test_code_works_just_before_ten_minutes(clock):
    request_code()
    clock.advance_time(minutes=9, seconds=59)

    assert verify_code(get_emailed_code()).status_code == 200


def test_code_expires_at_ten_minutes(clock):
    request_code()
    clock.advance_time(minutes=10)

    assert verify_code(get_emailed_code()).json()["code"] == "expired_code"


def test_new_code_replaces_the_previous_one(monkeypatch, clock):
    monkeypatch.setattr("secrets.randbelow", Mock(side_effect=[111111, 222222]))
    request_code()
    clock.advance_time(seconds=30)
    request_code()

    assert verify_code("111111").json()["code"] == "wrong_code"


def submit_wrong_codes(attempt_count):
    request_code()
    for _ in range(attempt_count):
        verify_code(get_wrong_code())


def test_code_works_after_four_failed_attempts():
    submit_wrong_codes(4)

    assert verify_code(get_emailed_code()).status_code == 200


def test_code_is_invalid_after_five_failed_attempts():
    submit_wrong_codes(5)

    assert verify_code(get_emailed_code()).json()["code"] == "too_many_attempts"


def test_new_code_resets_the_failed_attempts(clock):
    submit_wrong_codes(5)
    clock.advance_time(seconds=30)
    request_code()

    assert verify_code(get_emailed_code()).status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", "๑๒๓๔๕๖"])
def test_code_that_is_not_six_digits_is_refused(code):
    assert verify_code(code).json() == {
        "code": "invalid_request",
        "message": "code: Enter the six-digit code.",
    }
