import factory

from conclave.accounts.tests.factories import UserFactory
from conclave.uploads.models import Attachment


class AttachmentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Attachment

    owner = factory.SubFactory(UserFactory)
    size_bytes = 4
