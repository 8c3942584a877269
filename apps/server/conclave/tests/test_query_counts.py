import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from conclave.devices.prekeys import publish_prekeys
from conclave.devices.tests.keys import create_keyed_device
from conclave.meetings.tests.factories import MeetingFactory, ParticipantFactory
from conclave.meetings.tests.helpers import update_row
from conclave.messaging.services.conversations import open_direct_conversation
from conclave.sip.tests.factories import SipSystemFactory
from conclave.tests.callers import issue_owner_token
from conclave.tests.inputs import create_input, send_request
from conclave.tests.openapi import OPERATIONS, is_list_operation
from conclave.tests.scenario import BACKUP_COSTS

NESTED_LIST_OPERATION_IDS = [
    "get_attendance",
    "get_conversation_changes",
    "get_meeting",
    "get_minutes",
    "get_sip_status",
]


def extend_account_lists(scenario, colleague_device):
    owner = scenario.owner
    prekey = {"key_id": 1, "dh_public_key": b"", "kem_public_key": b"", "signature": b""}
    publish_prekeys(device=colleague_device, signed_prekey=prekey, one_time_prekeys=[prekey])
    create_keyed_device(user=owner)
    owner.contacts.create(contact=colleague_device.user, blocked=True)
    owner.backups.create(latest_archive=scenario.backup.archives.create(), **BACKUP_COSTS)
    scenario.create_call(colleague_device, state="declined", ended_at=timezone.now())


def extend_messaging_lists(scenario, colleague_device):
    group = scenario.group
    open_direct_conversation(user=scenario.owner, peer_id=colleague_device.user_id)
    scenario.device.envelopes.create(sender_device=colleague_device)
    group.memberships.create(user=colleague_device.user)
    update_row(group, last_sequence=group.last_sequence + 1)
    group.messages.create(
        sequence=group.last_sequence, sender=scenario.owner, sender_device=scenario.device
    )


def extend_meeting_lists(scenario, colleague_device):
    meeting, colleague = scenario.meeting, colleague_device.user
    MeetingFactory(host=colleague).invitees.add(scenario.owner)
    meeting.invitees.add(colleague)
    speaker = ParticipantFactory(meeting=meeting, user=colleague, device=colleague_device)
    meeting.minutes_points.create(speaker=speaker, lang="en", at_sec=1, flagged=False)
    scenario.create_room_device()
    SipSystemFactory(organisation=scenario.organisation)


def extend_all_lists(scenario):
    colleague_device = create_keyed_device(user__organisation=scenario.organisation)
    extend_account_lists(scenario, colleague_device)
    extend_messaging_lists(scenario, colleague_device)
    extend_meeting_lists(scenario, colleague_device)


def count_queries_and_objects(scenario, operation_id):
    token, data = issue_owner_token(scenario), create_input(scenario, operation_id)
    with CaptureQueriesContext(connection) as queries:
        response = send_request(scenario, operation_id, token, data)
    return len(queries), response.content.count(b"{")


@pytest.mark.parametrize(
    "operation_id", [*filter(is_list_operation, OPERATIONS), *NESTED_LIST_OPERATION_IDS]
)
def test_query_count_does_not_grow_with_the_list(scenario, operation_id):
    extend_all_lists(scenario)
    expected_query_count, initial_object_count = count_queries_and_objects(scenario, operation_id)
    extend_all_lists(scenario)

    query_count, object_count = count_queries_and_objects(scenario, operation_id)

    assert object_count > initial_object_count
    assert query_count == expected_query_count
