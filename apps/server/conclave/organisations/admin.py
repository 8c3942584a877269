from typing import Any

from django.contrib import admin
from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import PermissionDenied
from django.db.models import Q
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from unfold.decorators import display
from unfold.widgets import UnfoldAdminTextInputWidget

from conclave.console.base import OrganisationScopedAdmin, VendorAdmin, get_console_user
from conclave.console.site import console_site
from conclave.organisations.models import DirectoryEntry, Organisation, SetupRequest
from conclave.organisations.services import save_policy

POLICY_FIELDS = ["ai_allowed", "sip_allowed", "guests_allowed", "waiting_room_required"]


@admin.register(Organisation, site=console_site)
class OrganisationAdmin(OrganisationScopedAdmin):
    navigation_group = "Settings"
    navigation_icon = "policy"
    organisation_lookup = "id"
    allowed_operations = ("change",)
    warn_unsaved_form = True
    readonly_fields = ["name", "code", "deployment"]
    formfield_overrides = {ArrayField: {"widget": UnfoldAdminTextInputWidget}}
    fieldsets = [
        ("Membership", {"fields": ["name", "code", "deployment", "email_domains"]}),
        ("Meetings", {"fields": POLICY_FIELDS}),
    ]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        """Opens the form of the administrator's organisation, which would be the only row."""
        if not self.has_view_permission(request):
            raise PermissionDenied
        organisation_id = get_console_user(request).organisation_id
        return redirect("admin:organisations_organisation_change", organisation_id)

    def save_model(self, request: HttpRequest, obj: Organisation, form: Any, change: bool) -> None:
        save_policy(
            organisation=obj, changed_fields=form.changed_data, actor=get_console_user(request)
        )


@admin.register(SetupRequest, site=console_site)
class SetupRequestAdmin(VendorAdmin):
    navigation_icon = "inbox"
    navigation_order = 1
    allowed_operations = ("change", "delete")
    pending_filter = Q(status=SetupRequest.Status.NEW)
    empty_message = "Requests from the contact form in the app appear here."
    list_display = [
        "organisation_name",
        "contact_name",
        "email",
        "deployment",
        "get_status",
        "created_at",
    ]
    list_filter = ["status", "deployment"]
    search_fields = ["organisation_name", "contact_name", "email"]
    search_help_text = "Search by organisation, name or e-mail"
    ordering = ["-created_at"]
    readonly_fields = [
        "organisation_name",
        "contact_name",
        "email",
        "deployment",
        "message",
        "created_at",
    ]
    fields = [*readonly_fields, "status"]

    @display(
        description="status", ordering="status", label={"New": "warning", "In progress": "info"}
    )
    def get_status(self, setup_request: SetupRequest) -> str:
        return setup_request.get_status_display()


@admin.register(DirectoryEntry, site=console_site)
class DirectoryEntryAdmin(VendorAdmin):
    navigation_icon = "dns"
    allowed_operations = ("add", "change", "delete")
    empty_message = "List an organisation with its own server, so that its code works in the app."
    list_display = fields = search_fields = ["name", "code", "server_url"]
    search_help_text = "Search by name, code or address"
    ordering = ["name"]
