def test_only_first_receipt_of_group_reaches_sender(
    device, peer, other_peer, group, send_message, send_receipt, list_recipients
):
    message = send_message(device, group)

    for recipient in (peer, other_peer):
        send_receipt(recipient, message, "delivered")

    assert message.state == "delivered"
    assert list_recipients("message.ack") == [{str(device.user_id)}]


def test_state_does_not_go_back(device, peer, conversation, send_message, send_receipt):
    message = send_message(device, conversation)

    send_receipt(peer, message, "read")
    send_receipt(peer, message, "delivered")

    assert message.state == "read"


def test_receipts_of_sender_and_non_member_are_ignored(
    device, other_peer, conversation, send_message, send_receipt
):
    message = send_message(device, conversation)

    for caller in (device, other_peer):
        send_receipt(caller, message, "read")

    assert message.state == "sent"


def test_blocked_sender_gets_no_receipt_for_earlier_message(
    device, peer, conversation, send_message, send_receipt, set_block
):
    message = send_message(device, conversation)
    set_block(peer, device)

    send_receipt(peer, message, "read")

    assert message.state == "sent"


def test_read_cursor_reaches_readers_devices(
    device, peer, conversation, send_message, send_receipt, list_recipients, fetch_changes
):
    send_receipt(peer, send_message(device, conversation), "read")

    assert list_recipients("conversation.read") == [{str(peer.user_id)}]
    assert fetch_changes(peer, conversation)["conversation"]["read_sequence"] == 1


def test_status_lookup_returns_only_own_messages(
    api_client, device, peer, conversation, send_message
):
    messages = [send_message(sender, conversation) for sender in (device, peer)]

    response = api_client.post("/messages/statuses", {"ids": [message.id for message in messages]})

    assert [status["id"] for status in response.json()] == [str(messages[0].id)]
