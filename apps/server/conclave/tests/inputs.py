"""A request for each operation and socket event that is valid for the scenario's owner."""

from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from conclave.accounts.models import User
from conclave.accounts.tests.factories import PASSWORD
from conclave.accounts.tests.utils import create_sign_in_body, get_mailed_code
from conclave.accounts.tokens import issue_tokens
from conclave.common.tests.client import CommittingAPIClient
from conclave.devices.models import Device
from conclave.devices.tests.keys import AccountKey, create_prekeys_body, encode_base64
from conclave.messaging.models import Message
from conclave.sip.heartbeat import send_heartbeat
from conclave.tests.openapi import OPERATIONS
from conclave.tests.scenario import BACKUP_COSTS, BACKUP_KEY

CIPHERTEXT = encode_base64(b"data")
NEW_PASSWORD = "another long passphrase"
QUALITY_REPORT = {"rtt_ms": 40, "loss_pct": 0, "resolution": "720p"}


def list_values(model, field_name):
    return list(model.objects.values_list(field_name, flat=True))


def create_password_reset_body(scenario):
    body = {"email": scenario.owner.email}
    CommittingAPIClient().post("/auth/password-reset/code", body)
    return body | {"code": get_mailed_code(), "password": NEW_PASSWORD}


def create_meeting_body(**fields):
    return {
        "title": "Review",
        "e2ee": False,
        "start_date": timezone.now().date() + timedelta(days=2),
        "start_time": "09:00",
        "time_zone": "Europe/Paris",
        "duration_min": 30,
        "waiting_room": False,
        "invitee_ids": [],
        **fields,
    }


# The body, or the query of a GET request.
INPUT_FACTORIES = {
    "append_roster_entry": lambda _: {
        "previous_sequence": 0,
        "entry": CIPHERTEXT,
        "action": "rename",
    },
    "cancel_meeting": lambda _: {"include_following": False},
    "cast_meeting": lambda scenario: {"meeting_id": scenario.meeting.id},
    "change_password": lambda _: {"current_password": PASSWORD, "password": NEW_PASSWORD},
    "claim_prekeys": lambda _: {"device_ids": list_values(Device, "id")},
    "confirm_email": lambda _: {"code": "123456"},
    "create_backup": lambda _: {
        "salt": encode_base64(bytes(16)),
        "authentication_key": encode_base64(BACKUP_KEY),
        "wrapped_key": CIPHERTEXT,
        **BACKUP_COSTS,
    },
    "create_instant_meeting": lambda _: {"title": "Review", "e2ee": False},
    "create_report": lambda scenario: {
        "target_user_id": scenario.peer.id,
        "reason": "spam",
        "note": "",
        "messages": [],
    },
    "create_upload": lambda _: {"size_bytes": 100},
    "edit_meeting": lambda _: create_meeting_body(include_following=False),
    "join_meeting_as_guest": lambda scenario: {
        "invite_token": scenario.meeting.invite_token,
        "guest_name": "Ana",
    },
    "list_meetings": lambda _: {"period": "upcoming"},
    "look_up_identities": lambda _: {"user_ids": list_values(User, "id")},
    "look_up_meeting": lambda scenario: {"invite_token": scenario.meeting.invite_token},
    "look_up_message_statuses": lambda _: {"ids": list_values(Message, "id")},
    "look_up_organisation": lambda scenario: {"code": scenario.organisation.code},
    "look_up_pairing_code": lambda scenario: {"code": scenario.pairing_code},
    "look_up_users": lambda _: {"emails": list_values(User, "email")},
    "manage_participant": lambda _: {"action": "remove"},
    "open_direct_conversation": lambda scenario: {"peer_id": scenario.peer.id},
    "pair_room_device": lambda scenario: {"code": scenario.pairing_code},
    "publish_identity": lambda scenario: {
        "device_list": AccountKey().sign_device_list([scenario.device], version=2),
        "prekeys": create_prekeys_body(),
    },
    "publish_prekeys": lambda _: create_prekeys_body(),
    "record_consent": lambda _: {"terms_version": "1", "accepted_at": timezone.now()},
    "refresh_tokens": lambda scenario: {
        "refresh_token": issue_tokens(scenario.device).refresh_token
    },
    "register_account": lambda scenario: create_sign_in_body(
        "new@example.org", display_name="Ana", organisation_code=scenario.organisation.code
    ),
    "report_call_quality": lambda _: QUALITY_REPORT,
    "report_guest": lambda _: {"reason": "spam", "note": ""},
    "report_meeting_quality": lambda _: QUALITY_REPORT,
    "request_membership": lambda scenario: {"organisation_code": scenario.organisation.code},
    "request_organisation_setup": lambda _: {
        "organisation_name": "Agency",
        "contact_name": "Ana",
        "email": "ana@example.org",
        "deployment": "cloud",
    },
    "reset_password": create_password_reset_body,
    "save_push_subscription": lambda _: {
        "platform": "android",
        "token": "token",
        "voip_token": "",
        "message_alert": "",
        "muted_conversation_ids": [],
    },
    "schedule_meeting": lambda _: create_meeting_body(recurrence="none", occurrence_count=1),
    "send_envelopes": lambda scenario: {
        "envelopes": [
            {
                "id": uuid4(),
                "recipient_device_id": scenario.peer_device.id,
                "ciphertext": CIPHERTEXT,
            }
        ]
    },
    "send_password_reset_code": lambda scenario: {"email": scenario.owner.email},
    "sign_in": lambda scenario: create_sign_in_body(scenario.owner.email),
    "start_call": lambda scenario: {
        "call_id": uuid4(),
        "callee_id": scenario.peer.id,
        "has_video": False,
    },
    "start_meeting_on_room_device": lambda _: {"title": "Review"},
    "unlock_backup": lambda _: {"authentication_key": encode_base64(BACKUP_KEY)},
    "update_account": lambda _: {"display_name": "Ana"},
    "update_attendance": lambda _: {"is_hand_raised": True},
    "update_meeting_settings": lambda _: {"waiting_room": True},
    "upload_archive_chunk": lambda _: {"ciphertext": CIPHERTEXT},
    "upload_part": lambda _: b"data",
}


def create_input(scenario, operation_id):
    return INPUT_FACTORIES[operation_id](scenario) if operation_id in INPUT_FACTORIES else {}


def create_event_data(scenario, event_type):
    group = {"conversation_id": str(scenario.group.id)}
    message = {"id": str(uuid4()), "recipient_version": 1, "kind": "text", "ciphertext": CIPHERTEXT}
    return {
        "envelope.ack": {"ids": [str(scenario.envelope.id)]},
        "message.ack": group | {"state": "read", "sequences": [1]},
        "message.send": group | message,
        "presence": group | {"state": "typing"},
        "push.skip": {"id": str(scenario.call.id)},
    }.get(event_type, {})


def send_request(scenario, operation_id, token, data, **path_overrides):
    operation = OPERATIONS[operation_id]
    send_heartbeat("sip.conclave.test")
    return getattr(CommittingAPIClient(), operation["method"])(
        operation["path"].format_map(scenario.get_path_parameters(operation_id) | path_overrides),
        data,
        content_type="application/octet-stream" if isinstance(data, bytes) else None,
        headers={"Authorization": f"Bearer {token}"} if token else {},
    )
