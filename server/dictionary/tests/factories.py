import factory

from dictionary.models import Lemma, LemmaSource
from dictionary.paiboon import get_tones


class LemmaFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Lemma

    class Params:
        pos = "noun"

    id = factory.SelfAttribute("thai")
    thai = "กาแฟ"
    romanisation = "gaa-fɛɛ"
    tones = factory.LazyAttribute(lambda lemma: get_tones(lemma.romanisation))
    meanings = factory.List(["coffee"])
    meaning_pos = factory.LazyAttribute(lambda lemma: [lemma.pos] * len(lemma.meanings))
    source = LemmaSource.CORE
