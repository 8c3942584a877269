"""Plain-text mail in the recipient's language. Each template extends `common/mail.txt`."""

from typing import Any, NamedTuple

from django.db import transaction
from django.template.loader import render_to_string
from django.utils import translation

from conclave.accounts.models import User
from conclave.common.tasks import deliver_mail


class Mail(NamedTuple):
    subject: str
    body: str


def render_mail(*, recipient: User, template_name: str, context: dict[str, Any]) -> Mail:
    with translation.override(recipient.interface_language):
        subject, _, body = render_to_string(template_name, context).partition("\n")
    return Mail(subject=subject, body=f"{body.strip()}\n")


def queue_mail(*, recipient: User, template_name: str, context: dict[str, Any]) -> None:
    """Sends the mail from a Celery worker once the current transaction commits."""
    subject, body = render_mail(recipient=recipient, template_name=template_name, context=context)
    email = recipient.email
    transaction.on_commit(lambda: deliver_mail.delay(recipient=email, subject=subject, body=body))
