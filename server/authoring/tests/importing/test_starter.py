from uuid import UUID

import pytest
from PIL import Image

from authoring.starter import load_starter_lessons
from authoring.tests.subtitle_files import build_srt
from catalog.models import Lesson, TranscriptLine
from dictionary.models import Lemma
from dictionary.tests.factories import LemmaFactory

MANIFEST = """
title = "Tea"
topic = "Drinks"
level = "beginner"
series = "Drinks"
part = 1
free_preview = true
cover_word = "ชา"
names = { "มาลี" = "maa-lii" }

[[meanings]]
word = "เย็น"
meaning = "evening"
lines = [2]
"""


@pytest.fixture(autouse=True)
def write_content(settings, tmp_path):
    settings.CONTENT_DIR = tmp_path
    directory = tmp_path / "lessons" / "01-tea"
    directory.mkdir(parents=True)
    (directory / "lesson.toml").write_text(MANIFEST, encoding="utf-8")
    (directory / "th.srt").write_text(build_srt("ชาเย็น", "เปิดเย็น", "มาลี"), encoding="utf-8")
    (directory / "en.srt").write_text(build_srt("Iced tea.", "Open in the evening.", "Mali."))
    Image.new("RGB", (960, 540)).save(directory / "cover.png")


def get_last_tokens():
    return [line.tokens[-1] for line in TranscriptLine.objects.all()]


def test_starter_lesson_is_a_draft_without_a_video():
    load_starter_lessons()

    assert Lesson.objects.values_list("status", "video_id").get() == ("draft", "")


def test_starter_lesson_is_credited_as_model_written():
    load_starter_lessons()

    assert Lesson.objects.get().creator_name == "Siang (model-written script)"


def test_lesson_id_is_the_same_in_every_database():
    load_starter_lessons()

    assert Lesson.objects.get().id == UUID("f2e283ad-115b-52be-b67e-441b64a2b72e")


def test_manifest_sets_the_series():
    load_starter_lessons()

    assert Lesson.objects.values_list("series__title", "part").get() == ("Drinks", 1)


def test_cover_is_stored():
    load_starter_lessons()

    assert Lesson.objects.get().cover.width == 960


def test_names_are_marked():
    load_starter_lessons()

    assert [token["text"] for token in get_last_tokens() if token["is_name"]] == ["มาลี"]


def test_meaning_is_chosen_only_in_the_listed_lines():
    Lemma.objects.filter(id="เย็น").update(meanings=["cold", "evening"], meaning_pos=["noun"] * 2)

    load_starter_lessons()

    assert [token["meaning_index"] for token in get_last_tokens()] == [0, 1, 0]


def test_meaning_selects_the_homograph_that_has_it():
    LemmaFactory(id="homograph", thai="เย็น", romanisation="yén", meanings=["evening"])

    load_starter_lessons()

    assert TranscriptLine.objects.get(index=1).romanisation == "bpə̀ət yén"


def test_meaning_that_the_dictionary_lacks_is_reported():
    [result] = load_starter_lessons()

    assert result.warnings[0].endswith("no line has word='เย็น' with meaning='evening'")


def test_second_load_retains_the_work_of_an_editor():
    load_starter_lessons()
    TranscriptLine.objects.filter(index=0).update(english="Thai iced tea.")

    load_starter_lessons()

    assert TranscriptLine.objects.get(index=0).english == "Thai iced tea."
