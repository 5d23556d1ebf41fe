import pytest

from dictionary.entries import get_classifiers, get_credit, get_senses
from dictionary.tests.factories import LemmaFactory


def test_further_senses_follow_the_own_senses():
    lemma = LemmaFactory.build(
        meanings=["cold"], pos="adjective", further_senses=[{"pos": "noun", "meaning": "evening"}]
    )

    assert get_senses(lemma) == [
        {"pos": "adjective", "meaning": "cold"},
        {"pos": "noun", "meaning": "evening"},
    ]


def test_further_sense_that_repeats_an_own_meaning_is_omitted():
    lemma = LemmaFactory.build(
        meanings=["to eat"], pos="verb", further_senses=[{"pos": "verb", "meaning": "eat, consume"}]
    )

    assert get_senses(lemma) == [{"pos": "verb", "meaning": "to eat"}]


def test_classifier_from_both_sources_is_listed_once():
    lemma = LemmaFactory.build(classifiers=["แก้ว"], further_classifiers=["ถ้วย", "แก้ว"])

    assert get_classifiers(lemma) == ["แก้ว", "ถ้วย"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"source": "core"}, "Siang core dictionary (model-written)."),
        (
            {"source": "editor", "further_classifiers": ["แก้ว"]},
            "Siang editors. Further senses: Volubilis by Francis Bastien (CC BY-SA 4.0).",
        ),
        ({"source": "imported"}, "Volubilis by Francis Bastien (CC BY-SA 4.0)."),
        (
            {"source": "imported", "is_in_wiktionary": True},
            "Volubilis by Francis Bastien (CC BY-SA 4.0). "
            "Pronunciation: Wiktionary contributors, via WikiPron (CC BY-SA).",
        ),
    ],
)
def test_credit_names_each_source_of_the_entry(fields, expected):
    assert get_credit(LemmaFactory.build(**fields)) == expected
