import pytest

from authoring.subtitles.errors import SubtitleError
from authoring.subtitles.transcript import read_transcript
from authoring.tests.subtitle_files import build_file
from dictionary.lexicon import load_lexicon


def read_files(thai, english=None):
    files = build_file("th.srt", thai), build_file("en.srt", english)
    return read_transcript(*files, load_lexicon())


def read_thai(thai, english=None):
    return [line.thai for line in read_files(thai, english).lines]


def read_pairs(thai, english=None):
    return [(line.thai, line.english) for line in read_files(thai, english).lines]


def read_timed_thai(thai, english=None):
    return [(line.start_ms, line.end_ms, line.thai) for line in read_files(thai, english).lines]


def read_error(thai, english=None):
    with pytest.raises(SubtitleError) as error_info:
        read_files(thai, english)
    return str(error_info.value)
