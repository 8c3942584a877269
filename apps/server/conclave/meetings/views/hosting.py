from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts.authentication import get_user
from conclave.common.validation import validate_input
from conclave.meetings.serializers.room import LiveMeetingSerializer, MeetingSettingsSerializer
from conclave.meetings.services import hosting

PARTICIPANT_ACTIONS = {
    "admit": hosting.admit_participant,
    "deny": hosting.deny_participant,
    "make_host": hosting.transfer_host,
    "mute": hosting.mute_participant,
    "remove": hosting.remove_participant,
}


class ParticipantActionSerializer(serializers.Serializer):
    action = serializers.ChoiceField(list(PARTICIPANT_ACTIONS))


class MeetingSettingsView(APIView):
    @extend_schema(
        operation_id="update_meeting_settings",
        request=MeetingSettingsSerializer,
        responses=LiveMeetingSerializer,
    )
    def patch(self, request: Request, meeting_id: UUID) -> Response:
        meeting = hosting.update_settings(
            meeting_id=meeting_id,
            host=get_user(request),
            changes=validate_input(MeetingSettingsSerializer, request.data),
        )
        return Response(LiveMeetingSerializer(meeting).data)


class ParticipantActionView(APIView):
    @extend_schema(
        operation_id="manage_participant",
        request=ParticipantActionSerializer,
        responses={204: None},
    )
    def post(self, request: Request, meeting_id: UUID, participant_id: UUID) -> Response:
        action = validate_input(ParticipantActionSerializer, request.data)["action"]
        PARTICIPANT_ACTIONS[action](
            meeting_id=meeting_id, host=get_user(request), participant_id=participant_id
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class MuteAllView(APIView):
    @extend_schema(operation_id="mute_all_participants", request=None, responses={204: None})
    def post(self, request: Request, meeting_id: UUID) -> Response:
        hosting.mute_all(meeting_id=meeting_id, host=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class EndMeetingView(APIView):
    @extend_schema(operation_id="end_meeting", request=None, responses={204: None})
    def post(self, request: Request, meeting_id: UUID) -> Response:
        hosting.end_for_all(meeting_id=meeting_id, host=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
