from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from conclave.accounts.authentication import get_device


class HasKeys(BasePermission):
    """The account key has signed the calling device, so the caller knows more than a password."""

    code = "keys_required"
    message = "The device has not published its keys."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_device(request).has_keys
