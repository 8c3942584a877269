from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import connection
from django.utils import timezone

from conclave.meetings.models import AI_FLAGS, Meeting
from conclave.meetings.tests.factories import LiveMeetingFactory
from conclave.speech.agent.leases import claim_meeting, renew_lease
from conclave.speech.models import AgentLease


@pytest.mark.parametrize("flag", AI_FLAGS)
def test_meeting_with_any_ai_flag_is_claimed(db, flag):
    meeting = LiveMeetingFactory(**{flag: True})

    assert claim_meeting(agent_id=uuid4()) == meeting


@pytest.mark.parametrize("fields", [{}, {"e2ee": True}, {"ai_captions": True, "state": "ended"}])
def test_meeting_without_live_ai_is_not_claimed(db, fields):
    LiveMeetingFactory(**fields)

    assert claim_meeting(agent_id=uuid4()) is None


def test_concurrent_agents_claim_a_meeting_once(transactional_db, meeting):
    def claim_and_disconnect(agent_id):
        try:
            return claim_meeting(agent_id=agent_id)
        finally:
            connection.close()

    with ThreadPoolExecutor(6) as executor:
        claims = list(executor.map(claim_and_disconnect, [uuid4() for _ in range(6)]))

    assert claims.count(meeting) == 1


def test_expired_lease_is_taken_over(meeting):
    claim_meeting(agent_id=uuid4())
    AgentLease.objects.update(expires_at=timezone.now() - timedelta(minutes=1))

    assert claim_meeting(agent_id=uuid4()) == meeting


def test_only_the_holder_renews_a_lease(meeting):
    holder_id = uuid4()
    claim_meeting(agent_id=holder_id)

    assert renew_lease(agent_id=holder_id, meeting_id=meeting.id)
    assert not renew_lease(agent_id=uuid4(), meeting_id=meeting.id)


def test_lease_is_not_renewed_once_ai_is_off(meeting):
    agent_id = uuid4()
    claim_meeting(agent_id=agent_id)

    Meeting.objects.update(**dict.fromkeys(AI_FLAGS, False))

    assert not renew_lease(agent_id=agent_id, meeting_id=meeting.id)
