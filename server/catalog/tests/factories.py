import factory

from catalog.models import Lesson, LessonStatus, Level, Series, TranscriptLine
from dictionary.tokens import Token


def build_token(text="กาแฟ", **overrides):
    token = Token(
        text=text, lemma_id=None, start_char=0, end_char=len(text), meaning_index=0, is_name=False
    )
    return token | overrides


class SeriesFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Series

    title = factory.Sequence(lambda number: f"Series {number}")


class LessonFactory(factory.django.DjangoModelFactory):
    """A draft with a video and no lines."""

    class Meta:
        model = Lesson

    video_id = "testvideo01"
    title = "Ordering coffee"
    topic = "Café"
    level = Level.BEGINNER
    duration_sec = 60


class PublishedLessonFactory(LessonFactory):
    status = LessonStatus.PUBLISHED


class TranscriptLineFactory(factory.django.DjangoModelFactory):
    """Appends a two-second line to `lesson`."""

    class Meta:
        model = TranscriptLine

    lesson = factory.SubFactory(LessonFactory)
    index = factory.LazyAttribute(lambda line: line.lesson.lines.count())
    start_ms = factory.LazyAttribute(lambda line: line.index * 2000)
    end_ms = factory.LazyAttribute(lambda line: line.start_ms + 2000)
    thai = "กาแฟ"
    romanisation = "gaa-fɛɛ"
    english = "Coffee."
    tokens = factory.LazyAttribute(lambda line: [build_token(line.thai)])
