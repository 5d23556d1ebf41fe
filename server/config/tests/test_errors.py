from unittest.mock import Mock

import pytest
from django.db import OperationalError
from django.test import Client


def get_status_and_code(response):
    assert response.json().keys() == {"code", "message"}
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("path", ["/unknown", "/lessons/", "/lessons/1/transcript"])
def test_unknown_path_gives_404(client, path):
    assert get_status_and_code(client.get(path)) == (404, "not_found")


def test_browser_gets_an_error_page(client):
    response = client.get("/unknown", headers={"Accept": "text/html,*/*;q=0.8"})

    assert "<h1>There is nothing at this address.</h1>" in response.text


def test_wrong_method_gives_405(client):
    assert get_status_and_code(client.post("/lessons")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body",
    [b"{", b"", b"null", b"[]", b"\xff", b"[" * 4000],
    ids=["truncated", "empty", "null", "array", "not UTF-8", "deeply nested"],
)
def test_malformed_body_gives_400(client, body):
    response = client.post("/auth/code", body, content_type="application/json")

    assert get_status_and_code(response) == (400, "invalid_request")


def test_body_over_4096_bytes_gives_413(client):
    response = client.post("/auth/code", b" " * 4097, content_type="application/json")

    assert get_status_and_code(response) == (413, "invalid_request")


def test_form_body_gives_415(client):
    response = client.post("/auth/code", {"email": "mali@example.com"})

    assert get_status_and_code(response) == (415, "invalid_request")


def test_unknown_host_gives_400(client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert get_status_and_code(client.get("/lessons")) == (400, "invalid_request")


@pytest.mark.parametrize(
    ("exception", "expected_error"),
    [(OperationalError, (503, "unavailable")), (KeyError, (500, "server_error"))],
)
def test_exception_in_a_view_has_the_error_shape(monkeypatch, exception, expected_error):
    monkeypatch.setattr("catalog.selectors.get_catalog_checksum", Mock(side_effect=exception))

    response = Client(raise_request_exception=False).get("/lessons")

    assert get_status_and_code(response) == expected_error
