import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage


def test_cover_is_served_without_debug_mode(client):
    default_storage.save("covers/cafe.jpg", ContentFile(b"image"))

    response = client.get("/media/covers/cafe.jpg")

    assert (response.content, response["Content-Type"]) == (b"image", "image/jpeg")


def test_missing_cover_is_not_found(client):
    assert client.get("/media/covers/cafe.jpg").status_code == 404


@pytest.mark.parametrize("path", ["/media/other.jpg", "/media/covers/../other.jpg"])
def test_file_outside_the_cover_directory_is_not_served(client, path):
    default_storage.save("other.jpg", ContentFile(b"image"))

    assert client.get(path).status_code == 404


def test_file_that_is_not_an_image_is_not_served(client):
    default_storage.save("covers/page.html", ContentFile(b"<b>text</b>"))

    assert client.get("/media/covers/page.html").status_code == 404
