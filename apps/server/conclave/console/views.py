from base64 import b32encode
from typing import Any

import segno
from django.contrib.auth.views import RedirectURLMixin
from django.http import HttpResponse
from django.utils.decorators import method_decorator
from django.utils.functional import cached_property
from django.views.decorators.cache import never_cache
from django.views.generic import FormView
from django_otp import login as record_otp_login
from django_otp.plugins.otp_totp.models import TOTPDevice

from conclave.audit.services import record_event
from conclave.common.views import get_ip_address
from conclave.console.base import get_console_user
from conclave.console.forms import TotpForm


@method_decorator(never_cache, name="dispatch")
class TotpView(RedirectURLMixin, FormView):
    """The second step of sign-in. On the first sign-in it also enrols an authenticator app."""

    form_class = TotpForm
    template_name = "console/totp.html"
    next_page = "admin:index"

    @cached_property
    def authenticator(self) -> TOTPDevice:
        authenticator, _ = TOTPDevice.objects.get_or_create(
            user=get_console_user(self.request), defaults={"name": "Console", "confirmed": False}
        )
        return authenticator

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "authenticator": self.authenticator}

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        context = super().get_context_data(**kwargs)
        if not self.authenticator.confirmed:
            qr_code = segno.make(self.authenticator.config_url)
            context["qr_code_uri"] = qr_code.svg_data_uri(scale=4, light="white")
            context["setup_key"] = b32encode(self.authenticator.bin_key).decode()
        return context

    def form_valid(self, form: TotpForm) -> HttpResponse:
        if not self.authenticator.confirmed:
            self.authenticator.confirmed = True
            self.authenticator.save(update_fields=["confirmed"])
            self._record_event("console.authenticator_added")
        record_otp_login(self.request, self.authenticator)
        self.request.session.cycle_key()
        self._record_event("console.signed_in")
        return super().form_valid(form)

    def form_invalid(self, form: TotpForm) -> HttpResponse:
        self._record_event("console.sign_in_failed")
        return super().form_invalid(form)

    def _record_event(self, action: str) -> None:
        record_event(
            action=action,
            actor=get_console_user(self.request),
            ip_address=get_ip_address(self.request),
        )
