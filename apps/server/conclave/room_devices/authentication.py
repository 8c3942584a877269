"""Device keys. A key names one room device and is accepted only by the device API."""

import hashlib
import secrets

from django.contrib.auth.models import AnonymousUser
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from conclave.accounts.authentication import parse_bearer_token
from conclave.accounts.exceptions import TokenInvalid
from conclave.room_devices.models import RoomDevice


def hash_device_key(key: str) -> str:
    return hashlib.sha384(key.encode()).hexdigest()


def issue_device_key(device: RoomDevice) -> str:
    """Replaces the device's key. Only its hash is stored."""
    key = secrets.token_hex(32)
    device.key_hash = hash_device_key(key)
    device.save(update_fields=["key_hash"])
    return key


def get_room_device(request: Request) -> RoomDevice:
    if not isinstance(request.auth, RoomDevice):
        raise TokenInvalid
    return request.auth


class RoomDeviceAuthentication(BaseAuthentication):
    """Sets `request.auth` to the `RoomDevice`, and refuses every request without a valid key."""

    def authenticate(self, request: Request) -> tuple[AnonymousUser, RoomDevice]:
        key = parse_bearer_token(request.headers.get("Authorization", "")) or ""
        devices = RoomDevice.objects.select_related("paired_by", "participant__meeting")
        device = devices.filter(key_hash=hash_device_key(key)).first()
        if device is None:
            raise TokenInvalid
        return AnonymousUser(), device

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class RoomDeviceAuthenticationScheme(OpenApiAuthenticationExtension):
    target_class = RoomDeviceAuthentication
    name = "roomDeviceKey"

    def get_security_definition(self, auto_schema: object) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


class RoomDeviceThrottle(SimpleRateThrottle):
    """Counts per device, because a building's devices share one IP address."""

    scope = "room_device"

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return f"throttle_{self.scope}_{get_room_device(request).id}"


class RoomDeviceAPIView(APIView):
    authentication_classes = [RoomDeviceAuthentication]
    permission_classes = [AllowAny]
    throttle_classes = [RoomDeviceThrottle]
