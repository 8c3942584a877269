from rest_framework import status
from rest_framework.exceptions import APIException, PermissionDenied


class WrongPassphrase(PermissionDenied):
    default_code = "wrong_passphrase"
    default_detail = "authentication_key does not match."


class BackupLocked(APIException):
    status_code = status.HTTP_423_LOCKED
    default_code = "backup_locked"
    default_detail = "The backup is locked after too many failed attempts."


class InvalidArchive(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_archive"
    default_detail = "The archive is empty, too large or out of order."
