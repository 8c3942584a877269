from django.db.models import Exists, F, OuterRef, Q, QuerySet

from conclave.accounts.models import User
from conclave.uploads.models import Attachment


def get_readable_attachments(user: User) -> QuerySet[Attachment]:
    """Returns the completed uploads that `user` owns or that were sent to their conversations."""
    # `joined_sequence` is not a bound: rejoining resets it, and earlier files must stay readable.
    message_sequence = F("conversation__messages__sequence")
    memberships = user.conversation_memberships.filter(
        Q(left_sequence=None) | Q(left_sequence__gte=message_sequence),
        conversation__messages__attachment=OuterRef("id"),
    )
    return Attachment.objects.exclude(completed_at=None).filter(Q(owner=user) | Exists(memberships))
