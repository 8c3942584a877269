import pytest
from django.core.management import call_command
from django_otp.oath import totp
from django_otp.plugins.otp_totp.models import TOTPDevice

from conclave.accounts.services.lifecycle import set_role, suspend_account
from conclave.accounts.tests.factories import PASSWORD
from conclave.audit.models import AuditEvent

LOGIN_URL = "/console/login/"


def submit_password(client, user, password=PASSWORD):
    body = {"username": user.email.upper(), "password": password}
    return client.post(LOGIN_URL, body, follow=True)


def get_current_code(user):
    return f"{totp(TOTPDevice.objects.get(user=user).bin_key):06d}"


def has_access(client):
    return client.get("/console/").status_code == 200


def test_password_alone_gives_no_access(client, administrator):
    submit_password(client, administrator)

    assert not has_access(client)


def test_first_sign_in_shows_the_enrolment_key(client, administrator):
    assert "enter this key by hand" in submit_password(client, administrator).text


def test_enrolled_key_is_not_shown_again(client, administrator):
    TOTPDevice.objects.create(user=administrator, confirmed=True)

    assert "setup_key" not in submit_password(client, administrator).context


def test_password_and_code_give_access(client, administrator):
    submit_password(client, administrator)

    client.post(LOGIN_URL, {"code": " ".join(get_current_code(administrator))})

    assert has_access(client)


def test_incorrect_code_gives_no_access(client, administrator):
    submit_password(client, administrator)

    client.post(LOGIN_URL, {"code": "1234567"})

    assert not has_access(client)


def test_code_cannot_be_replayed(client, administrator):
    submit_password(client, administrator)
    code = get_current_code(administrator)
    client.post(LOGIN_URL, {"code": code})
    client.logout()
    submit_password(client, administrator)

    client.post(LOGIN_URL, {"code": code})

    assert not has_access(client)


def test_member_cannot_sign_in(client, user):
    assert "not an administrator" in submit_password(client, user).text


def test_failed_sign_in_is_logged(client, administrator):
    submit_password(client, administrator, "incorrect")

    assert AuditEvent.objects.get().action == "console.sign_in_failed"


def test_empty_form_is_shown_again(client, db):
    assert client.post(LOGIN_URL, {}).status_code == 200


def test_sign_in_is_throttled(client, administrator, settings, monkeypatch):
    monkeypatch.setitem(settings.THROTTLE_RATES, "sign_in", "1/hour")
    submit_password(client, administrator, "incorrect")

    assert "Too many attempts" in submit_password(client, administrator).text


def test_suspension_ends_console_access(console_client, administrator):
    suspend_account(user=administrator, actor=administrator)

    assert not has_access(console_client)


def test_demotion_ends_console_access(console_client, administrator):
    set_role(user=administrator, role="member", actor=administrator)

    assert not has_access(console_client)


def test_reset_totp_ends_console_access(console_client, administrator):
    call_command("reset_totp", administrator.email)

    assert not has_access(console_client)


@pytest.mark.parametrize("option", ["--administrator", "--vendor-staff"])
def test_set_console_access_lets_a_member_sign_in(client, user, option):
    call_command("set_console_access", user.email, option)

    assert "Two-step verification" in submit_password(client, user).text


def test_password_change_is_logged_and_keeps_the_session(console_client):
    new_passwords = dict.fromkeys(["new_password1", "new_password2"], "a brand new password")

    console_client.post("/console/password_change/", {"old_password": PASSWORD, **new_passwords})

    assert AuditEvent.objects.get().action == "account.password_changed"
    assert has_access(console_client)
