from typing import Any

from django.db.models import Model

from conclave.accounts.models import User
from conclave.audit.models import AuditEvent
from conclave.organisations.models import Organisation


def record_event(
    *,
    action: str,
    actor: User | None,
    target: Model | None = None,
    organisation: Organisation | None = None,
    metadata: dict[str, Any] | None = None,
    ip_address: str | None = None,
) -> AuditEvent:
    """Appends `action` ("noun.past_participle") to the log of `organisation`, or of the actor's."""
    actor_organisation_id = actor.organisation_id if actor else None
    return AuditEvent.objects.create(
        action=action,
        actor=actor,
        organisation_id=organisation.id if organisation else actor_organisation_id,
        target_type=_get_type_label(target) if target else "",
        target_id=str(target.pk) if target else "",
        metadata=metadata or {},
        ip_address=ip_address,
    )


def _get_type_label(target: Model) -> str:
    return (target._meta.proxy_for_model or target)._meta.label_lower
