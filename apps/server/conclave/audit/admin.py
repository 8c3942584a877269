from typing import Any

from django.contrib import admin, messages
from django.contrib.admin.options import IncorrectLookupParameters
from django.core.exceptions import BadRequest, PermissionDenied, ValidationError
from django.db.models import QuerySet
from django.forms import DateField
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import URLPattern, path
from unfold.contrib.filters.admin import RangeDateFilter
from unfold.decorators import display

from conclave.audit.descriptions import build_target_name, format_identifier, format_metadata
from conclave.audit.export import encode_csv
from conclave.audit.models import AuditEvent
from conclave.audit.services import record_event
from conclave.console.base import OrganisationScopedAdmin, get_console_user
from conclave.console.site import console_site

MAX_EXPORT_ROW_COUNT = 200_000


class DayRangeFilter(RangeDateFilter):
    """Compares local dates, so that the range includes the whole of its last day."""

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        bounds = {"gte": f"{self.parameter_name}_from", "lte": f"{self.parameter_name}_to"}
        filters = {
            f"{self.parameter_name}__date__{operator}": request.GET[parameter]
            for operator, parameter in bounds.items()
            if request.GET.get(parameter)
        }
        try:
            return queryset.filter(
                **{lookup: DateField().clean(text) for lookup, text in filters.items()}
            )
        except ValidationError as error:
            raise IncorrectLookupParameters from error


@admin.register(AuditEvent, site=console_site)
class AuditEventAdmin(OrganisationScopedAdmin):
    navigation_group = "Monitoring"
    navigation_icon = "history"
    navigation_title = "Access log"
    is_open_to_vendor_staff = True
    list_display = ["created_at", "get_event", "actor", "get_target", "get_details", "ip_address"]
    list_display_links = None
    empty_value_display = ""
    fields = readonly_fields = list_display
    list_select_related = ["actor"]
    list_filter = [("created_at", DayRangeFilter), "action"]
    list_filter_submit = True
    list_before_template = "console/export_button.html"
    search_fields = ["actor__display_name__unaccent", "actor__email", "ip_address", "target_id"]
    search_help_text = "Search by name, e-mail or IP address"
    ordering = ["-created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        return super().get_queryset(request).annotate(target_name=build_target_name())

    def get_urls(self) -> list[URLPattern]:
        export_view = self.admin_site.admin_view(self.export_csv)
        return [path("export/", export_view, name="audit_export"), *super().get_urls()]

    def export_csv(self, request: HttpRequest) -> HttpResponse:
        """Exports the rows that the list shows for the same query string."""
        if not self.has_view_permission(request):
            raise PermissionDenied
        try:
            change_list = self.get_changelist_instance(request)
        except IncorrectLookupParameters as error:
            raise BadRequest("The export has an invalid filter value.") from error
        if change_list.result_count > MAX_EXPORT_ROW_COUNT:
            messages.error(
                request,
                f"An export holds up to {MAX_EXPORT_ROW_COUNT:,} entries. Filter by date first.",
            )
            return redirect("admin:audit_auditevent_changelist")

        content = encode_csv(change_list.queryset.iterator())
        record_event(
            action="access_log.exported",
            actor=get_console_user(request),
            metadata={"row_count": change_list.result_count},
        )
        return HttpResponse(
            content,
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": 'attachment; filename="access-log.csv"'},
        )

    @display(description="event", ordering="action")
    def get_event(self, event: AuditEvent) -> str:
        return format_identifier(event.action)

    @display(description="target")
    def get_target(self, event: Any) -> str:
        model_name = event.target_type.rpartition(".")[2]
        return event.target_name or f"{model_name} {event.target_id[:8]}".strip().capitalize()

    @display(description="details")
    def get_details(self, event: AuditEvent) -> str:
        return format_metadata(event.metadata)
