"""What each kind of caller gets from each operation and socket event: ALLOWED, or a status code."""

from conclave.tests.callers import CALLERS

ALLOWED = "allowed"
# The socket event is accepted, but it reaches nobody and changes nothing of the owner's.
NO_EFFECT = "no effect"


def create_member_rule(other_member_result):
    return SIGNED_IN | {
        "applicant": 403,
        "non_member": other_member_result,
        "other_organisation_member": other_member_result,
    }


def create_socket_rule(*, owner, other_members, guests=403):
    return NOBODY | {
        "owner": owner,
        "non_member": other_members,
        "other_organisation_member": other_members,
        "guest": guests,
        "other_meeting_guest": guests,
    }


def assign_rule(rule, operation_ids):
    return dict.fromkeys(operation_ids.split(), rule)


NOBODY = dict.fromkeys(CALLERS, 401)
PUBLIC = dict.fromkeys(CALLERS, ALLOWED)
SIGNED_IN = NOBODY | dict.fromkeys(
    ["owner", "applicant", "non_member", "other_organisation_member"], ALLOWED
)
ANY_MEMBER = create_member_rule(ALLOWED)
OWNER_ONLY = create_member_rule(404)
HOST_OR_ADMINISTRATOR = create_member_rule(403)
PARTICIPANTS = OWNER_ONLY | {"guest": ALLOWED, "other_meeting_guest": 404}
SAME_ORGANISATION = ANY_MEMBER | {"other_organisation_member": 403}
ROOM_DEVICE_ONLY = NOBODY | {"room_device": ALLOWED}

OPERATION_RULES = {
    **assign_rule(
        PUBLIC,
        """
        get_language_coverage get_owner_organisation join_meeting_as_guest look_up_meeting
        look_up_organisation register_account request_organisation_setup send_password_reset_code
        """,
    ),
    **assign_rule(
        SIGNED_IN,
        """
        change_password confirm_email delete_account get_account record_consent request_membership
        send_email_confirmation_code sign_out update_account withdraw_membership_request
        """,
    ),
    **assign_rule(
        ANY_MEMBER,
        """
        block_user claim_prekeys count_prekeys create_backup create_instant_meeting create_report
        create_upload get_current_call get_push_status get_user list_backups list_blocked_users
        list_calls list_conversation_statuses list_devices list_envelopes list_meetings
        list_room_devices list_time_zones look_up_identities look_up_message_statuses look_up_users
        open_direct_conversation publish_prekeys save_push_subscription schedule_meeting
        search_users send_envelopes start_call unblock_user
        """,
    ),
    **assign_rule(
        OWNER_ONLY,
        """
        answer_call cast_meeting complete_archive complete_upload connect_call create_archive
        delete_backup download_archive_chunk download_part end_call get_call
        get_conversation_changes get_meeting report_guest
        join_meeting report_call_quality revoke_device start_meeting_on_room_device stop_casting
        unlock_backup unpair_room_device upload_archive_chunk upload_part
        """,
    ),
    **assign_rule(
        HOST_OR_ADMINISTRATOR,
        """
        append_roster_entry cancel_meeting dial_sip_system disable_sip_dial_in edit_meeting
        enable_sip_dial_in end_meeting get_sip_status hang_up_sip_system manage_participant
        mute_all_participants update_meeting_settings
        """,
    ),
    **assign_rule(
        PARTICIPANTS,
        """
        connect_to_meeting get_attendance get_minutes get_speech_status leave_waiting_room
        report_meeting_quality retry_minutes update_attendance
        """,
    ),
    **assign_rule(SAME_ORGANISATION, "look_up_pairing_code pair_room_device"),
    **assign_rule(
        ROOM_DEVICE_ONLY,
        """
        connect_room_device create_pairing_code leave_meeting_as_room_device
        send_room_device_heartbeat
        """,
    ),
    # The bodies of these carry the owner's credentials, or a signature over the owner's id.
    "publish_identity": create_member_rule(400),
    "refresh_tokens": PUBLIC | {"suspended_user": 401, "revoked_device": 401},
    "reset_password": PUBLIC | {"suspended_user": 400},
    "sign_in": PUBLIC | {"suspended_user": 401},
}

EVENT_RULES = {
    "envelope.ack": create_socket_rule(owner=ALLOWED, other_members=NO_EFFECT),
    "heartbeat": create_socket_rule(owner=NO_EFFECT, other_members=NO_EFFECT, guests=NO_EFFECT),
    "message.ack": create_socket_rule(owner=ALLOWED, other_members=NO_EFFECT),
    "message.send": create_socket_rule(owner=ALLOWED, other_members=403),
    "presence": create_socket_rule(owner=ALLOWED, other_members=403),
    "push.skip": create_socket_rule(owner=NO_EFFECT, other_members=NO_EFFECT),
    "sync.check": create_socket_rule(owner=NO_EFFECT, other_members=NO_EFFECT),
}
