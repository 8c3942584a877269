// Generated from openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
    "/.well-known/conclave": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_owner_organisation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_account"];
        put?: never;
        post?: never;
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        patch: operations["update_account"];
        trace?: never;
    };
    "/account/consents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Idempotent: the first acceptance of each version is kept. */
        post: operations["record_consent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/email-confirmation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["confirm_email"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/email-confirmation/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["send_email_confirmation_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/membership": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["request_membership"];
        /** @description Withdraws a pending request. A member stays in their organisation. */
        delete: operations["withdraw_membership_request"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Invalidates every token of the account, and returns new ones for this device. */
        post: operations["change_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/archives/{archive_id}/chunks/{chunk_index}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["download_archive_chunk"];
        put: operations["upload_archive_chunk"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/archives/{archive_id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["complete_archive"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["reset_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description The response is the same whether or not the account exists. */
        post: operations["send_password_reset_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["refresh_tokens"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["register_account"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/backups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Lists the current backup and those of replaced account keys, newest first. */
        get: operations["list_backups"];
        put?: never;
        post: operations["create_backup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/backups/{backup_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["delete_backup"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/backups/{backup_id}/archives": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["create_archive"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/backups/{backup_id}/unlock": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Returns the wrapped archive key. Five failed attempts lock the backup for 15 minutes. */
        post: operations["unlock_backup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["list_blocked_users"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["block_user"];
        post?: never;
        delete: operations["unblock_user"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Lists the calls that have ended, newest first. */
        get: operations["list_calls"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/{call_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_call"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/{call_id}/answer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["answer_call"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/{call_id}/connect": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["connect_call"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/{call_id}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["end_call"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/{call_id}/quality": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["report_call_quality"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/current": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_current_call"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calls/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description If the callee is ringing the caller already, answers that call and returns it instead. */
        post: operations["start_call"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns a page of later messages, and the members that changed in a later version. */
        get: operations["get_conversation_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{conversation_id}/roster": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Appends to a group's roster by compare-and-swap. The first entry creates the group. */
        post: operations["append_roster_entry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/direct": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Creates the conversation with a peer, unless it exists. Its id derives from the pair. */
        post: operations["open_direct_conversation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/device-api/connect": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["connect_room_device"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/device-api/heartbeat": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["send_room_device_heartbeat"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/device-api/leave": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["leave_meeting_as_room_device"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/device-api/pairing-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["create_pairing_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Lists the active devices, and the revoked ones with `is_key_exposed`. */
        get: operations["list_devices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{device_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["revoke_device"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/envelopes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Lists the envelopes that the calling device has not acknowledged, oldest first. */
        get: operations["list_envelopes"];
        put?: never;
        /** @description Sends pairwise ciphertexts to devices, outside any conversation. */
        post: operations["send_envelopes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/keys/identities/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Omits users who have not published keys. */
        post: operations["look_up_identities"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/keys/identity": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Publishes a signed device list. A new account key revokes every unlisted device. */
        put: operations["publish_identity"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/keys/prekeys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["count_prekeys"];
        put?: never;
        post: operations["publish_prekeys"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/keys/prekeys/claim": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Omits devices that are revoked or have no keys. */
        post: operations["claim_prekeys"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["list_meetings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_meeting"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/attendance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description A view for members and guests. It finds the caller with `get_participant`. */
        get: operations["get_attendance"];
        put?: never;
        post?: never;
        /** @description A view for members and guests. It finds the caller with `get_participant`. */
        delete: operations["leave_waiting_room"];
        options?: never;
        head?: never;
        /** @description A view for members and guests. It finds the caller with `get_participant`. */
        patch: operations["update_attendance"];
        trace?: never;
    };
    "/meetings/{meeting_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["cancel_meeting"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/connect": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Returns a new relay token, after admission or a lost connection. */
        post: operations["connect_to_meeting"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["end_meeting"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/guests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["join_meeting_as_guest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["join_meeting"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/minutes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description A view for members and guests. It finds the caller with `get_participant`. */
        get: operations["get_minutes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/minutes/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description A view for members and guests. It finds the caller with `get_participant`. */
        post: operations["retry_minutes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/mute-all": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["mute_all_participants"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/participants/{participant_id}/actions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["manage_participant"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/participants/{participant_id}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Reports a participant who has no account. `POST /reports` reports a member. */
        post: operations["report_guest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/quality": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description A view for members and guests. It finds the caller with `get_participant`. */
        post: operations["report_meeting_quality"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/schedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["edit_meeting"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["update_meeting_settings"];
        trace?: never;
    };
    "/meetings/{meeting_id}/sip": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_sip_status"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/sip/calls/{system_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["dial_sip_system"];
        post?: never;
        delete: operations["hang_up_sip_system"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/sip/dial-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["enable_sip_dial_in"];
        post?: never;
        delete: operations["disable_sip_dial_in"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/{meeting_id}/speech": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description A view for members and guests. It finds the caller with `get_participant`. */
        get: operations["get_speech_status"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/instant": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["create_instant_meeting"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["look_up_meeting"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meetings/schedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["schedule_meeting"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages/statuses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Returns the states of the caller's own messages. Omits those that have expired. */
        post: operations["look_up_message_statuses"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organisations/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["look_up_organisation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organisations/setup-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["request_organisation_setup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_push_status"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/push/subscription": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["save_push_subscription"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["create_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/room-devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["list_room_devices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/room-devices/{device_id}/cast": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["cast_meeting"];
        post?: never;
        delete: operations["stop_casting"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/room-devices/{device_id}/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["start_meeting_on_room_device"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/room-devices/{device_id}/unpair": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["unpair_room_device"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/room-devices/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["look_up_pairing_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/room-devices/pair": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["pair_room_device"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/speech/languages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_language_coverage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Lists the caller's conversations. A device fetches those that are ahead of its cursors. */
        get: operations["list_conversation_statuses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/time-zones": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["list_time_zones"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["create_upload"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{upload_id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["complete_upload"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{upload_id}/parts/{part_number}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["download_part"];
        put: operations["upload_part"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Searches the members of the caller's organisation, ignoring letter case and accents. */
        get: operations["search_users"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Returns the profile of a user whose id the caller has from a conversation or meeting. */
        get: operations["get_user"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Finds users by exact e-mail address. The addresses are not stored. */
        post: operations["look_up_users"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @description The signed-in user's own account. */
        Account: {
            /** Format: uuid */
            readonly id: string;
            /** Name */
            readonly display_name: string;
            /**
             * E-mail
             * Format: email
             */
            readonly email: string;
            readonly is_email_confirmed: boolean;
            /** @enum {string} */
            readonly role: "member" | "admin";
            organisation: components["schemas"]["Organisation"] | null;
            requested_organisation: components["schemas"]["Organisation"] | null;
            /** @description Whether the account can do nothing until it joins an organisation. */
            readonly is_membership_required: boolean;
            policy: components["schemas"]["Policy"];
            /** @enum {string} */
            readonly caption_language: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            /** @enum {string} */
            readonly spoken_language: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            /** @enum {string} */
            readonly interface_language: "ar" | "de" | "en" | "es" | "fr";
        };
        Archive: {
            /** Format: uuid */
            readonly id: string;
            readonly chunk_count: number;
            readonly size_bytes: number;
            /** Format: date-time */
            readonly created_at: string;
        };
        ArchiveChunk: {
            /** Format: byte */
            ciphertext: string;
        };
        ArchiveChunkRequest: {
            /** Format: byte */
            ciphertext: string;
        };
        /** @description The caller's view of a meeting. Only `participant` is set until they are admitted. */
        Attendance: {
            participant: components["schemas"]["Participant"];
            meeting: components["schemas"]["LiveMeeting"] | null;
            roster: components["schemas"]["Participant"][];
            connected_count: number;
            relay: components["schemas"]["RelayCredentials"] | null;
        };
        Backup: {
            /** Format: uuid */
            readonly id: string;
            /** Format: byte */
            salt: string;
            memory_kib: number;
            iterations: number;
            parallelism: number;
            readonly latest_archive: components["schemas"]["Archive"] | null;
            /** Format: date-time */
            readonly superseded_at: string | null;
            readonly remaining_attempt_count: number;
            readonly remaining_lock_seconds: number;
        };
        BackupRequest: {
            /** Format: byte */
            salt: string;
            memory_kib: number;
            iterations: number;
            parallelism: number;
            /** Format: byte */
            authentication_key: string;
            /** Format: byte */
            wrapped_key: string;
        };
        BackupUnlock: {
            /** Format: byte */
            readonly wrapped_key: string;
        };
        BackupUnlockRequest: {
            /** Format: byte */
            authentication_key: string;
        };
        Call: {
            /** Format: uuid */
            readonly id: string;
            caller: components["schemas"]["UserProfile"];
            callee: components["schemas"]["UserProfile"];
            /** Format: uuid */
            caller_device_id: string;
            /**
             * Format: uuid
             * @description The device that answered.
             */
            callee_device_id: string | null;
            readonly has_video: boolean;
            /** @enum {string} */
            readonly state: "ringing" | "active" | "completed" | "declined" | "cancelled" | "unanswered" | "busy";
            readonly remaining_ring_ms: number;
            /** Format: date-time */
            readonly created_at: string;
            /** Format: date-time */
            readonly answered_at: string | null;
            /** Format: date-time */
            readonly ended_at: string | null;
        };
        /** @description `relay` is set only while the call is active on the requesting device. */
        CallConnection: {
            call: components["schemas"]["Call"];
            relay: components["schemas"]["RelayCredentials"] | null;
        };
        CallQualityRequest: {
            /** Round-trip time (ms) */
            rtt_ms: number;
            /**
             * Packet loss (%)
             * Format: double
             */
            loss_pct: number;
            /** @enum {string} */
            resolution: "1080p" | "720p" | "360p" | "audio_only";
        };
        CallStartRequest: {
            /** Format: uuid */
            call_id: string;
            /** Format: uuid */
            callee_id: string;
            has_video: boolean;
        };
        Caption: {
            /**
             * Format: uuid
             * @description Shared by an utterance's interim and final captions.
             */
            id: string;
            /** Format: uuid */
            meeting_id: string;
            speaker_name: string;
            text: string;
            /**
             * @description The spoken language, if the text could not be translated.
             * @enum {string}
             */
            lang: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            at_sec: number;
            is_final: boolean;
        };
        CastRequest: {
            /** Format: uuid */
            meeting_id: string;
        };
        ClientEvents: {
            "envelope.ack": components["schemas"]["IdListRequest"];
            heartbeat: Record<string, never>;
            "message.ack": components["schemas"]["ReceiptRequest"];
            "message.send": components["schemas"]["MessageSendRequest"];
            presence: components["schemas"]["PresenceRequest"];
            "push.skip": components["schemas"]["PushSkipRequest"];
            "sync.check": Record<string, never>;
        };
        ConsentRequest: {
            terms_version: string;
            /** Format: date-time */
            accepted_at: string;
        };
        ConversationChanges: {
            conversation: components["schemas"]["ConversationStatus"];
            /** @description Current and former members. */
            members: components["schemas"]["ConversationMember"][];
            messages: components["schemas"]["Message"][];
            /** @description The sequence up to which `messages` is complete. */
            cursor: number;
        };
        ConversationMember: {
            user: components["schemas"]["UserProfile"];
            identity_revision: number | null;
            /** Format: byte */
            identity_key_hash: string | null;
        };
        ConversationReference: {
            /** Format: uuid */
            conversation_id: string;
        };
        /** @description A conversation as one member sees it. */
        ConversationStatus: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "direct" | "group";
            last_sequence: number;
            recipient_version: number;
            disappear_seconds: number | null;
            read_sequence: number;
            seconds_since_read: number | null;
        };
        CurrentCall: {
            call: components["schemas"]["Call"] | null;
        };
        Device: {
            /** Format: uuid */
            readonly id: string;
            readonly name: string;
            readonly has_keys: boolean;
            /** @description An administrator revoked the device, and its account key is still in use. */
            readonly is_key_exposed: boolean;
            /**
             * Added
             * Format: date-time
             */
            readonly created_at: string;
            /** Format: date-time */
            readonly last_seen: string;
        };
        DeviceListRequest: {
            /** Format: byte */
            account_key: string;
            version: number;
            devices: components["schemas"]["ListedDeviceRequest"][];
            /** Format: byte */
            signature: string;
        };
        DirectConversationRequest: {
            /** Format: uuid */
            peer_id: string;
        };
        EmailConfirmationRequest: {
            code: string;
        };
        Envelope: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sender_id: string;
            /** Format: uuid */
            sender_device_id: string;
            /** Format: byte */
            ciphertext: string;
        };
        EnvelopeBatchRequest: {
            envelopes: components["schemas"]["OutgoingEnvelopeRequest"][];
        };
        ErrorResponse: {
            /** @enum {string} */
            type: "validation_error" | "client_error" | "server_error";
            errors: {
                code: string;
                detail: string;
                attr: string | null;
            }[];
        };
        GuestAttendance: {
            guest_token: string;
            attendance: components["schemas"]["Attendance"];
        };
        GuestJoinRequest: {
            invite_token?: string;
            code?: string;
            /** @enum {string} */
            caption_lang?: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            /** @enum {string} */
            spoken_lang?: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            guest_name: string;
            /** @description The token of an earlier join, to resume it. */
            guest_token?: string;
        };
        GuestReportRequest: {
            /** @enum {string} */
            reason: "spam" | "abuse" | "other";
            note: string;
        };
        IdListRequest: {
            ids: string[];
        };
        Identity: {
            user: components["schemas"]["UserProfile"];
            /** Format: byte */
            account_key: string;
            version: number;
            readonly devices: components["schemas"]["ListedDevice"][];
            /** Format: byte */
            signature: string;
            revision: number;
            active_device_ids: string[];
        };
        IdentityLookupRequest: {
            user_ids: string[];
        };
        IdentityUploadRequest: {
            device_list: components["schemas"]["DeviceListRequest"];
            prekeys?: components["schemas"]["PrekeyUploadRequest"];
        };
        InstantMeetingRequest: {
            title: string;
            e2ee: boolean;
        };
        InviteRequest: {
            invite_token?: string;
            code?: string;
        };
        JoinRequest: {
            invite_token?: string;
            code?: string;
            /** @enum {string} */
            caption_lang?: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            /** @enum {string} */
            spoken_lang?: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
        };
        LanguageCoverage: {
            spoken_languages: ("ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant")[];
            caption_languages: ("ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant")[];
            interpretation_languages: ("en" | "fr" | "es" | "de" | "it" | "pt" | "nl" | "pl" | "ru" | "zh-Hans")[];
        };
        ListedDevice: {
            /** Format: uuid */
            id: string;
            /** Format: byte */
            identity_key: string;
            is_retired: boolean;
        };
        ListedDeviceRequest: {
            /** Format: uuid */
            id: string;
            /** Format: byte */
            identity_key: string;
            is_retired: boolean;
        };
        /** @description What the host, invitees and admitted participants see. */
        LiveMeeting: {
            /** Format: uuid */
            readonly id: string;
            readonly title: string;
            /** Format: uuid */
            readonly host_id: string;
            readonly host_name: string;
            /**
             * @default scheduled
             * @enum {string}
             */
            readonly state: "scheduled" | "live" | "ended";
            /** Format: date-time */
            readonly start_at: string;
            readonly duration_min: number;
            /** End-to-end encrypted */
            readonly e2ee: boolean;
            readonly guests_allowed: boolean;
            readonly ai_captions: boolean;
            readonly ai_interpretation: boolean;
            readonly ai_minutes: boolean;
            readonly invite_url: string;
            readonly code: string;
            readonly waiting_room: boolean;
            readonly screen_sharing_allowed: boolean;
            readonly ai_allowed: boolean;
            readonly waiting_room_required: boolean;
            /** Format: date-time */
            readonly started_at: string | null;
            /** Format: date-time */
            readonly updated_at: string;
            readonly admission_statement: string;
        };
        /** @description An item of the Meetings list. The counts are annotations of `get_visible_meetings`. */
        Meeting: {
            /** Format: uuid */
            readonly id: string;
            readonly title: string;
            /** Format: uuid */
            readonly host_id: string;
            readonly host_name: string;
            /**
             * @default scheduled
             * @enum {string}
             */
            readonly state: "scheduled" | "live" | "ended";
            /** Format: date-time */
            readonly start_at: string;
            readonly duration_min: number;
            /** End-to-end encrypted */
            readonly e2ee: boolean;
            readonly guests_allowed: boolean;
            readonly ai_captions: boolean;
            readonly ai_interpretation: boolean;
            readonly ai_minutes: boolean;
            readonly invite_url: string;
            readonly code: string;
            readonly waiting_room: boolean;
            readonly screen_sharing_allowed: boolean;
            readonly ai_allowed: boolean;
            readonly waiting_room_required: boolean;
            /** Format: date-time */
            readonly started_at: string | null;
            /** Format: date-time */
            readonly updated_at: string;
            readonly time_zone: string;
            /** @enum {string} */
            readonly recurrence: "none" | "daily" | "weekly";
            /** Format: date-time */
            readonly ended_at: string | null;
            readonly is_cancelled: boolean;
            readonly connected_count: number;
            readonly attendee_count: number;
            readonly has_attended: boolean;
            readonly has_minutes: boolean;
        };
        MeetingDetails: {
            meeting: components["schemas"]["Meeting"];
            /**
             * Format: date
             * @description The date in the meeting's time zone.
             */
            start_date: string;
            /** Format: time */
            start_time: string;
            invitees: components["schemas"]["UserProfile"][];
            following_occurrences: components["schemas"]["Occurrence"][];
        };
        MeetingEditRequest: {
            title: string;
            e2ee: boolean;
            /**
             * Format: date
             * @description The date in `time_zone`.
             */
            start_date: string;
            /**
             * Format: time
             * @description The wall-clock time in `time_zone`.
             */
            start_time: string;
            /** @description An IANA name, such as Europe/Paris. */
            time_zone: string;
            duration_min: number;
            waiting_room: boolean;
            invitee_ids: string[];
            /** @description Whether the change also applies to the later occurrences of the series. */
            include_following: boolean;
        };
        MeetingId: {
            /** Format: uuid */
            id: string;
        };
        /** @description What anyone with the link or the code sees before joining. */
        MeetingPreview: {
            /** Format: uuid */
            readonly id: string;
            readonly title: string;
            /** Format: uuid */
            readonly host_id: string;
            readonly host_name: string;
            /** @enum {string} */
            readonly state: "scheduled" | "live" | "ended";
            /** Format: date-time */
            readonly start_at: string;
            readonly duration_min: number;
            /** End-to-end encrypted */
            readonly e2ee: boolean;
            readonly guests_allowed: boolean;
            readonly ai_captions: boolean;
            readonly ai_interpretation: boolean;
            readonly ai_minutes: boolean;
        };
        Message: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            conversation_id: string;
            sequence: number;
            /** Format: uuid */
            sender_id: string;
            /** Format: uuid */
            sender_device_id: string;
            /** @enum {string} */
            kind: "text" | "file" | "voice" | "poll" | "system" | "update" | "roster";
            /** Format: byte */
            ciphertext: string;
            disappear_seconds: number | null;
            /** Format: date-time */
            sent_at: string;
        };
        MessageAck: {
            /** Format: uuid */
            conversation_id: string;
            messages: components["schemas"]["MessageStatus"][];
        };
        MessageSendRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            conversation_id: string;
            /** Format: int64 */
            recipient_version: number;
            /** @enum {string} */
            kind: "text" | "file" | "voice" | "poll" | "system" | "update";
            /** Format: byte */
            ciphertext: string;
            disappear_seconds?: number | null;
            /** Format: uuid */
            attachment_id?: string | null;
        };
        MessageStatus: {
            /** Format: uuid */
            id: string;
            sequence: number;
            /** @enum {string} */
            state: "sent" | "delivered" | "read";
            /** Format: date-time */
            sent_at: string;
            seconds_since_read: number | null;
        };
        Minutes: {
            /** @enum {string} */
            status: "generating" | "ready" | "failed";
            title: string;
            /** Format: date-time */
            started_at: string;
            /** Format: date-time */
            ended_at: string;
            attendee_count: number;
            languages: ("ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant")[];
            /** @enum {string} */
            lang: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            points: components["schemas"]["MinutesPoint"][];
        };
        MinutesPoint: {
            readonly id: number;
            /** @enum {string} */
            readonly section: "decision" | "action" | "discussion";
            /** @description Not stored, so that deleting an account also removes its name from minutes. */
            readonly speaker_name: string;
            readonly at_sec: number;
            readonly flagged: boolean;
            readonly text: string;
            /** @enum {string} */
            readonly text_lang: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            readonly original_text: string;
            /** @enum {string} */
            readonly original_lang: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
        };
        Occurrence: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            start_at: string;
        };
        Organisation: {
            /** Format: uuid */
            readonly id: string;
            readonly name: string;
            /** @enum {string} */
            readonly deployment: "cloud" | "private" | "government";
        };
        OrganisationLocation: {
            code: string;
            name: string;
            /** Format: uri */
            server_url: string;
        };
        OrganisationMembershipRequest: {
            organisation_code: string;
        };
        OrganisationSetupRequest: {
            organisation_name: string;
            contact_name: string;
            /** Format: email */
            email: string;
            /** @enum {string} */
            deployment: "cloud" | "private" | "government";
            message?: string;
        };
        OutgoingEnvelopeRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            recipient_device_id: string;
            /** Format: byte */
            ciphertext: string;
        };
        PaginatedCallList: {
            results: components["schemas"]["Call"][];
            next_cursor: string | null;
        };
        PaginatedConversationStatusList: {
            results: components["schemas"]["ConversationStatus"][];
            next_cursor: string | null;
        };
        PaginatedEnvelopeList: {
            results: components["schemas"]["Envelope"][];
            next_cursor: string | null;
        };
        PaginatedMeetingList: {
            results: components["schemas"]["Meeting"][];
            next_cursor: string | null;
        };
        PaginatedUserProfileList: {
            results: components["schemas"]["UserProfile"][];
            next_cursor: string | null;
        };
        PairingCode: {
            code: string;
            qr_content: string;
            /** Format: date-time */
            expires_at: string;
        };
        PairingRequest: {
            code: string;
            /**
             * Format: uuid
             * @description From the QR code.
             */
            device_id?: string;
        };
        Participant: {
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            readonly meeting_id: string;
            /** @enum {string} */
            readonly kind: "member" | "guest" | "room_device" | "sip";
            /** Format: uuid */
            readonly user_id: string | null;
            readonly display_name: string;
            /** @enum {string} */
            readonly state: "awaiting_start" | "awaiting_approval" | "admitted" | "withdrawn" | "denied" | "removed";
            readonly is_hand_raised: boolean;
            /** @enum {string} */
            readonly caption_lang: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            /** @enum {string} */
            readonly spoken_lang: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            /** @enum {string} */
            readonly interpret_lang: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            /** Format: date-time */
            readonly updated_at: string;
        };
        ParticipantActionRequest: {
            /** @enum {string} */
            action: "admit" | "deny" | "make_host" | "mute" | "remove";
        };
        PasswordChangeRequest: {
            current_password: string;
            password: string;
        };
        PasswordResetCodeRequest: {
            /** Format: email */
            email: string;
        };
        PasswordResetRequest: {
            /** Format: email */
            email: string;
            code: string;
            password: string;
        };
        PatchedAccountUpdateRequest: {
            display_name?: string;
            /** @enum {string} */
            caption_language?: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            /** @enum {string} */
            spoken_language?: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            /** @enum {string} */
            interface_language?: "ar" | "de" | "en" | "es" | "fr";
        };
        PatchedMeetingSettingsRequest: {
            ai_captions?: boolean;
            ai_interpretation?: boolean;
            ai_minutes?: boolean;
            waiting_room?: boolean;
            screen_sharing_allowed?: boolean;
            admission_statement?: string;
        };
        PatchedParticipantUpdateRequest: {
            is_hand_raised?: boolean;
            /** @enum {string} */
            caption_lang?: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            /** @enum {string} */
            spoken_lang?: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            /** @enum {string} */
            interpret_lang?: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant" | "";
        };
        Policy: {
            ai_allowed: boolean;
            sip_allowed: boolean;
            guests_allowed: boolean;
            waiting_room_required: boolean;
        };
        Prekey: {
            key_id: number;
            /** Format: byte */
            dh_public_key: string;
            /** Format: byte */
            kem_public_key: string;
            /** Format: byte */
            signature: string;
        };
        PrekeyBundle: {
            /** Format: uuid */
            device_id: string;
            signed_prekey: components["schemas"]["Prekey"];
            one_time_prekey: components["schemas"]["Prekey"] | null;
        };
        PrekeyClaimRequest: {
            device_ids: string[];
        };
        PrekeyCount: {
            one_time_prekey_count: number;
        };
        PrekeyRequest: {
            key_id: number;
            /** Format: byte */
            dh_public_key: string;
            /** Format: byte */
            kem_public_key: string;
            /** Format: byte */
            signature: string;
        };
        PrekeyUploadRequest: {
            signed_prekey: components["schemas"]["PrekeyRequest"];
            one_time_prekeys: components["schemas"]["PrekeyRequest"][];
        };
        Presence: {
            /** Format: uuid */
            conversation_id: string;
            /** Format: uuid */
            readonly user_id: string;
            /**
             * @description A phone answers query with online.
             * @enum {string}
             */
            state: "query" | "online" | "typing";
        };
        PresenceRequest: {
            /** Format: uuid */
            conversation_id: string;
            /**
             * @description A phone answers query with online.
             * @enum {string}
             */
            state: "query" | "online" | "typing";
        };
        PushSkipRequest: {
            /**
             * Format: uuid
             * @description A message, call or reminder that the socket has delivered.
             */
            id: string;
        };
        PushStatus: {
            /** @description Whether the server has a push gateway. */
            is_enabled: boolean;
        };
        PushSubscriptionRequest: {
            /** @enum {string} */
            platform: "ios" | "android";
            token: string;
            voip_token: string;
            message_alert: string;
            muted_conversation_ids: string[];
        };
        ReceiptRequest: {
            /** Format: uuid */
            conversation_id: string;
            /** @enum {string} */
            state: "delivered" | "read";
            sequences: number[];
        };
        RegistrationRequest: {
            /** Format: email */
            email: string;
            password: string;
            organisation_code?: string;
            /** Format: uuid */
            installation_id: string;
            device_name: string;
            display_name: string;
            /** @enum {string} */
            interface_language?: "ar" | "de" | "en" | "es" | "fr";
        };
        RelayCredentials: {
            url: string;
            token: string;
        };
        ReportRequest: {
            /** Format: uuid */
            target_user_id: string;
            /** @enum {string} */
            reason: "spam" | "abuse" | "other";
            note: string;
            messages: components["schemas"]["ReportedMessageRequest"][];
        };
        ReportedMessageRequest: {
            /** Format: uuid */
            sender_id: string;
            /** Format: date-time */
            sent_at: string;
            /** @enum {string} */
            kind: "text" | "file" | "voice" | "poll";
            text: string;
        };
        /** @description `participant` is null unless the device is in a meeting or its waiting room. */
        RoomDevice: {
            /** Format: uuid */
            readonly id: string;
            /** @enum {string} */
            readonly type: "bar" | "pro" | "codec" | "panel";
            /** @description Members see this name, also in meetings. */
            readonly name: string;
            /** Format: uuid */
            readonly paired_by_id: string | null;
            readonly paired_by_name: string | null;
            /** Format: date-time */
            readonly paired_at: string | null;
            readonly is_online: boolean;
            readonly participant: components["schemas"]["RoomDeviceParticipant"] | null;
        };
        RoomDeviceParticipant: {
            /** Format: uuid */
            readonly id: string;
            /** @enum {string} */
            readonly state: "awaiting_start" | "awaiting_approval" | "admitted" | "withdrawn" | "denied" | "removed";
            /** Format: uuid */
            readonly meeting_id: string;
            readonly meeting_title: string;
        };
        /** @description What a member with a valid pairing code sees before confirming. */
        RoomDevicePreview: {
            /** Format: uuid */
            readonly id: string;
            /** @enum {string} */
            readonly type: "bar" | "pro" | "codec" | "panel";
            /** @description Members see this name, also in meetings. */
            readonly name: string;
            /** Format: uuid */
            readonly paired_by_id: string | null;
            readonly paired_by_name: string | null;
        };
        /** @description `entry` is what members verify. The other fields repeat its change for access control. */
        RosterEntryRequest: {
            /** Format: int64 */
            previous_sequence: number;
            /** Format: byte */
            entry: string;
            /** @enum {string} */
            action: "create" | "rename" | "add" | "remove" | "promote" | "demote" | "approve" | "leave" | "succeed";
            /** @default  */
            name?: string;
            user_ids?: string[];
        };
        ScheduleRequest: {
            title: string;
            e2ee: boolean;
            /**
             * Format: date
             * @description The date in `time_zone`.
             */
            start_date: string;
            /**
             * Format: time
             * @description The wall-clock time in `time_zone`.
             */
            start_time: string;
            /** @description An IANA name, such as Europe/Paris. */
            time_zone: string;
            duration_min: number;
            waiting_room: boolean;
            invitee_ids: string[];
            /** @enum {string} */
            recurrence: "none" | "daily" | "weekly";
            occurrence_count: number;
        };
        SeriesScopeRequest: {
            /** @description Whether the change also applies to the later occurrences of the series. */
            include_following: boolean;
        };
        ServerEvents: {
            "account.updated": Record<string, never>;
            "blocks.changed": Record<string, never>;
            "call.answer": components["schemas"]["Call"];
            "call.cancel": components["schemas"]["Call"];
            "call.ring": components["schemas"]["Call"];
            "conversation.changed": components["schemas"]["ConversationReference"];
            "conversation.read": components["schemas"]["ConversationStatus"];
            "envelope.new": components["schemas"]["Envelope"];
            error: components["schemas"]["SocketError"];
            "meeting.admit": components["schemas"]["Participant"];
            "meeting.end": components["schemas"]["MeetingId"];
            "meeting.list_change": components["schemas"]["MeetingId"];
            "meeting.participant": components["schemas"]["Participant"];
            "meeting.reminder": components["schemas"]["MeetingPreview"];
            "meeting.update": components["schemas"]["LiveMeeting"];
            "message.ack": components["schemas"]["MessageAck"];
            "message.new": components["schemas"]["Message"];
            ok: Record<string, never>;
            presence: components["schemas"]["Presence"];
            ready: Record<string, never>;
            "speech.caption": components["schemas"]["Caption"];
            "speech.status_change": components["schemas"]["MeetingId"];
            "sync.status": components["schemas"]["SyncStatus"];
        };
        Session: {
            tokens: components["schemas"]["TokenPair"];
            /** Format: uuid */
            device_id: string;
            account: components["schemas"]["Account"];
        };
        SignInRequest: {
            /** Format: email */
            email: string;
            password: string;
            organisation_code?: string;
            /** Format: uuid */
            installation_id: string;
            device_name: string;
            /** @description At the device limit, revoke the least recently seen device. */
            replace_oldest_device?: boolean;
        };
        SipDialIn: {
            address: string;
            pin: string;
        };
        SipStatus: {
            dial_in: components["schemas"]["SipDialIn"] | null;
            systems: components["schemas"]["SipSystem"][];
        };
        SipSystem: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string|null} */
            call_state: "waiting" | "connected" | "failed" | null;
        };
        SocketError: {
            /** @description The equivalent HTTP status. */
            status: number;
            code: string;
            detail: string;
        };
        SpeechStatus: {
            /** @enum {string} */
            transcription: "starting" | "available" | "unavailable";
            /** @enum {string} */
            interpretation: "starting" | "available" | "unavailable";
            /** @description The name of the relay's audio track for the caller. */
            interpretation_track: string | null;
            /** @description The spoken languages that the track interprets. */
            interpreted_languages: ("ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant")[];
        };
        StartOnDeviceRequest: {
            title: string;
        };
        SyncStatus: {
            /** @description The sum of last_sequence and recipient_version over GET /sync. */
            change_count: number;
            has_envelopes: boolean;
        };
        TimeZones: {
            time_zones: string[];
        };
        TokenPair: {
            access_token: string;
            refresh_token: string;
        };
        TokenRefreshRequest: {
            refresh_token: string;
        };
        Upload: {
            /** Format: uuid */
            readonly id: string;
            /** @description The size after encryption. */
            size_bytes: number;
            readonly part_count: number;
        };
        UploadRequest: {
            /** @description The size after encryption. */
            size_bytes: number;
        };
        UserLookupRequest: {
            emails: string[];
        };
        /** @description A user as other users see them. */
        UserProfile: {
            /** Format: uuid */
            readonly id: string;
            /** Name */
            readonly display_name: string;
            readonly email: string;
            readonly organisation_name: string | null;
            readonly is_email_confirmed: boolean;
            readonly is_deleted: boolean;
        };
    };
    responses: {
        /** @description An error with a stable `code`. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["ErrorResponse"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_owner_organisation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrganisationLocation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    update_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedAccountUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    record_consent: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ConsentRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    confirm_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailConfirmationRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    send_email_confirmation_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    request_membership: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrganisationMembershipRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    withdraw_membership_request: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChangeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    download_archive_chunk: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                archive_id: string;
                chunk_index: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ArchiveChunk"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    upload_archive_chunk: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                archive_id: string;
                chunk_index: number;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ArchiveChunkRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    complete_archive: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                archive_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    sign_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    reset_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    send_password_reset_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetCodeRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    refresh_tokens: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TokenRefreshRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    register_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegistrationRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    list_backups: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Backup"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    create_backup: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BackupRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Backup"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    delete_backup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                backup_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    create_archive: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                backup_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Archive"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    unlock_backup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                backup_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BackupUnlockRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BackupUnlock"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    list_blocked_users: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
                /** @description Number of results to return per page. */
                page_size?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedUserProfileList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    block_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    unblock_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    list_calls: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
                filter?: "all" | "missed";
                /** @description Number of results to return per page. */
                page_size?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedCallList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    get_call: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                call_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Call"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    answer_call: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                call_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Call"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    connect_call: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                call_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CallConnection"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    end_call: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                call_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Call"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    report_call_quality: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                call_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CallQualityRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    get_current_call: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrentCall"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    start_call: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CallStartRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Call"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    get_conversation_changes: {
        parameters: {
            query?: {
                after_sequence?: number;
                after_version?: number;
            };
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationChanges"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    append_roster_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                conversation_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RosterEntryRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    open_direct_conversation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DirectConversationRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    connect_room_device: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RelayCredentials"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    send_room_device_heartbeat: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoomDevice"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    leave_meeting_as_room_device: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    create_pairing_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PairingCode"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    list_devices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Device"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    revoke_device: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                device_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    list_envelopes: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
                /** @description Number of results to return per page. */
                page_size?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedEnvelopeList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    send_envelopes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EnvelopeBatchRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    look_up_identities: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IdentityLookupRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Identity"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    publish_identity: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IdentityUploadRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    count_prekeys: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrekeyCount"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    publish_prekeys: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PrekeyUploadRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    claim_prekeys: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PrekeyClaimRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrekeyBundle"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    list_meetings: {
        parameters: {
            query: {
                /** @description The pagination cursor value. */
                cursor?: string;
                /** @description Number of results to return per page. */
                page_size?: number;
                period: "upcoming" | "past";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedMeetingList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    get_meeting: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    get_attendance: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attendance"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    leave_waiting_room: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    update_attendance: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedParticipantUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Participant"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    cancel_meeting: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SeriesScopeRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    connect_to_meeting: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attendance"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    end_meeting: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    join_meeting_as_guest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GuestJoinRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuestAttendance"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    join_meeting: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["JoinRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Attendance"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    get_minutes: {
        parameters: {
            query?: {
                /** @description Defaults to the caller's caption language. */
                lang?: "ar" | "az" | "bg" | "bn" | "ca" | "cs" | "da" | "de" | "el" | "en" | "es" | "et" | "fa" | "fi" | "fr" | "gl" | "he" | "hi" | "hu" | "id" | "it" | "ja" | "ko" | "lt" | "lv" | "ms" | "nb" | "nl" | "pl" | "pt" | "ro" | "ru" | "sk" | "sl" | "sq" | "sv" | "th" | "tl" | "tr" | "uk" | "ur" | "vi" | "zh-Hans" | "zh-Hant";
            };
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Minutes"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    retry_minutes: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    mute_all_participants: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    manage_participant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
                participant_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ParticipantActionRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    report_guest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
                participant_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GuestReportRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    report_meeting_quality: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CallQualityRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    edit_meeting: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MeetingEditRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    update_meeting_settings: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedMeetingSettingsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LiveMeeting"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    get_sip_status: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SipStatus"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    dial_sip_system: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
                system_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    hang_up_sip_system: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
                system_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    enable_sip_dial_in: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    disable_sip_dial_in: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    get_speech_status: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meeting_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SpeechStatus"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    create_instant_meeting: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InstantMeetingRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    look_up_meeting: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["InviteRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingPreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    schedule_meeting: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScheduleRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MeetingDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    look_up_message_statuses: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IdListRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageStatus"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    look_up_organisation: {
        parameters: {
            query: {
                code: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrganisationLocation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    request_organisation_setup: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrganisationSetupRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    get_push_status: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushStatus"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    save_push_subscription: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushSubscriptionRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    create_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    list_room_devices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoomDevice"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    cast_meeting: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                device_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CastRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoomDevice"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    stop_casting: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                device_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    start_meeting_on_room_device: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                device_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StartOnDeviceRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoomDevice"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    unpair_room_device: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                device_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    look_up_pairing_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PairingRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoomDevicePreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    pair_room_device: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PairingRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoomDevice"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    get_language_coverage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LanguageCoverage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    list_conversation_statuses: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
                /** @description Number of results to return per page. */
                page_size?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedConversationStatusList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    list_time_zones: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TimeZones"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    create_upload: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UploadRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Upload"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    complete_upload: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                upload_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    download_part: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                part_number: number;
                upload_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    upload_part: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                part_number: number;
                upload_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    search_users: {
        parameters: {
            query?: {
                /** @description The pagination cursor value. */
                cursor?: string;
                /** @description Number of results to return per page. */
                page_size?: number;
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedUserProfileList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    get_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserProfile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    look_up_users: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserLookupRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserProfile"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
}
