from typing import Any

from django.db.models import Q
from django.dispatch import receiver

from conclave.accounts.models import User
from conclave.accounts.signals import account_erased
from conclave.contacts.models import Contact, Report


@receiver(account_erased)
def erase_contacts_and_reports(*, user: User, **kwargs: Any) -> None:
    Contact.objects.filter(Q(owner=user) | Q(contact=user)).delete()
    Report.objects.filter(Q(reporter=user) | Q(target_user=user)).delete()
