from celery import shared_task

from conclave.uploads import services


@shared_task
def delete_abandoned_uploads() -> None:
    services.delete_abandoned_uploads()


@shared_task(autoretry_for=(Exception,), retry_backoff=True, max_retries=50)
def delete_stored_objects(prefix: str) -> None:
    services.delete_stored_objects(prefix=prefix)
