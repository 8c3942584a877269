import factory

from conclave.accounts.tests.factories import UserFactory
from conclave.devices.models import Device


class DeviceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Device

    user = factory.SubFactory(UserFactory)
    name = factory.Sequence(lambda index: f"Phone {index}")
