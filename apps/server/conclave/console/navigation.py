from typing import Any

from django.apps import apps
from django.http import HttpRequest
from django.urls import reverse

from conclave.accounts.models import User
from conclave.console.base import ConsoleAdmin
from conclave.console.site import console_site

NAVIGATION_GROUPS = ["People", "Rooms", "Monitoring", "Settings", "Vendor"]


def get_console_admins() -> list[ConsoleAdmin]:
    models = filter(console_site.is_registered, apps.get_models())
    admins = [console_site.get_model_admin(model) for model in models]
    return sorted(admins, key=lambda model_admin: model_admin.navigation_order)


def _build_item(request: HttpRequest, model_admin: ConsoleAdmin) -> dict[str, Any]:
    item: dict[str, Any] = {
        "title": model_admin.page_title,
        "icon": model_admin.navigation_icon,
        "link": model_admin.list_url,
    }
    if model_admin.pending_filter is not None:
        pending_rows = model_admin.get_queryset(request).filter(model_admin.pending_filter)
        item.update(badge=pending_rows.count(), badge_variant="primary")
    return item


def get_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    items_by_group: dict[str, list[dict[str, Any]]] = {group: [] for group in NAVIGATION_GROUPS}
    for model_admin in get_console_admins():
        if model_admin.has_view_permission(request):
            items_by_group[model_admin.navigation_group].append(_build_item(request, model_admin))
    overview = {"title": "Overview", "icon": "dashboard", "link": reverse("admin:index")}
    groups = [{"title": title, "items": items} for title, items in items_by_group.items() if items]
    return [{"items": [overview]}, *groups]


def get_subheader(request: HttpRequest) -> str:
    user = request.user
    return user.organisation.name if isinstance(user, User) and user.organisation else "Console"
