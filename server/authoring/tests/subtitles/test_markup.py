import pytest

from authoring.tests.subtitle_files import build_srt
from authoring.tests.subtitles.helpers import read_files, read_pairs, read_thai

each_header = pytest.mark.parametrize(
    "header",
    [
        "1\n00:00:01,000 --> 00:00:02,000\n",
        "WEBVTT\n\n00:01.000 --> 00:02.000\n",
        "0:00:01.000,0:00:02.000\n",
    ],
    ids=["srt", "vtt", "sbv"],
)


@each_header
@pytest.mark.parametrize(
    "markup",
    [
        "<i>ชา</i> <B>กาแฟ</B>",
        '<font color="#ffff00">ชา</font> <span style="color: red">กาแฟ</span>',
        "<v Nok><c.yellow>ชา</c> กาแฟ",
        r"{\an8}{\i1}ชา{\i0}\hกาแฟ",
        r"ชา\Nกาแฟ",
        "ชา<br/>กาแฟ",
        "ชา&nbsp;&#3585;าแฟ",
        "ชา\t กาแฟ\x00",
    ],
)
def test_markup_is_removed(header, markup):
    assert read_thai(header + markup) == ["ชา กาแฟ"]


@each_header
def test_escaped_tag_stays_text(header):
    assert read_thai(header + "ชา &amp; &lt;b&gt;กาแฟ") == ["ชา & <b>กาแฟ"]


@each_header
@pytest.mark.parametrize(
    "text", ["ชอบ <3 กาแฟ", "สวัสดี <your name> ครับ", "ชา {เย็น}", "ชา R&B", "a<b และ c>d"]
)
def test_brackets_and_ampersands_that_are_not_markup_stay_text(header, text):
    assert read_thai(header + text) == [text]


@pytest.mark.parametrize(
    "description", ["[เพลง]", "[ประตูปิด]", "[ประตู\nปิด]", "(หัวเราะ)", "(เสียงฝน)", "♪ ♪", "- [Music]"]
)
def test_sound_description_gives_no_line(description):
    assert read_thai(build_srt(description, "กาแฟ")) == ["กาแฟ"]


def test_sound_label_beside_speech_is_removed():
    pairs = read_pairs(build_srt("กาแฟ [เพลง]"), build_srt("[Applause] Coffee."))

    assert pairs == [("กาแฟ", "Coffee.")]


def test_full_stop_of_a_sound_label_is_removed_with_it():
    assert read_pairs(build_srt("ชา"), build_srt("Tea. [Laughs].")) == [("ชา", "Tea.")]


def test_removed_sound_description_is_reported():
    warnings = read_files(build_srt("กาแฟ", "[เพลง]")).warnings

    assert warnings == ["th.srt: left out sound descriptions: 0:02.000 “[เพลง]”."]


def test_warning_counts_the_cues_that_it_does_not_list():
    [warning] = read_files(build_srt("กาแฟ", *["[เพลง]"] * 8)).warnings

    assert warning.endswith("0:10.000 “[เพลง]”, and 3 more.")


@pytest.mark.parametrize("text", ["โอเลี้ยง [กาแฟเย็น]", "กาแฟ(เย็น)", "♪ ชอบกาแฟ ♪", "ชา (เสียงสามัญ)"])
def test_notes_and_lyrics_are_speech(text):
    assert read_thai(build_srt(text)) == [text]


def test_speaker_change_mark_is_removed():
    assert read_thai(build_srt("&gt;&gt; สวัสดี")) == ["สวัสดี"]
