from django.db.models import QuerySet
from rest_framework import serializers

from catalog.models import Lesson, Level, TranscriptLine
from catalog.selectors import ExampleLine, Transcript
from dictionary.models import Lemma, Sense, Tone
from dictionary.tokens import Token


class LessonSerializer(serializers.Serializer[Lesson | QuerySet[Lesson]]):
    id = serializers.UUIDField()
    videoId = serializers.CharField(source="video_id")
    title = serializers.CharField()
    topic = serializers.CharField()
    level = serializers.ChoiceField(Level.choices)
    seriesId = serializers.UUIDField(source="series_id", allow_null=True)
    part = serializers.IntegerField(allow_null=True)
    partCount = serializers.IntegerField(
        source="part_count", allow_null=True, help_text="The series' highest published part."
    )
    durationSec = serializers.IntegerField(source="duration_sec")
    isPreview = serializers.BooleanField(source="is_preview")
    transcriptVersion = serializers.IntegerField(source="transcript_version")
    coverUrl = serializers.ImageField(source="cover", allow_null=True)
    coverWord = serializers.CharField(source="cover_word")
    creatorName = serializers.CharField(source="creator_name")
    creatorUrl = serializers.CharField(source="creator_url", help_text="May be empty.")


class TokenSerializer(serializers.Serializer[Token]):
    text = serializers.CharField()
    lemmaId = serializers.CharField(source="lemma_id", allow_null=True)
    startChar = serializers.IntegerField(source="start_char", help_text="A UTF-16 offset.")
    endChar = serializers.IntegerField(source="end_char", help_text="A UTF-16 offset, exclusive.")
    meaningIndex = serializers.IntegerField(
        source="meaning_index", help_text="The index of the lemma's meaning that fits the line."
    )


class TranscriptLineSerializer(serializers.Serializer[TranscriptLine]):
    lessonId = serializers.UUIDField(source="lesson_id")
    index = serializers.IntegerField()
    startMs = serializers.IntegerField(source="start_ms")
    endMs = serializers.IntegerField(source="end_ms")
    thai = serializers.CharField()
    romanisation = serializers.CharField()
    english = serializers.CharField()
    tokens = TokenSerializer(many=True)


class LemmaSerializer(serializers.Serializer[Lemma]):
    id = serializers.CharField()
    thai = serializers.CharField()
    romanisation = serializers.CharField()
    tones = serializers.ListField(
        child=serializers.ChoiceField(Tone.choices), help_text="One tone per syllable."
    )
    pos = serializers.CharField(help_text="The part of speech of the first meaning.")
    meanings = serializers.ListField(child=serializers.CharField())
    meaningPos = serializers.ListField(
        source="meaning_pos",
        child=serializers.CharField(),
        help_text="The part of speech of each meaning.",
    )


class TranscriptSerializer(serializers.Serializer[Transcript]):
    lessonId = serializers.UUIDField(source="lesson_id")
    transcriptVersion = serializers.IntegerField(source="transcript_version")
    lines = TranscriptLineSerializer(many=True)
    lemmas = LemmaSerializer(many=True)


class DictionaryQuerySerializer(serializers.Serializer[None]):
    lemmaId = serializers.CharField(source="lemma_id", max_length=255, trim_whitespace=False)


class DictionarySenseSerializer(serializers.Serializer[Sense]):
    pos = serializers.CharField()
    meaning = serializers.CharField()


class DictionaryExampleSerializer(serializers.Serializer[ExampleLine]):
    lessonId = serializers.UUIDField(source="lesson_id")
    lessonTitle = serializers.CharField(source="lesson_title")
    thai = serializers.CharField()
    romanisation = serializers.CharField()
    english = serializers.CharField()


class DictionaryEntrySerializer(serializers.Serializer[dict[str, object]]):
    lemmaId = serializers.CharField(source="lemma_id")
    senses = DictionarySenseSerializer(many=True)
    classifiers = serializers.ListField(child=serializers.CharField())
    examples = DictionaryExampleSerializer(many=True)
    credit = serializers.CharField()
