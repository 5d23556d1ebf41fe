import json
from io import BytesIO, TextIOWrapper

import pytest
from django.core.management import CommandError, call_command

from dictionary.tests.factories import LemmaFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def annotate_bytes(monkeypatch, capsys):
    def annotate_bytes(content):
        monkeypatch.setattr("sys.stdin", TextIOWrapper(BytesIO(content)))
        call_command("annotate_text")
        return [json.loads(line) for line in capsys.readouterr().out.splitlines()]

    return annotate_bytes


def test_line_is_printed_with_its_tokens_and_lemmas(annotate_bytes):
    LemmaFactory(thai="ชา", romanisation="chaa", meanings=["tea"])

    [annotation] = annotate_bytes("ชา\n".encode())

    assert annotation == {
        "thai": "ชา",
        "romanisation": "chaa",
        "tokens": [
            {"text": "ชา", "lemmaId": "ชา", "startChar": 0, "endChar": 2, "meaningIndex": 0}
        ],
        "lemmas": [
            {
                "id": "ชา",
                "thai": "ชา",
                "romanisation": "chaa",
                "tones": ["mid"],
                "pos": "noun",
                "meanings": ["tea"],
                "meaningPos": ["noun"],
            }
        ],
    }


def test_each_input_line_gives_one_normalised_output_line(annotate_bytes):
    annotations = annotate_bytes("\ufeffชา\r\n\r\nกา\u200bแฟ".encode())

    assert [annotation["thai"] for annotation in annotations] == ["ชา", "", "กาแฟ"]


def test_input_in_another_encoding_is_refused(annotate_bytes):
    with pytest.raises(CommandError, match="stdin is not UTF-8 text"):
        annotate_bytes("ชา".encode("cp874"))
