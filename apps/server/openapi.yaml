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
      required:
      - caption_language
      - display_name
      - email
      - id
      - is_email_confirmed
      - is_membership_required
      - organisation
      - policy
      - requested_organisation
      - role
      - spoken_language
    ClientEvents:
      type: object
      properties:
        heartbeat:
          type: object
      required:
      - heartbeat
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
    EmailConfirmationRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - code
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
      required:
      - device_name
      - display_name
      - email
      - installation_id
      - password
    ServerEvents:
      type: object
      properties:
        error:
          $ref: '#/components/schemas/SocketError'
        ok:
          type: object
        ready:
          type: object
      required:
      - error
      - ok
      - ready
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
  responses:
    Error:
      description: An error with a stable `code`.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
