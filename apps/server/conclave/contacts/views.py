from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts.authentication import get_user
from conclave.accounts.models import User
from conclave.accounts.serializers import UserProfileSerializer
from conclave.common.pagination import CursorPagination
from conclave.common.validation import validate_input
from conclave.contacts import services
from conclave.contacts.serializers import ReportSerializer


def get_other_user(request: Request, user_id: UUID) -> User:
    return get_object_or_404(User.objects.exclude(id=get_user(request).id), id=user_id)


class BlockPagination(CursorPagination):
    ordering = "id"


@extend_schema_view(get=extend_schema(operation_id="list_blocked_users"))
class BlockListView(ListAPIView):
    serializer_class = UserProfileSerializer
    pagination_class = BlockPagination

    def get_queryset(self) -> QuerySet[User]:
        return services.get_blocked_users(user=get_user(self.request))


class BlockView(APIView):
    @extend_schema(operation_id="block_user", request=None, responses={204: None})
    def put(self, request: Request, user_id: UUID) -> Response:
        return self._set_blocked(request, user_id, blocked=True)

    @extend_schema(operation_id="unblock_user", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        return self._set_blocked(request, user_id, blocked=False)

    def _set_blocked(self, request: Request, user_id: UUID, *, blocked: bool) -> Response:
        contact = get_other_user(request, user_id)
        services.set_blocked(owner=get_user(request), contact=contact, blocked=blocked)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ReportListView(APIView):
    throttle_scope = "report"

    @extend_schema(operation_id="create_report", request=ReportSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        data = validate_input(ReportSerializer, request.data)
        target_user = get_other_user(request, data.pop("target_user_id"))
        services.create_report(reporter=get_user(request), target_user=target_user, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)
