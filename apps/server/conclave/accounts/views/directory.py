from django.contrib.postgres.lookups import Unaccent
from django.db.models import QuerySet
from django.db.models.functions import Lower
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView, RetrieveAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from conclave.accounts.authentication import get_user
from conclave.accounts.models import User
from conclave.accounts.serializers import (
    UserLookupSerializer,
    UserProfileSerializer,
    UserSearchSerializer,
)
from conclave.accounts.services.directory import look_up_users, search_colleagues
from conclave.common.pagination import CursorPagination
from conclave.common.validation import validate_input


class NamePagination(CursorPagination):
    ordering = ("sort_name", "id")


@extend_schema_view(
    get=extend_schema(operation_id="search_users", parameters=[UserSearchSerializer])
)
class UserSearchView(ListAPIView):
    """Searches the members of the caller's organisation, ignoring letter case and accents."""

    serializer_class = UserProfileSerializer
    pagination_class = NamePagination
    throttle_scope = "user_search"

    def get_queryset(self) -> QuerySet[User]:
        query = validate_input(UserSearchSerializer, self.request.query_params)
        colleagues = search_colleagues(user=get_user(self.request), **query)
        return colleagues.annotate(sort_name=Lower(Unaccent("display_name")))


class UserLookupView(APIView):
    throttle_scope = "user_lookup"

    @extend_schema(
        operation_id="look_up_users",
        request=UserLookupSerializer,
        responses=UserProfileSerializer(many=True),
    )
    def post(self, request: Request) -> Response:
        """Finds users by exact e-mail address. The addresses are not stored."""
        data = validate_input(UserLookupSerializer, request.data)
        users = look_up_users(user=get_user(request), **data)
        return Response(UserProfileSerializer(users, many=True).data)


@extend_schema_view(get=extend_schema(operation_id="get_user"))
class UserProfileView(RetrieveAPIView):
    """Returns the profile of a user whose id the caller has from a conversation or meeting."""

    queryset = User.objects.select_related("organisation")
    serializer_class = UserProfileSerializer
    lookup_field = "id"
    lookup_url_kwarg = "user_id"
