"""The API that a room device calls with its own key."""

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from conclave.meetings.serializers.room import RelayCredentialsSerializer
from conclave.room_devices.authentication import RoomDeviceAPIView, get_room_device
from conclave.room_devices.serializers import PairingCodeSerializer, RoomDeviceSerializer
from conclave.room_devices.services.casting import connect_device
from conclave.room_devices.services.pairing import issue_pairing_code, leave_meeting


class HeartbeatView(RoomDeviceAPIView):
    @extend_schema(
        operation_id="send_room_device_heartbeat", request=None, responses=RoomDeviceSerializer
    )
    def post(self, request: Request) -> Response:
        device = get_room_device(request)
        device.last_seen_at = timezone.now()
        device.save(update_fields=["last_seen_at"])
        return Response(RoomDeviceSerializer(device).data)


class PairingCodeView(RoomDeviceAPIView):
    @extend_schema(
        operation_id="create_pairing_code", request=None, responses={201: PairingCodeSerializer}
    )
    def post(self, request: Request) -> Response:
        pairing_code = issue_pairing_code(get_room_device(request))
        return Response(PairingCodeSerializer(pairing_code).data, status=status.HTTP_201_CREATED)


class ConnectView(RoomDeviceAPIView):
    @extend_schema(
        operation_id="connect_room_device", request=None, responses=RelayCredentialsSerializer
    )
    def post(self, request: Request) -> Response:
        return Response(RelayCredentialsSerializer(connect_device(get_room_device(request))).data)


class LeaveView(RoomDeviceAPIView):
    @extend_schema(operation_id="leave_meeting_as_room_device", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        leave_meeting(get_room_device(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
