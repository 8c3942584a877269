from django.db import transaction

from conclave.accounts.events import publish_account_update
from conclave.accounts.models import User
from conclave.audit.services import record_event
from conclave.organisations.models import Organisation
from conclave.organisations.signals import policy_changed


@transaction.atomic
def save_policy(*, organisation: Organisation, changed_fields: list[str], actor: User) -> None:
    """Saves `changed_fields` and applies them to live meetings and running apps."""
    if not changed_fields:
        return
    organisation.save(update_fields=changed_fields)
    new_values = {field_name: getattr(organisation, field_name) for field_name in changed_fields}
    record_event(action="policy.changed", actor=actor, target=organisation, metadata=new_values)
    policy_changed.send(sender=Organisation, organisation=organisation)
    publish_account_update(user_ids=organisation.members.values_list("id", flat=True))
