from django.core.management import call_command


def test_phone_ahead_of_restored_database_gets_next_message(
    device, peer, conversation, send_message, fetch_changes
):
    call_command("advance_counters")

    message = send_message(device, conversation)

    changes = fetch_changes(peer, conversation, after_sequence=500)
    assert [entry["id"] for entry in changes["messages"]] == [str(message.id)]
