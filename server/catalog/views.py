from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from catalog import selectors
from catalog.serializers import (
    DictionaryEntrySerializer,
    DictionaryQuerySerializer,
    LessonSerializer,
    TranscriptSerializer,
)
from config.errors import ApiErrorSerializer
from dictionary.models import Lemma


class LessonViewSet(ViewSet):
    @extend_schema(operation_id="listLessons", responses=LessonSerializer(many=True))
    def list(self, request: Request) -> Response:
        """The published lessons."""
        lessons = selectors.get_catalog_lessons()
        return Response(LessonSerializer(lessons, many=True, context={"request": request}).data)

    @extend_schema(
        operation_id="getTranscript", responses={200: TranscriptSerializer, 404: ApiErrorSerializer}
    )
    def retrieve_transcript(self, request: Request, id: UUID) -> Response:
        """The lines of a published lesson and the lemmas that they use."""
        lesson = get_object_or_404(selectors.get_published_lessons(), id=id)
        transcript = selectors.build_transcript(
            lesson_id=id, transcript_version=lesson.transcript_version, lines=lesson.lines.all()
        )
        return Response(TranscriptSerializer(transcript).data)


class DictionaryViewSet(ViewSet):
    @extend_schema(
        operation_id="getDictionaryEntry",
        parameters=[DictionaryQuerySerializer],
        responses={
            200: DictionaryEntrySerializer,
            400: ApiErrorSerializer,
            404: ApiErrorSerializer,
        },
    )
    def retrieve(self, request: Request) -> Response:
        """Every sense of a lemma, with example lines from published lessons."""
        query = DictionaryQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        lemma = get_object_or_404(Lemma, id=query.validated_data["lemma_id"])
        entry = {
            "lemma_id": lemma.id,
            "senses": [{"pos": lemma.pos, "meaning": meaning} for meaning in lemma.meanings],
            "classifiers": lemma.classifiers,
            "examples": selectors.get_example_lines(lemma.id),
            "credit": lemma.get_source_display(),
        }
        return Response(DictionaryEntrySerializer(entry).data)
