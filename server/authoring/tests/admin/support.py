import re
from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from django.urls import reverse
from PIL import Image

from authoring.editing.locking import get_line_revision

LESSON_LIST_URL = "/admin/catalog/lesson/"
LESSON_FIELDS = {"title": "Ordering coffee", "topic": "Café", "level": "beginner"}


def get_lesson_url(lesson, page_name="transcript"):
    return reverse(f"admin:catalog_lesson_{page_name}", args=[lesson.id])


def get_form_revision(client, url):
    return "".join(re.findall(r'name="revision" value="(\w+)"', client.get(url).text))


def post_operation(client, line, operation, word="", **fields):
    """Submits a form of the transcript editor from a page that shows `line` as it is in memory."""
    url = f"{get_lesson_url(line.lesson)}?line={line.id}&word={word}"
    return client.post(url, {"operation": operation, "revision": get_line_revision(line), **fields})


def post_line_update(client, line, **overrides):
    fields = {
        "thai": line.thai,
        "english": line.english,
        "start_ms": str(line.start_ms / 1000),
        "end_ms": str(line.end_ms / 1000),
    }
    return post_operation(client, line, "update_line", **(fields | overrides))


def reload_model(instance):
    return type(instance).objects.get(pk=instance.pk)


def list_lines(lesson, *fields):
    return list(lesson.lines.values_list(*fields, flat=len(fields) == 1))


def build_srt_upload(file_name, *texts):
    cues = [
        f"{index + 1}\n00:{index:02}:01,000 --> 00:{index:02}:03,000\n{text}\n"
        for index, text in enumerate(texts)
    ]
    return SimpleUploadedFile(file_name, "\n".join(cues).encode())


def build_png_upload():
    buffer = BytesIO()
    Image.new("RGB", (1200, 1200)).save(buffer, "PNG")
    return SimpleUploadedFile("cover.png", buffer.getvalue())
