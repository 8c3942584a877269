import factory
from django.utils import timezone

from conclave.accounts.tests.factories import UserFactory
from conclave.uploads.models import Attachment


class AttachmentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Attachment

    class Params:
        is_complete = factory.Trait(completed_at=factory.LazyFunction(timezone.now))

    owner = factory.SubFactory(UserFactory)
    size_bytes = 4
