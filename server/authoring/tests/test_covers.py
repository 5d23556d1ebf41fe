from io import BytesIO

import pytest
from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile
from PIL import ExifTags, Image

from authoring.covers import resize_cover, save_cover
from catalog.tests.factories import LessonFactory


def encode_image(image, image_format="PNG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return ContentFile(buffer.getvalue())


def build_upside_down_photo():
    """The stored top half is black, and the EXIF orientation turns it to the bottom."""
    image = Image.new("RGB", (640, 360), "white")
    image.paste("black", (0, 0, 640, 180))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 3
    return encode_image(image, "JPEG", exif=exif)


@pytest.mark.django_db
def test_saved_cover_is_cropped_to_960_by_540():
    lesson = LessonFactory()

    save_cover(lesson, encode_image(Image.new("RGB", (1200, 1200))))

    lesson.refresh_from_db()
    assert (lesson.cover.width, lesson.cover.height) == (960, 540)


@pytest.mark.django_db
def test_replaced_cover_file_is_deleted(media_root, django_capture_on_commit_callbacks):
    lesson = LessonFactory()
    save_cover(lesson, encode_image(Image.new("RGB", (640, 360), "red")))

    with django_capture_on_commit_callbacks(execute=True):
        save_cover(lesson, encode_image(Image.new("RGB", (640, 360), "blue")))

    assert list(media_root.rglob("*.jpg")) == [media_root / lesson.cover.name]


@pytest.mark.django_db
def test_deleted_lesson_leaves_the_identical_cover_of_another(
    media_root, django_capture_on_commit_callbacks
):
    lessons = LessonFactory.create_batch(2)
    for lesson in lessons:
        save_cover(lesson, encode_image(Image.new("RGB", (640, 360))))

    with django_capture_on_commit_callbacks(execute=True):
        lessons[0].delete()

    assert list(media_root.rglob("*.jpg")) == [media_root / lessons[1].cover.name]


def test_exif_orientation_is_applied():
    assert Image.open(resize_cover(build_upside_down_photo())).getpixel((0, 0)) == (255, 255, 255)


def test_metadata_is_removed():
    assert dict(Image.open(resize_cover(build_upside_down_photo())).getexif()) == {}


def test_transparency_becomes_white():
    cover = resize_cover(encode_image(Image.new("RGBA", (640, 360))))

    assert Image.open(cover).getpixel((0, 0)) == (255, 255, 255)


def test_different_covers_have_different_names():
    files = [encode_image(Image.new("RGB", (640, 360), colour)) for colour in ("red", "blue")]

    assert resize_cover(files[0]).name != resize_cover(files[1]).name


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"<svg xmlns='http://www.w3.org/2000/svg'/>", "not a JPEG, PNG or WebP image"),
        (encode_image(Image.new("RGB", (640, 360))).read()[:200], "it is damaged"),
        (encode_image(Image.new("RGB", (100, 100))).read(), "needs at least 320×180"),
        (bytes(10 * 1024 * 1024 + 1), "larger than 10 MB"),
    ],
    ids=["svg", "truncated", "too few pixels", "too many bytes"],
)
def test_unusable_file_is_rejected(content, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        resize_cover(ContentFile(content))


def test_image_over_50_megapixels_is_rejected():
    with pytest.raises(ValidationError, match="more than 50 megapixels"):
        resize_cover(encode_image(Image.new("1", (8000, 7000))))
