"""The full dictionary entry of a lemma: its own data, then what an import added."""

from dictionary.models import Lemma, LemmaSource, Sense

VOLUBILIS_CREDIT = "Volubilis by Francis Bastien (CC BY-SA 4.0)"
WIKTIONARY_CREDIT = "Wiktionary contributors, via WikiPron (CC BY-SA)"

SOURCE_CREDITS: dict[str, str] = {
    LemmaSource.CORE: "Siang core dictionary (model-written).",
    LemmaSource.EDITOR: "Siang editors.",
    LemmaSource.IMPORTED: f"{VOLUBILIS_CREDIT}.",
}


def get_own_senses(lemma: Lemma) -> list[Sense]:
    return [
        Sense(pos=pos, meaning=meaning)
        for pos, meaning in zip(lemma.meaning_pos, lemma.meanings, strict=True)
    ]


def get_senses(lemma: Lemma) -> list[Sense]:
    """Return the lemma's own senses, then each further sense that is more than a repetition."""
    synonyms = {synonym for meaning in lemma.meanings for synonym in _split_synonyms(meaning)}
    return get_own_senses(lemma) + [
        sense
        for sense in lemma.further_senses
        if _split_synonyms(sense["meaning"])[0] not in synonyms
    ]


def get_classifiers(lemma: Lemma) -> list[str]:
    return list(dict.fromkeys(lemma.classifiers + lemma.further_classifiers))


def get_credit(lemma: Lemma) -> str:
    credit = SOURCE_CREDITS[lemma.source]
    if lemma.source == LemmaSource.IMPORTED:
        return f"{credit} Pronunciation: {WIKTIONARY_CREDIT}." if lemma.is_in_wiktionary else credit
    if lemma.further_senses or lemma.further_classifiers:
        return f"{credit} Further senses: {VOLUBILIS_CREDIT}."
    return credit


def _split_synonyms(meaning: str) -> list[str]:
    return [synonym.removeprefix("to ") for synonym in meaning.split(", ")]
