import factory

from conclave.organisations.models import Organisation


class OrganisationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Organisation

    name = factory.Sequence(lambda index: f"Agency {index}")
    code = factory.Sequence(lambda index: f"AGENCY-{index}")
    ai_allowed = True
