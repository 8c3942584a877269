from typing import Any

from django.contrib.auth.views import LogoutView, PasswordChangeView
from django.http import HttpRequest
from django.http.response import HttpResponseBase
from django.urls import URLPattern, path, reverse
from django_otp.middleware import is_verified
from unfold.sites import UnfoldAdminSite

from conclave.console.forms import ConsoleLoginForm, ConsolePasswordChangeForm
from conclave.console.views import TotpView


class ConsoleSite(UnfoldAdminSite):
    """Admits administrators and vendor staff who have given a password and a TOTP code."""

    login_form = ConsoleLoginForm
    login_template = "console/sign_in.html"
    index_template = "console/index.html"
    index_title = "Overview"

    def has_permission(self, request: HttpRequest) -> bool:
        return super().has_permission(request) and is_verified(request.user)

    def login(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponseBase:
        if super().has_permission(request) and not is_verified(request.user):
            return TotpView.as_view(extra_context=self.each_context(request))(request)
        return super().login(request, extra_context)

    def password_change(self, request: HttpRequest) -> HttpResponseBase:
        view = PasswordChangeView.as_view(
            form_class=ConsolePasswordChangeForm,
            success_url=reverse("admin:password_change_done"),
            extra_context=self.each_context(request),
        )
        return view(request)

    def extra_urls(self) -> list[URLPattern]:
        return [path("cancel/", LogoutView.as_view(next_page="admin:login"), name="cancel_login")]


console_site = ConsoleSite()
