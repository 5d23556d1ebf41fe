import pytest

from dictionary.lexicon import Lexicon

CURATED_ROMANISATIONS = {
    **{"กาแฟ": "gaa-fɛɛ", "เย็น": "yen", "บาท": "bàat", "เปิด": "bpə̀ət", "น.": "naa-lí-gaa"},
    **{"ช้า": "cháa", "ค่อย": "kɔ̂i", "ค่อยๆ": "kɔ̂i-kɔ̂i", "กรุงเทพ": "grung-têep", "ไป": "bpai"},
    **{"มา": "maa", "มาก": "mâak", "กว่า": "gwàa", "ขอ": "kɔ̌ɔ", "คน": "kon", "ใน": "nai"},
    **{"ไม่": "mâi", "ได้": "dâai", "ไม่ได้": "mâi-dâai"},
    **{"ปาก": "bpàak", "กา": "gaa", "ซื้อ": "sʉ́ʉ", "บ้าน": "bâan", "หัว": "hǔa", "หิน": "hǐn"},
}
IMPORTED_ROMANISATIONS = {"ซื้อบ้าน": "sʉ́ʉ-bâan", "คนใน": "kon-nai", "หัวหิน": "hǔa-hǐn"}


@pytest.fixture(scope="session")
def lexicon():
    return Lexicon(
        romanisations=CURATED_ROMANISATIONS | IMPORTED_ROMANISATIONS,
        curated_ids=set(CURATED_ROMANISATIONS),
        proper_noun_ids={"หัวหิน"},
        wiktionary_ids=set(),
    )


@pytest.fixture
def content_directory(settings, tmp_path):
    settings.CONTENT_DIR = tmp_path
    return tmp_path
