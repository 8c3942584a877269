from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts.authentication import get_device
from conclave.accounts.permissions import IsMember
from conclave.common.validation import validate_input
from conclave.devices.permissions import HasKeys
from conclave.push.serializers import PushStatusSerializer, PushSubscriptionSerializer
from conclave.push.services import save_subscription


class PushStatusView(APIView):
    @extend_schema(operation_id="get_push_status", responses=PushStatusSerializer)
    def get(self, request: Request) -> Response:
        return Response({"is_enabled": bool(settings.PUSH_GATEWAY_URL)})


class PushSubscriptionView(APIView):
    permission_classes = [IsMember, HasKeys]
    throttle_scope = "push_subscription"

    @extend_schema(
        operation_id="save_push_subscription",
        request=PushSubscriptionSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        data = validate_input(PushSubscriptionSerializer, request.data)
        save_subscription(device=get_device(request), **data)
        return Response(status=status.HTTP_204_NO_CONTENT)
