import pytest
from django.contrib.auth.models import User
from rest_framework.authtoken.models import Token

from accounts.services import delete_account
from accounts.tests.support import build_client, create_session

pytestmark = pytest.mark.django_db


def test_code_for_an_editors_address_signs_in_a_separate_learner(admin_user):
    session = create_session(admin_user.email)

    assert not Token.objects.get(key=session["token"]).user.is_staff


def test_token_does_not_open_the_admin(admin_user):
    response = build_client(create_session(admin_user.email)["token"]).get("/admin/")

    assert response.url == "/admin/login/?next=/admin/"


def test_deleting_the_account_of_an_editors_address_keeps_the_editor(admin_user):
    build_client(create_session(admin_user.email)["token"]).delete("/auth/account")

    assert User.objects.get() == admin_user


@pytest.mark.parametrize("flag_name", ["is_staff", "is_superuser"])
def test_token_stops_working_when_its_user_is_promoted(flag_name):
    client = build_client(create_session()["token"])
    User.objects.update(**{flag_name: True})

    assert client.delete("/auth/account").status_code == 401


def test_code_does_not_sign_in_a_promoted_user(clock):
    create_session()
    User.objects.update(is_staff=True)
    clock.advance_time(seconds=30)

    assert not Token.objects.get(key=create_session()["token"]).user.is_staff


def test_account_deletion_keeps_a_promoted_user():
    create_session("mali@example.com")
    User.objects.update(is_staff=True)

    delete_account(email="mali@example.com")

    assert User.objects.count() == 1
