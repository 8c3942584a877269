from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts.authentication import get_user
from conclave.common.validation import validate_input
from conclave.room_devices import serializers
from conclave.room_devices.serializers import RoomDeviceSerializer
from conclave.room_devices.services import casting, pairing


class RoomDeviceListView(APIView):
    @extend_schema(operation_id="list_room_devices", responses=RoomDeviceSerializer(many=True))
    def get(self, request: Request) -> Response:
        devices = get_user(request).room_devices.select_related("participant__meeting")
        return Response(RoomDeviceSerializer(devices.order_by("name"), many=True).data)


class PairingLookupView(APIView):
    throttle_scope = "room_device_pairing"

    @extend_schema(
        operation_id="look_up_pairing_code",
        request=serializers.PairingSerializer,
        responses=serializers.RoomDevicePreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.PairingSerializer, request.data)
        pairing_code = pairing.look_up_pairing_code(user=get_user(request), **data)
        return Response(serializers.RoomDevicePreviewSerializer(pairing_code.device).data)


class PairView(APIView):
    throttle_scope = "room_device_pairing"

    @extend_schema(
        operation_id="pair_room_device",
        request=serializers.PairingSerializer,
        responses=RoomDeviceSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.PairingSerializer, request.data)
        device = pairing.pair_device(user=get_user(request), **data)
        return Response(RoomDeviceSerializer(device).data)


class UnpairView(APIView):
    @extend_schema(operation_id="unpair_room_device", request=None, responses={204: None})
    def post(self, request: Request, device_id: UUID) -> Response:
        pairing.unpair_own_device(user=get_user(request), device_id=device_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class StartView(APIView):
    throttle_scope = "meeting_write"

    @extend_schema(
        operation_id="start_meeting_on_room_device",
        request=serializers.StartOnDeviceSerializer,
        responses=RoomDeviceSerializer,
    )
    def post(self, request: Request, device_id: UUID) -> Response:
        data = validate_input(serializers.StartOnDeviceSerializer, request.data)
        user = get_user(request)
        device = casting.start_meeting_on_device(user=user, device_id=device_id, **data)
        return Response(RoomDeviceSerializer(device).data)


class CastView(APIView):
    throttle_scope = "meeting_join"

    @extend_schema(
        operation_id="cast_meeting",
        request=serializers.CastSerializer,
        responses=RoomDeviceSerializer,
    )
    def put(self, request: Request, device_id: UUID) -> Response:
        data = validate_input(serializers.CastSerializer, request.data)
        device = casting.cast_meeting(user=get_user(request), device_id=device_id, **data)
        return Response(RoomDeviceSerializer(device).data)

    @extend_schema(operation_id="stop_casting", responses={204: None})
    def delete(self, request: Request, device_id: UUID) -> Response:
        casting.stop_casting(user=get_user(request), device_id=device_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
