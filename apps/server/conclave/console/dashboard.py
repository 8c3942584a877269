from typing import Any

from django.db.models import Model, Q
from django.http import HttpRequest

from conclave.accounts.models import User
from conclave.audit.models import AuditEvent
from conclave.console.base import get_console_user
from conclave.console.charts import build_daily_charts
from conclave.console.models import Applicant
from conclave.console.site import console_site
from conclave.contacts.models import Report
from conclave.devices.models import Device
from conclave.organisations.models import SetupRequest

# A counter without a filter counts the page's pending rows.
COUNTERS: list[tuple[str, type[Model], Q | None]] = [
    ("Active users", User, Q(status=User.Status.ACTIVE)),
    ("Requests to join", Applicant, None),
    ("Signed-in devices", Device, Q(revoked_at=None)),
    ("Open reports", Report, None),
    ("New setup requests", SetupRequest, None),
]
RECENT_EVENT_COUNT = 6


def add_dashboard_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    context["counters"] = _build_counters(request)
    context["event_table"] = _build_event_table(request)
    user = get_console_user(request)
    if user.is_administrator and user.organisation_id:
        context["charts"] = build_daily_charts(organisation_id=user.organisation_id)
    return context


def _build_counters(request: HttpRequest) -> list[dict[str, Any]]:
    counters = []
    for title, model, row_filter in COUNTERS:
        page = console_site.get_model_admin(model)
        if page.has_view_permission(request):
            rows = page.get_queryset(request).filter(row_filter or page.pending_filter)
            counters.append({"title": title, "row_count": rows.count(), "page": page})
    return counters


def _build_event_table(request: HttpRequest) -> dict[str, Any]:
    page = console_site.get_model_admin(AuditEvent)
    events = page.get_queryset(request).select_related("actor")[:RECENT_EVENT_COUNT]
    return {
        "headers": ["Time", "Event", "Actor", "Target"],
        "rows": [
            [event.created_at, page.get_event(event), event.actor or "", page.get_target(event)]
            for event in events
        ],
    }
