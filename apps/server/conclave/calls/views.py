from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts.authentication import get_device, get_user
from conclave.accounts.permissions import IsMember
from conclave.calls import serializers, services
from conclave.calls.models import Call
from conclave.calls.serializers import CallSerializer
from conclave.common.validation import validate_input
from conclave.devices.permissions import HasKeys
from conclave.meetings.serializers.room import CallQualitySerializer


def get_call(request: Request, call_id: UUID) -> Call:
    calls = Call.objects.visible_to(get_user(request).id).with_profiles()
    return get_object_or_404(calls, id=call_id)


class CallAPIView(APIView):
    permission_classes = [IsMember, HasKeys]


class CallListView(CallAPIView, GenericAPIView):
    @extend_schema(
        operation_id="list_calls",
        parameters=[serializers.CallFilterSerializer],
        responses=CallSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Lists the calls that have ended, newest first."""
        user = get_user(request)
        query = validate_input(serializers.CallFilterSerializer, request.query_params)
        services.expire_unanswered_calls()
        calls = Call.objects.visible_to(user.id).exclude(ended_at=None).with_profiles()
        if query["filter"] == "missed":
            calls = calls.missed_by(user.id)
        page = self.paginate_queryset(calls)
        return self.get_paginated_response(CallSerializer(page, many=True).data)


class StartCallView(CallAPIView):
    throttle_scope = "call_start"

    @extend_schema(
        operation_id="start_call", request=serializers.CallStartSerializer, responses=CallSerializer
    )
    def post(self, request: Request) -> Response:
        """If the callee is ringing the caller already, answers that call and returns it instead."""
        data = validate_input(serializers.CallStartSerializer, request.data)
        call = services.start_call(device=get_device(request), **data)
        return Response(CallSerializer(call).data)


class CurrentCallView(CallAPIView):
    @extend_schema(operation_id="get_current_call", responses=serializers.CurrentCallSerializer)
    def get(self, request: Request) -> Response:
        call = Call.objects.visible_to(get_user(request).id).in_progress().with_profiles().first()
        return Response(serializers.CurrentCallSerializer({"call": call}).data)


class CallView(CallAPIView):
    @extend_schema(operation_id="get_call", responses=CallSerializer)
    def get(self, request: Request, call_id: UUID) -> Response:
        return Response(CallSerializer(get_call(request, call_id)).data)


class AnswerCallView(CallAPIView):
    @extend_schema(operation_id="answer_call", request=None, responses=CallSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        call = services.answer_call(device=get_device(request), call_id=call_id)
        return Response(CallSerializer(call).data)


class EndCallView(CallAPIView):
    @extend_schema(operation_id="end_call", request=None, responses=CallSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        call = services.end_call(device=get_device(request), call_id=call_id)
        return Response(CallSerializer(call).data)


class ConnectCallView(CallAPIView):
    throttle_scope = "meeting_join"

    @extend_schema(
        operation_id="connect_call", request=None, responses=serializers.CallConnectionSerializer
    )
    def post(self, request: Request, call_id: UUID) -> Response:
        call = get_call(request, call_id)
        relay = services.issue_relay_credentials(device=get_device(request), call=call)
        return Response(serializers.CallConnectionSerializer({"call": call, "relay": relay}).data)


class CallQualityView(CallAPIView):
    throttle_scope = "quality_report"

    @extend_schema(
        operation_id="report_call_quality", request=CallQualitySerializer, responses={204: None}
    )
    def post(self, request: Request, call_id: UUID) -> Response:
        call = get_call(request, call_id)
        data = validate_input(CallQualitySerializer, request.data)
        services.record_quality(device=get_device(request), call=call, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)
