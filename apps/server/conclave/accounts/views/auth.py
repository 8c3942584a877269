from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts import serializers
from conclave.accounts.authentication import get_device
from conclave.accounts.models import User
from conclave.accounts.permissions import IsSignedIn
from conclave.accounts.services import passwords, sessions
from conclave.accounts.tokens import issue_tokens
from conclave.common.languages import DEFAULT_LANGUAGE
from conclave.common.throttles import AddressRateThrottle, EmailRateThrottle
from conclave.common.validation import validate_input
from conclave.common.views import PublicAPIView, get_ip_address
from conclave.devices.revocation import revoke_devices


def _create_session_body(request: Request, user: User, data: dict[str, Any]) -> dict[str, Any]:
    device = sessions.start_session(
        user=user,
        installation_id=data["installation_id"],
        device_name=data["device_name"],
        organisation=data.get("organisation"),
        replace_oldest_device=data.get("replace_oldest_device", False),
        ip_address=get_ip_address(request),
    )
    session = {"tokens": issue_tokens(device), "device_id": device.id, "account": device.user}
    return serializers.SessionSerializer(session).data


class RegistrationView(PublicAPIView):
    throttle_scope = "registration"

    @extend_schema(
        operation_id="register_account",
        request=serializers.RegistrationSerializer,
        responses={201: serializers.SessionSerializer},
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.RegistrationSerializer, request.data)
        user = sessions.register_account(
            email=data["email"],
            password=data["password"],
            display_name=data["display_name"],
            interface_language=data.get("interface_language", DEFAULT_LANGUAGE),
        )
        return Response(_create_session_body(request, user, data), status=status.HTTP_201_CREATED)


class SignInView(PublicAPIView):
    throttle_classes = [EmailRateThrottle, AddressRateThrottle]
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="sign_in",
        request=serializers.SignInSerializer,
        responses=serializers.SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.SignInSerializer, request.data)
        user = sessions.verify_credentials(
            email=data["email"], password=data["password"], ip_address=get_ip_address(request)
        )
        return Response(_create_session_body(request, user, data))


class TokenRefreshView(PublicAPIView):
    @extend_schema(
        operation_id="refresh_tokens",
        request=serializers.TokenRefreshSerializer,
        responses=serializers.TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.TokenRefreshSerializer, request.data)
        return Response(serializers.TokenPairSerializer(sessions.refresh_session(**data)).data)


class SignOutView(APIView):
    permission_classes = [IsSignedIn]

    @extend_schema(operation_id="sign_out", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        device = get_device(request)
        revoke_devices(user=device.user, device_ids=[device.id], actor=device.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetCodeView(PublicAPIView):
    throttle_classes = [EmailRateThrottle, AddressRateThrottle]
    throttle_scope = "code_request"

    @extend_schema(
        operation_id="send_password_reset_code",
        request=serializers.PasswordResetCodeSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """The response is the same whether or not the account exists."""
        data = validate_input(serializers.PasswordResetCodeSerializer, request.data)
        passwords.request_password_reset(**data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(PublicAPIView):
    throttle_classes = [EmailRateThrottle, AddressRateThrottle]
    throttle_scope = "code_check"

    @extend_schema(
        operation_id="reset_password",
        request=serializers.PasswordResetSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.PasswordResetSerializer, request.data)
        passwords.reset_password(**data)
        return Response(status=status.HTTP_204_NO_CONTENT)
