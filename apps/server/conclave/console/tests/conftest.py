import pytest

from conclave.accounts.tests.factories import UserFactory
from conclave.console.tests.utils import ConsoleClient


@pytest.fixture
def administrator(organisation):
    return UserFactory(organisation=organisation, role="admin")


@pytest.fixture
def console_client(administrator):
    return ConsoleClient(administrator)


@pytest.fixture
def vendor_client(db):
    return ConsoleClient(UserFactory(is_vendor_staff=True))
