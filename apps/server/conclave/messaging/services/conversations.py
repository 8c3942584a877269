import hashlib
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db import transaction
from django.db.models import F, OuterRef

from conclave.accounts.models import User
from conclave.contacts.services import get_blocked_ids, get_blocker_ids
from conclave.messaging.events import CONVERSATION_CHANGED, PRESENCE
from conclave.messaging.exceptions import NotMember, UserNotFound
from conclave.messaging.models import Conversation, Membership

DIRECT_UUID_VERSION = 8


def derive_direct_conversation_id(*user_ids: UUID) -> UUID:
    """Returns the id that the app derives for the same pair, to queue messages while offline."""
    name = ":".join(["v1/direct", *sorted(map(str, user_ids))])
    digest = hashlib.sha384(name.encode()).hexdigest()
    return UUID(f"{digest[:12]}{DIRECT_UUID_VERSION}{digest[13:16]}8{digest[17:32]}")


@transaction.atomic
def open_direct_conversation(*, user: User, peer_id: UUID) -> Conversation:
    peers = User.objects.exclude(status=User.Status.DELETED).exclude(id=user.id)
    if not peers.filter(id=peer_id).exists():
        raise UserNotFound
    conversation, is_created = Conversation.objects.get_or_create(
        id=derive_direct_conversation_id(user.id, peer_id), type=Conversation.Type.DIRECT
    )
    if is_created:
        Membership.objects.bulk_create(
            Membership(conversation=conversation, user_id=user_id) for user_id in (user.id, peer_id)
        )
    return conversation


@transaction.atomic
def announce_member_change(*, user: User, is_leaving: bool = False) -> None:
    """Makes everyone in the user's conversations fetch the user's profile and devices again."""
    memberships = Membership.objects.active().filter(user=user)
    conversations = Conversation.objects.filter(id__in=memberships.values("conversation_id"))
    # Locking in id order avoids a deadlock with the same call for another member.
    conversation_ids = list(
        conversations.select_for_update(no_key=True).order_by("id").values_list("id", flat=True)
    )
    if not conversation_ids:
        return
    conversations.update(recipient_version=F("recipient_version") + 1)
    conversation = Conversation.objects.filter(id=OuterRef("conversation_id"))
    memberships.update(
        changed_version=conversation.values("recipient_version"),
        left_sequence=conversation.values("last_sequence") if is_leaving else None,
    )
    audiences = (
        Membership.objects.active()
        .filter(conversation_id__in=conversation_ids)
        .values("conversation_id")
        .annotate(user_ids=ArrayAgg("user_id"))
    )
    for audience in audiences:
        CONVERSATION_CHANGED.publish(recipient_ids=audience["user_ids"], data=audience)


def delete_abandoned_conversations(*, user: User) -> None:
    """Deletes the user's conversations whose other members have all deleted their accounts."""
    remaining_memberships = Membership.objects.exclude(user__status=User.Status.DELETED)
    Conversation.objects.filter(memberships__user=user).exclude(
        id__in=remaining_memberships.values("conversation_id")
    ).delete()


def relay_presence(*, user_id: UUID, conversation_id: UUID, state: str) -> None:
    member_ids = set(
        Membership.objects.active()
        .filter(conversation_id=conversation_id)
        .exclude(user_id__in=get_blocked_ids(user_id=user_id))
        .exclude(user_id__in=get_blocker_ids(user_id=user_id))
        .values_list("user_id", flat=True)
    )
    if user_id not in member_ids:
        raise NotMember
    PRESENCE.publish(
        recipient_ids=member_ids - {user_id},
        data={"conversation_id": conversation_id, "user_id": user_id, "state": state},
    )
