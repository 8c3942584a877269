from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field, extend_schema_serializer
from rest_framework import serializers

from conclave.common.fields import CodeField, EmailField, NameField
from conclave.organisations.models import Organisation, SetupRequest


class PolicySerializer(serializers.Serializer):
    ai_allowed = serializers.BooleanField()
    sip_allowed = serializers.BooleanField()
    guests_allowed = serializers.BooleanField()
    waiting_room_required = serializers.BooleanField()


class OrganisationSerializer(serializers.ModelSerializer):
    class Meta:
        model = Organisation
        fields = ["id", "name", "deployment"]
        read_only_fields = fields


class OrganisationQuerySerializer(serializers.Serializer):
    code = CodeField()


class OrganisationLocationSerializer(serializers.Serializer):
    code = serializers.CharField()
    name = serializers.CharField()
    server_url = serializers.URLField()


@extend_schema_field(OpenApiTypes.STR)
class OrganisationCodeField(serializers.Field):
    """Resolves a code to an organisation on this server."""

    default_error_messages = {"organisation_not_found": "No organisation has this code."}

    def to_internal_value(self, data: Any) -> Organisation:
        try:
            return Organisation.objects.get(normalised_code=CodeField().run_validation(data))
        except Organisation.DoesNotExist:
            self.fail("organisation_not_found")


@extend_schema_serializer(component_name="OrganisationSetup")
class SetupRequestSerializer(serializers.ModelSerializer):
    organisation_name = NameField(max_graphemes=120)
    contact_name = NameField(max_graphemes=80)
    email = EmailField()

    class Meta:
        model = SetupRequest
        fields = ["organisation_name", "contact_name", "email", "deployment", "message"]
