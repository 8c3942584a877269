import pytest

from conclave.accounts.models import User
from conclave.accounts.tests.factories import UserFactory
from conclave.accounts.tests.utils import get_mailed_code, post_registration, post_sign_in
from conclave.audit.models import AuditEvent
from conclave.common.tests.client import get_error_code
from conclave.devices.models import MAX_DEVICES_PER_USER
from conclave.devices.revocation import revoke_all_devices
from conclave.devices.tests.factories import DeviceFactory

SIGN_IN_ATTEMPT_LIMIT = 20


def test_sign_in_ignores_email_case_and_spaces(anonymous_client):
    post_registration(anonymous_client, email="Ana@Example.org")

    assert post_sign_in(anonymous_client, " ana@example.org ").status_code == 200


def test_sign_in_ignores_unicode_composition_of_the_password(anonymous_client):
    post_registration(anonymous_client, password="caf\u00e9 au lait chaud")

    response = post_sign_in(
        anonymous_client, "ana@example.org", password="cafe\u0301 au lait chaud"
    )

    assert response.status_code == 200


def test_unknown_email_and_wrong_password_get_the_same_response(anonymous_client, user):
    unknown_email_response = post_sign_in(anonymous_client, "nobody@example.org")
    wrong_password_response = post_sign_in(anonymous_client, user.email, password="incorrect")

    assert get_error_code(wrong_password_response) == "invalid_credentials"
    assert unknown_email_response.json() == wrong_password_response.json()


def test_failed_sign_in_is_logged_with_its_ip_address(anonymous_client, user):
    post_sign_in(anonymous_client, user.email, password="incorrect")

    event = AuditEvent.objects.get()
    assert (event.action, event.ip_address) == ("account.sign_in_failed", "127.0.0.1")


def test_suspended_user_cannot_sign_in(anonymous_client):
    user = UserFactory(status=User.Status.SUSPENDED)

    assert get_error_code(post_sign_in(anonymous_client, user.email)) == "account_suspended"


def test_same_installation_reuses_its_device(anonymous_client, user, device):
    response = post_sign_in(anonymous_client, user.email, installation_id=device.installation_id)

    assert response.json()["device_id"] == str(device.id)


def test_revoked_installation_gets_a_new_device(anonymous_client, user, device):
    revoke_all_devices(user=user, actor=user)

    response = post_sign_in(anonymous_client, user.email, installation_id=device.installation_id)

    assert response.json()["device_id"] != str(device.id)


@pytest.mark.parametrize(
    ("device_count", "expected_status"),
    [(MAX_DEVICES_PER_USER - 1, 200), (MAX_DEVICES_PER_USER, 409)],
)
def test_sign_in_enforces_the_device_limit(anonymous_client, user, device_count, expected_status):
    DeviceFactory.create_batch(device_count, user=user)

    assert post_sign_in(anonymous_client, user.email).status_code == expected_status


def test_sign_in_at_the_limit_can_replace_the_oldest_device(anonymous_client, user):
    oldest_device, *_ = DeviceFactory.create_batch(MAX_DEVICES_PER_USER, user=user)

    response = post_sign_in(anonymous_client, user.email, replace_oldest_device=True)

    assert response.status_code == 200
    assert user.devices.exclude(revoked_at=None).get() == oldest_device


@pytest.fixture
def throttled_user(anonymous_client, user):
    for _ in range(SIGN_IN_ATTEMPT_LIMIT):
        post_sign_in(anonymous_client, user.email.upper(), password="incorrect")
    return user


def test_sign_in_is_throttled_per_account(anonymous_client, throttled_user):
    assert get_error_code(post_sign_in(anonymous_client, throttled_user.email)) == "throttled"


def test_password_reset_ends_the_throttling(anonymous_client, throttled_user):
    credentials = {"email": throttled_user.email, "password": "a brand new password"}
    anonymous_client.post("/auth/password-reset/code", {"email": throttled_user.email})

    anonymous_client.post("/auth/password-reset", {**credentials, "code": get_mailed_code()})

    assert post_sign_in(anonymous_client, **credentials).status_code == 200


def test_throttle_does_not_affect_a_colleague_at_the_same_address(anonymous_client, throttled_user):
    assert post_sign_in(anonymous_client, UserFactory().email).status_code == 200


@pytest.mark.parametrize("body", [[], "text", {"email": 7}, {"email": "a\x00@example.org"}])
def test_sign_in_rejects_a_malformed_body(anonymous_client, body):
    assert anonymous_client.post("/auth/login", body).status_code == 400
