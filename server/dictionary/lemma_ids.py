from dictionary.normalisation import normalise_headword
from dictionary.paiboon import normalise_romanisation


def build_lemma_id(thai: str, romanisation: str, *, is_homograph: bool) -> str:
    """Return the spelling for its default lemma, and `spelling:romanisation` for a further one."""
    headword = normalise_headword(thai)
    return f"{headword}:{normalise_romanisation(romanisation)}" if is_homograph else headword
