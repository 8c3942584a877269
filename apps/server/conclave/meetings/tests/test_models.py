import pytest
from django.db import IntegrityError

from conclave.meetings.models import AI_FLAGS
from conclave.meetings.tests.factories import GuestFactory, MeetingFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("flag", AI_FLAGS)
def test_database_rejects_ai_flag_in_e2ee_meeting(flag):
    with pytest.raises(IntegrityError, match="meeting_e2ee_excludes_ai"):
        MeetingFactory(e2ee=True, **{flag: True})


def test_database_rejects_guest_without_name():
    with pytest.raises(IntegrityError, match="participant_has_user_or_name"):
        GuestFactory(guest_name="")
