import pytest
from django.db import IntegrityError

from conclave.audit.models import AuditEvent
from conclave.audit.services import record_event


def test_event_belongs_to_the_organisation_of_its_actor(user):
    event = record_event(action="account.signed_in", actor=user)

    assert event.organisation == user.organisation


def test_event_cannot_be_updated(user):
    record_event(action="account.signed_in", actor=user)

    with pytest.raises(IntegrityError, match="append-only"):
        AuditEvent.objects.update(action="account.created")


def test_event_cannot_be_deleted(user):
    event = record_event(action="account.signed_in", actor=user)

    with pytest.raises(IntegrityError, match="append-only"):
        event.delete()
