import string
import uuid

from django.core.validators import RegexValidator
from django.db import models
from django.utils.crypto import get_random_string

from conclave.meetings.models import Meeting, Participant
from conclave.organisations.models import Organisation

LINE_NUMBER_LENGTH = 10
PIN_LENGTH = 6
# Narrower than RFC 3261, because the value becomes the argument of a baresip command.
SIP_URI_PATTERN = r"^(sip:)?[A-Za-z0-9._+-]+@[A-Za-z0-9.-]+(:[0-9]{1,5})?(;transport=(udp|tcp))?\Z"


def generate_line_number() -> str:
    return get_random_string(LINE_NUMBER_LENGTH, string.digits)


def generate_pin() -> str:
    return get_random_string(PIN_LENGTH, string.digits)


class SipSystem(models.Model):
    """A room system that the hosts of its organisation can dial."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    organisation = models.ForeignKey(
        Organisation, on_delete=models.CASCADE, related_name="sip_systems"
    )
    name = models.CharField(max_length=60, help_text="Hosts see this name, also in meetings.")
    uri = models.CharField(
        "SIP address",
        max_length=200,
        validators=[RegexValidator(SIP_URI_PATTERN, "Use the form sip:name@host.")],
        help_text="Such as sip:boardroom@10.0.4.21. A port and ;transport=tcp may follow.",
    )

    class Meta:
        verbose_name = "SIP system"

    def __str__(self) -> str:
        return self.name

    def clean(self) -> None:
        self.uri = f"sip:{self.uri.removeprefix('sip:')}"


class SipLineQuerySet(models.QuerySet["SipLine"]):
    def dial_in(self) -> "SipLineQuerySet":
        return self.filter(system=None)

    def waiting(self) -> "SipLineQuerySet":
        return self.filter(state=SipLine.State.WAITING)

    def permitted(self) -> "SipLineQuerySet":
        """The lines that the gateway serves. It hangs up any other."""
        return self.exclude(state=SipLine.State.FAILED).filter(
            meeting__state=Meeting.State.LIVE,
            meeting__e2ee=False,
            meeting__organisation__sip_allowed=True,
        )


class SipLine(models.Model):
    """An address on the gateway that carries one call at a time into one meeting.

    With a `system` the gateway dials it. Without one, the line waits for a caller who knows `pin`.
    Deleting a line ends its call.
    """

    class State(models.TextChoices):
        WAITING = "waiting"
        CONNECTED = "connected"
        FAILED = "failed"

    meeting = models.ForeignKey(Meeting, on_delete=models.CASCADE, related_name="+")
    system = models.ForeignKey(
        SipSystem, null=True, blank=True, on_delete=models.CASCADE, related_name="lines"
    )
    number = models.CharField(
        max_length=LINE_NUMBER_LENGTH, unique=True, default=generate_line_number
    )
    pin = models.CharField(max_length=PIN_LENGTH, default=generate_pin)
    wrong_pin_count = models.PositiveSmallIntegerField(default=0)
    state = models.CharField(max_length=16, choices=State, default=State.WAITING)
    participant = models.OneToOneField(
        Participant, null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )

    objects = SipLineQuerySet.as_manager()

    class Meta:
        verbose_name = "SIP line"
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(name="sip_system_has_one_line", fields=["meeting", "system"]),
        ]

    def __str__(self) -> str:
        return self.get_state_display()
