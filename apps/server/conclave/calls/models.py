import uuid
from datetime import timedelta

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from conclave.devices.models import Device

RING_TIMEOUT = timedelta(seconds=45)


class CallQuerySet(models.QuerySet["Call"]):
    def visible_to(self, user_id: uuid.UUID) -> "CallQuerySet":
        return self.filter(Q(caller_id=user_id) | Q(callee_id=user_id, is_blocked=False))

    def in_progress(self) -> "CallQuerySet":
        is_ringing = Q(state=Call.State.RINGING, created_at__gt=timezone.now() - RING_TIMEOUT)
        return self.filter(is_ringing | Q(state=Call.State.ACTIVE), ended_at=None)

    def missed_by(self, user_id: uuid.UUID) -> "CallQuerySet":
        states = [Call.State.BUSY, Call.State.CANCELLED, Call.State.UNANSWERED]
        return self.filter(callee_id=user_id, state__in=states)

    def with_profiles(self) -> "CallQuerySet":
        return self.select_related("caller__organisation", "callee__organisation")

    def locked(self) -> "CallQuerySet":
        return self.with_profiles().select_for_update(of=["self"]).order_by("id")


class Call(models.Model):
    """A one-to-one call. The caller chooses `id`, because it sends the call key beforehand."""

    class State(models.TextChoices):
        RINGING = "ringing"
        ACTIVE = "active"
        COMPLETED = "completed"
        DECLINED = "declined"
        CANCELLED = "cancelled"
        UNANSWERED = "unanswered"
        BUSY = "busy"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    caller = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    callee = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    caller_device = models.ForeignKey(Device, on_delete=models.CASCADE, related_name="+")
    callee_device = models.ForeignKey(
        Device, null=True, blank=True, on_delete=models.CASCADE, related_name="+"
    )
    has_video = models.BooleanField()
    # The callee had blocked the caller. The call rings for the caller only, who is never told.
    is_blocked = models.BooleanField(default=False)
    state = models.CharField(max_length=16, choices=State, default=State.RINGING)
    created_at = models.DateTimeField(default=timezone.now)
    answered_at = models.DateTimeField(null=True, blank=True)
    ended_at = models.DateTimeField(null=True, blank=True)

    objects = CallQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(name="call_has_two_users", condition=~Q(caller=F("callee"))),
            models.CheckConstraint(
                name="blocked_call_is_unanswered",
                condition=Q(is_blocked=False) | Q(answered_at=None),
            ),
        ]
        indexes = [
            models.Index(name="call_not_ended", fields=["created_at"], condition=Q(ended_at=None)),
        ]

    def __str__(self) -> str:
        return f"Call {self.id}"

    @property
    def room_name(self) -> str:
        return f"call-{self.id}"

    @property
    def device_ids(self) -> tuple[uuid.UUID, uuid.UUID | None]:
        return self.caller_device_id, self.callee_device_id

    @property
    def remaining_ring_ms(self) -> int:
        remaining_time = self.created_at + RING_TIMEOUT - timezone.now()
        return max(0, remaining_time // timedelta(milliseconds=1))
