from django.db import transaction

from conclave.common.tasks import deliver_mail


def queue_mail(*, recipient: str, subject: str, body: str) -> None:
    """Sends a plain-text mail from a Celery worker once the current transaction commits."""
    transaction.on_commit(
        lambda: deliver_mail.delay(recipient=recipient, subject=subject, body=body)
    )
