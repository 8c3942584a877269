import logging

import pytest

from conclave.accounts.tokens import issue_tokens
from conclave.common.logs import RedactingFormatter
from conclave.meetings.models import generate_invite_token, generate_meeting_code


def format_log_line(value):
    return RedactingFormatter().format(logging.makeLogRecord({"msg": "/j/%s", "args": (value,)}))


@pytest.mark.parametrize("generate_credential", [generate_invite_token, generate_meeting_code])
def test_meeting_credentials_are_redacted(generate_credential):
    assert format_log_line(generate_credential()) == "/j/[redacted]"


def test_access_token_is_redacted(device):
    assert format_log_line(issue_tokens(device).access_token) == "/j/[redacted]"


def test_ids_are_kept(user):
    assert format_log_line(user.id) == f"/j/{user.id}"
