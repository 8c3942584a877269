from django.conf import settings
from django.db import transaction
from django.utils import timezone

from conclave.accounts.events import publish_account_update
from conclave.accounts.models import OneTimeCode, User
from conclave.accounts.services.codes import consume_code
from conclave.audit.services import record_event
from conclave.common.mail import queue_mail
from conclave.organisations.models import Organisation


@transaction.atomic
def request_membership(*, user: User, organisation: Organisation) -> None:
    """Makes `user` an applicant. A member of any organisation is left unchanged."""
    if user.organisation_id is not None:
        return
    if user.requested_organisation_id != organisation.id:
        user.requested_organisation = organisation
        user.save(update_fields=["requested_organisation"])
        record_event(action="membership.requested", actor=user, organisation=organisation)
    _process_request(user=user)


def _process_request(*, user: User) -> None:
    """Admits a confirmed applicant by e-mail domain, or asks the administrators to decide."""
    organisation = user.requested_organisation
    if organisation is None or not user.is_email_confirmed:
        return
    email_domain = user.email.rpartition("@")[2]
    if email_domain in {domain.lower() for domain in organisation.email_domains}:
        approve_membership(user=user, actor=None)
        return
    for administrator in organisation.members.filter(
        role=User.Role.ADMIN, status=User.Status.ACTIVE
    ):
        queue_mail(
            recipient=administrator.email,
            subject="Someone is waiting for your approval in Conclave",
            body=(
                f"{user.display_name} ({user.email}) has asked to join {organisation.name}.\n\n"
                f"Approve or decline the request at {settings.PUBLIC_URL}/console/\n"
            ),
        )


@transaction.atomic
def approve_membership(*, user: User, actor: User | None) -> None:
    """Admits an applicant. `actor` is `None` for admission by e-mail domain."""
    user.organisation = user.requested_organisation
    _close_request(user=user, actor=actor, action="membership.approved")
    if actor is not None:
        queue_mail(
            recipient=user.email,
            subject="Your Conclave account has been approved",
            body=f"You are now a member of {user.organisation}. Open Conclave to continue.\n",
        )


@transaction.atomic
def decline_membership(*, user: User, actor: User) -> None:
    _close_request(user=user, actor=actor, action="membership.declined")


def confirm_email(*, user: User, code: str) -> None:
    if user.is_email_confirmed:
        return
    consume_code(user=user, purpose=OneTimeCode.Purpose.EMAIL_CONFIRMATION, code=code)
    mark_email_confirmed(user=user)


@transaction.atomic
def mark_email_confirmed(*, user: User) -> None:
    user.email_confirmed_at = timezone.now()
    user.save(update_fields=["email_confirmed_at"])
    _process_request(user=user)
    record_event(action="account.email_confirmed", actor=user)


def _close_request(*, user: User, actor: User | None, action: str) -> None:
    record_event(action=action, actor=actor, target=user, organisation=user.requested_organisation)
    user.requested_organisation = None
    user.save(update_fields=["organisation", "requested_organisation"])
    publish_account_update(user_ids=[user.id])
