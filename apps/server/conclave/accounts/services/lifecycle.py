"""Changes to an existing account: profile, role, suspension, deletion and erasure."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from conclave.accounts.events import publish_account_update
from conclave.accounts.models import User
from conclave.accounts.signals import account_deactivated, account_erased
from conclave.audit.services import record_event
from conclave.common.languages import DEFAULT_LANGUAGE
from conclave.devices.revocation import revoke_all_devices

DELETED_DISPLAY_NAME = "Deleted account"


def update_profile(*, user: User, changes: dict[str, str]) -> None:
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes.keys())
    publish_account_update(user_ids=[user.id])


@transaction.atomic
def set_role(*, user: User, role: User.Role, actor: User) -> None:
    user.role = role
    user.save(update_fields=["role"])
    record_event(action="account.role_changed", actor=actor, target=user, metadata={"role": role})
    publish_account_update(user_ids=[user.id])


@transaction.atomic
def suspend_account(*, user: User, actor: User) -> None:
    user.status = User.Status.SUSPENDED
    user.save(update_fields=["status"])
    record_event(action="account.suspended", actor=actor, target=user)
    account_deactivated.send(sender=User, user=user)


@transaction.atomic
def reinstate_account(*, user: User, actor: User) -> None:
    user.status = User.Status.ACTIVE
    user.save(update_fields=["status"])
    record_event(action="account.reinstated", actor=actor, target=user)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Removes the profile and all access at once. `erase_account` removes the remaining data."""
    user.status = User.Status.DELETED
    user.deleted_at = timezone.now()
    user.display_name = DELETED_DISPLAY_NAME
    user.email = f"{user.id}@deleted.invalid"
    user.email_confirmed_at = None
    user.requested_organisation = None
    user.role = User.Role.MEMBER
    user.is_vendor_staff = False
    user.set_unusable_password()
    user.save()
    record_event(action="account.deleted", actor=user)
    revoke_all_devices(user=user, actor=user)
    account_deactivated.send(sender=User, user=user)


def get_unerased_user_ids() -> list[UUID]:
    deleted_users = User.objects.filter(status=User.Status.DELETED, erased_at=None)
    return list(deleted_users.values_list("id", flat=True))


@transaction.atomic
def erase_account(*, user_id: UUID) -> None:
    """Erases a deleted account. Its `User` and `Device` rows stay for other people's messages."""
    user = User.objects.select_for_update(no_key=True).get(id=user_id, status=User.Status.DELETED)
    account_erased.send(sender=User, user=user)
    user.consents.all().delete()
    user.one_time_codes.all().delete()
    user.devices.update(name="", identity_public_key=b"", pq_public_key=b"")
    user.organisation = None
    user.caption_language = user.spoken_language = user.interface_language = DEFAULT_LANGUAGE
    user.last_login = None
    user.erased_at = timezone.now()
    user.save()
