import factory
from django.utils import timezone

from conclave.organisations.tests.factories import OrganisationFactory
from conclave.room_devices.models import RoomDevice


class RoomDeviceFactory(factory.django.DjangoModelFactory):
    """A device that is online and not paired."""

    class Meta:
        model = RoomDevice

    organisation = factory.SubFactory(OrganisationFactory)
    type = RoomDevice.Type.BAR
    name = factory.Sequence(lambda index: f"Room {index}")
    last_seen_at = factory.LazyFunction(timezone.now)
