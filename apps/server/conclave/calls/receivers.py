from typing import Any
from uuid import UUID

from django.db.models import Q
from django.dispatch import receiver

from conclave.accounts.models import User
from conclave.accounts.signals import account_deactivated, account_erased
from conclave.calls.models import Call
from conclave.calls.services import end_calls
from conclave.devices.signals import devices_revoked


@receiver(devices_revoked)
def end_calls_of_revoked_devices(*, device_ids: list[UUID], **kwargs: Any) -> None:
    end_calls(Q(caller_device_id__in=device_ids) | Q(callee_device_id__in=device_ids))


@receiver(account_deactivated)
def end_calls_of_deactivated_user(*, user: User, **kwargs: Any) -> None:
    end_calls(Q(caller=user) | Q(callee=user))


@receiver(account_erased)
def erase_calls(*, user: User, **kwargs: Any) -> None:
    Call.objects.filter(Q(caller=user) | Q(callee=user)).delete()
