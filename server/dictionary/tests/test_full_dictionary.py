import pytest

from dictionary.importing.full import import_dictionary
from dictionary.models import Lemma
from dictionary.tests.factories import LemmaFactory
from dictionary.tests.source_files import (
    build_volubilis_row,
    write_volubilis_file,
    write_wikipron_file,
)

pytestmark = pytest.mark.django_db

FRUIT_ROW = build_volubilis_row("ผลไม้", "/phon ¯la ¯māi", "fruit", classifiers="lūk (ลูก)")
HOMOGRAPH_ROWS = [
    build_volubilis_row("สระ", "_sa_ra", "vowel"),
    build_volubilis_row("สระ", "_sa", "pool"),
]
HOMOGRAPH_IPA = ["สระ\ts a ˨˩", "สระ\ts a ˨˩ r a ˨˩"]


@pytest.fixture
def import_rows(tmp_path):
    def import_rows(*rows, ipa=()):
        return import_dictionary(
            volubilis_path=write_volubilis_file(tmp_path, *rows),
            wikipron_path=write_wikipron_file(tmp_path, *ipa),
            report_progress=print,
        )

    return import_rows


def get_values_by_id(field):
    return dict(Lemma.objects.values_list("id", field))


def test_row_becomes_a_lemma(import_rows):
    import_rows(FRUIT_ROW)

    assert Lemma.objects.values("romanisation", "tones", "meanings", "classifiers").get() == {
        "romanisation": "pǒn-lá-máai",
        "tones": ["rising", "high", "high"],
        "meanings": ["fruit"],
        "classifiers": ["ลูก"],
    }


def test_wikipron_pronunciation_wins(import_rows):
    import_rows(build_volubilis_row("เค้ก", "\\khēk", "cake"), ipa=["เค้ก\tkʰ eː k̚ ˦˥"])

    assert get_values_by_id("romanisation") == {"เค้ก": "kéek"}


def test_volubilis_chooses_among_wikipron_rows(import_rows):
    import_rows(build_volubilis_row("ไข่", "_khai", "egg"), ipa=["ไข่\tkʰ a j ˧", "ไข่\tkʰ a j ˨˩"])

    assert get_values_by_id("tones") == {"ไข่": ["low"]}


def test_compound_takes_its_tones_from_the_wikipron_words_in_it(import_rows):
    import_rows(build_volubilis_row("ไข่งู", "-khai -ngu", "snake egg"), ipa=["ไข่\tkʰ a j ˨˩"])

    assert get_values_by_id("romanisation") == {"ไข่งู": "kài-nguu"}


def test_word_that_only_looks_like_a_compound_keeps_its_reading(import_rows):
    ipa = ["เส\ts eː ˩˩˦", "นอ\tn ɔː ˧"]

    import_rows(build_volubilis_row("เสนอ", "_sa/noē", "offer"), ipa=ipa)

    assert get_values_by_id("romanisation") == {"เสนอ": "sà-nə̌ə"}


def test_word_with_a_mid_tone_on_a_dead_syllable_is_not_stored(import_rows):
    import_rows(build_volubilis_row("รถไฟ", "-rot -fai", "train"))

    assert not Lemma.objects.exists()


def test_wikipron_supplies_a_missing_pronunciation(import_rows):
    import_rows(build_volubilis_row("ไข่", "", "egg"), ipa=["ไข่\tkʰ a j ˨˩"])

    assert get_values_by_id("romanisation") == {"ไข่": "kài"}


@pytest.mark.parametrize("phonetics", ["", "rot fai", "¯rot"])
def test_word_without_complete_tones_is_not_stored(import_rows, phonetics):
    import_rows(build_volubilis_row("รถไฟ", phonetics, "train"))

    assert not Lemma.objects.exists()


def test_sense_of_a_truncated_headword_is_omitted(import_rows):
    import_rows(
        build_volubilis_row("ไฟ", "¯rot-fai", "train"), build_volubilis_row("ไฟ", "-fai", "fire")
    )

    assert get_values_by_id("meanings") == {"ไฟ": ["fire"]}


def test_senses_after_the_fourth_are_further_senses(import_rows):
    import_rows(*(FRUIT_ROW | {"english": meaning} for meaning in "abcde"))

    assert get_values_by_id("further_senses") == {"ผลไม้": [{"pos": "noun", "meaning": "e"}]}


def test_each_pronunciation_gets_its_own_lemma(import_rows):
    import_rows(*HOMOGRAPH_ROWS, ipa=HOMOGRAPH_IPA)

    assert get_values_by_id("meanings") == {"สระ": ["vowel"], "สระ:sà": ["pool"]}


def test_lemma_ids_survive_a_change_of_row_order(import_rows):
    import_rows(*HOMOGRAPH_ROWS, ipa=HOMOGRAPH_IPA)

    import_rows(*reversed(HOMOGRAPH_ROWS), ipa=HOMOGRAPH_IPA)

    assert get_values_by_id("meanings") == {"สระ": ["vowel"], "สระ:sà": ["pool"]}


def test_repeated_import_changes_nothing(import_rows):
    import_rows(FRUIT_ROW, *HOMOGRAPH_ROWS, ipa=HOMOGRAPH_IPA)

    update = import_rows(FRUIT_ROW, *HOMOGRAPH_ROWS, ipa=HOMOGRAPH_IPA)

    assert str(update) == "0 lemmas added, 0 updated"


def test_lemma_that_left_the_files_is_not_deleted(import_rows):
    import_rows(FRUIT_ROW)

    import_rows()

    assert get_values_by_id("meanings") == {"ผลไม้": ["fruit"]}


@pytest.mark.parametrize("source", ["core", "editor"])
def test_curated_lemma_only_gains_further_senses(import_rows, source):
    LemmaFactory(thai="ผลไม้", romanisation="pǒn-máai", meanings=["produce"], source=source)

    import_rows(FRUIT_ROW)

    assert Lemma.objects.values("romanisation", "meanings", "further_senses").get() == {
        "romanisation": "pǒn-máai",
        "meanings": ["produce"],
        "further_senses": [{"pos": "noun", "meaning": "fruit"}],
    }


def test_lemmas_that_differ_only_in_tone_get_the_senses_of_their_part_of_speech(import_rows):
    LemmaFactory(thai="ไหม", romanisation="mái", pos="particle")
    LemmaFactory(id="ไหม:mǎi", thai="ไหม", romanisation="mǎi", pos="noun")

    import_rows(build_volubilis_row("ไหม", "/mai", "thread"))

    assert get_values_by_id("further_senses") == {
        "ไหม": [],
        "ไหม:mǎi": [{"pos": "noun", "meaning": "thread"}],
    }
