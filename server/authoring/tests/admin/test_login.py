import pytest
from pytest_django.asserts import assertContains

pytestmark = pytest.mark.usefixtures("admin_user")


def post_login(client, username="admin", password="password", address="192.0.2.200"):
    fields = {"username": username, "password": password}
    return client.post("/admin/login/", fields, REMOTE_ADDR=address)


def test_logging_in_opens_the_overview(client):
    assert post_login(client).url == "/admin/"


def test_an_ip_address_gets_ten_attempts(client):
    for index in range(10):
        post_login(client, username=f"user{index}")

    assertContains(post_login(client), "Too many requests. Try again in 15 minutes.")


def test_a_username_gets_thirty_attempts_from_all_ip_addresses(client):
    for index in range(30):
        post_login(client, password="wrong", address=f"192.0.2.{index}")

    assertContains(post_login(client), "Too many requests.")


def test_one_ip_address_cannot_exhaust_the_attempts_of_a_username(client):
    for _ in range(30):
        post_login(client, password="wrong", address="192.0.2.1")

    assert post_login(client).url == "/admin/"
