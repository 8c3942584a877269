"""Applies roster entries to memberships, which decide who may fetch and send ciphertext.

Who receives keys is decided on the phones, from the signed entries alone.
"""

from uuid import UUID

from django.db import transaction
from django.db.models import F, OuterRef
from rest_framework.exceptions import ValidationError

from conclave.accounts.models import User
from conclave.contacts.services import get_blocker_ids
from conclave.devices.models import Device, Identity
from conclave.messaging.events import CONVERSATION_CHANGED
from conclave.messaging.exceptions import (
    GroupTooLarge,
    NotAdministrator,
    NotMember,
    StaleRoster,
    UserNotFound,
)
from conclave.messaging.models import (
    MAX_GROUP_MEMBERS,
    Conversation,
    Membership,
    MembershipQuerySet,
    Message,
)

GROUP_UUID_VERSION = 4


@transaction.atomic
def append_roster_entry(
    *,
    device: Device,
    conversation_id: UUID,
    previous_sequence: int,
    entry: bytes,
    action: str,
    name: str,
    user_ids: list[UUID],
) -> None:
    if action == "create":
        group = _create_group(conversation_id)
    else:
        group = _lock_group(conversation_id, device.user_id)
        _authorise_action(group, device.user_id, action)
    if group.roster_sequence != previous_sequence:
        raise StaleRoster

    group.last_sequence += 1
    group.roster_sequence = group.last_sequence
    group.recipient_version += 1
    if action in ("create", "rename"):
        group.name = name
    group.save()
    group.messages.create(
        sequence=group.last_sequence,
        sender_id=device.user_id,
        sender_device=device,
        kind=Message.Kind.ROSTER,
        ciphertext=entry,
    )
    if action in ("create", "add"):
        _add_members(group, device.user_id, {device.user_id, *user_ids})
    # Read before a removal, so that the removed members learn of it.
    recipient_ids = list(_get_members(group).values_list("user_id", flat=True))
    _update_members(group, device.user_id, action, user_ids)
    CONVERSATION_CHANGED.publish(recipient_ids=recipient_ids, data={"conversation_id": group.id})


def _get_members(group: Conversation) -> MembershipQuerySet:
    return Membership.objects.active().filter(conversation=group)


def _create_group(conversation_id: UUID) -> Conversation:
    if conversation_id.version != GROUP_UUID_VERSION:
        raise ValidationError(f"A group's id must be a version {GROUP_UUID_VERSION} UUID.")
    group, is_created = Conversation.objects.get_or_create(
        id=conversation_id, type=Conversation.Type.GROUP
    )
    if not is_created:
        raise StaleRoster
    return group


def _lock_group(conversation_id: UUID, user_id: UUID) -> Conversation:
    groups = Conversation.objects.filter(id=conversation_id, type=Conversation.Type.GROUP)
    group = groups.select_for_update(no_key=True).first()
    if group is None or not _get_members(group).filter(user_id=user_id).exists():
        raise NotMember
    return group


def _authorise_action(group: Conversation, user_id: UUID, action: str) -> None:
    if action == "leave":
        return
    valid_members = _get_members(group).filter(key_hash=F("user__identity__key_hash"))
    administrators = valid_members.filter(is_administrator=True)
    if action == "succeed" and not administrators.exists():
        authorised_members = valid_members.order_by("joined_sequence", "user_id")[:1]
    else:
        authorised_members = administrators
    if user_id not in authorised_members.values_list("user_id", flat=True):
        raise NotAdministrator


def _add_members(group: Conversation, actor_id: UUID, user_ids: set[UUID]) -> None:
    member_ids = set(_get_members(group).values_list("user_id", flat=True))
    if len(member_ids | user_ids) > MAX_GROUP_MEMBERS:
        raise GroupTooLarge
    new_ids = user_ids - member_ids
    identities = Identity.objects.filter(user_id__in=new_ids).exclude(
        user__status=User.Status.DELETED
    )
    key_hashes = dict(identities.values_list("user_id", "key_hash"))
    if key_hashes.keys() != new_ids:
        raise UserNotFound

    blocker_ids = new_ids.intersection(get_blocker_ids(user_id=actor_id))
    shared_fields = {
        "conversation": group,
        "joined_sequence": group.last_sequence,
        "changed_version": group.recipient_version,
    }
    Membership.objects.bulk_create(
        [Membership(user_id=user_id, left_sequence=0, **shared_fields) for user_id in blocker_ids],
        ignore_conflicts=True,
    )
    Membership.objects.bulk_create(
        [
            Membership(user_id=user_id, key_hash=key_hashes[user_id], **shared_fields)
            for user_id in new_ids - blocker_ids
        ],
        update_conflicts=True,
        unique_fields=["conversation", "user"],
        update_fields=[
            "is_administrator",
            "key_hash",
            "joined_sequence",
            "left_sequence",
            "changed_version",
        ],
    )


def _update_members(group: Conversation, actor_id: UUID, action: str, user_ids: list[UUID]) -> None:
    is_reflexive = action in ("create", "leave", "succeed")
    targets = _get_members(group).filter(user_id__in=[actor_id] if is_reflexive else user_ids)
    match action:
        case "create" | "succeed" | "promote":
            targets.update(is_administrator=True)
        case "demote":
            targets.update(is_administrator=False)
        case "remove" | "leave":
            targets.update(
                left_sequence=group.last_sequence, changed_version=group.recipient_version
            )
        case "approve":
            identity = Identity.objects.filter(user_id=OuterRef("user_id"))
            targets.update(key_hash=identity.values("key_hash"))
