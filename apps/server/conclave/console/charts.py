import json
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import Avg
from django.db.models.functions import TruncDate, TruncMinute
from django.utils import timezone
from django.utils.dateformat import format as format_date

from conclave.meetings.models import CallQuality

DAILY_CHART_DAY_COUNT = 30
AVERAGES = {"average_rtt_ms": Avg("rtt_ms"), "average_loss_pct": Avg("loss_pct")}
SERIES = [
    ("average_rtt_ms", "Round-trip time (ms)", "#4A8F94"),
    ("average_loss_pct", "Packet loss (%)", "#D9553A"),
]
# Legible on both the light and the dark theme.
TICK_COLOUR = "#857E79"
CHART_OPTIONS = json.dumps(
    {
        "animation": False,
        "aspectRatio": 2.4,
        "interaction": {"mode": "index", "intersect": False},
        "plugins": {"legend": {"display": False}},
        "scales": {
            "x": {
                "grid": {"display": False},
                "ticks": {"color": TICK_COLOUR, "maxTicksLimit": 7, "maxRotation": 0},
            },
            "y": {"beginAtZero": True, "ticks": {"color": TICK_COLOUR, "maxTicksLimit": 5}},
        },
    }
)


@dataclass(frozen=True)
class Chart:
    """A Chart.js line chart, with `data` and `options` as JSON."""

    title: str
    data: str
    options: str = CHART_OPTIONS


def build_daily_charts(*, organisation_id: UUID) -> list[Chart]:
    today = timezone.localdate()
    days = [today - timedelta(days=offset) for offset in reversed(range(DAILY_CHART_DAY_COUNT))]
    reports = CallQuality.objects.filter(
        organisation_id=organisation_id,
        at__gte=timezone.now() - timedelta(days=DAILY_CHART_DAY_COUNT),
    )
    averages = reports.values(period=TruncDate("at")).annotate(**AVERAGES)
    averages_by_day = {row["period"]: row for row in averages}
    if not averages_by_day:
        return []
    return _build_charts((averages_by_day.get(day, {"period": day}) for day in days), "j M")


def build_meeting_charts(*, meeting_id: UUID) -> list[Chart]:
    reports = CallQuality.objects.filter(meeting_id=meeting_id)
    averages = reports.values(period=TruncMinute("at")).annotate(**AVERAGES).order_by("period")
    return _build_charts(averages, "H:i")


def _build_charts(averages: Iterable[Any], label_format: str) -> list[Chart]:
    rows = list(averages)
    labels = [format_date(row["period"], label_format) for row in rows]
    charts = []
    for column, title, colour in SERIES:
        # A period without reports is a gap in the line, not a zero.
        values = [round(row[column], 1) if column in row else None for row in rows]
        dataset = {
            "label": title,
            "data": values,
            "borderColor": colour,
            "backgroundColor": colour,
            "borderWidth": 2,
            "pointRadius": 2,
        }
        charts.append(Chart(title, json.dumps({"labels": labels, "datasets": [dataset]})))
    return charts
