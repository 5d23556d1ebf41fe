import pytest

from catalog.tests.factories import TranscriptLineFactory, build_token
from dictionary.tests.factories import LemmaFactory

pytestmark = pytest.mark.django_db


def get_entry(client):
    return client.get("/dictionary", {"lemmaId": "กาแฟ"}).json()


def create_example_line(**overrides):
    defaults = {"lesson__status": "published", "tokens": [build_token(lemma_id="กาแฟ")]}
    return TranscriptLineFactory(**defaults | overrides)


def test_entry_has_the_documented_fields(client):
    LemmaFactory(classifiers=["แก้ว"])
    line = create_example_line()

    assert get_entry(client) == {
        "lemmaId": "กาแฟ",
        "senses": [{"pos": "noun", "meaning": "coffee"}],
        "classifiers": ["แก้ว"],
        "examples": [
            {
                "lessonId": str(line.lesson_id),
                "lessonTitle": "Ordering coffee",
                "thai": "กาแฟ",
                "romanisation": "gaa-fɛɛ",
                "english": "Coffee.",
            }
        ],
        "credit": "Siang core dictionary (model-written).",
    }


def test_entry_includes_imported_senses(client):
    LemmaFactory(further_senses=[{"pos": "noun", "meaning": "coffee plant"}])

    assert get_entry(client)["senses"][1] == {"pos": "noun", "meaning": "coffee plant"}


@pytest.mark.parametrize(
    "overrides",
    [{"lesson__status": "draft"}, {"english": ""}, {"tokens": [build_token(lemma_id="กาแฟเย็น")]}],
    ids=["draft", "untranslated", "other lemma"],
)
def test_unsuitable_line_is_not_an_example(client, overrides):
    LemmaFactory()
    create_example_line(**overrides)

    assert get_entry(client)["examples"] == []


def test_entry_has_at_most_three_examples(client):
    LemmaFactory()
    for thai in ["กาแฟร้อน", "กาแฟเย็น", "กาแฟดำ", "กาแฟนม"]:
        create_example_line(thai=thai)

    assert len(get_entry(client)["examples"]) == 3


def test_repeated_line_is_one_example(client):
    LemmaFactory()
    create_example_line()
    create_example_line()

    assert len(get_entry(client)["examples"]) == 1


def test_unknown_lemma_is_not_found(client):
    assert get_entry(client)["code"] == "not_found"


def test_missing_lemma_id_is_named_in_the_error(client):
    assert client.get("/dictionary").json() == {
        "code": "invalid_request",
        "message": "lemmaId: This field is required.",
    }


def test_entry_is_not_stored_by_http_caches(client):
    LemmaFactory()

    response = client.get("/dictionary", {"lemmaId": "กาแฟ"})

    assert response["Cache-Control"] == "no-store"
