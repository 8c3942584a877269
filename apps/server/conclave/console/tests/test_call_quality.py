import json
from datetime import UTC, datetime, timedelta

import pytest

from conclave.console.charts import build_daily_charts, build_meeting_charts
from conclave.console.tests.rows import create_measured_meeting
from conclave.meetings.admin import rate_quality
from conclave.meetings.tests.factories import LiveMeetingFactory
from conclave.organisations.tests.factories import OrganisationFactory

NOW = datetime(2027, 1, 9, 12, 0, tzinfo=UTC)


@pytest.fixture
def meeting(user, time_machine):
    time_machine.move_to(NOW)
    return LiveMeetingFactory(host=user)


def create_reports(meeting, rtts_by_time):
    for at, rtts_ms in rtts_by_time.items():
        for rtt_ms in rtts_ms:
            meeting.quality_reports.create(
                organisation=meeting.organisation, rtt_ms=rtt_ms, loss_pct=0, at=at
            )


def get_values(chart):
    return json.loads(chart.data)["datasets"][0]["data"]


def test_daily_chart_averages_each_day_and_leaves_gaps(meeting):
    create_reports(meeting, {NOW - timedelta(days=2): [40], NOW: [100, 200]})

    rtt_chart, _ = build_daily_charts(organisation_id=meeting.organisation_id)

    assert get_values(rtt_chart)[-3:] == [40, None, 150]


def test_meeting_chart_averages_each_minute(meeting):
    create_reports(meeting, {NOW + timedelta(minutes=1): [40], NOW: [100, 200]})

    rtt_chart, _ = build_meeting_charts(meeting_id=meeting.id)

    assert get_values(rtt_chart) == [150, 40]


def test_overview_omits_other_organisations(console_client):
    create_measured_meeting(OrganisationFactory(), "Planning")

    context = console_client.get("/console/").context

    assert (context["charts"], context["counters"][0]["row_count"]) == ([], 1)


@pytest.mark.parametrize(
    ("rtt_ms", "loss_pct", "expected_rating"),
    [(200, 2, "Good"), (201, 0, "Fair"), (50, 5, "Fair"), (50, 5.1, "Poor")],
)
def test_rating_follows_the_worse_measurement(rtt_ms, loss_pct, expected_rating):
    assert rate_quality(rtt_ms=rtt_ms, loss_pct=loss_pct) == expected_rating
