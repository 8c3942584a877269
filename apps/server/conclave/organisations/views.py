from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from conclave.common.validation import validate_input
from conclave.common.views import PublicAPIView
from conclave.organisations.directory import get_owner_organisation, locate_organisation
from conclave.organisations.models import SetupRequest
from conclave.organisations.serializers import (
    OrganisationLocationSerializer,
    OrganisationQuerySerializer,
    SetupRequestSerializer,
)


class OrganisationLookupView(PublicAPIView):
    throttle_scope = "organisation_lookup"

    @extend_schema(
        operation_id="look_up_organisation",
        parameters=[OrganisationQuerySerializer],
        responses=OrganisationLocationSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(OrganisationQuerySerializer, request.query_params)
        return Response(OrganisationLocationSerializer(locate_organisation(**query)).data)


class WellKnownView(PublicAPIView):
    throttle_scope = "organisation_lookup"

    @extend_schema(
        operation_id="get_owner_organisation",
        tags=["organisations"],
        responses=OrganisationLocationSerializer,
    )
    def get(self, request: Request) -> Response:
        return Response(OrganisationLocationSerializer(get_owner_organisation()).data)


class SetupRequestView(PublicAPIView):
    throttle_scope = "setup_request"

    @extend_schema(
        operation_id="request_organisation_setup",
        request=SetupRequestSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        SetupRequest.objects.create(**validate_input(SetupRequestSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)
