def test_lists_own_conversations_in_one_query(
    create_client, peer, other_peer, conversation, group, django_assert_num_queries
):
    for device, expected in ((peer, [conversation, group]), (other_peer, [group])):
        client = create_client(device)

        with django_assert_num_queries(2):
            statuses = client.get("/sync").json()["results"]

        assert [status["id"] for status in statuses] == [str(entry.id) for entry in expected]


def test_check_equals_sum_over_list(
    create_client, device, peer, conversation, group, send_message, change_roster, send_event
):
    change_roster(peer, group.id, "leave")
    for target in (conversation, group):
        send_message(device, target)
    statuses = create_client(peer).get("/sync").json()["results"]

    reply = send_event(peer, "sync.check", {})

    expected_count = sum(
        status["last_sequence"] + status["recipient_version"] for status in statuses
    )
    assert reply["data"] == {"change_count": expected_count, "has_envelopes": False}
