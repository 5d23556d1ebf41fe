import pytest
from django.contrib.sessions.models import Session

from accounts.models import RequestCounter, SignInCode
from accounts.tasks import delete_expired_records
from accounts.tests.support import request_code

pytestmark = pytest.mark.django_db


def test_only_expired_codes_are_deleted(clock):
    request_code("expired@example.com")
    clock.advance_time(minutes=10)
    request_code("valid@example.com")

    delete_expired_records()

    assert SignInCode.objects.get().email == "valid@example.com"


def test_expired_counters_are_deleted(clock):
    request_code()
    clock.advance_time(hours=1)

    delete_expired_records()

    assert not RequestCounter.objects.exists()


def test_expired_admin_sessions_are_deleted(client, admin_user, clock):
    client.force_login(admin_user)
    clock.advance_time(days=15)

    delete_expired_records()

    assert not Session.objects.exists()


def test_active_rate_limits_still_apply():
    request_code()

    delete_expired_records()

    assert request_code().status_code == 429
