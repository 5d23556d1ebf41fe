"""Loads the starter lessons of server/content/lessons."""

import tomllib
from pathlib import Path
from typing import NotRequired, TypedDict, cast
from uuid import UUID, uuid5

from django.conf import settings
from django.core.files.base import ContentFile
from django.db import transaction

from authoring.covers import save_cover
from authoring.importing.services import ImportResult, create_lesson
from authoring.lines import store_annotations
from authoring.subtitles.reading import load_subtitle_file
from catalog.models import Lesson, Series, TranscriptLine
from dictionary.annotation import romanise_tokens, tokenise_line
from dictionary.lexicon import load_lexicon
from dictionary.models import Lemma
from dictionary.paiboon import normalise_romanisation

LESSON_ID_NAMESPACE = UUID("6f0c2f0e-3b0d-4c57-9a55-0d6b1f6c8e21")
CREATOR_NAME = "Siang (model-written script)"


class MeaningChoice(TypedDict):
    word: str
    meaning: str
    # Line numbers from 1. The default is every line.
    lines: NotRequired[list[int]]


class LessonManifest(TypedDict):
    """The content of lesson.toml."""

    title: str
    topic: str
    level: str
    series: NotRequired[str]
    part: NotRequired[int]
    free_preview: bool
    cover_word: str
    # The romanisation of each name, by its Thai spelling.
    names: dict[str, str]
    meanings: NotRequired[list[MeaningChoice]]


def list_starter_directories() -> dict[str, Path]:
    """Returns the directory `NN-slug` of each starter lesson by slug, in catalog order."""
    paths = sorted((settings.CONTENT_DIR / "lessons").glob("*/lesson.toml"))
    return {path.parent.name.partition("-")[2]: path.parent for path in paths}


def get_starter_lesson_id(slug: str) -> UUID:
    return uuid5(LESSON_ID_NAMESPACE, slug)


def load_starter_lessons() -> list[ImportResult]:
    """Creates the missing starter lessons as drafts. An existing one belongs to the editor."""
    return [
        create_starter_lesson(slug, directory)
        for slug, directory in list_starter_directories().items()
        if not Lesson.objects.filter(id=get_starter_lesson_id(slug)).exists()
    ]


@transaction.atomic
def create_starter_lesson(slug: str, directory: Path) -> ImportResult:
    manifest_path = directory / "lesson.toml"
    manifest = cast(LessonManifest, tomllib.loads(manifest_path.read_text(encoding="utf-8")))
    lesson = build_lesson(slug, manifest)
    result = create_lesson(
        lesson=lesson,
        thai_file=load_subtitle_file(directory / "th.srt"),
        english_file=load_subtitle_file(directory / "en.srt"),
    )
    warnings = [
        f"{manifest_path}: no line has word={choice['word']!r} with meaning={choice['meaning']!r}"
        for choice in apply_word_choices(lesson, manifest)
    ]
    cover_path = directory / "cover.png"
    if cover_path.exists():
        save_cover(lesson, ContentFile(cover_path.read_bytes()))
    return ImportResult(lesson, result.warnings + warnings)


def build_lesson(slug: str, manifest: LessonManifest) -> Lesson:
    series = None
    if "series" in manifest:
        series, _ = Series.objects.get_or_create(title=manifest["series"])
    return Lesson(
        id=get_starter_lesson_id(slug),
        title=manifest["title"],
        topic=manifest["topic"],
        level=manifest["level"],
        series=series,
        part=manifest.get("part"),
        is_preview=manifest["free_preview"],
        cover_word=manifest["cover_word"],
        creator_name=CREATOR_NAME,
    )


def apply_word_choices(lesson: Lesson, manifest: LessonManifest) -> list[MeaningChoice]:
    """Stores names and meanings as corrections, and returns the choices that match no token."""
    lexicon = load_lexicon()
    lines = list(lesson.lines.all())
    for line in lines:
        line.tokens = tokenise_line(line.thai, lexicon, manifest["names"])
        for token in line.tokens:
            if token["is_name"]:
                token["romanisation"] = normalise_romanisation(manifest["names"][token["text"]])
    unmatched_choices = []
    for choice in manifest.get("meanings", []):
        if apply_meaning_choice(lines, choice) == 0:
            unmatched_choices.append(choice)
    for line in lines:
        line.romanisation = romanise_tokens(line.tokens, lexicon)
    store_annotations(lines)
    return unmatched_choices


def apply_meaning_choice(lines: list[TranscriptLine], choice: MeaningChoice) -> int:
    """Selects the meaning and the homograph that has it. Returns the count of changed tokens."""
    lemmas = Lemma.objects.filter(thai=choice["word"], meanings__contains=[choice["meaning"]])
    lemma = lemmas.first()
    if lemma is None:
        return 0
    if "lines" in choice:
        lines = [line for line in lines if line.index + 1 in choice["lines"]]
    tokens = [token for line in lines for token in line.tokens if token["text"] == lemma.thai]
    for token in tokens:
        token["lemma_id"] = lemma.id
        token["meaning_index"] = lemma.meanings.index(choice["meaning"])
        token["is_name"] = False
        token["is_confirmed"] = True
    return len(tokens)
