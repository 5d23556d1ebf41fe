import pytest

from authoring.tests.editing.support import create_dictionary
from dictionary.lexicon import load_lexicon


@pytest.fixture(autouse=True)
def lexicon(db):
    create_dictionary()
    return load_lexicon()
