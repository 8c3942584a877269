from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from conclave.accounts.services.lifecycle import suspend_account
from conclave.accounts.tokens import authenticate_access_token, issue_tokens
from conclave.common.tests.client import get_error_code
from conclave.devices.signals import devices_revoked
from conclave.devices.tests.factories import DeviceFactory


def get_account(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"})


def post_refresh(client, token):
    return client.post("/auth/refresh", {"refresh_token": token})


def test_request_without_a_token_is_unauthorised(anonymous_client):
    assert anonymous_client.get("/account").status_code == 401


@pytest.mark.parametrize("token", ["", "not.a.token", "é"])
def test_malformed_token_is_rejected(anonymous_client, token):
    assert get_error_code(get_account(anonymous_client, token)) == "token_invalid"


def test_refresh_token_is_not_an_access_token(anonymous_client, device):
    assert get_account(anonymous_client, issue_tokens(device).refresh_token).status_code == 401


def test_access_token_expires(api_client):
    with time_machine.travel(timezone.now() + timedelta(minutes=31)):
        assert get_error_code(api_client.get("/account")) == "token_expired"


def test_refresh_can_be_retried_after_a_lost_response(anonymous_client, device):
    refresh_token = issue_tokens(device).refresh_token
    post_refresh(anonymous_client, refresh_token)

    response = post_refresh(anonymous_client, refresh_token)

    assert authenticate_access_token(response.json()["access_token"]) == device


def test_sign_out_invalidates_the_access_token(api_client):
    api_client.post("/auth/logout")

    assert get_error_code(api_client.get("/account")) == "device_revoked"


def test_sign_out_invalidates_the_refresh_token(api_client, anonymous_client, device):
    refresh_token = issue_tokens(device).refresh_token
    api_client.post("/auth/logout")

    response = post_refresh(anonymous_client, refresh_token)

    assert (response.status_code, get_error_code(response)) == (401, "device_revoked")


def test_sign_out_revokes_only_the_calling_device(api_client, user, device, record_signal):
    DeviceFactory(user=user)
    signal_calls = record_signal(devices_revoked)

    api_client.post("/auth/logout")

    assert signal_calls == [{"user": user, "device_ids": [device.id]}]


def test_suspension_rejects_an_unexpired_token(api_client, user):
    suspend_account(user=user, actor=user)

    response = api_client.get("/account")

    assert (response.status_code, get_error_code(response)) == (401, "account_suspended")
