from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.decorators import display

from conclave.accounts.models import User
from conclave.console.actions import confirmed_action
from conclave.console.base import OrganisationScopedAdmin
from conclave.console.site import console_site
from conclave.devices.models import Device
from conclave.devices.revocation import revoke_device_as_administrator


@admin.register(Device, site=console_site)
class DeviceAdmin(OrganisationScopedAdmin):
    navigation_group = "People"
    navigation_icon = "smartphone"
    navigation_order = 3
    organisation_lookup = "user__organisation"
    empty_message = "A phone appears here when a member signs in to the app."
    list_display = ["name", "user", "get_status", "last_seen", "created_at"]
    list_display_links = None
    fields = readonly_fields = list_display
    list_filter = ["last_seen"]
    search_fields = ["name", "user__display_name__unaccent", "user__email"]
    search_help_text = "Search by device, name or e-mail"
    ordering = ["-last_seen"]
    actions = ["revoke_device"]

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        return super().get_queryset(request).exclude(user__status=User.Status.DELETED)

    def has_row_actions(self, row: Device) -> bool:
        return row.revoked_at is None

    def format_row(self, row: Device) -> str:
        return f"{row.name} of {row.user.display_name}"

    @confirmed_action(
        label="Revoke",
        explanation=(
            "These devices will be signed out at once, and their users will be asked to replace "
            "their encryption keys. This cannot be undone."
        ),
        result_label="Revoked",
    )
    def revoke_device(self, device: Device, actor: User) -> None:
        revoke_device_as_administrator(device=device, actor=actor)

    @display(description="status", label={"Signed in": "success", "Revoked": "danger"})
    def get_status(self, device: Device) -> str:
        return "Revoked" if device.revoked_at else "Signed in"
