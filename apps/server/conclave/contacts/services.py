from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from conclave.accounts.models import User
from conclave.audit.services import record_event
from conclave.contacts.events import BLOCKS_CHANGED
from conclave.contacts.models import Contact, Report
from conclave.contacts.serializers import ReportedMessageSerializer


def get_blocked_ids(*, user_id: UUID) -> Iterable[UUID]:
    """Returns the users whom `user_id` has blocked, as a lazy query that works as a subquery."""
    blocks = Contact.objects.filter(owner_id=user_id, blocked=True)
    return blocks.values_list("contact_id", flat=True)


def get_blocker_ids(*, user_id: UUID) -> Iterable[UUID]:
    """Returns the users who have blocked `user_id`, as a lazy query that works as a subquery."""
    blocks = Contact.objects.filter(contact_id=user_id, blocked=True)
    return blocks.values_list("owner_id", flat=True)


def get_blocked_users(*, user: User) -> QuerySet[User]:
    blocked_ids = get_blocked_ids(user_id=user.id)
    return User.objects.filter(id__in=blocked_ids).select_related("organisation")


@transaction.atomic
def set_blocked(*, owner: User, contact: User, blocked: bool) -> None:
    Contact.objects.update_or_create(owner=owner, contact=contact, defaults={"blocked": blocked})
    BLOCKS_CHANGED.publish(recipient_ids=[owner.id], data={})


@transaction.atomic
def create_report(
    *, reporter: User, target_user: User, reason: str, note: str, messages: list[dict[str, Any]]
) -> Report:
    report = Report.objects.create(
        reporter=reporter,
        target_user=target_user,
        reason=reason,
        note=note,
        reporter_supplied_messages=ReportedMessageSerializer(messages, many=True).data,
    )
    record_event(action="user.reported", actor=reporter, target=target_user)
    return report
