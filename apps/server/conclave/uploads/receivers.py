from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from conclave.uploads.models import Attachment
from conclave.uploads.tasks import delete_stored_objects


@receiver(post_delete, sender=Attachment)
def queue_object_deletion(*, instance: Attachment, **kwargs: Any) -> None:
    prefix = instance.object_key
    transaction.on_commit(lambda: delete_stored_objects.delay(prefix))
