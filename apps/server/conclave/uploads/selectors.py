from django.db.models import Exists, OuterRef, Q, QuerySet

from conclave.accounts.models import User
from conclave.uploads.models import Attachment


def get_readable_attachments(user: User) -> QuerySet[Attachment]:
    """Returns the completed uploads that `user` owns or that were sent to their conversations."""
    memberships = user.conversation_memberships.filter(
        conversation__messages__attachment=OuterRef("id")
    )
    return Attachment.objects.exclude(completed_at=None).filter(Q(owner=user) | Exists(memberships))
