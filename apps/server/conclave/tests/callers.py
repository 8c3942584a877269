"""Each function sets up one kind of caller in the scenario, and returns its bearer token."""

from django.utils import timezone

from conclave.accounts.models import User
from conclave.accounts.tokens import issue_tokens
from conclave.devices.models import Device
from conclave.devices.tests.keys import create_keyed_device
from conclave.meetings.authentication import issue_guest_token
from conclave.meetings.tests.factories import GuestFactory
from conclave.organisations.tests.factories import OrganisationFactory
from conclave.room_devices.authentication import issue_device_key


def issue_owner_token(scenario):
    return issue_tokens(scenario.device).access_token


def issue_new_user_token(organisation):
    return issue_tokens(create_keyed_device(user__organisation=organisation)).access_token


def suspend_owner(scenario):
    User.objects.filter(id=scenario.owner.id).update(status=User.Status.SUSPENDED)
    return issue_owner_token(scenario)


def revoke_owner_device(scenario):
    Device.objects.filter(id=scenario.device.id).update(revoked_at=timezone.now())
    return issue_owner_token(scenario)


def reinstate_owner(scenario):
    User.objects.filter(id=scenario.owner.id).update(status=User.Status.ACTIVE)
    Device.objects.filter(id=scenario.device.id).update(revoked_at=None)


CALLERS = {
    "anonymous": lambda _: "",
    "guest": lambda scenario: issue_guest_token(scenario.guest),
    "other_meeting_guest": lambda scenario: issue_guest_token(
        GuestFactory(meeting__host=scenario.peer)
    ),
    "room_device": lambda scenario: issue_device_key(scenario.room_device),
    # Signed in to a private deployment, but not yet admitted to its organisation.
    "applicant": lambda _: issue_new_user_token(None),
    # In the owner's organisation, but not in the owner's group, call or meeting.
    "non_member": lambda scenario: issue_new_user_token(scenario.organisation),
    "other_organisation_member": lambda _: issue_new_user_token(OrganisationFactory()),
    "suspended_user": suspend_owner,
    "revoked_device": revoke_owner_device,
    "owner": issue_owner_token,
}
