from django.contrib import admin

from conclave.console.base import OrganisationScopedAdmin
from conclave.console.site import console_site
from conclave.sip.models import SipSystem


@admin.register(SipSystem, site=console_site)
class SipSystemAdmin(OrganisationScopedAdmin):
    navigation_group = "Rooms"
    navigation_icon = "dialer_sip"
    navigation_order = 2
    allowed_operations = ("add", "change", "delete")
    empty_message = "Add the room systems that hosts can call into a meeting."
    fields = list_display = ["name", "uri"]
    search_fields = ["name__unaccent", "uri"]
    search_help_text = "Search by name or address"
    ordering = ["name"]
