import pytest

from authoring.tests.subtitle_files import create_lemmas


@pytest.fixture(autouse=True)
def load_lemmas(db):
    create_lemmas()
