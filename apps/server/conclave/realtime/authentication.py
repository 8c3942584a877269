from dataclasses import dataclass

from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string
from rest_framework.exceptions import APIException, PermissionDenied

from conclave.accounts.authentication import parse_bearer_token
from conclave.accounts.tokens import authenticate_access_token
from conclave.devices.models import Device


@dataclass(frozen=True)
class SocketIdentity:
    principal: object
    recipient_ids: list[str]


def authenticate_device(token: str) -> SocketIdentity:
    device = authenticate_access_token(token)
    if device.user.is_membership_required:
        raise PermissionDenied
    return SocketIdentity(device, [str(device.id), str(device.user_id)])


def authenticate_socket(authorization_header: str) -> SocketIdentity | None:
    """Returns the identity from the first of `SOCKET_AUTHENTICATORS` that accepts the token."""
    token = parse_bearer_token(authorization_header)
    if not token:
        return None
    for authenticator_path in settings.SOCKET_AUTHENTICATORS:
        try:
            return import_string(authenticator_path)(token)
        except APIException:
            continue
    return None


def update_last_seen(identity: SocketIdentity) -> None:
    if isinstance(identity.principal, Device):
        Device.objects.filter(id=identity.principal.id).update(last_seen=timezone.now())
