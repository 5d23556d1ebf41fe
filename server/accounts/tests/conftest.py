from datetime import timedelta

import pytest
from django.utils import timezone


class FakeClock:
    def __init__(self):
        self.now = timezone.now()

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


@pytest.fixture
def clock(monkeypatch):
    fake_clock = FakeClock()
    monkeypatch.setattr(timezone, "now", lambda: fake_clock.now)
    return fake_clock
