from django.utils import timezone

from conclave.accounts.signals import account_deactivated, account_erased
from conclave.accounts.tasks import erase_deleted_accounts
from conclave.accounts.tests.utils import post_registration, post_sign_in
from conclave.common.tests.client import get_error_code
from conclave.devices.tests.factories import DeviceFactory


def test_deleted_account_cannot_sign_in(api_client, anonymous_client, user):
    api_client.delete("/account")

    assert get_error_code(post_sign_in(anonymous_client, user.email)) == "invalid_credentials"


def test_deletion_revokes_other_devices(api_client, create_client, user):
    other_client = create_client(DeviceFactory(user=user))

    api_client.delete("/account")

    assert get_error_code(other_client.get("/account")) == "account_deleted"
    assert not user.devices.active().exists()


def test_deletion_removes_the_profile(api_client, create_client, user):
    api_client.delete("/account")

    profile = create_client(DeviceFactory()).get(f"/users/{user.id}").json()

    assert (profile["display_name"], profile["email"]) == ("Deleted account", "")


def test_deletion_releases_the_email_address(api_client, anonymous_client, user):
    api_client.delete("/account")

    response = post_registration(anonymous_client, email=user.email)

    assert response.json()["account"]["id"] != str(user.id)


def test_deletion_sends_account_deactivated(api_client, user, record_signal):
    signal_calls = record_signal(account_deactivated)

    api_client.delete("/account")

    assert signal_calls == [{"user": user}]


def test_erasure_removes_the_remaining_data(api_client, user):
    user.consents.create(terms_version="1", accepted_at=timezone.now())
    api_client.delete("/account")

    erase_deleted_accounts()

    user.refresh_from_db()
    assert (user.organisation, user.consents.count(), user.devices.get().name) == (None, 0, "")


def test_erasure_runs_once_and_only_for_deleted_accounts(api_client, user, record_signal):
    DeviceFactory()
    signal_calls = record_signal(account_erased)
    api_client.delete("/account")

    erase_deleted_accounts()
    erase_deleted_accounts()

    assert signal_calls == [{"user": user}]


def test_erasure_is_scheduled(settings):
    scheduled_tasks = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert erase_deleted_accounts.name in scheduled_tasks
