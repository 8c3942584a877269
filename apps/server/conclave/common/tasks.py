from celery import shared_task
from django.core.mail import send_mail


@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=8)
def deliver_mail(*, recipient: str, subject: str, body: str) -> None:
    send_mail(subject, body, from_email=None, recipient_list=[recipient])
