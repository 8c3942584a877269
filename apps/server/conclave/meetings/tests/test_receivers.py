from conclave.accounts.models import User
from conclave.accounts.signals import account_deactivated
from conclave.devices.revocation import revoke_devices
from conclave.meetings.tests.factories import MeetingFactory
from conclave.meetings.tests.helpers import reload_row, update_row
from conclave.organisations.signals import policy_changed


def change_policy(organisation, **fields):
    update_row(organisation, **fields)
    policy_changed.send(sender=type(organisation), organisation=organisation)


def test_revoked_device_is_removed_from_relay(
    member, fake_relay, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        revoke_devices(user=member.user, device_ids=[member.device_id], actor=member.user)

    assert fake_relay.remove_participant.call_args.kwargs["identity"] == str(member.id)


def test_suspended_user_loses_admission(member):
    update_row(member.user, status=User.Status.SUSPENDED)

    account_deactivated.send(sender=User, user=member.user)

    assert reload_row(member).state == "withdrawn"


def test_scheduled_meeting_of_deleted_host_is_cancelled(user):
    meeting = MeetingFactory(host=user)
    update_row(user, status=User.Status.DELETED)

    account_deactivated.send(sender=User, user=user)

    assert reload_row(meeting).is_cancelled


def test_policy_turns_off_ai_in_live_meeting(organisation, meeting):
    update_row(meeting, ai_captions=True)

    change_policy(organisation, ai_allowed=False)

    assert not reload_row(meeting).is_ai_enabled


def test_policy_removes_guests_only(organisation, guest, member):
    change_policy(organisation, guests_allowed=False)

    assert (reload_row(guest).state, reload_row(member).state) == ("removed", "admitted")
