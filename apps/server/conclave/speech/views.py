from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from conclave.common.validation import validate_input
from conclave.common.views import PublicAPIView
from conclave.meetings.authentication import ParticipantAPIView, get_participant
from conclave.meetings.models import Participant
from conclave.meetings.services.participation import require_admitted
from conclave.speech import serializers
from conclave.speech.coverage import get_language_coverage
from conclave.speech.minutes import get_minutes_languages
from conclave.speech.models import Minutes
from conclave.speech.status import get_speech_status
from conclave.speech.tasks import queue_minutes


class MinutesNotFound(NotFound):
    default_code = "minutes_not_found"
    default_detail = "The meeting has no minutes, or the caller did not attend it."


def get_minutes(reader: Participant) -> Minutes:
    minutes = Minutes.objects.filter(meeting=reader.meeting).first()
    if not minutes or not reader.joined_at or reader.state == Participant.State.REMOVED:
        raise MinutesNotFound
    return minutes


class LanguageCoverageView(PublicAPIView):
    @extend_schema(
        operation_id="get_language_coverage", responses=serializers.LanguageCoverageSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(serializers.LanguageCoverageSerializer(get_language_coverage()).data)


class SpeechStatusView(ParticipantAPIView):
    @extend_schema(operation_id="get_speech_status", responses=serializers.SpeechStatusSerializer)
    def get(self, request: Request, meeting_id: UUID) -> Response:
        participant = get_participant(request, meeting_id)
        require_admitted(participant)
        return Response(serializers.SpeechStatusSerializer(get_speech_status(participant)).data)


class MinutesView(ParticipantAPIView):
    @extend_schema(
        operation_id="get_minutes",
        parameters=[serializers.MinutesQuerySerializer],
        responses=serializers.MinutesSerializer,
    )
    def get(self, request: Request, meeting_id: UUID) -> Response:
        reader = get_participant(request, meeting_id)
        meeting = reader.meeting
        query = validate_input(serializers.MinutesQuerySerializer, request.query_params)
        language = query.get("lang", reader.caption_lang)
        points = meeting.minutes_points.filter(lang=language).select_related("speaker__user")
        body = {
            "status": get_minutes(reader).status,
            "meeting": meeting,
            "attendee_count": Participant.objects.attended().filter(meeting=meeting).count(),
            "languages": get_minutes_languages(meeting),
            "lang": language,
            "points": points.order_by("id"),
        }
        return Response(serializers.MinutesSerializer(body).data)


class MinutesRetryView(ParticipantAPIView):
    @extend_schema(operation_id="retry_minutes", request=None, responses={204: None})
    def post(self, request: Request, meeting_id: UUID) -> Response:
        reader = get_participant(request, meeting_id)
        if get_minutes(reader).status == Minutes.Status.FAILED:
            queue_minutes(meeting=reader.meeting)
        return Response(status=status.HTTP_204_NO_CONTENT)
