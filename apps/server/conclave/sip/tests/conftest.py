import pytest

from conclave.meetings.tests.factories import LiveMeetingFactory
from conclave.organisations.tests.factories import OrganisationFactory


@pytest.fixture
def organisation(db):
    return OrganisationFactory(sip_allowed=True)


@pytest.fixture
def meeting(user):
    return LiveMeetingFactory(host=user)
