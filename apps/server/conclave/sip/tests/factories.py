import factory

from conclave.organisations.tests.factories import OrganisationFactory
from conclave.sip.models import SipSystem


class SipSystemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SipSystem

    organisation = factory.SubFactory(OrganisationFactory)
    name = factory.Sequence(lambda index: f"System {index}")
    uri = "sip:room@127.0.0.1:5070"
