from typing import Any

from django.contrib import admin
from django.db.models import Q
from django.http import HttpRequest, HttpResponse
from django.utils.dateparse import parse_datetime
from unfold.decorators import display

from conclave.accounts.models import User
from conclave.audit.services import record_event
from conclave.console.actions import confirmed_action
from conclave.console.base import OrganisationScopedAdmin, get_console_user
from conclave.console.models import ReportReview
from conclave.console.site import console_site
from conclave.contacts.models import Report


def describe_messages(report: Report) -> list[dict[str, Any]]:
    # Only the two parties are named: the reporter chooses the ids, and could list anyone's.
    names_by_id = {
        str(user.id): user.display_name for user in (report.reporter, report.target_user) if user
    }
    return [
        {
            **message,
            "sender_name": names_by_id.get(message["sender_id"], "Another participant"),
            "sent_at": parse_datetime(message["sent_at"]),
        }
        for message in report.reporter_supplied_messages
    ]


@admin.register(Report, site=console_site)
class ReportAdmin(OrganisationScopedAdmin):
    navigation_group = "Monitoring"
    navigation_icon = "flag"
    navigation_order = 1
    # The attached messages are the reporter's data, so they stay in the reporter's organisation.
    organisation_lookup = "reporter__organisation"
    is_open_to_vendor_staff = True
    pending_filter = Q(review=None)
    empty_message = "Reports that your members make in the app appear here."
    list_display = ["get_reported_user", "reason", "reporter", "get_status", "created_at"]
    list_select_related = ["reporter", "target_user", "target_guest__meeting", "review"]
    list_filter = ["reason", "created_at"]
    fields = readonly_fields = [*list_display, "note", "get_row_buttons"]
    search_fields = [
        "target_user__display_name__unaccent",
        "target_user__email",
        "target_guest__guest_name__unaccent",
    ]
    search_help_text = "Search by reported user"
    ordering = ["-review__created_at", "-created_at"]
    actions = ["mark_reviewed"]
    change_form_after_template = "console/reported_messages.html"

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], **kwargs: Any
    ) -> HttpResponse:
        report = kwargs["obj"]
        record_event(action="report.viewed", actor=get_console_user(request), target=report)
        context["reported_messages"] = describe_messages(report)
        return super().render_change_form(request, context, **kwargs)

    def has_row_actions(self, row: Report) -> bool:
        return not hasattr(row, "review")

    @confirmed_action(
        label="Mark as reviewed",
        explanation="This does not affect the reported user. Suspend them on the Users page.",
        result_label="Reviewed",
    )
    def mark_reviewed(self, report: Report, actor: User) -> None:
        ReportReview.objects.get_or_create(report=report, defaults={"reviewer": actor})
        record_event(action="report.reviewed", actor=actor, target=report)

    @display(description="reported user")
    def get_reported_user(self, report: Report) -> str:
        user, guest = report.target_user, report.target_guest
        if guest:
            return f"{guest.guest_name} ({guest.get_kind_display()} in “{guest.meeting.title}”)"
        assert user, "report_has_one_target requires target_user without target_guest"
        return user.display_name if user.is_deleted else f"{user.display_name} ({user.email})"

    @display(description="status", label={"Open": "warning", "Reviewed": "success"})
    def get_status(self, report: Report) -> str:
        return "Reviewed" if hasattr(report, "review") else "Open"
