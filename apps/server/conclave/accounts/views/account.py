from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts import serializers
from conclave.accounts.authentication import get_device, get_user
from conclave.accounts.models import OneTimeCode
from conclave.accounts.permissions import IsSignedIn
from conclave.accounts.services import codes, lifecycle, membership, passwords
from conclave.accounts.tokens import issue_tokens
from conclave.common.validation import validate_input


class OwnAccountAPIView(APIView):
    # These endpoints also serve a user who is waiting to join an organisation.
    permission_classes = [IsSignedIn]


def _create_account_response(request: Request) -> Response:
    return Response(serializers.AccountSerializer(get_user(request)).data)


class AccountView(OwnAccountAPIView):
    @extend_schema(operation_id="get_account", responses=serializers.AccountSerializer)
    def get(self, request: Request) -> Response:
        return _create_account_response(request)

    @extend_schema(
        operation_id="update_account",
        request=serializers.AccountUpdateSerializer,
        responses=serializers.AccountSerializer,
    )
    def patch(self, request: Request) -> Response:
        changes = validate_input(serializers.AccountUpdateSerializer, request.data)
        lifecycle.update_profile(user=get_user(request), changes=changes)
        return _create_account_response(request)

    @extend_schema(operation_id="delete_account", responses={204: None})
    def delete(self, request: Request) -> Response:
        lifecycle.delete_account(user=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordChangeView(OwnAccountAPIView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="change_password",
        request=serializers.PasswordChangeSerializer,
        responses=serializers.TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        """Invalidates every token of the account, and returns new ones for this device."""
        data = validate_input(serializers.PasswordChangeSerializer, request.data)
        passwords.change_password(user=get_user(request), **data)
        return Response(serializers.TokenPairSerializer(issue_tokens(get_device(request))).data)


class EmailConfirmationCodeView(OwnAccountAPIView):
    throttle_scope = "code_request"

    @extend_schema(operation_id="send_email_confirmation_code", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        codes.send_code(user=get_user(request), purpose=OneTimeCode.Purpose.EMAIL_CONFIRMATION)
        return Response(status=status.HTTP_204_NO_CONTENT)


class EmailConfirmationView(OwnAccountAPIView):
    throttle_scope = "code_check"

    @extend_schema(
        operation_id="confirm_email",
        request=serializers.EmailConfirmationSerializer,
        responses=serializers.AccountSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.EmailConfirmationSerializer, request.data)
        membership.confirm_email(user=get_user(request), **data)
        return _create_account_response(request)


class MembershipView(OwnAccountAPIView):
    throttle_scope = "code_check"

    @extend_schema(
        operation_id="request_membership",
        request=serializers.OrganisationMembershipSerializer,
        responses=serializers.AccountSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.OrganisationMembershipSerializer, request.data)
        membership.request_membership(user=get_user(request), **data)
        return _create_account_response(request)

    @extend_schema(operation_id="withdraw_membership_request", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Withdraws a pending request. A member stays in their organisation."""
        membership.withdraw_membership_request(user=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ConsentView(OwnAccountAPIView):
    @extend_schema(
        operation_id="record_consent", request=serializers.ConsentSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Idempotent: the first acceptance of each version is kept."""
        data = validate_input(serializers.ConsentSerializer, request.data)
        get_user(request).consents.get_or_create(terms_version=data["terms_version"], defaults=data)
        return Response(status=status.HTTP_204_NO_CONTENT)
