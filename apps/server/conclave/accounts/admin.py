from typing import Any

from django.contrib import admin
from django.contrib.postgres.lookups import Unaccent
from django.db.models import Q, QuerySet
from django.db.models.functions import Lower
from django.http import HttpRequest
from unfold.decorators import display

from conclave.accounts.models import User
from conclave.accounts.services import lifecycle, membership
from conclave.console.actions import confirmed_action
from conclave.console.base import OrganisationScopedAdmin, get_console_user
from conclave.console.models import Applicant
from conclave.console.site import console_site

EDITABLE_STATUS_CHOICES = [
    (status.value, status.label) for status in (User.Status.ACTIVE, User.Status.SUSPENDED)
]


class PersonAdmin(OrganisationScopedAdmin):
    navigation_group = "People"
    search_fields = ["display_name__unaccent", "email"]
    search_help_text = "Search by name or e-mail"

    @display(description="e-mail confirmed", boolean=True)
    def get_is_email_confirmed(self, user: User) -> bool:
        return user.is_email_confirmed


@admin.register(User, site=console_site)
class UserAdmin(PersonAdmin):
    navigation_icon = "group"
    navigation_order = 1
    allowed_operations = ("change",)
    is_open_to_vendor_staff = True
    list_display = [
        "display_name",
        "email",
        "get_is_email_confirmed",
        "role",
        "get_status",
        "created_at",
    ]
    list_filter = ["status", "role"]
    ordering = [Lower(Unaccent("display_name"))]
    fields = ["display_name", "email", "get_is_email_confirmed", "created_at", "role", "status"]
    readonly_fields = ["display_name", "email", "get_is_email_confirmed", "created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        return super().get_queryset(request).exclude(status=User.Status.DELETED)

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        # Nobody edits their own row, so the console cannot remove its last administrator.
        return obj != request.user and super().has_change_permission(request, obj)

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> list[str]:
        has_role = obj is not None and obj.organisation_id is not None
        return self.readonly_fields if has_role else [*self.readonly_fields, "role"]

    def formfield_for_choice_field(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        if db_field.name == "status":
            kwargs["choices"] = EDITABLE_STATUS_CHOICES
        return super().formfield_for_choice_field(db_field, request, **kwargs)

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        actor = get_console_user(request)
        if "role" in form.changed_data:
            lifecycle.set_role(user=obj, role=User.Role(obj.role), actor=actor)
        if "status" in form.changed_data:
            apply_status = (
                lifecycle.reinstate_account if obj.is_active else lifecycle.suspend_account
            )
            apply_status(user=obj, actor=actor)

    @display(
        description="status", ordering="status", label={"Active": "success", "Suspended": "danger"}
    )
    def get_status(self, user: User) -> str:
        return user.get_status_display()


@admin.register(Applicant, site=console_site)
class ApplicantAdmin(PersonAdmin):
    navigation_icon = "person_add"
    navigation_order = 2
    organisation_lookup = "requested_organisation"
    pending_filter = Q()
    empty_message = "People whose address is not on one of your e-mail domains wait here."
    list_display = ["display_name", "email", "get_is_email_confirmed", "created_at"]
    list_display_links = None
    fields = readonly_fields = list_display
    ordering = ["created_at"]
    actions = ["approve_request", "decline_request"]

    def format_row(self, row: Applicant) -> str:
        suffix = "" if row.is_email_confirmed else ", not confirmed"
        return f"{row.display_name} ({row.email}{suffix})"

    @confirmed_action(
        label="Approve",
        explanation="These people will join your organisation, and can find everyone in it.",
        result_label="Approved",
    )
    def approve_request(self, applicant: Applicant, actor: User) -> None:
        membership.approve_membership(user=applicant, actor=actor)

    @confirmed_action(
        label="Decline",
        explanation="These people will not join. They can ask again.",
        result_label="Declined",
    )
    def decline_request(self, applicant: Applicant, actor: User) -> None:
        membership.decline_membership(user=applicant, actor=actor)
