import pytest
from rest_framework.throttling import SimpleRateThrottle

from conclave.tests.callers import CALLERS
from conclave.tests.inputs import create_input, send_request


@pytest.mark.parametrize(
    ("operation_id", "scope"),
    [
        ("claim_prekeys", "prekey_claim"),
        ("confirm_email", "code_check"),
        ("look_up_identities", "identity_lookup"),
        ("look_up_users", "user_lookup"),
        ("search_users", "user_search"),
        ("send_email_confirmation_code", "code_request"),
    ],
)
def test_limit_applies_per_account_at_one_address(scenario, monkeypatch, operation_id, scope):
    monkeypatch.setitem(SimpleRateThrottle.THROTTLE_RATES, scope, "2/hour")
    data = create_input(scenario, operation_id)

    responses = [
        send_request(scenario, operation_id, CALLERS[caller](scenario), data)
        for caller in ("owner", "owner", "owner", "non_member")
    ]

    assert [response.status_code == 429 for response in responses] == [False, False, True, False]
