from rest_framework import status
from rest_framework.exceptions import APIException, NotFound, PermissionDenied

from conclave.messaging.models import MAX_GROUP_MEMBERS


class NotMember(PermissionDenied):
    default_code = "not_member"
    default_detail = "The caller is not a member of the conversation."


class NotAdministrator(PermissionDenied):
    default_code = "not_administrator"
    default_detail = "The caller may not make this change to the group."


class UserNotFound(NotFound):
    default_code = "user_not_found"
    default_detail = "A user does not exist, was deleted or has not published keys."


class AttachmentNotFound(NotFound):
    default_code = "attachment_not_found"
    default_detail = "attachment_id is not a completed upload of the caller."


class Conflict(APIException):
    status_code = status.HTTP_409_CONFLICT


class StaleRecipients(Conflict):
    default_code = "stale_recipients"
    default_detail = "recipient_version is not the conversation's current version."


class StaleRoster(Conflict):
    default_code = "stale_roster"
    default_detail = "previous_sequence is not the sequence of the group's last roster entry."


class DuplicateMessageId(Conflict):
    default_code = "duplicate_message_id"
    default_detail = "Another message has this id."


class GroupTooLarge(Conflict):
    default_code = "group_too_large"
    default_detail = f"A group may have at most {MAX_GROUP_MEMBERS} members."
