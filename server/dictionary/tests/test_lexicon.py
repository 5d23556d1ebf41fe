import pytest

from dictionary.lexicon import load_lexicon
from dictionary.models import Lemma
from dictionary.tests.factories import LemmaFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def _load_lexicon_with_one_lemma(db):
    LemmaFactory(thai="น้ำ", romanisation="nám", source="imported")
    load_lexicon()


def test_unchanged_dictionary_costs_one_query(django_assert_num_queries):
    with django_assert_num_queries(1):
        load_lexicon()


def test_added_lemma_is_visible():
    LemmaFactory(thai="ชา", romanisation="chaa")

    assert load_lexicon().find_lemma_id("ชา") == "ชา"


def test_changed_romanisation_is_visible():
    Lemma.objects.update(romanisation="náam")

    assert load_lexicon().romanisations == {"น้ำ": "náam"}


def test_changed_source_is_visible():
    Lemma.objects.update(source="editor")

    assert load_lexicon().curated_ids == {"น้ำ"}


def test_deleted_lemma_is_absent():
    Lemma.objects.all().delete()

    assert load_lexicon().find_lemma_id("น้ำ") is None
