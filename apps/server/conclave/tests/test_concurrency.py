"""Concurrent requests against limits that span a check and a write."""

from functools import partial
from uuid import uuid4

import pytest

from conclave.accounts.models import OneTimeCode
from conclave.accounts.services.codes import MAX_ATTEMPT_COUNT, consume_code, send_code
from conclave.accounts.tests.utils import get_incorrect_code, post_sign_in
from conclave.common.tests.client import CommittingAPIClient
from conclave.common.tests.concurrency import run_concurrently
from conclave.devices.models import MAX_DEVICES_PER_USER
from conclave.devices.tests.factories import DeviceFactory
from conclave.devices.tests.keys import create_keyed_device
from conclave.messaging.models import Membership
from conclave.messaging.services import groups
from conclave.room_devices.tests.factories import RoomDeviceFactory

pytestmark = pytest.mark.django_db(transaction=True)


def test_pairing_code_pairs_only_one_member(organisation, create_client):
    body = {"code": RoomDeviceFactory(organisation=organisation).pairing_codes.create().code}
    devices = DeviceFactory.create_batch(4, user__organisation=organisation)

    responses = run_concurrently(
        [partial(create_client(device).post, "/room-devices/pair", body) for device in devices]
    )

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


def test_sign_ins_cannot_exceed_the_device_limit(user):
    DeviceFactory.create_batch(MAX_DEVICES_PER_USER - 1, user=user)

    responses = run_concurrently(
        [partial(post_sign_in, CommittingAPIClient(), user.email) for _ in range(3)]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_guesses_cannot_exceed_the_attempt_limit_of_a_mailed_code(user):
    arguments = {"user": user, "purpose": OneTimeCode.Purpose.PASSWORD_RESET}
    send_code(**arguments)
    guess_code = partial(consume_code, code=get_incorrect_code(), **arguments)

    run_concurrently([guess_code] * (MAX_ATTEMPT_COUNT + 1))

    assert OneTimeCode.objects.get().attempt_count == MAX_ATTEMPT_COUNT


def test_additions_cannot_exceed_the_group_limit(monkeypatch):
    monkeypatch.setattr(groups, "MAX_GROUP_MEMBERS", 2)
    append_entry = partial(
        groups.append_roster_entry,
        device=create_keyed_device(),
        conversation_id=uuid4(),
        entry=b"entry",
        name="",
    )
    append_entry(action="create", previous_sequence=0, user_ids=[])

    # Sequence 2 anticipates the first addition, so the compare-and-swap alone would accept it.
    run_concurrently(
        [
            partial(
                append_entry,
                action="add",
                previous_sequence=sequence,
                user_ids=[create_keyed_device().user_id],
            )
            for sequence in (1, 1, 2, 2)
        ]
    )

    assert Membership.objects.count() == 2
