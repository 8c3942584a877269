"""Input that passes the schema's types, and which generated requests are unlikely to contain."""

from uuid import uuid4

import pytest

from conclave.devices.tests.keys import encode_base64
from conclave.tests.callers import issue_owner_token
from conclave.tests.inputs import create_input, send_request
from conclave.tests.openapi import OPERATIONS

PARAMETERS = [
    (operation_id, parameter)
    for operation_id, operation in OPERATIONS.items()
    for parameter in operation.get("parameters", [])
]
PAGINATED_OPERATION_IDS = [
    operation_id for operation_id, parameter in PARAMETERS if parameter["name"] == "cursor"
]


@pytest.fixture
def fetch_status(scenario):
    def send_overrides(operation_id, **overrides):
        data = create_input(scenario, operation_id) | overrides
        return send_request(scenario, operation_id, issue_owner_token(scenario), data).status_code

    return send_overrides


def test_unknown_path_parameter_causes_no_server_error(scenario):
    token = issue_owner_token(scenario)
    for operation_id, parameter in PARAMETERS:
        if parameter["in"] == "path":
            value = 2**64 if parameter["schema"]["type"] == "integer" else uuid4()
            data = create_input(scenario, operation_id)

            response = send_request(
                scenario, operation_id, token, data, **{parameter["name"]: value}
            )

            assert response.status_code < 500, operation_id


@pytest.mark.parametrize("operation_id", PAGINATED_OPERATION_IDS)
def test_cursor_with_an_invalid_position_is_not_found(fetch_status, operation_id):
    assert fetch_status(operation_id, cursor=encode_base64(b"p=a%00")) == 404


@pytest.mark.parametrize("operation_id", ["list_calls", "list_conversation_statuses"])
def test_cursor_of_another_list_is_not_found(fetch_status, operation_id):
    assert fetch_status(operation_id, cursor=encode_base64(b"p=ana")) == 404


@pytest.mark.parametrize(
    ("operation_id", "overrides"),
    [
        ("record_consent", {"accepted_at": "0001-01-01T00:00:00+14:00"}),
        ("report_meeting_quality", {"loss_pct": "NaN"}),
        ("schedule_meeting", {"start_date": "0001-01-01", "start_time": "00:00"}),
        ("schedule_meeting", {"start_date": "9999-12-31"}),
    ],
)
def test_value_outside_the_usable_range_is_refused(fetch_status, operation_id, overrides):
    assert fetch_status(operation_id, **overrides) == 400
