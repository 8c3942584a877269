from uuid import uuid4

from conclave.accounts.tests.factories import UserFactory


def list_blocked_ids(client):
    return [profile["id"] for profile in client.get("/blocks").json()["results"]]


def test_block_is_listed_and_announced_only_to_owner(api_client, user, published_events):
    contact = UserFactory()

    api_client.put(f"/blocks/{contact.id}")

    assert list_blocked_ids(api_client) == [str(contact.id)]
    assert [event.recipient_ids for event in published_events] == [{str(user.id)}]


def test_unblock_removes_block(api_client):
    contact = UserFactory()
    api_client.put(f"/blocks/{contact.id}")

    api_client.delete(f"/blocks/{contact.id}")

    assert list_blocked_ids(api_client) == []


def test_cannot_block_self_or_unknown_user(api_client, user):
    assert [api_client.put(f"/blocks/{user_id}").status_code for user_id in (user.id, uuid4())] == [
        404,
        404,
    ]


def test_list_query_count_is_constant(api_client, organisation, django_assert_num_queries):
    for contact in UserFactory.create_batch(5, organisation=organisation):
        api_client.put(f"/blocks/{contact.id}")

    with django_assert_num_queries(2):
        assert len(list_blocked_ids(api_client)) == 5
