from uuid import uuid4

import pytest

from conclave.accounts.tests.factories import UserFactory
from conclave.accounts.tokens import issue_tokens
from conclave.common.tests.client import CommittingAPIClient
from conclave.devices.tests.factories import DeviceFactory
from conclave.organisations.tests.factories import OrganisationFactory

pytest_plugins = ["conclave.realtime.tests.fixtures", "conclave.uploads.tests.fixtures"]


@pytest.fixture(autouse=True)
def isolate_cache(settings):
    """Gives each test its own key prefix; `cache.clear()` would flush the developer's Redis."""
    settings.CACHES = {"default": {**settings.CACHES["default"], "KEY_PREFIX": uuid4().hex}}


@pytest.fixture
def organisation(db):
    return OrganisationFactory()


@pytest.fixture
def user(organisation):
    return UserFactory(organisation=organisation)


@pytest.fixture
def device(user):
    return DeviceFactory(user=user)


@pytest.fixture
def anonymous_client(db):
    return CommittingAPIClient()


@pytest.fixture
def create_client(db):
    """Returns a function that builds an API client authenticated as the given device."""

    def create(device):
        client = CommittingAPIClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_tokens(device).access_token}")
        return client

    return create


@pytest.fixture
def api_client(create_client, device):
    """An API client authenticated as the `device` fixture, which belongs to `user`."""
    return create_client(device)
