"""Six-digit codes that prove access to a mailbox."""

import secrets
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import ValidationError

from conclave.accounts.exceptions import create_field_error
from conclave.accounts.models import OneTimeCode, User
from conclave.common.mail import queue_mail

CODE_LIFETIME_MINUTES = 30
MAX_ATTEMPT_COUNT = 5


def send_code(*, user: User, purpose: OneTimeCode.Purpose) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    OneTimeCode.objects.update_or_create(
        user=user,
        purpose=purpose,
        defaults={
            "code_hash": _hash_code(code),
            "attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )
    queue_mail(
        recipient=user,
        template_name=f"accounts/{purpose}.txt",
        context={"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
    )


def consume_code(*, user: User, purpose: OneTimeCode.Purpose, code: str) -> None:
    """Deletes a matching code or raises. Call it outside a transaction, so that failures count."""
    codes = OneTimeCode.objects.filter(user=user, purpose=purpose, expires_at__gt=timezone.now())
    is_attempt_allowed = codes.filter(attempt_count__lt=MAX_ATTEMPT_COUNT).update(
        attempt_count=F("attempt_count") + 1
    )
    if not is_attempt_allowed:
        raise create_invalid_code_error()
    deleted_count, _ = codes.filter(code_hash=_hash_code(code)).delete()
    if not deleted_count:
        raise create_invalid_code_error()


def create_invalid_code_error() -> ValidationError:
    return create_field_error(
        field="code", code="code_invalid", detail="The code is incorrect or has expired."
    )


def _hash_code(code: str) -> str:
    return salted_hmac("one-time-code", code, algorithm="sha384").hexdigest()
