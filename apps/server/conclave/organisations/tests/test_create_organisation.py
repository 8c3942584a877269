import pytest
from django.core.management import CommandError, call_command

from conclave.accounts.models import User
from conclave.accounts.tests.factories import PASSWORD
from conclave.organisations.models import Organisation


@pytest.fixture(autouse=True)
def set_password(db, monkeypatch):
    monkeypatch.setenv("ADMIN_PASSWORD", PASSWORD)


def create_organisation(**overrides):
    options = {
        "name": "Port Authority",
        "code": "ports-1",
        "admin_email": "Ana@Ports.example",
        "admin_name": "Ana Lima",
    }
    call_command("create_organisation", **options | overrides)


def test_command_creates_the_organisation_with_an_administrator():
    create_organisation()

    administrator = User.objects.get(email="ana@ports.example", organisation__code="PORTS-1")
    assert administrator.is_administrator
    assert administrator.check_password(PASSWORD)


def test_weak_password_creates_nothing(monkeypatch):
    monkeypatch.setenv("ADMIN_PASSWORD", "short")

    with pytest.raises(CommandError, match="too short"):
        create_organisation()

    assert not Organisation.objects.exists()


def test_duplicate_code_is_refused():
    create_organisation()

    with pytest.raises(CommandError, match="already has this code"):
        create_organisation(code="PORTS1", admin_email="ben@ports.example")
