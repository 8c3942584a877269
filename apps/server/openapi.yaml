openapi: 3.0.3
info:
  title: Conclave API
  version: 1.0.0
paths:
  /.well-known/conclave:
    get:
      operationId: get_owner_organisation
      tags:
      - organisations
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganisationLocation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /account:
    get:
      operationId: get_account
      tags:
      - account
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: update_account
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountUpdateRequest'
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: delete_account
      tags:
      - account
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /account/consents:
    post:
      operationId: record_consent
      description: 'Idempotent: the first acceptance of each version is kept.'
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsentRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /account/email-confirmation:
    post:
      operationId: confirm_email
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailConfirmationRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /account/email-confirmation/code:
    post:
      operationId: send_email_confirmation_code
      tags:
      - account
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /account/membership:
    post:
      operationId: request_membership
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrganisationMembershipRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: withdraw_membership_request
      description: Withdraws a pending request. A member stays in their organisation.
      tags:
      - account
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /account/password:
    post:
      operationId: change_password
      description: Invalidates every token of the account, and returns new ones for
        this device.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /archives/{archive_id}/chunks/{chunk_index}:
    get:
      operationId: download_archive_chunk
      parameters:
      - in: path
        name: archive_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: chunk_index
        schema:
          type: integer
        required: true
      tags:
      - archives
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ArchiveChunk'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: upload_archive_chunk
      parameters:
      - in: path
        name: archive_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: chunk_index
        schema:
          type: integer
        required: true
      tags:
      - archives
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ArchiveChunkRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /archives/{archive_id}/complete:
    post:
      operationId: complete_archive
      parameters:
      - in: path
        name: archive_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - archives
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/login:
    post:
      operationId: sign_in
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/logout:
    post:
      operationId: sign_out
      tags:
      - auth
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/password-reset:
    post:
      operationId: reset_password
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/password-reset/code:
    post:
      operationId: send_password_reset_code
      description: The response is the same whether or not the account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: refresh_tokens
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TokenRefreshRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/register:
    post:
      operationId: register_account
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /backups:
    get:
      operationId: list_backups
      description: Lists the current backup and those of replaced account keys, newest
        first.
      tags:
      - backups
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Backup'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: create_backup
      tags:
      - backups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BackupRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Backup'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /backups/{backup_id}:
    delete:
      operationId: delete_backup
      parameters:
      - in: path
        name: backup_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backups
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /backups/{backup_id}/archives:
    post:
      operationId: create_archive
      parameters:
      - in: path
        name: backup_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backups
      security:
      - deviceToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Archive'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /backups/{backup_id}/unlock:
    post:
      operationId: unlock_backup
      description: Returns the wrapped archive key. Five failed attempts lock the
        backup for 15 minutes.
      parameters:
      - in: path
        name: backup_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BackupUnlockRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BackupUnlock'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /blocks:
    get:
      operationId: list_blocked_users
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - blocks
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserProfileList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /blocks/{user_id}:
    put:
      operationId: block_user
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unblock_user
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /calls:
    get:
      operationId: list_calls
      description: Lists the calls that have ended, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: filter
        schema:
          enum:
          - all
          - missed
          type: string
          x-spec-enum-id: b79b28c634836f48
          default: all
          minLength: 1
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - calls
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCallList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /calls/{call_id}:
    get:
      operationId: get_call
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /calls/{call_id}/answer:
    post:
      operationId: answer_call
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /calls/{call_id}/connect:
    post:
      operationId: connect_call
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallConnection'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /calls/{call_id}/end:
    post:
      operationId: end_call
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /calls/{call_id}/quality:
    post:
      operationId: report_call_quality
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallQualityRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /calls/current:
    get:
      operationId: get_current_call
      tags:
      - calls
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentCall'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /calls/start:
    post:
      operationId: start_call
      description: If the callee is ringing the caller already, answers that call
        and returns it instead.
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallStartRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /conversations/{conversation_id}/changes:
    get:
      operationId: get_conversation_changes
      description: Returns a page of later messages, and the members that changed
        in a later version.
      parameters:
      - in: query
        name: after_sequence
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          default: 0
      - in: query
        name: after_version
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          default: 0
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationChanges'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /conversations/{conversation_id}/roster:
    post:
      operationId: append_roster_entry
      description: Appends to a group's roster by compare-and-swap. The first entry
        creates the group.
      parameters:
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RosterEntryRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /conversations/direct:
    post:
      operationId: open_direct_conversation
      description: Creates the conversation with a peer, unless it exists. Its id
        derives from the pair.
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DirectConversationRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /device-api/connect:
    post:
      operationId: connect_room_device
      tags:
      - device-api
      security:
      - roomDeviceKey: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RelayCredentials'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /device-api/heartbeat:
    post:
      operationId: send_room_device_heartbeat
      tags:
      - device-api
      security:
      - roomDeviceKey: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomDevice'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /device-api/leave:
    post:
      operationId: leave_meeting_as_room_device
      tags:
      - device-api
      security:
      - roomDeviceKey: []
      - {}
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /device-api/pairing-codes:
    post:
      operationId: create_pairing_code
      tags:
      - device-api
      security:
      - roomDeviceKey: []
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PairingCode'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /devices:
    get:
      operationId: list_devices
      description: Lists the active devices, and the revoked ones with `is_key_exposed`.
      tags:
      - devices
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Device'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /devices/{device_id}:
    delete:
      operationId: revoke_device
      parameters:
      - in: path
        name: device_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /envelopes:
    get:
      operationId: list_envelopes
      description: Lists the envelopes that the calling device has not acknowledged,
        oldest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - envelopes
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEnvelopeList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: send_envelopes
      description: Sends pairwise ciphertexts to devices, outside any conversation.
      tags:
      - envelopes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnvelopeBatchRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /keys/identities/lookup:
    post:
      operationId: look_up_identities
      description: Omits users who have not published keys.
      tags:
      - keys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdentityLookupRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Identity'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /keys/identity:
    put:
      operationId: publish_identity
      description: Publishes a signed device list. A new account key revokes every
        unlisted device.
      tags:
      - keys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdentityUploadRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /keys/prekeys:
    get:
      operationId: count_prekeys
      tags:
      - keys
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrekeyCount'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: publish_prekeys
      tags:
      - keys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrekeyUploadRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /keys/prekeys/claim:
    post:
      operationId: claim_prekeys
      description: Omits devices that are revoked or have no keys.
      tags:
      - keys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrekeyClaimRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PrekeyBundle'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meetings:
    get:
      operationId: list_meetings
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: period
        schema:
          enum:
          - upcoming
          - past
          type: string
          x-spec-enum-id: c7c05d5a0e6c24a9
          minLength: 1
        required: true
      tags:
      - meetings
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMeetingList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}:
    get:
      operationId: get_meeting
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingDetails'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/attendance:
    get:
      operationId: get_attendance
      description: A view for members and guests. It finds the caller with `get_participant`.
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - guestToken: []
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attendance'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: update_attendance
      description: A view for members and guests. It finds the caller with `get_participant`.
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedParticipantUpdateRequest'
      security:
      - guestToken: []
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Participant'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: leave_waiting_room
      description: A view for members and guests. It finds the caller with `get_participant`.
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - guestToken: []
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/cancel:
    post:
      operationId: cancel_meeting
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SeriesScopeRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/connect:
    post:
      operationId: connect_to_meeting
      description: Returns a new relay token, after admission or a lost connection.
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - guestToken: []
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attendance'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/end:
    post:
      operationId: end_meeting
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/guests:
    post:
      operationId: join_meeting_as_guest
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuestJoinRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestAttendance'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/join:
    post:
      operationId: join_meeting
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinRequest'
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attendance'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/minutes:
    get:
      operationId: get_minutes
      description: A view for members and guests. It finds the caller with `get_participant`.
      parameters:
      - in: query
        name: lang
        schema:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
          minLength: 1
        description: Defaults to the caller's caption language.
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - guestToken: []
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Minutes'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/minutes/retry:
    post:
      operationId: retry_minutes
      description: A view for members and guests. It finds the caller with `get_participant`.
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - guestToken: []
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/mute-all:
    post:
      operationId: mute_all_participants
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/participants/{participant_id}/actions:
    post:
      operationId: manage_participant
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: participant_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ParticipantActionRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/participants/{participant_id}/reports:
    post:
      operationId: report_guest
      description: Reports a participant who has no account. `POST /reports` reports
        a member.
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: participant_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuestReportRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/quality:
    post:
      operationId: report_meeting_quality
      description: A view for members and guests. It finds the caller with `get_participant`.
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallQualityRequest'
        required: true
      security:
      - guestToken: []
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/schedule:
    put:
      operationId: edit_meeting
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeetingEditRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingDetails'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/settings:
    patch:
      operationId: update_meeting_settings
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeetingSettingsRequest'
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveMeeting'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/sip:
    get:
      operationId: get_sip_status
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SipStatus'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/sip/calls/{system_id}:
    put:
      operationId: dial_sip_system
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: system_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: hang_up_sip_system
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: system_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/sip/dial-in:
    put:
      operationId: enable_sip_dial_in
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: disable_sip_dial_in
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /meetings/{meeting_id}/speech:
    get:
      operationId: get_speech_status
      description: A view for members and guests. It finds the caller with `get_participant`.
      parameters:
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - guestToken: []
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpeechStatus'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meetings/instant:
    post:
      operationId: create_instant_meeting
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InstantMeetingRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingDetails'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meetings/lookup:
    post:
      operationId: look_up_meeting
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteRequest'
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingPreview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /meetings/schedule:
    post:
      operationId: schedule_meeting
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScheduleRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingDetails'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /messages/statuses:
    post:
      operationId: look_up_message_statuses
      description: Returns the states of the caller's own messages. Omits those that
        have expired.
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdListRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MessageStatus'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /organisations/lookup:
    get:
      operationId: look_up_organisation
      parameters:
      - in: query
        name: code
        schema:
          type: string
          minLength: 1
          maxLength: 64
        required: true
      tags:
      - organisations
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganisationLocation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /organisations/setup-requests:
    post:
      operationId: request_organisation_setup
      tags:
      - organisations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrganisationSetupRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /push:
    get:
      operationId: get_push_status
      tags:
      - push
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushStatus'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /push/subscription:
    put:
      operationId: save_push_subscription
      tags:
      - push
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushSubscriptionRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /reports:
    post:
      operationId: create_report
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /room-devices:
    get:
      operationId: list_room_devices
      tags:
      - room-devices
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RoomDevice'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /room-devices/{device_id}/cast:
    put:
      operationId: cast_meeting
      parameters:
      - in: path
        name: device_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - room-devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CastRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomDevice'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: stop_casting
      parameters:
      - in: path
        name: device_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - room-devices
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /room-devices/{device_id}/start:
    post:
      operationId: start_meeting_on_room_device
      parameters:
      - in: path
        name: device_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - room-devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartOnDeviceRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomDevice'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /room-devices/{device_id}/unpair:
    post:
      operationId: unpair_room_device
      parameters:
      - in: path
        name: device_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - room-devices
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /room-devices/lookup:
    post:
      operationId: look_up_pairing_code
      tags:
      - room-devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PairingRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomDevicePreview'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /room-devices/pair:
    post:
      operationId: pair_room_device
      tags:
      - room-devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PairingRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomDevice'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /speech/languages:
    get:
      operationId: get_language_coverage
      tags:
      - speech
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LanguageCoverage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /sync:
    get:
      operationId: list_conversation_statuses
      description: Lists the caller's conversations. A device fetches those that are
        ahead of its cursors.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - sync
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedConversationStatusList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /time-zones:
    get:
      operationId: list_time_zones
      tags:
      - time-zones
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeZones'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /uploads:
    post:
      operationId: create_upload
      tags:
      - uploads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /uploads/{upload_id}/complete:
    post:
      operationId: complete_upload
      parameters:
      - in: path
        name: upload_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /uploads/{upload_id}/parts/{part_number}:
    get:
      operationId: download_part
      parameters:
      - in: path
        name: part_number
        schema:
          type: integer
        required: true
      - in: path
        name: upload_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: upload_part
      parameters:
      - in: path
        name: part_number
        schema:
          type: integer
        required: true
      - in: path
        name: upload_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - deviceToken: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /users:
    get:
      operationId: search_users
      description: Searches the members of the caller's organisation, ignoring letter
        case and accents.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 254
      tags:
      - users
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserProfileList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /users/{user_id}:
    get:
      operationId: get_user
      description: Returns the profile of a user whose id the caller has from a conversation
        or meeting.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserProfile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /users/lookup:
    post:
      operationId: look_up_users
      description: Finds users by exact e-mail address. The addresses are not stored.
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserLookupRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/UserProfile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Account:
      type: object
      description: The signed-in user's own account.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        display_name:
          type: string
          readOnly: true
          title: Name
        email:
          type: string
          format: email
          readOnly: true
          title: E-mail
        is_email_confirmed:
          type: boolean
          readOnly: true
        role:
          enum:
          - member
          - admin
          type: string
          x-spec-enum-id: 9aa84f102b97b2f3
          readOnly: true
        organisation:
          allOf:
          - $ref: '#/components/schemas/Organisation'
          nullable: true
        requested_organisation:
          allOf:
          - $ref: '#/components/schemas/Organisation'
          nullable: true
        is_membership_required:
          type: boolean
          description: Whether the account can do nothing until it joins an organisation.
          readOnly: true
        policy:
          $ref: '#/components/schemas/Policy'
        caption_language:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
          readOnly: true
        spoken_language:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
          readOnly: true
        interface_language:
          enum:
          - ar
          - de
          - en
          - es
          - fr
          type: string
          x-spec-enum-id: c729b5ad9f2bc248
          readOnly: true
      required:
      - caption_language
      - display_name
      - email
      - id
      - interface_language
      - is_email_confirmed
      - is_membership_required
      - organisation
      - policy
      - requested_organisation
      - role
      - spoken_language
    Archive:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        chunk_count:
          type: integer
          readOnly: true
        size_bytes:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - chunk_count
      - created_at
      - id
      - size_bytes
    ArchiveChunk:
      type: object
      properties:
        ciphertext:
          type: string
          format: byte
      required:
      - ciphertext
    ArchiveChunkRequest:
      type: object
      properties:
        ciphertext:
          type: string
          format: byte
      required:
      - ciphertext
    Attendance:
      type: object
      description: The caller's view of a meeting. Only `participant` is set until
        they are admitted.
      properties:
        participant:
          $ref: '#/components/schemas/Participant'
        meeting:
          allOf:
          - $ref: '#/components/schemas/LiveMeeting'
          nullable: true
        roster:
          type: array
          items:
            $ref: '#/components/schemas/Participant'
        connected_count:
          type: integer
        relay:
          allOf:
          - $ref: '#/components/schemas/RelayCredentials'
          nullable: true
      required:
      - connected_count
      - meeting
      - participant
      - relay
      - roster
    Backup:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        salt:
          type: string
          format: byte
        memory_kib:
          type: integer
          maximum: 2147483647
          minimum: 0
        iterations:
          type: integer
          maximum: 32767
          minimum: 0
        parallelism:
          type: integer
          maximum: 32767
          minimum: 0
        latest_archive:
          allOf:
          - $ref: '#/components/schemas/Archive'
          readOnly: true
          nullable: true
        superseded_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        remaining_attempt_count:
          type: integer
          readOnly: true
        remaining_lock_seconds:
          type: integer
          readOnly: true
      required:
      - id
      - iterations
      - latest_archive
      - memory_kib
      - parallelism
      - remaining_attempt_count
      - remaining_lock_seconds
      - salt
      - superseded_at
    BackupRequest:
      type: object
      properties:
        salt:
          type: string
          format: byte
        memory_kib:
          type: integer
          maximum: 2147483647
          minimum: 0
        iterations:
          type: integer
          maximum: 32767
          minimum: 0
        parallelism:
          type: integer
          maximum: 32767
          minimum: 0
        authentication_key:
          type: string
          format: byte
          writeOnly: true
        wrapped_key:
          type: string
          format: byte
          writeOnly: true
      required:
      - authentication_key
      - iterations
      - memory_kib
      - parallelism
      - salt
      - wrapped_key
    BackupUnlock:
      type: object
      properties:
        wrapped_key:
          type: string
          format: byte
          readOnly: true
      required:
      - wrapped_key
    BackupUnlockRequest:
      type: object
      properties:
        authentication_key:
          type: string
          format: byte
          writeOnly: true
      required:
      - authentication_key
    Call:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        caller:
          $ref: '#/components/schemas/UserProfile'
        callee:
          $ref: '#/components/schemas/UserProfile'
        caller_device_id:
          type: string
          format: uuid
        callee_device_id:
          type: string
          format: uuid
          nullable: true
          description: The device that answered.
        has_video:
          type: boolean
          readOnly: true
        state:
          enum:
          - ringing
          - active
          - completed
          - declined
          - cancelled
          - unanswered
          - busy
          type: string
          x-spec-enum-id: 4e50db0d0d3ec261
          readOnly: true
        remaining_ring_ms:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        answered_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        ended_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - answered_at
      - callee
      - callee_device_id
      - caller
      - caller_device_id
      - created_at
      - ended_at
      - has_video
      - id
      - remaining_ring_ms
      - state
    CallConnection:
      type: object
      description: '`relay` is set only while the call is active on the requesting
        device.'
      properties:
        call:
          $ref: '#/components/schemas/Call'
        relay:
          allOf:
          - $ref: '#/components/schemas/RelayCredentials'
          nullable: true
      required:
      - call
      - relay
    CallQualityRequest:
      type: object
      properties:
        rtt_ms:
          type: integer
          maximum: 60000
          minimum: 0
          title: Round-trip time (ms)
        loss_pct:
          type: number
          format: double
          maximum: 100
          minimum: 0
          title: Packet loss (%)
        resolution:
          enum:
          - 1080p
          - 720p
          - 360p
          - audio_only
          type: string
          x-spec-enum-id: 97256e0f3c8c7ef2
      required:
      - loss_pct
      - resolution
      - rtt_ms
    CallStartRequest:
      type: object
      properties:
        call_id:
          type: string
          format: uuid
        callee_id:
          type: string
          format: uuid
        has_video:
          type: boolean
      required:
      - call_id
      - callee_id
      - has_video
    Caption:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Shared by an utterance's interim and final captions.
        meeting_id:
          type: string
          format: uuid
        speaker_name:
          type: string
        text:
          type: string
        lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
          description: The spoken language, if the text could not be translated.
        at_sec:
          type: integer
        is_final:
          type: boolean
      required:
      - at_sec
      - id
      - is_final
      - lang
      - meeting_id
      - speaker_name
      - text
    CastRequest:
      type: object
      properties:
        meeting_id:
          type: string
          format: uuid
      required:
      - meeting_id
    ClientEvents:
      type: object
      properties:
        envelope.ack:
          $ref: '#/components/schemas/IdListRequest'
        heartbeat:
          type: object
        message.ack:
          $ref: '#/components/schemas/ReceiptRequest'
        message.send:
          $ref: '#/components/schemas/MessageSendRequest'
        presence:
          $ref: '#/components/schemas/PresenceRequest'
        push.skip:
          $ref: '#/components/schemas/PushSkipRequest'
        sync.check:
          type: object
      required:
      - envelope.ack
      - heartbeat
      - message.ack
      - message.send
      - presence
      - push.skip
      - sync.check
    ConsentRequest:
      type: object
      properties:
        terms_version:
          type: string
          minLength: 1
          maxLength: 32
        accepted_at:
          type: string
          format: date-time
      required:
      - accepted_at
      - terms_version
    ConversationChanges:
      type: object
      properties:
        conversation:
          $ref: '#/components/schemas/ConversationStatus'
        members:
          type: array
          items:
            $ref: '#/components/schemas/ConversationMember'
          description: Current and former members.
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        cursor:
          type: integer
          description: The sequence up to which `messages` is complete.
      required:
      - conversation
      - cursor
      - members
      - messages
    ConversationMember:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/UserProfile'
        identity_revision:
          type: integer
          nullable: true
        identity_key_hash:
          type: string
          format: byte
          nullable: true
      required:
      - identity_key_hash
      - identity_revision
      - user
    ConversationReference:
      type: object
      properties:
        conversation_id:
          type: string
          format: uuid
      required:
      - conversation_id
    ConversationStatus:
      type: object
      description: A conversation as one member sees it.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - direct
          - group
          type: string
          x-spec-enum-id: 95cc5059aa03e762
        last_sequence:
          type: integer
        recipient_version:
          type: integer
        disappear_seconds:
          type: integer
          nullable: true
        read_sequence:
          type: integer
        seconds_since_read:
          type: integer
          nullable: true
      required:
      - disappear_seconds
      - id
      - last_sequence
      - read_sequence
      - recipient_version
      - seconds_since_read
      - type
    CurrentCall:
      type: object
      properties:
        call:
          allOf:
          - $ref: '#/components/schemas/Call'
          nullable: true
      required:
      - call
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        has_keys:
          type: boolean
          readOnly: true
        is_key_exposed:
          type: boolean
          readOnly: true
          description: An administrator revoked the device, and its account key is
            still in use.
        created_at:
          type: string
          format: date-time
          readOnly: true
          title: Added
        last_seen:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - has_keys
      - id
      - is_key_exposed
      - last_seen
      - name
    DeviceListRequest:
      type: object
      properties:
        account_key:
          type: string
          format: byte
        version:
          type: integer
          maximum: 2147483647
          minimum: 1
        devices:
          type: array
          items:
            $ref: '#/components/schemas/ListedDeviceRequest'
          maxItems: 20
        signature:
          type: string
          format: byte
      required:
      - account_key
      - devices
      - signature
      - version
    DirectConversationRequest:
      type: object
      properties:
        peer_id:
          type: string
          format: uuid
      required:
      - peer_id
    EmailConfirmationRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - code
    Envelope:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sender_id:
          type: string
          format: uuid
        sender_device_id:
          type: string
          format: uuid
        ciphertext:
          type: string
          format: byte
      required:
      - ciphertext
      - id
      - sender_device_id
      - sender_id
    EnvelopeBatchRequest:
      type: object
      properties:
        envelopes:
          type: array
          items:
            $ref: '#/components/schemas/OutgoingEnvelopeRequest'
          maxItems: 100
      required:
      - envelopes
    ErrorResponse:
      type: object
      required:
      - type
      - errors
      properties:
        type:
          type: string
          enum:
          - validation_error
          - client_error
          - server_error
        errors:
          type: array
          items:
            type: object
            required:
            - code
            - detail
            - attr
            properties:
              code:
                type: string
              detail:
                type: string
              attr:
                type: string
                nullable: true
    GuestAttendance:
      type: object
      properties:
        guest_token:
          type: string
        attendance:
          $ref: '#/components/schemas/Attendance'
      required:
      - attendance
      - guest_token
    GuestJoinRequest:
      type: object
      properties:
        invite_token:
          type: string
          minLength: 1
          maxLength: 64
        code:
          type: string
          minLength: 1
          maxLength: 64
        caption_lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
        spoken_lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
        guest_name:
          type: string
          minLength: 1
        guest_token:
          type: string
          minLength: 1
          description: The token of an earlier join, to resume it.
          maxLength: 1024
      required:
      - guest_name
    GuestReportRequest:
      type: object
      properties:
        reason:
          enum:
          - spam
          - abuse
          - other
          type: string
          x-spec-enum-id: 5c4e65de7495e238
        note:
          type: string
          maxLength: 2000
      required:
      - note
      - reason
    IdListRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
      required:
      - ids
    Identity:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/UserProfile'
        account_key:
          type: string
          format: byte
        version:
          type: integer
        devices:
          type: array
          items:
            $ref: '#/components/schemas/ListedDevice'
          readOnly: true
        signature:
          type: string
          format: byte
        revision:
          type: integer
        active_device_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - account_key
      - active_device_ids
      - devices
      - revision
      - signature
      - user
      - version
    IdentityLookupRequest:
      type: object
      properties:
        user_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - user_ids
    IdentityUploadRequest:
      type: object
      properties:
        device_list:
          $ref: '#/components/schemas/DeviceListRequest'
        prekeys:
          $ref: '#/components/schemas/PrekeyUploadRequest'
      required:
      - device_list
    InstantMeetingRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
        e2ee:
          type: boolean
      required:
      - e2ee
      - title
    InviteRequest:
      type: object
      properties:
        invite_token:
          type: string
          minLength: 1
          maxLength: 64
        code:
          type: string
          minLength: 1
          maxLength: 64
    JoinRequest:
      type: object
      properties:
        invite_token:
          type: string
          minLength: 1
          maxLength: 64
        code:
          type: string
          minLength: 1
          maxLength: 64
        caption_lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
        spoken_lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
    LanguageCoverage:
      type: object
      properties:
        spoken_languages:
          type: array
          items:
            enum:
            - ar
            - az
            - bg
            - bn
            - ca
            - cs
            - da
            - de
            - el
            - en
            - es
            - et
            - fa
            - fi
            - fr
            - gl
            - he
            - hi
            - hu
            - id
            - it
            - ja
            - ko
            - lt
            - lv
            - ms
            - nb
            - nl
            - pl
            - pt
            - ro
            - ru
            - sk
            - sl
            - sq
            - sv
            - th
            - tl
            - tr
            - uk
            - ur
            - vi
            - zh-Hans
            - zh-Hant
            type: string
            x-spec-enum-id: 57b8cbda453140bc
        caption_languages:
          type: array
          items:
            enum:
            - ar
            - az
            - bg
            - bn
            - ca
            - cs
            - da
            - de
            - el
            - en
            - es
            - et
            - fa
            - fi
            - fr
            - gl
            - he
            - hi
            - hu
            - id
            - it
            - ja
            - ko
            - lt
            - lv
            - ms
            - nb
            - nl
            - pl
            - pt
            - ro
            - ru
            - sk
            - sl
            - sq
            - sv
            - th
            - tl
            - tr
            - uk
            - ur
            - vi
            - zh-Hans
            - zh-Hant
            type: string
            x-spec-enum-id: 57b8cbda453140bc
        interpretation_languages:
          type: array
          items:
            enum:
            - en
            - fr
            - es
            - de
            - it
            - pt
            - nl
            - pl
            - ru
            - zh-Hans
            type: string
            x-spec-enum-id: 4592eef26937e484
      required:
      - caption_languages
      - interpretation_languages
      - spoken_languages
    ListedDevice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        identity_key:
          type: string
          format: byte
        is_retired:
          type: boolean
      required:
      - id
      - identity_key
      - is_retired
    ListedDeviceRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        identity_key:
          type: string
          format: byte
        is_retired:
          type: boolean
      required:
      - id
      - identity_key
      - is_retired
    LiveMeeting:
      type: object
      description: What the host, invitees and admitted participants see.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        host_id:
          type: string
          format: uuid
          readOnly: true
        host_name:
          type: string
          readOnly: true
        state:
          enum:
          - scheduled
          - live
          - ended
          type: string
          x-spec-enum-id: 6681557039bd530a
          readOnly: true
          default: scheduled
        start_at:
          type: string
          format: date-time
          readOnly: true
        duration_min:
          type: integer
          readOnly: true
        e2ee:
          type: boolean
          readOnly: true
          title: End-to-end encrypted
        guests_allowed:
          type: boolean
          readOnly: true
        ai_captions:
          type: boolean
          readOnly: true
        ai_interpretation:
          type: boolean
          readOnly: true
        ai_minutes:
          type: boolean
          readOnly: true
        invite_url:
          type: string
          readOnly: true
        code:
          type: string
          readOnly: true
        waiting_room:
          type: boolean
          readOnly: true
        screen_sharing_allowed:
          type: boolean
          readOnly: true
        ai_allowed:
          type: boolean
          readOnly: true
        waiting_room_required:
          type: boolean
          readOnly: true
        started_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        admission_statement:
          type: string
          readOnly: true
      required:
      - admission_statement
      - ai_allowed
      - ai_captions
      - ai_interpretation
      - ai_minutes
      - code
      - duration_min
      - e2ee
      - guests_allowed
      - host_id
      - host_name
      - id
      - invite_url
      - screen_sharing_allowed
      - start_at
      - started_at
      - state
      - title
      - updated_at
      - waiting_room
      - waiting_room_required
    Meeting:
      type: object
      description: An item of the Meetings list. The counts are annotations of `get_visible_meetings`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        host_id:
          type: string
          format: uuid
          readOnly: true
        host_name:
          type: string
          readOnly: true
        state:
          enum:
          - scheduled
          - live
          - ended
          type: string
          x-spec-enum-id: 6681557039bd530a
          readOnly: true
          default: scheduled
        start_at:
          type: string
          format: date-time
          readOnly: true
        duration_min:
          type: integer
          readOnly: true
        e2ee:
          type: boolean
          readOnly: true
          title: End-to-end encrypted
        guests_allowed:
          type: boolean
          readOnly: true
        ai_captions:
          type: boolean
          readOnly: true
        ai_interpretation:
          type: boolean
          readOnly: true
        ai_minutes:
          type: boolean
          readOnly: true
        invite_url:
          type: string
          readOnly: true
        code:
          type: string
          readOnly: true
        waiting_room:
          type: boolean
          readOnly: true
        screen_sharing_allowed:
          type: boolean
          readOnly: true
        ai_allowed:
          type: boolean
          readOnly: true
        waiting_room_required:
          type: boolean
          readOnly: true
        started_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        time_zone:
          type: string
          readOnly: true
        recurrence:
          enum:
          - none
          - daily
          - weekly
          type: string
          x-spec-enum-id: 8c5d9f53c8333260
          readOnly: true
        ended_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        is_cancelled:
          type: boolean
          readOnly: true
        connected_count:
          type: integer
          readOnly: true
        attendee_count:
          type: integer
          readOnly: true
        has_attended:
          type: boolean
          readOnly: true
        has_minutes:
          type: boolean
          readOnly: true
      required:
      - ai_allowed
      - ai_captions
      - ai_interpretation
      - ai_minutes
      - attendee_count
      - code
      - connected_count
      - duration_min
      - e2ee
      - ended_at
      - guests_allowed
      - has_attended
      - has_minutes
      - host_id
      - host_name
      - id
      - invite_url
      - is_cancelled
      - recurrence
      - screen_sharing_allowed
      - start_at
      - started_at
      - state
      - time_zone
      - title
      - updated_at
      - waiting_room
      - waiting_room_required
    MeetingDetails:
      type: object
      properties:
        meeting:
          $ref: '#/components/schemas/Meeting'
        start_date:
          type: string
          format: date
          description: The date in the meeting's time zone.
        start_time:
          type: string
          format: time
        invitees:
          type: array
          items:
            $ref: '#/components/schemas/UserProfile'
        following_occurrences:
          type: array
          items:
            $ref: '#/components/schemas/Occurrence'
      required:
      - following_occurrences
      - invitees
      - meeting
      - start_date
      - start_time
    MeetingEditRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
        e2ee:
          type: boolean
        start_date:
          type: string
          format: date
          description: The date in `time_zone`.
        start_time:
          type: string
          format: time
          description: The wall-clock time in `time_zone`.
        time_zone:
          type: string
          minLength: 1
          description: An IANA name, such as Europe/Paris.
        duration_min:
          type: integer
          maximum: 1440
          minimum: 5
        waiting_room:
          type: boolean
        invitee_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 99
        include_following:
          type: boolean
          description: Whether the change also applies to the later occurrences of
            the series.
      required:
      - duration_min
      - e2ee
      - include_following
      - invitee_ids
      - start_date
      - start_time
      - time_zone
      - title
      - waiting_room
    MeetingId:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    MeetingPreview:
      type: object
      description: What anyone with the link or the code sees before joining.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        host_id:
          type: string
          format: uuid
          readOnly: true
        host_name:
          type: string
          readOnly: true
        state:
          enum:
          - scheduled
          - live
          - ended
          type: string
          x-spec-enum-id: 6681557039bd530a
          readOnly: true
        start_at:
          type: string
          format: date-time
          readOnly: true
        duration_min:
          type: integer
          readOnly: true
        e2ee:
          type: boolean
          readOnly: true
          title: End-to-end encrypted
        guests_allowed:
          type: boolean
          readOnly: true
        ai_captions:
          type: boolean
          readOnly: true
        ai_interpretation:
          type: boolean
          readOnly: true
        ai_minutes:
          type: boolean
          readOnly: true
      required:
      - ai_captions
      - ai_interpretation
      - ai_minutes
      - duration_min
      - e2ee
      - guests_allowed
      - host_id
      - host_name
      - id
      - start_at
      - state
      - title
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        conversation_id:
          type: string
          format: uuid
        sequence:
          type: integer
        sender_id:
          type: string
          format: uuid
        sender_device_id:
          type: string
          format: uuid
        kind:
          enum:
          - text
          - file
          - voice
          - poll
          - system
          - update
          - roster
          type: string
          x-spec-enum-id: 337d63dbec26328c
        ciphertext:
          type: string
          format: byte
        disappear_seconds:
          type: integer
          nullable: true
        sent_at:
          type: string
          format: date-time
      required:
      - ciphertext
      - conversation_id
      - disappear_seconds
      - id
      - kind
      - sender_device_id
      - sender_id
      - sent_at
      - sequence
    MessageAck:
      type: object
      properties:
        conversation_id:
          type: string
          format: uuid
        messages:
          type: array
          items:
            $ref: '#/components/schemas/MessageStatus'
      required:
      - conversation_id
      - messages
    MessageSendRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        conversation_id:
          type: string
          format: uuid
        recipient_version:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        kind:
          enum:
          - text
          - file
          - voice
          - poll
          - system
          - update
          type: string
          x-spec-enum-id: 4fdcac3f3ad71cb7
        ciphertext:
          type: string
          format: byte
        disappear_seconds:
          type: integer
          nullable: true
        attachment_id:
          type: string
          format: uuid
          nullable: true
      required:
      - ciphertext
      - conversation_id
      - id
      - kind
      - recipient_version
    MessageStatus:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
        state:
          enum:
          - sent
          - delivered
          - read
          type: string
          x-spec-enum-id: b6e09d0fdcfec216
        sent_at:
          type: string
          format: date-time
        seconds_since_read:
          type: integer
          nullable: true
      required:
      - id
      - seconds_since_read
      - sent_at
      - sequence
      - state
    Minutes:
      type: object
      properties:
        status:
          enum:
          - generating
          - ready
          - failed
          type: string
          x-spec-enum-id: 10c2e095f6c7769c
        title:
          type: string
        started_at:
          type: string
          format: date-time
        ended_at:
          type: string
          format: date-time
        attendee_count:
          type: integer
        languages:
          type: array
          items:
            enum:
            - ar
            - az
            - bg
            - bn
            - ca
            - cs
            - da
            - de
            - el
            - en
            - es
            - et
            - fa
            - fi
            - fr
            - gl
            - he
            - hi
            - hu
            - id
            - it
            - ja
            - ko
            - lt
            - lv
            - ms
            - nb
            - nl
            - pl
            - pt
            - ro
            - ru
            - sk
            - sl
            - sq
            - sv
            - th
            - tl
            - tr
            - uk
            - ur
            - vi
            - zh-Hans
            - zh-Hant
            type: string
            x-spec-enum-id: 57b8cbda453140bc
        lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
        points:
          type: array
          items:
            $ref: '#/components/schemas/MinutesPoint'
      required:
      - attendee_count
      - ended_at
      - lang
      - languages
      - points
      - started_at
      - status
      - title
    MinutesPoint:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        section:
          enum:
          - decision
          - action
          - discussion
          type: string
          x-spec-enum-id: eda7de2a4577aa3b
          readOnly: true
        speaker_name:
          type: string
          description: Not stored, so that deleting an account also removes its name
            from minutes.
          readOnly: true
        at_sec:
          type: integer
          readOnly: true
        flagged:
          type: boolean
          readOnly: true
        text:
          type: string
          readOnly: true
        text_lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
          readOnly: true
        original_text:
          type: string
          readOnly: true
        original_lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
          readOnly: true
      required:
      - at_sec
      - flagged
      - id
      - original_lang
      - original_text
      - section
      - speaker_name
      - text
      - text_lang
    Occurrence:
      type: object
      properties:
        id:
          type: string
          format: uuid
        start_at:
          type: string
          format: date-time
      required:
      - id
      - start_at
    Organisation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        deployment:
          enum:
          - cloud
          - private
          - government
          type: string
          x-spec-enum-id: 9e71aae7c8a44748
          readOnly: true
      required:
      - deployment
      - id
      - name
    OrganisationLocation:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        server_url:
          type: string
          format: uri
      required:
      - code
      - name
      - server_url
    OrganisationMembershipRequest:
      type: object
      properties:
        organisation_code:
          type: string
      required:
      - organisation_code
    OrganisationSetupRequest:
      type: object
      properties:
        organisation_name:
          type: string
          minLength: 1
        contact_name:
          type: string
          minLength: 1
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        deployment:
          enum:
          - cloud
          - private
          - government
          type: string
          x-spec-enum-id: 9e71aae7c8a44748
        message:
          type: string
          maxLength: 2000
      required:
      - contact_name
      - deployment
      - email
      - organisation_name
    OutgoingEnvelopeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        recipient_device_id:
          type: string
          format: uuid
        ciphertext:
          type: string
          format: byte
      required:
      - ciphertext
      - id
      - recipient_device_id
    PaginatedCallList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Call'
        next_cursor:
          type: string
          nullable: true
    PaginatedConversationStatusList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ConversationStatus'
        next_cursor:
          type: string
          nullable: true
    PaginatedEnvelopeList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Envelope'
        next_cursor:
          type: string
          nullable: true
    PaginatedMeetingList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Meeting'
        next_cursor:
          type: string
          nullable: true
    PaginatedUserProfileList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UserProfile'
        next_cursor:
          type: string
          nullable: true
    PairingCode:
      type: object
      properties:
        code:
          type: string
        qr_content:
          type: string
        expires_at:
          type: string
          format: date-time
      required:
      - code
      - expires_at
      - qr_content
    PairingRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 64
        device_id:
          type: string
          format: uuid
          description: From the QR code.
      required:
      - code
    Participant:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        meeting_id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - member
          - guest
          - room_device
          - sip
          type: string
          x-spec-enum-id: 3e01e31432291c54
          readOnly: true
        user_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        display_name:
          type: string
          readOnly: true
        state:
          enum:
          - awaiting_start
          - awaiting_approval
          - admitted
          - withdrawn
          - denied
          - removed
          type: string
          x-spec-enum-id: af1053b9ca6bfaad
          readOnly: true
        is_hand_raised:
          type: boolean
          readOnly: true
        caption_lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
          readOnly: true
        spoken_lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
          readOnly: true
        interpret_lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - caption_lang
      - display_name
      - id
      - interpret_lang
      - is_hand_raised
      - kind
      - meeting_id
      - spoken_lang
      - state
      - updated_at
      - user_id
    ParticipantActionRequest:
      type: object
      properties:
        action:
          enum:
          - admit
          - deny
          - make_host
          - mute
          - remove
          type: string
          x-spec-enum-id: dc3e249347897c1f
      required:
      - action
    PasswordChangeRequest:
      type: object
      properties:
        current_password:
          type: string
          minLength: 1
          maxLength: 256
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - current_password
      - password
    PasswordResetCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 64
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - code
      - email
      - password
    PatchedAccountUpdateRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
        caption_language:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
        spoken_language:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
        interface_language:
          enum:
          - ar
          - de
          - en
          - es
          - fr
          type: string
          x-spec-enum-id: c729b5ad9f2bc248
    PatchedMeetingSettingsRequest:
      type: object
      properties:
        ai_captions:
          type: boolean
        ai_interpretation:
          type: boolean
        ai_minutes:
          type: boolean
        waiting_room:
          type: boolean
        screen_sharing_allowed:
          type: boolean
        admission_statement:
          type: string
          maxLength: 131072
    PatchedParticipantUpdateRequest:
      type: object
      properties:
        is_hand_raised:
          type: boolean
        caption_lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
        spoken_lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          type: string
          x-spec-enum-id: 57b8cbda453140bc
        interpret_lang:
          enum:
          - ar
          - az
          - bg
          - bn
          - ca
          - cs
          - da
          - de
          - el
          - en
          - es
          - et
          - fa
          - fi
          - fr
          - gl
          - he
          - hi
          - hu
          - id
          - it
          - ja
          - ko
          - lt
          - lv
          - ms
          - nb
          - nl
          - pl
          - pt
          - ro
          - ru
          - sk
          - sl
          - sq
          - sv
          - th
          - tl
          - tr
          - uk
          - ur
          - vi
          - zh-Hans
          - zh-Hant
          - ''
          type: string
          x-spec-enum-id: 57b8cbda453140bc
    Policy:
      type: object
      properties:
        ai_allowed:
          type: boolean
        sip_allowed:
          type: boolean
        guests_allowed:
          type: boolean
        waiting_room_required:
          type: boolean
      required:
      - ai_allowed
      - guests_allowed
      - sip_allowed
      - waiting_room_required
    Prekey:
      type: object
      properties:
        key_id:
          type: integer
          maximum: 2147483647
          minimum: 1
        dh_public_key:
          type: string
          format: byte
        kem_public_key:
          type: string
          format: byte
        signature:
          type: string
          format: byte
      required:
      - dh_public_key
      - kem_public_key
      - key_id
      - signature
    PrekeyBundle:
      type: object
      properties:
        device_id:
          type: string
          format: uuid
        signed_prekey:
          $ref: '#/components/schemas/Prekey'
        one_time_prekey:
          allOf:
          - $ref: '#/components/schemas/Prekey'
          nullable: true
      required:
      - device_id
      - one_time_prekey
      - signed_prekey
    PrekeyClaimRequest:
      type: object
      properties:
        device_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - device_ids
    PrekeyCount:
      type: object
      properties:
        one_time_prekey_count:
          type: integer
      required:
      - one_time_prekey_count
    PrekeyRequest:
      type: object
      properties:
        key_id:
          type: integer
          maximum: 2147483647
          minimum: 1
        dh_public_key:
          type: string
          format: byte
        kem_public_key:
          type: string
          format: byte
        signature:
          type: string
          format: byte
      required:
      - dh_public_key
      - kem_public_key
      - key_id
      - signature
    PrekeyUploadRequest:
      type: object
      properties:
        signed_prekey:
          $ref: '#/components/schemas/PrekeyRequest'
        one_time_prekeys:
          type: array
          items:
            $ref: '#/components/schemas/PrekeyRequest'
          maxItems: 100
      required:
      - one_time_prekeys
      - signed_prekey
    Presence:
      type: object
      properties:
        conversation_id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
          readOnly: true
        state:
          enum:
          - query
          - online
          - typing
          type: string
          x-spec-enum-id: cb9bb916802ae89c
          description: A phone answers query with online.
      required:
      - conversation_id
      - state
      - user_id
    PresenceRequest:
      type: object
      properties:
        conversation_id:
          type: string
          format: uuid
        state:
          enum:
          - query
          - online
          - typing
          type: string
          x-spec-enum-id: cb9bb916802ae89c
          description: A phone answers query with online.
      required:
      - conversation_id
      - state
    PushSkipRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: A message, call or reminder that the socket has delivered.
      required:
      - id
    PushStatus:
      type: object
      properties:
        is_enabled:
          type: boolean
          description: Whether the server has a push gateway.
      required:
      - is_enabled
    PushSubscriptionRequest:
      type: object
      properties:
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
        token:
          type: string
          minLength: 1
          maxLength: 1024
        voip_token:
          type: string
          maxLength: 1024
        message_alert:
          type: string
          maxLength: 100
        muted_conversation_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
      required:
      - message_alert
      - muted_conversation_ids
      - platform
      - token
      - voip_token
    ReceiptRequest:
      type: object
      properties:
        conversation_id:
          type: string
          format: uuid
        state:
          enum:
          - delivered
          - read
          type: string
          x-spec-enum-id: df29e7f53bfc8253
        sequences:
          type: array
          items:
            type: integer
            maximum: 9007199254740991
            minimum: 0
            format: int64
          maxItems: 1000
          minItems: 1
      required:
      - conversation_id
      - sequences
      - state
    RegistrationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
        organisation_code:
          type: string
        installation_id:
          type: string
          format: uuid
        device_name:
          type: string
          minLength: 1
        display_name:
          type: string
          minLength: 1
        interface_language:
          enum:
          - ar
          - de
          - en
          - es
          - fr
          type: string
          x-spec-enum-id: c729b5ad9f2bc248
      required:
      - device_name
      - display_name
      - email
      - installation_id
      - password
    RelayCredentials:
      type: object
      properties:
        url:
          type: string
        token:
          type: string
      required:
      - token
      - url
    ReportRequest:
      type: object
      properties:
        target_user_id:
          type: string
          format: uuid
        reason:
          enum:
          - spam
          - abuse
          - other
          type: string
          x-spec-enum-id: 5c4e65de7495e238
        note:
          type: string
          maxLength: 2000
        messages:
          type: array
          items:
            $ref: '#/components/schemas/ReportedMessageRequest'
          maxItems: 10
      required:
      - messages
      - note
      - reason
      - target_user_id
    ReportedMessageRequest:
      type: object
      properties:
        sender_id:
          type: string
          format: uuid
        sent_at:
          type: string
          format: date-time
        kind:
          enum:
          - text
          - file
          - voice
          - poll
          type: string
          x-spec-enum-id: 47750deda2aec625
        text:
          type: string
          maxLength: 70000
      required:
      - kind
      - sender_id
      - sent_at
      - text
    RoomDevice:
      type: object
      description: '`participant` is null unless the device is in a meeting or its
        waiting room.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          enum:
          - bar
          - pro
          - codec
          - panel
          type: string
          x-spec-enum-id: 2bb6f37e49c22d6b
          readOnly: true
        name:
          type: string
          readOnly: true
          description: Members see this name, also in meetings.
        paired_by_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        paired_by_name:
          type: string
          readOnly: true
          nullable: true
        paired_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        is_online:
          type: boolean
          readOnly: true
        participant:
          allOf:
          - $ref: '#/components/schemas/RoomDeviceParticipant'
          readOnly: true
          nullable: true
      required:
      - id
      - is_online
      - name
      - paired_at
      - paired_by_id
      - paired_by_name
      - participant
      - type
    RoomDeviceParticipant:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        state:
          enum:
          - awaiting_start
          - awaiting_approval
          - admitted
          - withdrawn
          - denied
          - removed
          type: string
          x-spec-enum-id: af1053b9ca6bfaad
          readOnly: true
        meeting_id:
          type: string
          format: uuid
          readOnly: true
        meeting_title:
          type: string
          readOnly: true
      required:
      - id
      - meeting_id
      - meeting_title
      - state
    RoomDevicePreview:
      type: object
      description: What a member with a valid pairing code sees before confirming.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          enum:
          - bar
          - pro
          - codec
          - panel
          type: string
          x-spec-enum-id: 2bb6f37e49c22d6b
          readOnly: true
        name:
          type: string
          readOnly: true
          description: Members see this name, also in meetings.
        paired_by_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        paired_by_name:
          type: string
          readOnly: true
          nullable: true
      required:
      - id
      - name
      - paired_by_id
      - paired_by_name
      - type
    RosterEntryRequest:
      type: object
      description: '`entry` is what members verify. The other fields repeat its change
        for access control.'
      properties:
        previous_sequence:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        entry:
          type: string
          format: byte
        action:
          enum:
          - create
          - rename
          - add
          - remove
          - promote
          - demote
          - approve
          - leave
          - succeed
          type: string
          x-spec-enum-id: 28e9a407e845fc17
        name:
          type: string
          default: ''
          maxLength: 200
        user_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
      required:
      - action
      - entry
      - previous_sequence
    ScheduleRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
        e2ee:
          type: boolean
        start_date:
          type: string
          format: date
          description: The date in `time_zone`.
        start_time:
          type: string
          format: time
          description: The wall-clock time in `time_zone`.
        time_zone:
          type: string
          minLength: 1
          description: An IANA name, such as Europe/Paris.
        duration_min:
          type: integer
          maximum: 1440
          minimum: 5
        waiting_room:
          type: boolean
        invitee_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 99
        recurrence:
          enum:
          - none
          - daily
          - weekly
          type: string
          x-spec-enum-id: 8c5d9f53c8333260
        occurrence_count:
          type: integer
          maximum: 52
          minimum: 1
      required:
      - duration_min
      - e2ee
      - invitee_ids
      - occurrence_count
      - recurrence
      - start_date
      - start_time
      - time_zone
      - title
      - waiting_room
    SeriesScopeRequest:
      type: object
      properties:
        include_following:
          type: boolean
          description: Whether the change also applies to the later occurrences of
            the series.
      required:
      - include_following
    ServerEvents:
      type: object
      properties:
        account.updated:
          type: object
        blocks.changed:
          type: object
        call.answer:
          $ref: '#/components/schemas/Call'
        call.cancel:
          $ref: '#/components/schemas/Call'
        call.ring:
          $ref: '#/components/schemas/Call'
        conversation.changed:
          $ref: '#/components/schemas/ConversationReference'
        conversation.read:
          $ref: '#/components/schemas/ConversationStatus'
        envelope.new:
          $ref: '#/components/schemas/Envelope'
        error:
          $ref: '#/components/schemas/SocketError'
        meeting.admit:
          $ref: '#/components/schemas/Participant'
        meeting.end:
          $ref: '#/components/schemas/MeetingId'
        meeting.list_change:
          $ref: '#/components/schemas/MeetingId'
        meeting.participant:
          $ref: '#/components/schemas/Participant'
        meeting.reminder:
          $ref: '#/components/schemas/MeetingPreview'
        meeting.update:
          $ref: '#/components/schemas/LiveMeeting'
        message.ack:
          $ref: '#/components/schemas/MessageAck'
        message.new:
          $ref: '#/components/schemas/Message'
        ok:
          type: object
        presence:
          $ref: '#/components/schemas/Presence'
        ready:
          type: object
        speech.caption:
          $ref: '#/components/schemas/Caption'
        speech.status_change:
          $ref: '#/components/schemas/MeetingId'
        sync.status:
          $ref: '#/components/schemas/SyncStatus'
      required:
      - account.updated
      - blocks.changed
      - call.answer
      - call.cancel
      - call.ring
      - conversation.changed
      - conversation.read
      - envelope.new
      - error
      - meeting.admit
      - meeting.end
      - meeting.list_change
      - meeting.participant
      - meeting.reminder
      - meeting.update
      - message.ack
      - message.new
      - ok
      - presence
      - ready
      - speech.caption
      - speech.status_change
      - sync.status
    Session:
      type: object
      properties:
        tokens:
          $ref: '#/components/schemas/TokenPair'
        device_id:
          type: string
          format: uuid
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - device_id
      - tokens
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
        organisation_code:
          type: string
        installation_id:
          type: string
          format: uuid
        device_name:
          type: string
          minLength: 1
        replace_oldest_device:
          type: boolean
          description: At the device limit, revoke the least recently seen device.
      required:
      - device_name
      - email
      - installation_id
      - password
    SipDialIn:
      type: object
      properties:
        address:
          type: string
        pin:
          type: string
      required:
      - address
      - pin
    SipStatus:
      type: object
      properties:
        dial_in:
          allOf:
          - $ref: '#/components/schemas/SipDialIn'
          nullable: true
        systems:
          type: array
          items:
            $ref: '#/components/schemas/SipSystem'
      required:
      - dial_in
      - systems
    SipSystem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        call_state:
          enum:
          - waiting
          - connected
          - failed
          - null
          type: string
          x-spec-enum-id: bf712be196bb06c9
          nullable: true
      required:
      - call_state
      - id
      - name
    SocketError:
      type: object
      properties:
        status:
          type: integer
          description: The equivalent HTTP status.
        code:
          type: string
        detail:
          type: string
      required:
      - code
      - detail
      - status
    SpeechStatus:
      type: object
      properties:
        transcription:
          enum:
          - starting
          - available
          - unavailable
          type: string
          x-spec-enum-id: 2111fc6f1abf0c32
        interpretation:
          enum:
          - starting
          - available
          - unavailable
          type: string
          x-spec-enum-id: 2111fc6f1abf0c32
        interpretation_track:
          type: string
          nullable: true
          description: The name of the relay's audio track for the caller.
        interpreted_languages:
          type: array
          items:
            enum:
            - ar
            - az
            - bg
            - bn
            - ca
            - cs
            - da
            - de
            - el
            - en
            - es
            - et
            - fa
            - fi
            - fr
            - gl
            - he
            - hi
            - hu
            - id
            - it
            - ja
            - ko
            - lt
            - lv
            - ms
            - nb
            - nl
            - pl
            - pt
            - ro
            - ru
            - sk
            - sl
            - sq
            - sv
            - th
            - tl
            - tr
            - uk
            - ur
            - vi
            - zh-Hans
            - zh-Hant
            type: string
            x-spec-enum-id: 57b8cbda453140bc
          description: The spoken languages that the track interprets.
      required:
      - interpretation
      - interpretation_track
      - interpreted_languages
      - transcription
    StartOnDeviceRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
      required:
      - title
    SyncStatus:
      type: object
      properties:
        change_count:
          type: integer
          description: The sum of last_sequence and recipient_version over GET /sync.
        has_envelopes:
          type: boolean
      required:
      - change_count
      - has_envelopes
    TimeZones:
      type: object
      properties:
        time_zones:
          type: array
          items:
            type: string
      required:
      - time_zones
    TokenPair:
      type: object
      properties:
        access_token:
          type: string
        refresh_token:
          type: string
      required:
      - access_token
      - refresh_token
    TokenRefreshRequest:
      type: object
      properties:
        refresh_token:
          type: string
          minLength: 1
          maxLength: 2048
      required:
      - refresh_token
    Upload:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        size_bytes:
          type: integer
          minimum: 1
          description: The size after encryption.
        part_count:
          type: integer
          readOnly: true
      required:
      - id
      - part_count
      - size_bytes
    UploadRequest:
      type: object
      properties:
        size_bytes:
          type: integer
          minimum: 1
          description: The size after encryption.
      required:
      - size_bytes
    UserLookupRequest:
      type: object
      properties:
        emails:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 254
          maxItems: 500
      required:
      - emails
    UserProfile:
      type: object
      description: A user as other users see them.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        display_name:
          type: string
          readOnly: true
          title: Name
        email:
          type: string
          readOnly: true
        organisation_name:
          type: string
          readOnly: true
          nullable: true
        is_email_confirmed:
          type: boolean
          readOnly: true
        is_deleted:
          type: boolean
          readOnly: true
      required:
      - display_name
      - email
      - id
      - is_deleted
      - is_email_confirmed
      - organisation_name
  securitySchemes:
    deviceToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    guestToken:
      type: http
      scheme: bearer
    roomDeviceKey:
      type: http
      scheme: bearer
  responses:
    Error:
      description: An error with a stable `code`.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
