from celery import shared_task

from conclave.messaging.services import expiry


@shared_task
def delete_expired_messages() -> None:
    expiry.delete_expired_messages()
