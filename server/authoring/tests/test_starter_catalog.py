"""Checks server/content as load_starter_content stores it, with the core dictionary alone."""

from collections import Counter
from types import SimpleNamespace

import pytest
from django.db import transaction
from django.test import override_settings
from PIL import Image

from authoring.editing.problems import find_line_problems
from authoring.starter import list_starter_directories, load_starter_lessons
from catalog.models import TranscriptLine
from dictionary.importing.core import load_core_dictionary
from dictionary.models import Lemma
from dictionary.script import is_thai_word

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module")
def catalog(django_db_setup, django_db_blocker, tmp_path_factory):
    """Loads the content once, and returns it in memory after rolling the database back."""
    media_settings = override_settings(MEDIA_ROOT=tmp_path_factory.mktemp("media"))
    with django_db_blocker.unblock(), media_settings, transaction.atomic():
        load_core_dictionary()
        results = load_starter_lessons()
        content = SimpleNamespace(
            lessons=[result.lesson for result in results],
            warnings=[warning for result in results for warning in result.warnings],
            lines=list(TranscriptLine.objects.all()),
            lemmas=Lemma.objects.in_bulk(),
        )
        transaction.set_rollback(True)
    return content


def test_lessons_load_without_warnings(catalog):
    assert catalog.warnings == []


def test_every_level_has_its_lessons(catalog):
    lesson_counts = Counter(lesson.level for lesson in catalog.lessons)

    assert lesson_counts == {"beginner": 9, "intermediate": 2, "advanced": 1}


def test_only_the_cafe_lesson_is_a_free_preview(catalog):
    titles = [lesson.title for lesson in catalog.lessons if lesson.is_preview]

    assert titles == ["Ordering at a café"]


def test_floating_market_series_has_five_parts_in_order(catalog):
    parts = [lesson.part for lesson in catalog.lessons if str(lesson.series) == "Floating market"]

    assert parts == [1, 2, 3, 4, 5]


def test_every_lesson_has_20_to_30_lines(catalog):
    line_counts = Counter(line.lesson_id for line in catalog.lines)

    assert [lesson for lesson in catalog.lessons if not 20 <= line_counts[lesson.id] <= 30] == []


def test_every_line_has_english(catalog):
    assert [line.thai for line in catalog.lines if not line.english] == []


def test_every_thai_word_has_a_lemma_or_is_a_name(catalog):
    unknown_words = [
        token["text"]
        for line in catalog.lines
        for token in line.tokens
        if is_thai_word(token["text"]) and token["lemma_id"] is None and not token["is_name"]
    ]

    assert unknown_words == []


def test_no_line_needs_an_editors_attention(catalog):
    homographs = {lemma.thai for lemma in catalog.lemmas.values() if lemma.id != lemma.thai}

    assert [line.thai for line in catalog.lines if find_line_problems(line, homographs)] == []


def test_name_is_romanised(catalog):
    [line] = [line for line in catalog.lines if "พลอย" in line.thai]

    assert line.romanisation.endswith("plɔɔi kâ")


@pytest.mark.parametrize(
    ("thai", "expected_meaning"),
    [("ขอกาแฟเย็นแก้วนึงครับ", "cold, cool, iced"), ("ฉันเลิกงานห้าโมงเย็น", "evening")],
)
def test_ambiguous_word_has_the_meaning_that_fits_its_line(catalog, thai, expected_meaning):
    [line] = [line for line in catalog.lines if line.thai == thai]
    [token] = [token for token in line.tokens if token["text"] == "เย็น"]

    assert catalog.lemmas["เย็น"].meanings[token["meaning_index"]] == expected_meaning


@pytest.mark.parametrize("slug", list_starter_directories())
def test_cover_is_960_by_540(slug):
    with Image.open(list_starter_directories()[slug] / "cover.png") as cover:
        assert cover.size == (960, 540)


def test_core_dictionary_has_at_least_1000_words(catalog):
    assert len({lemma.thai for lemma in catalog.lemmas.values()}) >= 1000


@pytest.mark.parametrize(
    ("thai", "expected_romanisation"), [("ไหม", "mái"), ("เขา", "káo"), ("ฉัน", "chán")]
)
def test_default_lemma_has_the_spoken_tone(catalog, thai, expected_romanisation):
    assert catalog.lemmas[thai].romanisation == expected_romanisation


def test_every_classifier_has_a_lemma(catalog):
    classifiers = {word for lemma in catalog.lemmas.values() for word in lemma.classifiers}

    assert classifiers - catalog.lemmas.keys() == set()
