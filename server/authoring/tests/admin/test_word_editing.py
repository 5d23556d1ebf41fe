from pytest_django.asserts import assertContains

from authoring.tests.admin.support import get_lesson_url, list_lines, post_operation, reload_model
from authoring.tests.editing.support import create_line, get_values
from catalog.tests.factories import LessonFactory
from dictionary.models import Lemma

LATTE_FIELDS = {"romanisation": "laa-dtêe", "pos": "noun", "meaning": "latte"}


def choose_meaning(client, line, choice, **fields):
    return post_operation(client, reload_model(line), "choose_meaning", 0, choice=choice, **fields)


def test_merging_and_splitting_moves_a_word_boundary(admin_client, lesson):
    line = create_line(lesson, "ตา|กลม")

    post_operation(admin_client, line, "merge_words", word=0, side="next")
    post_operation(admin_client, reload_model(line), "split_word", word=0, offset=3)

    assert reload_model(line).romanisation == "dtàak lom"


def test_a_word_merged_with_the_previous_one_stays_selected(admin_client, lesson):
    line = create_line(lesson, "ขอ|กา|แฟ")

    response = post_operation(admin_client, line, "merge_words", word=2, side="previous")

    assert admin_client.get(response.url).context["token"]["text"] == "กาแฟ"


def test_choosing_a_homograph_changes_the_tone_of_that_occurrence_only(admin_client, lesson):
    line = create_line(lesson, "เขา เขา")

    choose_meaning(admin_client, line, "เขา:kǎo|mountain")

    assert reload_model(line).romanisation == "kǎo káo"


def test_an_elongated_word_offers_the_meanings_of_its_lemma(admin_client, lesson):
    line = create_line(lesson, "เย็นนนน")

    choose_meaning(admin_client, line, "เย็น|evening")

    assert get_values(reload_model(line).tokens, "meaning_index") == [1]


def test_a_meaning_of_another_spelling_cannot_be_chosen(admin_client, lesson):
    response = choose_meaning(admin_client, create_line(lesson, "เขา"), "กาแฟ|coffee")

    assertContains(response, "Choose again.")


def test_a_lesson_wide_choice_keeps_an_earlier_different_choice(admin_client, lesson):
    lines = [create_line(lesson, "เขา") for _ in range(3)]
    choose_meaning(admin_client, lines[2], "เขา|he, she")

    choose_meaning(admin_client, lines[0], "เขา:kǎo|mountain", is_lesson_wide=True)

    assert list_lines(lesson, "romanisation") == ["kǎo", "kǎo", "káo"]


def test_a_lesson_wide_choice_can_be_revised_in_one_step(admin_client, lesson):
    lines = [create_line(lesson, "เขา") for _ in range(2)]
    choose_meaning(admin_client, lines[0], "เขา:kǎo|mountain", is_lesson_wide=True)

    choose_meaning(admin_client, lines[0], "เขา|he, she", is_lesson_wide=True)

    assert list_lines(lesson, "romanisation") == ["káo", "káo"]


def test_a_name_has_no_lemma(admin_client, lesson):
    line = create_line(lesson, "ลม")

    post_operation(admin_client, line, "mark_name", word=0)

    [token] = reload_model(line).tokens
    assert (token["is_name"], token["lemma_id"]) == (True, None)


def test_a_lesson_wide_name_joins_occurrences_that_were_split(admin_client, lesson):
    line = create_line(lesson, "มะลิ")
    create_line(lesson, "มะ|ลิ|ขอ|กาแฟ")

    post_operation(admin_client, line, "mark_name", 0, romanisation="má-lí", is_lesson_wide=True)

    assert list_lines(lesson, "romanisation") == ["má-lí", "má-lí kɔ̌ɔ gaa-fɛɛ"]


def test_a_suggested_pronunciation_is_shown_as_unconfirmed(admin_client, lesson):
    line = create_line(lesson, "บ้าน")

    response = admin_client.get(get_lesson_url(lesson), {"line": line.id, "word": 0})

    assertContains(response, 'value="bâan"')
    assertContains(response, "This pronunciation is a guess from the spelling.")


def test_an_added_lemma_has_the_confirmed_tones(admin_client, lesson):
    post_operation(admin_client, create_line(lesson, "ลาเต้"), "add_lemma", 0, **LATTE_FIELDS)

    assert Lemma.objects.get(id="ลาเต้", source="editor").tones == ["mid", "falling"]


def test_an_added_lemma_is_linked_in_other_lessons(admin_client, lesson):
    other_line = create_line(LessonFactory(), "ขอ|ลา|เต้")

    post_operation(admin_client, create_line(lesson, "ลาเต้"), "add_lemma", 0, **LATTE_FIELDS)

    assert get_values(reload_model(other_line).tokens, "lemma_id") == ["ขอ", "ลาเต้"]
    assert reload_model(other_line.lesson).transcript_version == 2


def test_an_added_homograph_is_linked_to_the_selected_word_only(admin_client, lesson):
    line = create_line(lesson, "ตา ตา")

    post_operation(admin_client, line, "add_lemma", 1, romanisation="dtǎa", pos="noun", meaning="x")

    assert get_values(reload_model(line).tokens, "lemma_id") == ["ตา", "ตา:dtǎa"]


def test_an_existing_pronunciation_cannot_be_added_again(admin_client, lesson):
    fields = LATTE_FIELDS | {"romanisation": "lom"}

    response = post_operation(admin_client, create_line(lesson, "ลม"), "add_lemma", 0, **fields)

    assertContains(response, "The dictionary already has ลม (lom).")


def test_a_pronunciation_must_be_paiboon(admin_client, lesson):
    fields = LATTE_FIELDS | {"romanisation": "latte"}

    response = post_operation(admin_client, create_line(lesson, "ลาเต้"), "add_lemma", 0, **fields)

    assertContains(response, "is not a Paiboon syllable")
