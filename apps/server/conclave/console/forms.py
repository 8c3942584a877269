from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.db import transaction
from django_otp.plugins.otp_totp.models import TOTPDevice
from unfold.forms import AdminOwnPasswordChangeForm, AuthenticationForm
from unfold.widgets import UnfoldAdminTextInputWidget

from conclave.accounts.models import User
from conclave.accounts.services.passwords import set_password
from conclave.audit.services import record_event
from conclave.common.text import normalise_code, normalise_email, normalise_password
from conclave.common.throttles import ConsoleSignInThrottle
from conclave.common.views import get_ip_address


class ConsoleLoginForm(AuthenticationForm):
    error_messages = {
        **AuthenticationForm.error_messages,
        "invalid_login": "Wrong e-mail or password, or this account is not an administrator.",
    }

    def clean_password(self) -> str:
        return normalise_password(self.cleaned_data["password"])

    def clean(self) -> dict[str, Any]:
        if not ConsoleSignInThrottle().allow_request(self.request, view=self):
            raise ValidationError("Too many attempts. Try again in an hour.", code="throttled")
        try:
            return super().clean()
        except ValidationError:
            user = User.objects.filter(email=normalise_email(self.cleaned_data["username"])).first()
            if user is not None:
                record_event(
                    action="console.sign_in_failed",
                    actor=user,
                    ip_address=get_ip_address(self.request),
                )
            raise


class TotpForm(forms.Form):
    code = forms.CharField(
        label="6-digit code",
        max_length=16,
        widget=UnfoldAdminTextInputWidget(
            {"autofocus": True, "autocomplete": "one-time-code", "inputmode": "numeric"}
        ),
    )

    def __init__(self, *, authenticator: TOTPDevice, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.authenticator = authenticator

    def clean_code(self) -> str:
        code = normalise_code(self.cleaned_data["code"])
        # The row lock stops concurrent guesses from bypassing django-otp's backoff.
        with transaction.atomic():
            self.authenticator.refresh_from_db(from_queryset=TOTPDevice.objects.select_for_update())
            is_correct = self.authenticator.verify_token(code)
        if not is_correct:
            raise ValidationError("That code did not work. Wait for the next one.", code="invalid")
        return code


class ConsolePasswordChangeForm(AdminOwnPasswordChangeForm):
    def clean_old_password(self) -> str:
        self.cleaned_data["old_password"] = normalise_password(self.cleaned_data["old_password"])
        return super().clean_old_password()

    def save(self, commit: bool = True) -> User:
        set_password(
            user=self.user, password=normalise_password(self.cleaned_data["new_password1"])
        )
        return self.user
