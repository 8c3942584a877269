from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from conclave.accounts.exceptions import (
    AccountSuspended,
    DeviceLimitReached,
    InvalidCredentials,
    create_field_error,
)
from conclave.accounts.models import OneTimeCode, User
from conclave.accounts.services.codes import send_code
from conclave.accounts.services.membership import request_membership
from conclave.accounts.tokens import TokenPair, authenticate_refresh_token, issue_tokens
from conclave.audit.services import record_event
from conclave.devices.models import MAX_DEVICES_PER_USER, Device
from conclave.devices.revocation import revoke_devices
from conclave.organisations.models import Organisation


def create_account(*, email: str, password: str, display_name: str) -> User:
    user, is_created = User.objects.get_or_create(
        email=email, defaults={"display_name": display_name, "password": make_password(password)}
    )
    if not is_created:
        raise create_field_error(
            field="email", code="email_taken", detail="An account has this e-mail address."
        )
    return user


@transaction.atomic
def register_account(
    *, email: str, password: str, display_name: str, interface_language: str
) -> User:
    user = create_account(email=email, password=password, display_name=display_name)
    user.interface_language = interface_language
    user.save(update_fields=["interface_language"])
    send_code(user=user, purpose=OneTimeCode.Purpose.EMAIL_CONFIRMATION)
    return user


def verify_credentials(*, email: str, password: str, ip_address: str | None) -> User:
    user = User.objects.filter(email=email).first()
    if user is None:
        # Hash anyway, so that the response time does not reveal whether the account exists.
        make_password(password)
        raise InvalidCredentials
    if not user.check_password(password):
        record_event(action="account.sign_in_failed", actor=user, ip_address=ip_address)
        raise InvalidCredentials
    if not user.is_active:
        raise AccountSuspended
    return user


@transaction.atomic
def start_session(
    *,
    user: User,
    installation_id: UUID,
    device_name: str,
    organisation: Organisation | None,
    replace_oldest_device: bool,
    ip_address: str | None,
) -> Device:
    """Returns the installation's active device, creating it on the first sign-in."""
    # The row lock makes concurrent sign-ins count devices one at a time.
    user = User.objects.select_for_update(no_key=True).get(id=user.id)
    active_devices = Device.objects.active().filter(user=user)
    other_devices = active_devices.exclude(installation_id=installation_id)
    if other_devices.count() >= MAX_DEVICES_PER_USER:
        if not replace_oldest_device:
            raise DeviceLimitReached
        revoke_devices(user=user, device_ids=[other_devices.earliest("last_seen").id], actor=user)
    if organisation is not None:
        request_membership(user=user, organisation=organisation)
    device, _ = active_devices.update_or_create(
        user=user,
        installation_id=installation_id,
        defaults={"name": device_name, "last_seen": timezone.now()},
    )
    record_event(action="account.signed_in", actor=user, target=device, ip_address=ip_address)
    return device


def refresh_session(*, refresh_token: str) -> TokenPair:
    device = authenticate_refresh_token(refresh_token)
    Device.objects.filter(id=device.id).update(last_seen=timezone.now())
    return issue_tokens(device)
