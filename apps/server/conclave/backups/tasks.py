from celery import shared_task

from conclave.backups import services


@shared_task
def delete_obsolete_backups() -> None:
    services.delete_obsolete_backups()
