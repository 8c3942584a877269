from typing import Any

from django.dispatch import receiver

from conclave.accounts.models import User
from conclave.accounts.signals import account_erased, password_changed
from conclave.push.models import PushSubscription


@receiver([account_erased, password_changed])
def delete_subscriptions(*, user: User, **kwargs: Any) -> None:
    """After a password change, a device that is still signed in subscribes as it reconnects."""
    PushSubscription.objects.filter(device__user=user).delete()
