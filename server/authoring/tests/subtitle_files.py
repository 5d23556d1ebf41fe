"""Builders for the subtitle files and the dictionary of the import tests."""

from authoring.subtitles.reading import SubtitleFile
from dictionary.models import Lemma
from dictionary.tests.factories import LemmaFactory

ROMANISATIONS = {
    "กาแฟ": "gaa-fɛɛ",
    "กาย": "gaai",
    "กำลัง": "gam-lang",
    "กรุงเทพฯ": "grung-têep",
    "ครับ": "kráp",
    "ครับผม": "kráp-pǒm",
    "ชอบ": "chɔ̂ɔp",
    "ชา": "chaa",
    "ช้า": "cháa",
    "ทำงาน": "tam-ngaan",
    "ทุกวัน": "túk-wan",
    "บาท": "bàat",
    "เปิด": "bpə̀ət",
    "ไป": "bpai",
    "มา": "maa",
    "เย็น": "yen",
    "สวัสดี": "sà-wàt-dii",
    "ออก": "ɔ̀ɔk",
    "ออกกำลังกาย": "ɔ̀ɔk-gam-lang-gaai",
}


def create_lemmas():
    Lemma.objects.bulk_create(
        LemmaFactory.build(thai=thai, romanisation=romanisation)
        for thai, romanisation in ROMANISATIONS.items()
    )


def format_srt_time(time_ms):
    seconds, milliseconds = divmod(time_ms, 1000)
    return f"{seconds // 3600:02}:{seconds // 60 % 60:02}:{seconds % 60:02},{milliseconds:03}"


def build_timed_srt(*cues):
    """Each cue is `(start_ms, end_ms, text)`."""
    return "".join(
        f"{number}\n{format_srt_time(start_ms)} --> {format_srt_time(end_ms)}\n{text}\n\n"
        for number, (start_ms, end_ms, text) in enumerate(cues, start=1)
    )


def build_srt(*texts):
    """Each text becomes a cue of two seconds, from 0 and without gaps."""
    return build_timed_srt(
        *((index * 2000, (index + 1) * 2000, text) for index, text in enumerate(texts))
    )


def build_file(name, content):
    if content is None:
        return None
    return SubtitleFile(name, content.encode() if isinstance(content, str) else content)
