import mimetypes
from uuid import UUID

from django.core.files.storage import default_storage
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from catalog import selectors
from catalog.models import Lesson
from catalog.response_cache import build_response, get_or_render_body
from catalog.serializers import (
    DictionaryEntrySerializer,
    DictionaryQuerySerializer,
    LessonSerializer,
    TranscriptSerializer,
)
from config.errors import describe_errors
from dictionary import entries
from dictionary.models import Lemma

COVER_MAX_AGE_SEC = 365 * 24 * 3600


class LessonViewSet(ViewSet):
    @extend_schema(
        operation_id="listLessons",
        responses={200: LessonSerializer(many=True), 304: None, **describe_errors(503)},
    )
    def list(self, request: Request) -> HttpResponse:
        """The published lessons."""

        def get_cache_key() -> str:
            # Cover URLs are absolute, so the body depends on the request's origin.
            return f"lessons:{request.build_absolute_uri('/')}:{selectors.get_catalog_checksum()}"

        def load_data() -> object:
            lessons = selectors.get_catalog_lessons()
            return LessonSerializer(lessons, many=True, context={"request": request}).data

        return build_response(request, get_or_render_body(get_cache_key, load_data))

    @extend_schema(
        operation_id="getTranscript",
        responses={200: TranscriptSerializer, 304: None, **describe_errors(404, 503)},
    )
    def retrieve_transcript(self, request: Request, id: UUID) -> HttpResponse:
        """The lines of a published lesson and the lemmas that they use."""

        def get_cache_key() -> str:
            version = selectors.get_published_version(id)
            if version is None:
                raise NotFound("No published lesson has this ID.")
            return f"transcript:{id}:{version}"

        def load_data() -> object:
            lesson = get_object_or_404(Lesson, id=id)
            transcript = selectors.build_transcript(
                lesson_id=id, transcript_version=lesson.transcript_version, lines=lesson.lines.all()
            )
            return TranscriptSerializer(transcript).data

        return build_response(request, get_or_render_body(get_cache_key, load_data))


class DictionaryViewSet(ViewSet):
    @extend_schema(
        operation_id="getDictionaryEntry",
        parameters=[DictionaryQuerySerializer],
        responses={200: DictionaryEntrySerializer, **describe_errors(400, 404, 503)},
    )
    def retrieve(self, request: Request) -> Response:
        """Every sense of a lemma, with example lines from published lessons."""
        query = DictionaryQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        lemma = Lemma.objects.filter(id=query.validated_data["lemma_id"]).first()
        if lemma is None:
            raise NotFound("No lemma has this ID.")
        entry: dict[str, object] = {
            "lemma_id": lemma.id,
            "senses": entries.get_senses(lemma),
            "classifiers": entries.get_classifiers(lemma),
            "examples": selectors.get_example_lines(lemma.id),
            "credit": entries.get_credit(lemma),
        }
        # A phone's HTTP cache would keep each looked-up word after "Delete all local data".
        headers = {"Cache-Control": "no-store"}
        return Response(DictionaryEntrySerializer(entry).data, headers=headers)


@require_safe
@cache_control(public=True, max_age=COVER_MAX_AGE_SEC, immutable=True)
def serve_cover(request: HttpRequest, file_name: str) -> HttpResponse:
    if not default_storage.exists(file_name):
        raise Http404
    content_type, _ = mimetypes.guess_type(file_name)
    with default_storage.open(file_name) as cover_file:
        return HttpResponse(cover_file.read(), content_type=content_type)
