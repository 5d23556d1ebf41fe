from dictionary.lemma_ids import build_lemma_id


def test_default_lemma_id_is_the_normalised_spelling():
    assert build_lemma_id("กา\u0e40\u0e40ฟ ", "gaa-fɛɛ", is_homograph=False) == "กาแฟ"


def test_homograph_id_adds_the_normalised_romanisation():
    assert build_lemma_id("สระ", "sà rà", is_homograph=True) == "สระ:sà-rà"
