from collections import Counter

from authoring.importing.snapshots import LineSnapshot
from catalog.models import MAX_COVER_WORD_LENGTH
from dictionary.models import Lemma, PartOfSpeech


def choose_cover_word(lines: list[LineSnapshot]) -> str:
    """Returns the most frequent noun of `lines` that fits Lesson.cover_word, or ""."""
    counts = Counter(token["text"] for line in lines for token in line.tokens)
    lemmas = Lemma.objects.filter(id__in=counts, meaning_pos__0=PartOfSpeech.NOUN)
    nouns = set(lemmas.values_list("thai", flat=True))
    candidates = [word for word in counts if word in nouns and len(word) <= MAX_COVER_WORD_LENGTH]
    return max(candidates, key=lambda word: counts[word], default="")
