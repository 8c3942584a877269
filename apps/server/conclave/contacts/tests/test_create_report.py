import pytest

from conclave.accounts.tests.factories import UserFactory
from conclave.contacts.models import Report


def create_report_body(target, message_count):
    message = {
        "sender_id": str(target.id),
        "sent_at": "2027-01-08T09:00:00Z",
        "kind": "text",
        "text": "Hi",
    }
    return {
        "target_user_id": target.id,
        "reason": "abuse",
        "note": "",
        "messages": [message] * message_count,
    }


@pytest.mark.parametrize("message_count", [0, 10])
def test_stores_report_with_supplied_messages(api_client, user, message_count):
    target = UserFactory()
    body = create_report_body(target, message_count)

    api_client.post("/reports", body)

    report = Report.objects.get(reporter=user, target_user=target, reason="abuse")
    assert report.reporter_supplied_messages == body["messages"]


def test_refuses_eleven_messages(api_client):
    response = api_client.post("/reports", create_report_body(UserFactory(), 11))

    assert (response.status_code, Report.objects.count()) == (400, 0)


def test_cannot_report_self(api_client, user):
    assert api_client.post("/reports", create_report_body(user, 0)).status_code == 404
