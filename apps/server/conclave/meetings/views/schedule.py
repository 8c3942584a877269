from uuid import UUID

from django.db.models import Q
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts.authentication import get_user
from conclave.accounts.models import User
from conclave.common.pagination import CursorPagination
from conclave.common.validation import validate_input
from conclave.meetings import selectors
from conclave.meetings.exceptions import MeetingNotFound
from conclave.meetings.serializers import schedule as serializers
from conclave.meetings.services import scheduling
from conclave.meetings.time_zones import list_selectable_time_zones


class UpcomingPagination(CursorPagination):
    ordering = ("start_at", "id")


class PastPagination(CursorPagination):
    ordering = ("-started_at", "id")


def create_details_response(
    *, user: User, meeting_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    meeting = selectors.get_visible_meetings(user).filter(id=meeting_id).first()
    if meeting is None:
        raise MeetingNotFound
    following = selectors.get_following_occurrences(meeting)
    details = {
        "meeting": meeting,
        "start_date": meeting.local_start.date(),
        "start_time": meeting.local_start.time(),
        "invitees": meeting.invitees.select_related("organisation").order_by("display_name"),
        "following_occurrences": following.filter(Q(host=user) | Q(invitees=user)).distinct(),
    }
    return Response(serializers.MeetingDetailsSerializer(details).data, status=status_code)


class MeetingListView(GenericAPIView):
    @extend_schema(
        operation_id="list_meetings",
        parameters=[serializers.MeetingFilterSerializer],
        responses=serializers.MeetingSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = validate_input(serializers.MeetingFilterSerializer, request.query_params)
        is_past = query["period"] == "past"
        get_meetings = selectors.get_past_meetings if is_past else selectors.get_upcoming_meetings
        paginator = PastPagination() if is_past else UpcomingPagination()
        page = paginator.paginate_queryset(get_meetings(get_user(request)), request)
        return paginator.get_paginated_response(serializers.MeetingSerializer(page, many=True).data)


class InstantMeetingView(APIView):
    throttle_scope = "meeting_write"

    @extend_schema(
        operation_id="create_instant_meeting",
        request=serializers.InstantMeetingSerializer,
        responses={201: serializers.MeetingDetailsSerializer},
    )
    def post(self, request: Request) -> Response:
        host = get_user(request)
        data = validate_input(serializers.InstantMeetingSerializer, request.data)
        meeting = scheduling.create_instant_meeting(host=host, **data)
        return create_details_response(
            user=host, meeting_id=meeting.id, status_code=status.HTTP_201_CREATED
        )


class ScheduleView(APIView):
    throttle_scope = "meeting_write"

    @extend_schema(
        operation_id="schedule_meeting",
        request=serializers.ScheduleSerializer,
        responses={201: serializers.MeetingDetailsSerializer},
    )
    def post(self, request: Request) -> Response:
        host = get_user(request)
        data = validate_input(serializers.ScheduleSerializer, request.data)
        recurrence, occurrence_count = data.pop("recurrence"), data.pop("occurrence_count")
        meeting = scheduling.schedule_meeting(
            host=host,
            plan=scheduling.MeetingPlan(**data),
            recurrence=recurrence,
            occurrence_count=occurrence_count,
        )
        return create_details_response(
            user=host, meeting_id=meeting.id, status_code=status.HTTP_201_CREATED
        )


class MeetingDetailsView(APIView):
    @extend_schema(operation_id="get_meeting", responses=serializers.MeetingDetailsSerializer)
    def get(self, request: Request, meeting_id: UUID) -> Response:
        return create_details_response(user=get_user(request), meeting_id=meeting_id)


class EditMeetingView(APIView):
    throttle_scope = "meeting_write"

    @extend_schema(
        operation_id="edit_meeting",
        request=serializers.MeetingEditSerializer,
        responses=serializers.MeetingDetailsSerializer,
    )
    def put(self, request: Request, meeting_id: UUID) -> Response:
        host = get_user(request)
        data = validate_input(serializers.MeetingEditSerializer, request.data)
        include_following = data.pop("include_following")
        scheduling.edit_meeting(
            meeting_id=meeting_id,
            host=host,
            plan=scheduling.MeetingPlan(**data),
            include_following=include_following,
        )
        return create_details_response(user=host, meeting_id=meeting_id)


class CancelMeetingView(APIView):
    @extend_schema(
        operation_id="cancel_meeting",
        request=serializers.SeriesScopeSerializer,
        responses={204: None},
    )
    def post(self, request: Request, meeting_id: UUID) -> Response:
        data = validate_input(serializers.SeriesScopeSerializer, request.data)
        scheduling.cancel_meeting(meeting_id=meeting_id, host=get_user(request), **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class TimeZoneListView(APIView):
    @extend_schema(operation_id="list_time_zones", responses=serializers.TimeZonesSerializer)
    def get(self, request: Request) -> Response:
        return Response({"time_zones": list_selectable_time_zones()})
