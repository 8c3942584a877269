from uuid import UUID

from celery import shared_task

from conclave.accounts.services import lifecycle


@shared_task
def erase_deleted_accounts() -> None:
    # One task per account, so that a failure does not delay the erasure of the others.
    for user_id in lifecycle.get_unerased_user_ids():
        erase_account.delay(user_id=user_id)


@shared_task
def erase_account(*, user_id: UUID) -> None:
    lifecycle.erase_account(user_id=user_id)
