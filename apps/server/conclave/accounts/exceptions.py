from rest_framework import status
from rest_framework.exceptions import APIException, AuthenticationFailed, ValidationError

from conclave.devices.models import MAX_DEVICES_PER_USER


class TokenExpired(AuthenticationFailed):
    default_code = "token_expired"
    default_detail = "The token has expired."


class TokenInvalid(AuthenticationFailed):
    default_code = "token_invalid"
    default_detail = "The token is malformed or no longer valid."


class DeviceRevoked(AuthenticationFailed):
    default_code = "device_revoked"
    default_detail = "The device has been revoked."


class AccountSuspended(AuthenticationFailed):
    default_code = "account_suspended"
    default_detail = "The account is suspended."


class AccountDeleted(AuthenticationFailed):
    default_code = "account_deleted"
    default_detail = "The account has been deleted."


class InvalidCredentials(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "invalid_credentials"
    default_detail = "The e-mail address or password is incorrect."


class DeviceLimitReached(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "device_limit_reached"
    default_detail = f"The account already has {MAX_DEVICES_PER_USER} active devices."


def create_field_error(*, field: str, code: str, detail: str) -> ValidationError:
    return ValidationError({field: [detail]}, code=code)
