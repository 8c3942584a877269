"""Base classes for console pages. Register a subclass with `site=console_site`."""

from typing import Any

from django.core.exceptions import PermissionDenied
from django.db.models import Model, Q, QuerySet
from django.http import HttpRequest
from unfold.admin import ModelAdmin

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
    list_per_page = 50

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
