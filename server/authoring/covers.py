"""Validates, resizes and stores lesson covers."""

import hashlib
from io import BytesIO

from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile, File
from PIL import Image, ImageOps

from catalog.models import Lesson

COVER_SIZE = (960, 540)
MIN_WIDTH, MIN_HEIGHT = 320, 180
MAX_COVER_MB = 10
MAX_MEGAPIXELS = 50
INPUT_FORMATS = ["JPEG", "PNG", "WEBP"]
JPEG_QUALITY = 88


def save_cover(lesson: Lesson, file: "File[bytes]") -> None:
    """Stores `file` as the cover of the saved `lesson`. Raises ValidationError."""
    lesson.cover = resize_cover(file)
    lesson.save(update_fields=["cover"])


def resize_cover(file: "File[bytes]") -> "ContentFile[bytes]":
    """Returns `file` as an upright JPEG of COVER_SIZE without metadata. Raises ValidationError."""
    if file.size > MAX_COVER_MB * 1024 * 1024:
        raise ValidationError(f"The cover is larger than {MAX_COVER_MB} MB.", code="file_size")
    image = decode_image(file)
    if image.width < MIN_WIDTH or image.height < MIN_HEIGHT:
        raise ValidationError(
            f"The cover is {image.width}×{image.height} pixels. "
            f"It needs at least {MIN_WIDTH}×{MIN_HEIGHT}.",
            code="min_pixels",
        )
    resized_image = ImageOps.fit(image, COVER_SIZE, Image.Resampling.LANCZOS)
    cover = Image.new("RGB", COVER_SIZE, "white")
    cover.paste(resized_image, mask=resized_image)
    buffer = BytesIO()
    # Chroma subsampling would blur the edges of flat illustrations.
    cover.save(buffer, "JPEG", quality=JPEG_QUALITY, subsampling="4:4:4", optimize=True)
    content = buffer.getvalue()
    # Devices cache a cover by its URL, so the name changes with the content.
    return ContentFile(content, name=f"{hashlib.sha256(content).hexdigest()[:16]}.jpg")


def decode_image(file: "File[bytes]") -> Image.Image:
    pixel_limit_error = ValidationError(
        f"The cover has more than {MAX_MEGAPIXELS} megapixels.", code="max_pixels"
    )
    try:
        with Image.open(file, formats=INPUT_FORMATS) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise pixel_limit_error
            return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise pixel_limit_error from error
    # Pillow reports some damaged PNG files as SyntaxError or ValueError.
    except (OSError, SyntaxError, ValueError) as error:
        raise ValidationError(
            "The cover is not a JPEG, PNG or WebP image, or it is damaged.", code="invalid_image"
        ) from error
