from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts.authentication import get_user
from conclave.sip.serializers import SipStatusSerializer
from conclave.sip.services import hosting


class SipStatusView(APIView):
    @extend_schema(operation_id="get_sip_status", responses=SipStatusSerializer)
    def get(self, request: Request, meeting_id: UUID) -> Response:
        sip_status = hosting.get_status(meeting_id=meeting_id, host=get_user(request))
        return Response(SipStatusSerializer(sip_status).data)


class DialInView(APIView):
    @extend_schema(operation_id="enable_sip_dial_in", request=None, responses={204: None})
    def put(self, request: Request, meeting_id: UUID) -> Response:
        hosting.enable_dial_in(meeting_id=meeting_id, host=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="disable_sip_dial_in", responses={204: None})
    def delete(self, request: Request, meeting_id: UUID) -> Response:
        hosting.disable_dial_in(meeting_id=meeting_id, host=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DialOutView(APIView):
    throttle_scope = "sip_call"

    @extend_schema(operation_id="dial_sip_system", request=None, responses={204: None})
    def put(self, request: Request, meeting_id: UUID, system_id: UUID) -> Response:
        hosting.dial_system(meeting_id=meeting_id, host=get_user(request), system_id=system_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="hang_up_sip_system", responses={204: None})
    def delete(self, request: Request, meeting_id: UUID, system_id: UUID) -> Response:
        hosting.hang_up_system(meeting_id=meeting_id, host=get_user(request), system_id=system_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
