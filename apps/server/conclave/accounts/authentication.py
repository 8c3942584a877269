from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from conclave.accounts.models import User
from conclave.accounts.tokens import authenticate_access_token
from conclave.devices.models import Device


def parse_bearer_token(authorization_header: str) -> str | None:
    scheme, _, token = authorization_header.partition(" ")
    return token.strip() if scheme.lower() == "bearer" else None


class DeviceAuthentication(BaseAuthentication):
    """Sets `request.user` to the `User` and `request.auth` to the `Device`."""

    def authenticate(self, request: Request) -> tuple[User, Device] | None:
        token = parse_bearer_token(request.headers.get("Authorization", ""))
        if token is None:
            return None
        device = authenticate_access_token(token)
        return device.user, device

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class DeviceAuthenticationScheme(OpenApiAuthenticationExtension):
    target_class = DeviceAuthentication
    name = "deviceToken"

    def get_security_definition(self, auto_schema: object) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


def get_device(request: Request) -> Device:
    """Returns `request.auth` with its type, in a view that requires a signed-in user."""
    if not isinstance(request.auth, Device):
        raise NotAuthenticated
    return request.auth


def get_user(request: Request) -> User:
    return get_device(request).user
