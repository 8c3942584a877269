from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from conclave.accounts.authentication import get_device
from conclave.devices.exceptions import KeysRequired
from conclave.devices.models import Device


class HasKeys(BasePermission):
    """The account key has signed the calling device, so the caller knows more than a password."""

    code = KeysRequired.default_code
    message = KeysRequired.default_detail

    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_device(request).has_keys


def require_keys(device: Device) -> None:
    """The check of `HasKeys`, for socket events."""
    if not device.has_keys:
        raise KeysRequired
