from typing import Any

from django.db.models.signals import pre_delete
from django.dispatch import receiver

from conclave.accounts.models import User
from conclave.accounts.signals import account_deactivated
from conclave.meetings.models import Participant
from conclave.meetings.signals import participant_updated
from conclave.room_devices.models import RoomDevice
from conclave.room_devices.services.pairing import leave_meeting, unpair_device


@receiver(account_deactivated)
def unpair_user_devices(*, user: User, **kwargs: Any) -> None:
    for device in user.room_devices.select_for_update(no_key=True):
        unpair_device(device=device, actor=None)


@receiver(participant_updated)
def withdraw_removed_member_devices(*, participant: Participant, **kwargs: Any) -> None:
    if participant.state == Participant.State.REMOVED and participant.user:
        devices = participant.user.room_devices.filter(participant__meeting=participant.meeting_id)
        for device in devices:
            leave_meeting(device)


@receiver(pre_delete, sender=RoomDevice)
def withdraw_deleted_device(*, instance: RoomDevice, **kwargs: Any) -> None:
    leave_meeting(instance)
