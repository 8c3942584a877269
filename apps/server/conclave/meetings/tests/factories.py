from datetime import timedelta

import factory
from django.utils import timezone

from conclave.accounts.tests.factories import UserFactory
from conclave.devices.tests.factories import DeviceFactory
from conclave.meetings.models import Meeting, Participant


class MeetingFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Meeting

    host = factory.SubFactory(UserFactory)
    organisation = factory.SelfAttribute("host.organisation")
    title = factory.Sequence(lambda index: f"Meeting {index}")
    start_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
    original_start_at = factory.SelfAttribute("start_at")
    duration_min = 30


class LiveMeetingFactory(MeetingFactory):
    state = Meeting.State.LIVE
    start_at = factory.LazyFunction(timezone.now)
    started_at = factory.SelfAttribute("start_at")


class ParticipantFactory(factory.django.DjangoModelFactory):
    """A member who is admitted and connected."""

    class Meta:
        model = Participant

    class Params:
        is_waiting = factory.Trait(
            state=Participant.State.AWAITING_APPROVAL, relay_session_id="", joined_at=None
        )

    meeting = factory.SubFactory(LiveMeetingFactory)
    user = factory.SubFactory(UserFactory)
    device = factory.SubFactory(DeviceFactory, user=factory.SelfAttribute("..user"))
    state = Participant.State.ADMITTED
    relay_session_id = factory.Sequence(lambda index: f"PA_{index}")
    joined_at = factory.LazyFunction(timezone.now)


class GuestFactory(ParticipantFactory):
    kind = Participant.Kind.GUEST
    user = None
    device = None
    guest_name = factory.Sequence(lambda index: f"Guest {index}")
