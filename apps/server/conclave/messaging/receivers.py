from typing import Any
from uuid import UUID

from django.db.models.signals import post_save
from django.dispatch import receiver

from conclave.accounts.models import User
from conclave.accounts.signals import account_deactivated, account_erased
from conclave.devices.signals import devices_revoked, identity_changed
from conclave.messaging.models import Envelope
from conclave.messaging.services.conversations import (
    announce_member_change,
    delete_abandoned_conversations,
)

PROFILE_FIELDS = {"display_name", "email_confirmed_at", "organisation"}


@receiver(identity_changed)
def announce_identity_change(*, user: User, **kwargs: Any) -> None:
    announce_member_change(user=user)


@receiver(post_save, sender=User)
def announce_profile_change(
    *, instance: User, update_fields: frozenset[str] | None, **kwargs: Any
) -> None:
    if update_fields and update_fields & PROFILE_FIELDS:
        announce_member_change(user=instance)


@receiver(account_deactivated)
def leave_conversations(*, user: User, **kwargs: Any) -> None:
    if user.is_deleted:
        announce_member_change(user=user, is_leaving=True)


@receiver(account_erased)
def erase_conversations(*, user: User, **kwargs: Any) -> None:
    delete_abandoned_conversations(user=user)
    user.conversation_memberships.update(key_hash=b"", read_sequence=0, read_at=None)


@receiver(devices_revoked)
def delete_undeliverable_envelopes(*, device_ids: list[UUID], **kwargs: Any) -> None:
    Envelope.objects.filter(recipient_device_id__in=device_ids).delete()
