from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from conclave.accounts.services.codes import CODE_LIFETIME_MINUTES, MAX_ATTEMPT_COUNT
from conclave.accounts.tests.factories import PASSWORD
from conclave.accounts.tests.utils import get_incorrect_code, get_mailed_code, post_sign_in
from conclave.accounts.tokens import authenticate_access_token
from conclave.common.tests.client import get_error_code, get_field_errors

NEW_PASSWORD = "a brand new password"


@pytest.fixture
def post_reset(anonymous_client, user):
    anonymous_client.post("/auth/password-reset/code", {"email": user.email})
    body = {"email": user.email, "code": get_mailed_code(), "password": NEW_PASSWORD}
    return lambda **overrides: anonymous_client.post("/auth/password-reset", body | overrides)


def test_reset_sets_the_new_password(anonymous_client, user, post_reset):
    post_reset()

    assert post_sign_in(anonymous_client, user.email, password=NEW_PASSWORD).status_code == 200


def test_reset_invalidates_tokens_without_revoking_the_device(api_client, post_reset):
    post_reset()

    assert get_error_code(api_client.get("/account")) == "token_invalid"


def test_reset_of_an_unconfirmed_account_revokes_its_devices(api_client, user, post_reset):
    user.email_confirmed_at = None
    user.save()

    post_reset()

    assert get_error_code(api_client.get("/account")) == "device_revoked"


def test_reset_code_works_once(post_reset):
    post_reset()

    assert get_field_errors(post_reset()) == {"code": "code_invalid"}


def test_reset_code_expires(post_reset):
    with time_machine.travel(timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES + 1)):
        assert get_field_errors(post_reset()) == {"code": "code_invalid"}


@pytest.mark.parametrize(
    ("failure_count", "expected_status"), [(MAX_ATTEMPT_COUNT - 1, 204), (MAX_ATTEMPT_COUNT, 400)]
)
def test_reset_code_has_an_attempt_limit(post_reset, failure_count, expected_status):
    for _ in range(failure_count):
        post_reset(code=get_incorrect_code())

    assert post_reset().status_code == expected_status


def test_weak_password_does_not_consume_the_code(post_reset):
    post_reset(password="short")

    assert post_reset().status_code == 204


def test_code_request_does_not_reveal_an_unknown_account(anonymous_client, mailoutbox):
    response = anonymous_client.post("/auth/password-reset/code", {"email": "nobody@example.org"})

    assert (response.status_code, mailoutbox) == (204, [])


def post_change(client, current_password=PASSWORD):
    return client.post(
        "/account/password", {"current_password": current_password, "password": NEW_PASSWORD}
    )


def test_change_returns_valid_tokens(api_client, device):
    assert authenticate_access_token(post_change(api_client).json()["access_token"]) == device


def test_change_invalidates_earlier_tokens(api_client):
    post_change(api_client)

    assert api_client.get("/account").status_code == 401


def test_change_requires_the_current_password(api_client):
    response = post_change(api_client, current_password="incorrect")

    assert get_field_errors(response) == {"current_password": "password_incorrect"}
