import pytest

from authoring.tests.editing.support import create_dictionary
from catalog.tests.factories import LessonFactory


@pytest.fixture(autouse=True)
def dictionary(db):
    create_dictionary()


@pytest.fixture
def lesson():
    return LessonFactory()
