from collections.abc import Callable
from functools import wraps
from typing import Any

from django.contrib import admin, messages
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse

from conclave.accounts.models import User
from conclave.console.base import ConsoleAdmin, get_console_user

RowAction = Callable[[Any, Any, User], None]
ListAction = Callable[[ConsoleAdmin, HttpRequest, QuerySet], HttpResponse | None]


def confirmed_action(
    *, label: str, explanation: str, result_label: str
) -> Callable[[RowAction], ListAction]:
    """Turns `method(self, row, actor)` into a list action that first asks for confirmation."""

    def decorate(apply_to_row: RowAction) -> ListAction:
        @admin.action(description=label, permissions=["view"])
        @wraps(apply_to_row)
        def run_action(
            model_admin: ConsoleAdmin, request: HttpRequest, queryset: QuerySet
        ) -> HttpResponse | None:
            # Like Django's delete action, the confirmation page submits `post=yes`.
            if "post" not in request.POST:
                context = {
                    **model_admin.admin_site.each_context(request),
                    "title": label,
                    "explanation": explanation,
                    "action_name": apply_to_row.__name__,
                    "labels_by_pk": {row.pk: model_admin.format_row(row) for row in queryset},
                    "list_url": model_admin.list_url,
                }
                return TemplateResponse(request, "console/confirm_action.html", context)
            with transaction.atomic():
                rows = list(queryset.select_for_update(of=["self"], no_key=True))
                for row in rows:
                    apply_to_row(model_admin, row, get_console_user(request))
            row_labels = ", ".join(map(model_admin.format_row, rows))
            messages.success(request, f"{result_label}: {row_labels}")
            return None

        return run_action

    return decorate
