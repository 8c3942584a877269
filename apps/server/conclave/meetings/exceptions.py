from rest_framework import status
from rest_framework.exceptions import APIException, NotFound, PermissionDenied

from conclave.meetings.models import MAX_PARTICIPANT_COUNT


class MeetingConflict(APIException):
    status_code = status.HTTP_409_CONFLICT


class MeetingNotFound(NotFound):
    default_code = "meeting_not_found"
    default_detail = "No meeting has this id, invite_token or code."


class MeetingEnded(APIException):
    status_code = status.HTTP_410_GONE
    default_code = "meeting_ended"
    default_detail = "The meeting has ended."


class MeetingCancelled(MeetingEnded):
    default_code = "meeting_cancelled"
    default_detail = "The meeting was cancelled."


class MeetingFull(MeetingConflict):
    default_code = "meeting_full"
    default_detail = f"The meeting has its maximum of {MAX_PARTICIPANT_COUNT} participants."


class MeetingAlreadyStarted(MeetingConflict):
    default_code = "meeting_already_started"
    default_detail = "A live meeting cannot be edited or cancelled."


class EncryptionLocked(MeetingConflict):
    default_code = "e2ee_locked"
    default_detail = "e2ee cannot change after a participant has joined."


class AiUnavailableWithEncryption(MeetingConflict):
    default_code = "ai_unavailable_with_e2ee"
    default_detail = "An AI flag cannot be true while e2ee is true."


class InvalidHost(MeetingConflict):
    default_code = "invalid_host"
    default_detail = "The new host must be a connected participant with an account."


class AiNotAllowed(PermissionDenied):
    default_code = "ai_not_allowed"
    default_detail = "The organisation's policy has ai_allowed set to false."


class HostRequired(PermissionDenied):
    default_code = "host_required"
    default_detail = "Only the host can perform this action."


class AdmissionRequired(PermissionDenied):
    default_code = "admission_required"
    default_detail = "The participant has not been admitted."


class ParticipantRemoved(PermissionDenied):
    default_code = "participant_removed"
    default_detail = "The participant was removed from the meeting."


class GuestsNotAllowed(PermissionDenied):
    default_code = "guests_not_allowed"
    default_detail = "The organisation's policy has guests_allowed set to false."


class AccountRequired(PermissionDenied):
    default_code = "e2ee_requires_account"
    default_detail = "Only members can join a meeting whose e2ee is true."
