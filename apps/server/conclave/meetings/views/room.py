from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts.authentication import get_device, get_user
from conclave.common.validation import validate_input
from conclave.common.views import PublicAPIView
from conclave.meetings import relay
from conclave.meetings.authentication import (
    ParticipantAPIView,
    find_guest,
    get_participant,
    issue_guest_token,
)
from conclave.meetings.selectors import look_up_meeting
from conclave.meetings.serializers import room as serializers
from conclave.meetings.services import admission, participation
from conclave.meetings.services.presence import handle_relay_event


class MeetingLookupView(PublicAPIView):
    throttle_scope = "meeting_lookup"

    @extend_schema(
        operation_id="look_up_meeting",
        request=serializers.InviteSerializer,
        responses=serializers.MeetingPreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        meeting = look_up_meeting(**validate_input(serializers.InviteSerializer, request.data))
        return Response(serializers.MeetingPreviewSerializer(meeting).data)


class JoinView(APIView):
    throttle_scope = "meeting_join"

    @extend_schema(
        operation_id="join_meeting",
        request=serializers.JoinSerializer,
        responses=serializers.AttendanceSerializer,
    )
    def post(self, request: Request, meeting_id: UUID) -> Response:
        data = validate_input(serializers.JoinSerializer, request.data)
        attendance = admission.join_as_member(
            meeting_id=meeting_id, device=get_device(request), request=admission.JoinRequest(**data)
        )
        return Response(serializers.AttendanceSerializer(attendance).data)


class GuestJoinView(PublicAPIView):
    throttle_scope = "meeting_join"

    @extend_schema(
        operation_id="join_meeting_as_guest",
        request=serializers.GuestJoinSerializer,
        responses=serializers.GuestAttendanceSerializer,
    )
    def post(self, request: Request, meeting_id: UUID) -> Response:
        data = validate_input(serializers.GuestJoinSerializer, request.data)
        guest_name, previous_token = data.pop("guest_name"), data.pop("guest_token", None)
        attendance = admission.join_as_guest(
            meeting_id=meeting_id,
            guest_name=guest_name,
            previous_guest=find_guest(previous_token) if previous_token else None,
            request=admission.JoinRequest(**data),
        )
        body = {"guest_token": issue_guest_token(attendance.participant), "attendance": attendance}
        return Response(serializers.GuestAttendanceSerializer(body).data)


class AttendanceView(ParticipantAPIView):
    @extend_schema(operation_id="get_attendance", responses=serializers.AttendanceSerializer)
    def get(self, request: Request, meeting_id: UUID) -> Response:
        attendance = admission.get_attendance(get_participant(request, meeting_id))
        return Response(serializers.AttendanceSerializer(attendance).data)

    @extend_schema(
        operation_id="update_attendance",
        request=serializers.ParticipantUpdateSerializer,
        responses=serializers.ParticipantSerializer,
    )
    def patch(self, request: Request, meeting_id: UUID) -> Response:
        participant = participation.update_participant(
            participant=get_participant(request, meeting_id),
            changes=validate_input(serializers.ParticipantUpdateSerializer, request.data),
        )
        return Response(serializers.ParticipantSerializer(participant).data)

    @extend_schema(operation_id="leave_waiting_room", responses={204: None})
    def delete(self, request: Request, meeting_id: UUID) -> Response:
        admission.withdraw_participant(get_participant(request, meeting_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ConnectView(ParticipantAPIView):
    @extend_schema(
        operation_id="connect_to_meeting", request=None, responses=serializers.AttendanceSerializer
    )
    def post(self, request: Request, meeting_id: UUID) -> Response:
        """Returns a new relay token, after admission or a lost connection."""
        attendance = admission.reconnect_participant(get_participant(request, meeting_id))
        return Response(serializers.AttendanceSerializer(attendance).data)


class QualityReportView(ParticipantAPIView):
    throttle_scope = "quality_report"

    @extend_schema(
        operation_id="report_meeting_quality",
        request=serializers.CallQualitySerializer,
        responses={204: None},
    )
    def post(self, request: Request, meeting_id: UUID) -> Response:
        participant = get_participant(request, meeting_id)
        data = validate_input(serializers.CallQualitySerializer, request.data)
        participation.record_quality(participant=participant, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class GuestReportView(APIView):
    throttle_scope = "report"

    @extend_schema(
        operation_id="report_guest",
        request=serializers.GuestReportSerializer,
        responses={204: None},
    )
    def post(self, request: Request, meeting_id: UUID, participant_id: UUID) -> Response:
        """Reports a participant who has no account. `POST /reports` reports a member."""
        participation.report_guest(
            reporter=get_user(request),
            meeting_id=meeting_id,
            participant_id=participant_id,
            **validate_input(serializers.GuestReportSerializer, request.data),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class RelayWebhookView(PublicAPIView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        event = relay.verify_webhook(
            body=request.body, authorization_header=request.headers.get("Authorization", "")
        )
        handle_relay_event(event)
        return Response(status=status.HTTP_204_NO_CONTENT)
