"""Tries every operation and socket event of `openapi.yaml` as every kind of caller."""

import pytest
from django.db import transaction
from rest_framework.status import is_success

from conclave.common.threads import run_in_thread
from conclave.realtime.events import CLOSE_CODE_UNAUTHENTICATED
from conclave.realtime.tests.fixtures import RECEIVE_TIMEOUT_SECONDS
from conclave.tests.callers import CALLERS, reinstate_owner
from conclave.tests.expectations import ALLOWED, EVENT_RULES, NO_EFFECT, OPERATION_RULES
from conclave.tests.inputs import create_event_data, create_input, send_request
from conclave.tests.openapi import CLIENT_EVENT_TYPES, OPERATIONS


@pytest.fixture
def try_operation(scenario):
    @transaction.atomic
    def get_result(operation_id, caller):
        data = create_input(scenario, operation_id)
        response = send_request(scenario, operation_id, CALLERS[caller](scenario), data)
        transaction.set_rollback(True)
        return ALLOWED if is_success(response.status_code) else response.status_code

    return get_result


@pytest.fixture
def try_event(scenario, open_socket, published_events):
    async def get_result(event_type, caller):
        await run_in_thread(reinstate_owner, scenario)
        socket = await open_socket(await run_in_thread(CALLERS[caller], scenario))
        first_output = await socket.receive_output(RECEIVE_TIMEOUT_SECONDS)
        if first_output.get("code") == CLOSE_CODE_UNAUTHENTICATED:
            return 401
        published_events.clear()
        reply = await socket.request(event_type, create_event_data(scenario, event_type))
        if reply["type"] == "error":
            return reply["data"]["status"]
        has_envelope = await run_in_thread(scenario.device.envelopes.exists)
        return NO_EFFECT if has_envelope and not published_events else ALLOWED

    return get_result


def test_every_operation_has_an_expectation():
    assert set(OPERATION_RULES) == set(OPERATIONS)


def test_every_socket_event_has_an_expectation():
    assert set(EVENT_RULES) == set(CLIENT_EVENT_TYPES)


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_operation_serves_only_expected_callers(try_operation, operation_id):
    results = {caller: try_operation(operation_id, caller) for caller in CALLERS}

    assert results == OPERATION_RULES[operation_id]


@pytest.mark.parametrize("event_type", CLIENT_EVENT_TYPES)
async def test_socket_event_serves_only_expected_callers(try_event, event_type):
    results = {caller: await try_event(event_type, caller) for caller in CALLERS}

    assert results == EVENT_RULES[event_type]
