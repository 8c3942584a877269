from __future__ import annotations

from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission

from conclave.devices.models import Device

if TYPE_CHECKING:
    from rest_framework.request import Request
    from rest_framework.views import APIView


class IsSignedIn(BasePermission):
    """Any signed-in user, including one who is still waiting to join an organisation."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.auth, Device)


class IsMember(BasePermission):
    """A signed-in user who has joined an organisation, where the deployment requires that."""

    code = "membership_required"
    message = "The account has not joined an organisation."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.auth, Device) and not request.auth.user.is_membership_required
