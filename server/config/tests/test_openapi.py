"""Schemathesis sends valid and invalid requests generated from the committed OpenAPI file."""

import pytest
import schemathesis
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck, seed
from hypothesis import settings as hypothesis_settings
from schemathesis import checks

from accounts.services import issue_token
from accounts.tests.support import EMAIL, get_emailed_code, request_code
from catalog.tests.factories import (
    PublishedLessonFactory,
    SeriesFactory,
    TranscriptLineFactory,
    build_token,
)
from dictionary.tests.factories import LemmaFactory

# The WSGI handler closes the connection after each request, which would end a test transaction.
pytestmark = pytest.mark.django_db(transaction=True)

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()


def get_validated_response(case):
    return case.call_and_validate(
        headers={
            # Schemathesis does not decompress the responses of a WSGI application.
            "Accept-Encoding": "identity",
            "Authorization": f"Bearer {issue_token(email=EMAIL).key}",
        },
        checks=[
            checks.status_code_conformance,
            checks.content_type_conformance,
            checks.response_schema_conformance,
        ],
    )


@schema.parametrize()
@seed(1)
@hypothesis_settings(max_examples=25, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case):
    assert get_validated_response(case).status_code < 500


@pytest.mark.parametrize("path", ["/lessons", "/lessons/{id}/transcript", "/dictionary"])
def test_stored_lesson_gives_a_documented_response(path):
    lesson = PublishedLessonFactory(series=SeriesFactory(), part=1, cover="covers/cafe.jpg")
    lemma = LemmaFactory()
    TranscriptLineFactory(lesson=lesson, tokens=[build_token(lemma_id=lemma.id), build_token("?")])
    case = schema[path]["GET"].Case(
        path_parameters={"id": str(lesson.id)}, query={"lemmaId": lemma.id}
    )

    assert get_validated_response(case).status_code == 200


def test_emailed_code_gives_a_documented_response():
    request_code()
    case = schema["/auth/verify"]["POST"].Case(body={"email": EMAIL, "code": get_emailed_code()})

    assert get_validated_response(case).status_code == 200
