"""Base classes for console pages. Register a subclass with `site=console_site`."""

from typing import Any

from django.core.exceptions import PermissionDenied
from django.db.models import Model, Q, QuerySet
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.loader import render_to_string
from django.urls import URLPattern, path, reverse
from django.utils.text import capfirst
from unfold.admin import ModelAdmin
from unfold.decorators import display

from conclave.accounts.models import User
from conclave.audit.services import record_event


def get_console_user(request: HttpRequest) -> User:
    if not isinstance(request.user, User):
        raise PermissionDenied
    return request.user


class ConsoleAdmin(ModelAdmin):
    """A page that is read-only unless `allowed_operations` lists "add", "change" or "delete"."""

    allowed_operations: tuple[str, ...] = ()
    navigation_group: str
    navigation_order = 100
    # Defaults to the model's plural name.
    navigation_title = ""
    # A Material Symbols name.
    navigation_icon: str
    # Selects the rows that wait for a decision. The navigation shows their count.
    pending_filter: Q | None = None
    # Shown under the heading of a list that has no rows.
    empty_message = ""
    list_per_page = 50

    @property
    def page_title(self) -> str:
        return capfirst(self.navigation_title or self.opts.verbose_name_plural)

    @property
    def list_url(self) -> str:
        return reverse(f"admin:{self.opts.app_label}_{self.opts.model_name}_changelist")

    def has_access(self, user: User) -> bool:
        raise NotImplementedError

    def has_module_permission(self, request: HttpRequest) -> bool:
        return self.has_view_permission(request)

    def has_view_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return isinstance(request.user, User) and self.has_access(request.user)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return "add" in self.allowed_operations and self.has_view_permission(request)

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return "change" in self.allowed_operations and self.has_view_permission(request)

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return "delete" in self.allowed_operations and self.has_view_permission(request)

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest) -> bool:
        # Django allows any local field, so `?password__startswith=` would reveal a hidden column.
        filter_fields = [item[0] if isinstance(item, tuple) else item for item in self.list_filter]
        other_fields = {field.name for field in self.opts.fields}.difference(filter_fields)
        is_other_field = lookup.split("__")[0] in other_fields
        return not is_other_field and super().lookup_allowed(lookup, value, request)

    def get_field_queryset(self, db: str | None, db_field: Any, request: HttpRequest) -> QuerySet:
        """Limits a relation's choices to the rows on the related model's own console page."""
        return self.admin_site.get_model_admin(db_field.related_model).get_queryset(request)

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.run_row_action)
        return [path("<object_id>/actions/<action_name>/", view), *super().get_urls()]

    def get_list_display(self, request: HttpRequest) -> list[str]:
        return [*self.list_display, "get_row_buttons"] if self.actions else self.list_display

    def has_row_actions(self, row: Any) -> bool:
        """Whether `actions` would change `row`."""
        return True

    def format_row(self, row: Any) -> str:
        """Identifies `row` on the confirmation page of an action."""
        return str(row)

    @display(description="actions")
    def get_row_buttons(self, row: Model) -> str:
        action_names = self.actions if self.has_row_actions(row) else []
        buttons = [
            (getattr(self, name).short_description, f"{self.list_url}{row.pk}/actions/{name}/")
            for name in action_names
        ]
        return render_to_string("console/row_buttons.html", {"buttons": buttons})

    def run_row_action(
        self, request: HttpRequest, object_id: str, action_name: str
    ) -> HttpResponse:
        """Runs one of `actions` on one row. A GET request returns its confirmation page."""
        if not self.has_view_permission(request):
            raise PermissionDenied
        row = self.get_object(request, object_id)
        if row is None or action_name not in self.actions:
            raise Http404
        response = getattr(self, action_name)(request, self.get_queryset(request).filter(pk=row.pk))
        return response or redirect(self.list_url)

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        obj.save()
        self._record_event(request, obj, "updated" if change else "created")

    def log_deletions(self, request: HttpRequest, queryset: QuerySet) -> None:
        for obj in queryset:
            self._record_event(request, obj, "deleted")

    def log_addition(self, request: HttpRequest, obj: Model, message: Any) -> None:
        """Skips Django's history table, which would keep names after an account is erased."""

    log_change = log_addition

    def _record_event(self, request: HttpRequest, obj: Model, verb: str) -> None:
        noun = str(obj._meta.verbose_name).lower().replace(" ", "_")
        record_event(action=f"{noun}.{verb}", actor=get_console_user(request), target=obj)


class OrganisationScopedAdmin(ConsoleAdmin):
    """A page on which an administrator sees only the rows of their own organisation."""

    # The path from the model to its organisation.
    organisation_lookup = "organisation"
    # Whether vendor staff see the rows that belong to no organisation.
    is_open_to_vendor_staff = False

    def has_access(self, user: User) -> bool:
        return user.is_administrator or (self.is_open_to_vendor_staff and user.is_vendor_staff)

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        user = get_console_user(request)
        is_visible = Q(pk__in=[])
        if user.is_administrator:
            is_visible |= Q((self.organisation_lookup, user.organisation_id))
        if self.is_open_to_vendor_staff and user.is_vendor_staff:
            is_visible |= Q((self.organisation_lookup, None))
        return super().get_queryset(request).filter(is_visible)

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        if not change:
            obj.organisation = get_console_user(request).organisation
        super().save_model(request, obj, form, change)


class VendorAdmin(ConsoleAdmin):
    navigation_group = "Vendor"

    def has_access(self, user: User) -> bool:
        return user.is_vendor_staff
