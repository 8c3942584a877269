from django.db import transaction

from conclave.accounts.exceptions import create_field_error
from conclave.accounts.models import OneTimeCode, User
from conclave.accounts.services.codes import consume_code, create_invalid_code_error, send_code
from conclave.accounts.services.membership import mark_email_confirmed
from conclave.accounts.signals import password_changed
from conclave.audit.services import record_event
from conclave.common.throttles import clear_sign_in_attempts
from conclave.devices.revocation import revoke_all_devices


def request_password_reset(*, email: str) -> None:
    user = _find_active_user(email)
    if user is not None:
        send_code(user=user, purpose=OneTimeCode.Purpose.PASSWORD_RESET)


def reset_password(*, email: str, code: str, password: str) -> None:
    user = _find_active_user(email)
    if user is None:
        raise create_invalid_code_error()
    consume_code(user=user, purpose=OneTimeCode.Purpose.PASSWORD_RESET, code=code)
    with transaction.atomic():
        if not user.is_email_confirmed:
            # Another user may have registered the address, so their devices must not stay.
            revoke_all_devices(user=user, actor=user)
            mark_email_confirmed(user=user)
        set_password(user=user, password=password)
    clear_sign_in_attempts(email=email)


def change_password(*, user: User, current_password: str, password: str) -> None:
    if not user.check_password(current_password):
        raise create_field_error(
            field="current_password", code="password_incorrect", detail="The password is incorrect."
        )
    set_password(user=user, password=password)


def _find_active_user(email: str) -> User | None:
    return User.objects.filter(email=email, status=User.Status.ACTIVE).first()


@transaction.atomic
def set_password(*, user: User, password: str) -> None:
    user.set_password(password)
    user.save(update_fields=["password"])
    record_event(action="account.password_changed", actor=user)
    password_changed.send(sender=User, user=user)
