from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from conclave.accounts.models import User
from conclave.accounts.signals import account_erased
from conclave.backups.models import Archive
from conclave.backups.services import supersede_backups
from conclave.devices.signals import account_key_replaced
from conclave.uploads.tasks import delete_stored_objects


@receiver(post_delete, sender=Archive)
def queue_chunk_deletion(*, instance: Archive, **kwargs: Any) -> None:
    prefix = instance.object_prefix
    transaction.on_commit(lambda: delete_stored_objects.delay(prefix))


@receiver(account_key_replaced)
def supersede_backups_of_old_key(*, user: User, **kwargs: Any) -> None:
    supersede_backups(user=user)


@receiver(account_erased)
def erase_backups(*, user: User, **kwargs: Any) -> None:
    user.backups.all().delete()
