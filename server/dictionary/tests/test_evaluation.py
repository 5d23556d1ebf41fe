import pytest
from django.core.management import CommandError, call_command

from dictionary.evaluation import read_gold_corpus, score_segmenter


def score_words(words, gold_words, lexicon):
    return score_segmenter(lambda text: words, [gold_words], lexicon)


def format_conllu_row(word_id, word, annotations="_"):
    return "\t".join([word_id, word, *["_"] * 7, annotations])


def test_f1_counts_exact_spans(lexicon):
    assert score_words(["ไม่ได้", "ไป"], ["ไม่", "ได้", "ไป"], lexicon).f1 == 0.4


def test_joining_gold_words_is_no_crossing(lexicon):
    assert score_words(["ไม่ได้"], ["ไม่", "ได้"], lexicon).crossing_rate == 0


def test_word_with_a_part_of_a_gold_word_is_a_crossing(lexicon):
    assert score_words(["ตาก", "ลม"], ["ตา", "กลม"], lexicon).crossing_rate == 0.5


def test_coverage_is_the_share_of_words_with_a_lemma(lexicon):
    assert score_words(["ขอ", "ชา"], ["ขอ", "ชา"], lexicon).coverage == 0.5


def test_only_thai_words_are_scored(lexicon):
    assert score_words(["ไป", "7:00"], ["ไป", "7", ":", "00"], lexicon).f1 == 1


def test_repetition_mark_is_split_off_before_scoring(lexicon):
    assert score_words(["ช้า", "ๆ"], ["ช้าๆ"], lexicon).f1 == 1


def test_conllu_gives_sentences_of_words_and_spaces(tmp_path):
    path = tmp_path / "gold.conllu"
    rows = [
        "# sent_id = 1",
        format_conllu_row("1", "ขอ", "SpaceAfter=No"),
        format_conllu_row("2", "ชา"),
        "",
        format_conllu_row("1", "ไป"),
    ]
    path.write_text("\n".join(rows), encoding="utf-8")

    assert read_gold_corpus(path) == [["ขอ", "ชา", " "], ["ไป", " "]]


@pytest.mark.django_db
def test_command_prints_a_row_for_each_segmenter(tmp_path, capsys):
    path = tmp_path / "gold.label"
    path.write_text("ผม|ชอบ|แมว", encoding="utf-8")

    call_command("evaluate_segmentation", path)

    assert [line.split() for line in capsys.readouterr().out.splitlines()[2:]] == [
        ["siang", "100.0", "0.00%", "0.0%"],
        ["newmm", "100.0", "0.00%", "0.0%"],
    ]


@pytest.mark.parametrize(
    ("file_name", "message"),
    [
        ("gold.txt", "expected a .conllu or .label file"),
        ("gold.conllu", "gold.conllu:1: expected 10 columns, found 1"),
        ("gold.label", "contains no Thai words"),
    ],
)
def test_command_refuses_a_file_that_is_no_gold_corpus(tmp_path, file_name, message):
    path = tmp_path / file_name
    path.write_text("hello")

    with pytest.raises(CommandError, match=message):
        call_command("evaluate_segmentation", path)
