from datetime import UTC, datetime

import pytest
from rest_framework.throttling import SimpleRateThrottle

from conclave.meetings.tests.conftest import fake_relay
from conclave.speech.tests.conftest import engines
from conclave.tests.scenario import Scenario

__all__ = ["engines", "fake_relay"]


@pytest.fixture
def scenario(db, settings, monkeypatch, time_machine, published_events):
    """A private deployment without throttles. The clock is stopped, so that nothing expires."""
    settings.DEPLOYMENT = "private"
    monkeypatch.setattr(
        SimpleRateThrottle, "THROTTLE_RATES", dict.fromkeys(settings.THROTTLE_RATES)
    )
    time_machine.move_to(datetime.now(UTC), tick=False)
    return Scenario()
