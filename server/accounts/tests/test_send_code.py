from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest
from django.core import mail
from kombu.exceptions import OperationalError

from accounts.models import SignInCode
from accounts.tests.support import create_session, get_emailed_code, request_code, verify_code

pytestmark = pytest.mark.django_db


def disconnect_broker(monkeypatch):
    monkeypatch.setattr(
        "accounts.codes.send_code_email.apply_async", Mock(side_effect=OperationalError)
    )


def test_reply_gives_the_resend_delay():
    response = request_code()

    assert (response.status_code, response.json()) == (202, {"resendAfterSec": 30})


def test_code_is_mailed_to_the_trimmed_lowercase_address():
    request_code("  Mali@Example.COM ")

    assert mail.outbox[0].to == ["mali@example.com"]


def test_code_keeps_its_leading_zeros(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 42)

    request_code()

    assert mail.outbox[0].body.startswith("Your Siang code is 000042\n")


def test_code_is_not_stored_in_plain_text(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 271828)

    request_code()

    assert "271828" not in SignInCode.objects.get().code_hash


def test_reply_does_not_reveal_an_account(clock):
    create_session("mali@example.com")
    clock.advance_time(seconds=30)

    assert request_code("mali@example.com").content == request_code("new@example.com").content


@pytest.mark.parametrize(
    "email",
    ["", "mali", None, ["mali@example.com"], "mali@example.com\nBcc: a@example.com"],
)
def test_invalid_address_is_refused(email):
    response = request_code(email)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_request")


def test_address_over_254_characters_is_refused():
    assert request_code(f"{'a' * 243}@example.com").status_code == 400


def test_mail_is_retried_until_smtp_recovers(monkeypatch):
    send_mail = Mock(side_effect=[ConnectionRefusedError, SMTPServerDisconnected, 1])
    monkeypatch.setattr("accounts.tasks.send_mail", send_mail)

    request_code()

    assert send_mail.call_count == 3


def test_broker_outage_gives_a_clear_error(monkeypatch):
    disconnect_broker(monkeypatch)

    response = request_code()

    assert response.status_code == 503
    assert response.json() == {
        "code": "unavailable",
        "message": "We can’t send codes right now. Try again in a few minutes.",
    }


def test_broker_outage_keeps_the_previous_code_valid(monkeypatch, clock):
    request_code()
    clock.advance_time(seconds=30)
    disconnect_broker(monkeypatch)

    request_code()

    assert verify_code(get_emailed_code()).status_code == 200


def test_broker_outage_does_not_start_the_resend_delay(monkeypatch):
    disconnect_broker(monkeypatch)
    request_code()
    monkeypatch.undo()

    assert request_code().status_code == 202
