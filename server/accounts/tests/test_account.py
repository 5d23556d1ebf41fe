import pytest
from django.contrib.auth.models import User
from rest_framework.authtoken.models import Token

from accounts.models import Account
from accounts.tests.support import build_client, create_session

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/auth/account"), ("DELETE", "/auth/account"), ("POST", "/auth/logout")],
)
def test_request_without_a_token_is_refused(client, method, path):
    response = client.generic(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_logout_revokes_the_token():
    client = build_client(create_session()["token"])

    assert client.post("/auth/logout").status_code == 204
    assert client.get("/auth/account").status_code == 401


def test_deletion_removes_the_account_user_and_token():
    response = build_client(create_session()["token"]).delete("/auth/account")

    assert response.status_code == 204
    assert [model.objects.count() for model in (Account, User, Token)] == [0, 0, 0]


def test_deletion_keeps_other_accounts():
    create_session("somchai@example.com")

    build_client(create_session("mali@example.com")["token"]).delete("/auth/account")

    assert Account.objects.get().email == "somchai@example.com"
