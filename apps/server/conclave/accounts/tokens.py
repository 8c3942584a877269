"""Device-bound JWTs.

A refresh token is not invalidated by use, so a client whose refresh response was lost can retry.
Revoking the device or changing the password invalidates both kinds of token at once.
"""

from collections.abc import Callable
from dataclasses import dataclass

from django.utils.crypto import constant_time_compare
from rest_framework_simplejwt.exceptions import ExpiredTokenError, TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from conclave.accounts.exceptions import (
    AccountDeleted,
    AccountSuspended,
    DeviceRevoked,
    TokenExpired,
    TokenInvalid,
)
from conclave.devices.models import Device


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def issue_tokens(device: Device) -> TokenPair:
    refresh_token = RefreshToken()
    refresh_token["device_id"] = str(device.id)
    refresh_token["auth_hash"] = device.user.get_session_auth_hash()
    return TokenPair(access_token=str(refresh_token.access_token), refresh_token=str(refresh_token))


def authenticate_access_token(encoded_token: str) -> Device:
    """Returns the device with its user and organisation, or raises `AuthenticationFailed`."""
    return _authenticate_token(AccessToken, encoded_token)


def authenticate_refresh_token(encoded_token: str) -> Device:
    return _authenticate_token(RefreshToken, encoded_token)


def _authenticate_token(decode_token: Callable[..., Token], encoded_token: str) -> Device:
    try:
        token = decode_token(encoded_token)
    except ExpiredTokenError as error:
        raise TokenExpired from error
    except TokenError as error:
        raise TokenInvalid from error

    try:
        device = Device.objects.select_related("user__organisation").get(id=token.get("device_id"))
    except Device.DoesNotExist as error:
        raise TokenInvalid from error

    if device.user.is_deleted:
        raise AccountDeleted
    if device.revoked_at is not None:
        raise DeviceRevoked
    if not device.user.is_active:
        raise AccountSuspended
    if not constant_time_compare(token.get("auth_hash", ""), device.user.get_session_auth_hash()):
        raise TokenInvalid
    return device
