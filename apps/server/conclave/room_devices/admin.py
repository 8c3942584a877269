from django.conf import settings
from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from unfold.decorators import display

from conclave.accounts.models import User
from conclave.console.actions import confirmed_action
from conclave.console.base import OrganisationScopedAdmin
from conclave.console.site import console_site
from conclave.room_devices.authentication import issue_device_key
from conclave.room_devices.models import RoomDevice
from conclave.room_devices.services import pairing


@admin.register(RoomDevice, site=console_site)
class RoomDeviceAdmin(OrganisationScopedAdmin):
    navigation_group = "Rooms"
    navigation_icon = "tv"
    navigation_order = 1
    allowed_operations = ("add", "change", "delete")
    empty_message = "Add a device to get its key. Members then pair it by scanning its QR code."
    list_display = ["name", "type", "get_status", "paired_by", "paired_at", "last_seen_at"]
    list_select_related = ["paired_by", "participant__meeting"]
    fields = ["name", "type"]
    list_filter = ["type"]
    search_fields = ["name__unaccent"]
    search_help_text = "Search by name"
    ordering = ["name"]
    actions = ["unpair_device"]

    def response_add(
        self, request: HttpRequest, obj: RoomDevice, post_url_continue: str | None = None
    ) -> HttpResponse:
        # Rendered directly: a message after a redirect would store the key in a cookie.
        context = {
            **self.admin_site.each_context(request),
            "title": f"Set up {obj.name}",
            "server_url": settings.PUBLIC_URL,
            "device_key": issue_device_key(obj),
        }
        return TemplateResponse(request, "room_devices/device_key.html", context)

    def has_row_actions(self, row: RoomDevice) -> bool:
        return row.paired_by_id is not None

    @confirmed_action(
        label="Unpair",
        explanation="These devices will leave any meeting. Members can pair them again.",
        result_label="Unpaired",
    )
    def unpair_device(self, device: RoomDevice, actor: User) -> None:
        pairing.unpair_device(device=device, actor=actor)

    @display(
        description="status",
        label={"In a meeting": "info", "Online": "success", "Offline": "warning"},
    )
    def get_status(self, device: RoomDevice) -> str:
        if not device.is_online:
            return "Offline"
        return "In a meeting" if device.active_participant else "Online"
