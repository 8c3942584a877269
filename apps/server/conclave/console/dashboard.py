from typing import Any

from django.db.models import Model
from django.http import HttpRequest

from conclave.accounts.models import User
from conclave.console.base import get_console_user
from conclave.console.charts import build_daily_charts
from conclave.console.models import Applicant
from conclave.console.navigation import get_list_url
from conclave.console.site import console_site
from conclave.contacts.models import Report
from conclave.devices.models import Device
from conclave.organisations.models import SetupRequest

COUNTERS: list[tuple[str, type[Model], dict[str, Any]]] = [
    ("Active users", User, {"status": User.Status.ACTIVE}),
    ("Requests to join", Applicant, {}),
    ("Signed-in devices", Device, {"revoked_at": None}),
    ("Open reports", Report, {"review": None}),
    ("New setup requests", SetupRequest, {"status": SetupRequest.Status.NEW}),
]


def add_dashboard_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    context["counters"] = []
    for title, model, filters in COUNTERS:
        model_admin = console_site.get_model_admin(model)
        if model_admin.has_view_permission(request):
            row_count = model_admin.get_queryset(request).filter(**filters).count()
            context["counters"].append(
                {"title": title, "row_count": row_count, "url": get_list_url(model_admin)}
            )

    user = get_console_user(request)
    if user.is_administrator and user.organisation_id:
        context["charts"] = build_daily_charts(organisation_id=user.organisation_id)
    return context
