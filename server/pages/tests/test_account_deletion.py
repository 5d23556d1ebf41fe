import pytest
from django.test import Client

from accounts.models import Account
from accounts.services import create_account
from accounts.tests.support import EMAIL, get_emailed_code, get_wrong_code, request_code

pytestmark = pytest.mark.django_db


def test_emailed_code_deletes_the_account(client):
    create_account(email=EMAIL)
    client.post("/delete-account", {"email": EMAIL})

    response = client.post("/delete-account/confirm", {"email": EMAIL, "code": get_emailed_code()})

    assert "Your account is deleted" in response.text
    assert not Account.objects.exists()


def test_wrong_code_keeps_the_account(client):
    create_account(email=EMAIL)
    client.post("/delete-account", {"email": EMAIL})

    response = client.post("/delete-account/confirm", {"email": EMAIL, "code": get_wrong_code()})

    assert "That code isn’t right." in response.text
    assert Account.objects.exists()


def test_address_without_an_account_also_reaches_the_code_step(client):
    assert "Enter your code" in client.post("/delete-account", {"email": EMAIL}).text


def test_invalid_address_shows_an_error(client):
    assert "Enter a valid email address." in client.post("/delete-account", {"email": "mali"}).text


def test_short_code_shows_an_error(client):
    response = client.post("/delete-account/confirm", {"email": EMAIL, "code": "123"})

    assert "Enter the six-digit code." in response.text


def test_markup_in_the_address_stays_text(client):
    response = client.post("/delete-account", {"email": '"><b>mali'})

    assert 'value="&quot;&gt;&lt;b&gt;mali"' in response.text


def test_page_shares_the_rate_limits_of_the_api(client):
    request_code(EMAIL)

    assert client.post("/delete-account", {"email": EMAIL}).status_code == 429


def test_refused_resend_stays_on_the_code_step(client):
    request_code(EMAIL)

    response = client.post("/delete-account", {"email": EMAIL, "resend": ""})

    assert "Enter your code" in response.text


def test_opening_the_code_step_directly_redirects_to_the_first_step(client):
    assert client.get("/delete-account/confirm").url == "/delete-account"


def test_form_needs_a_csrf_token():
    response = Client(enforce_csrf_checks=True).post("/delete-account", {"email": EMAIL})

    assert response.status_code == 403


def test_missing_csrf_cookie_is_explained():
    response = Client(enforce_csrf_checks=True).post("/delete-account", {"email": EMAIL})

    assert "cookies are turned off" in response.text
