from uuid import UUID

from django.db.models import Q
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts.authentication import get_device, get_user
from conclave.accounts.permissions import IsMember
from conclave.common.validation import validate_input
from conclave.devices import serializers
from conclave.devices.identities import get_identities, publish_identity
from conclave.devices.models import Device
from conclave.devices.permissions import HasKeys
from conclave.devices.prekeys import claim_prekeys, publish_prekeys
from conclave.devices.revocation import revoke_devices


class DeviceListView(APIView):
    @extend_schema(operation_id="list_devices", responses=serializers.DeviceSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Lists the active devices, and the revoked ones with `is_key_exposed`."""
        is_listed = Q(revoked_at=None) | Q(is_key_exposed=True)
        devices = Device.objects.filter(is_listed, user=get_user(request)).order_by("-last_seen")
        return Response(serializers.DeviceSerializer(devices, many=True).data)


class DeviceView(APIView):
    @extend_schema(operation_id="revoke_device", responses={204: None})
    def delete(self, request: Request, device_id: UUID) -> Response:
        user = get_user(request)
        device = get_object_or_404(user.devices, id=device_id)
        revoke_devices(user=user, device_ids=[device.id], actor=user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class IdentityView(APIView):
    throttle_scope = "identity_upload"

    @extend_schema(
        operation_id="publish_identity",
        request=serializers.IdentityUploadSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        """Publishes a signed device list. A new account key revokes every unlisted device."""
        data = validate_input(serializers.IdentityUploadSerializer, request.data)
        publish_identity(device=get_device(request), **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class IdentityLookupView(APIView):
    throttle_scope = "identity_lookup"

    @extend_schema(
        operation_id="look_up_identities",
        request=serializers.IdentityLookupSerializer,
        responses=serializers.IdentitySerializer(many=True),
    )
    def post(self, request: Request) -> Response:
        """Omits users who have not published keys."""
        data = validate_input(serializers.IdentityLookupSerializer, request.data)
        return Response(serializers.IdentitySerializer(get_identities(**data), many=True).data)


class PrekeyView(APIView):
    permission_classes = [IsMember, HasKeys]

    @extend_schema(operation_id="count_prekeys", responses=serializers.PrekeyCountSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.PrekeyCountSerializer(get_device(request)).data)

    @extend_schema(
        operation_id="publish_prekeys",
        request=serializers.PrekeyUploadSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.PrekeyUploadSerializer, request.data)
        publish_prekeys(device=get_device(request), **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PrekeyClaimView(APIView):
    permission_classes = [IsMember, HasKeys]
    throttle_scope = "prekey_claim"

    @extend_schema(
        operation_id="claim_prekeys",
        request=serializers.PrekeyClaimSerializer,
        responses=serializers.PrekeyBundleSerializer(many=True),
    )
    def post(self, request: Request) -> Response:
        """Omits devices that are revoked or have no keys."""
        data = validate_input(serializers.PrekeyClaimSerializer, request.data)
        return Response(serializers.PrekeyBundleSerializer(claim_prekeys(**data), many=True).data)
