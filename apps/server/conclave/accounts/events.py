from collections.abc import Iterable
from uuid import UUID

from conclave.realtime.events import EmptySerializer, ServerEvent

ACCOUNT_UPDATED = ServerEvent("account.updated", EmptySerializer)


def publish_account_update(*, user_ids: Iterable[UUID]) -> None:
    """Tells the users' running apps to fetch `GET /account` again."""
    ACCOUNT_UPDATED.publish(recipient_ids=user_ids, data={})
