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
    is_new_request = user.requested_organisation_id != organisation.id
    if is_new_request:
        user.requested_organisation = organisation
        user.save(update_fields=["requested_organisation"])
        record_event(action="membership.requested", actor=user, organisation=organisation)
    # Every sign-in with the code repeats the request, and the domain may have been added since.
    if is_new_request or organisation.has_email_domain(user.email):
        _process_request(user=user)


def _process_request(*, user: User) -> None:
    """Admits a confirmed applicant by e-mail domain, or asks the administrators to decide."""
    organisation = user.requested_organisation
    if organisation is None or not user.is_email_confirmed:
        return
    if organisation.has_email_domain(user.email):
        approve_membership(user=user, actor=None)
        return
    administrators = organisation.members.filter(role=User.Role.ADMIN, status=User.Status.ACTIVE)
    for administrator in administrators:
        queue_mail(
            recipient=administrator,
            template_name="accounts/membership_requested.txt",
            context={
                "name": user.display_name,
                "email": user.email,
                "organisation": organisation,
                "console_url": f"{settings.PUBLIC_URL}/console/",
            },
        )


@transaction.atomic
def approve_membership(*, user: User, actor: User | None) -> None:
    """Admits an applicant. `actor` is `None` for admission by e-mail domain."""
    user.organisation = user.requested_organisation
    _close_request(user=user, actor=actor, action="membership.approved")
    if actor is not None:
        queue_mail(
            recipient=user,
            template_name="accounts/membership_approved.txt",
            context={"organisation": user.organisation},
        )


@transaction.atomic
def decline_membership(*, user: User, actor: User) -> None:
    _close_request(user=user, actor=actor, action="membership.declined")


@transaction.atomic
def withdraw_membership_request(*, user: User) -> None:
    if user.requested_organisation_id is not None:
        _close_request(user=user, actor=user, action="membership.withdrawn")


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
