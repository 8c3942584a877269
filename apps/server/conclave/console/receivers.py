from typing import Any

from django.dispatch import receiver
from django_otp.plugins.otp_totp.models import TOTPDevice

from conclave.accounts.models import User
from conclave.accounts.signals import account_erased


@receiver(account_erased)
def delete_authenticators(*, user: User, **kwargs: Any) -> None:
    TOTPDevice.objects.filter(user=user).delete()
