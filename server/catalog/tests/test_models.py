import pytest
from django.db import IntegrityError

from catalog.tests.factories import LessonFactory, SeriesFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("part", [None, 0])
def test_series_needs_a_positive_part(part):
    with pytest.raises(IntegrityError, match="series_and_part_together"):
        LessonFactory(series=SeriesFactory(), part=part)


def test_part_needs_a_series():
    with pytest.raises(IntegrityError, match="series_and_part_together"):
        LessonFactory(part=1)


def test_part_is_unique_within_a_series():
    series = SeriesFactory()
    LessonFactory(series=series, part=1)

    with pytest.raises(IntegrityError, match="unique_series_part"):
        LessonFactory(series=series, part=1)
