from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from conclave.accounts.models import MAX_DISPLAY_NAME_LENGTH, Consent, User
from conclave.common.fields import CodeField, EmailField, NameField
from conclave.common.languages import CAPTION_LANGUAGES, INTERFACE_LANGUAGES
from conclave.common.text import normalise_password
from conclave.organisations.serializers import (
    OrganisationCodeField,
    OrganisationSerializer,
    PolicySerializer,
)

MAX_LOOKUP_EMAIL_COUNT = 500


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=256, trim_whitespace=False, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return normalise_password(super().to_internal_value(data))


class UserProfileSerializer(serializers.ModelSerializer):
    """A user as other users see them."""

    email = serializers.CharField(source="visible_email", read_only=True)
    organisation_name = serializers.CharField(
        source="organisation.name", allow_null=True, read_only=True
    )

    class Meta:
        model = User
        fields = [
            "id",
            "display_name",
            "email",
            "organisation_name",
            "is_email_confirmed",
            "is_deleted",
        ]
        read_only_fields = fields


class AccountSerializer(serializers.ModelSerializer):
    """The signed-in user's own account."""

    organisation = OrganisationSerializer(allow_null=True)
    requested_organisation = OrganisationSerializer(allow_null=True)
    policy = PolicySerializer()

    class Meta:
        model = User
        fields = [
            "id",
            "display_name",
            "email",
            "is_email_confirmed",
            "role",
            "organisation",
            "requested_organisation",
            "is_membership_required",
            "policy",
            "caption_language",
            "spoken_language",
            "interface_language",
        ]
        read_only_fields = fields


class AccountUpdateSerializer(serializers.Serializer):
    display_name = NameField(max_graphemes=MAX_DISPLAY_NAME_LENGTH, required=False)
    caption_language = serializers.ChoiceField(CAPTION_LANGUAGES, required=False)
    spoken_language = serializers.ChoiceField(CAPTION_LANGUAGES, required=False)
    interface_language = serializers.ChoiceField(INTERFACE_LANGUAGES, required=False)


class CredentialsSerializer(serializers.Serializer):
    email = EmailField()
    password = PasswordField()
    organisation_code = OrganisationCodeField(source="organisation", required=False)
    installation_id = serializers.UUIDField()
    device_name = NameField(max_graphemes=80)


class SignInSerializer(CredentialsSerializer):
    replace_oldest_device = serializers.BooleanField(
        required=False, help_text="At the device limit, revoke the least recently seen device."
    )


class RegistrationSerializer(CredentialsSerializer):
    password = PasswordField(validators=[validate_password])
    display_name = NameField(max_graphemes=MAX_DISPLAY_NAME_LENGTH)
    interface_language = serializers.ChoiceField(INTERFACE_LANGUAGES, required=False)


class TokenPairSerializer(serializers.Serializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class SessionSerializer(serializers.Serializer):
    tokens = TokenPairSerializer()
    device_id = serializers.UUIDField()
    account = AccountSerializer()


class TokenRefreshSerializer(serializers.Serializer):
    refresh_token = serializers.CharField(max_length=2048)


class PasswordResetCodeSerializer(serializers.Serializer):
    email = EmailField()


class PasswordResetSerializer(serializers.Serializer):
    email = EmailField()
    code = CodeField()
    password = PasswordField(validators=[validate_password])


class PasswordChangeSerializer(serializers.Serializer):
    current_password = PasswordField()
    password = PasswordField(validators=[validate_password])


class EmailConfirmationSerializer(serializers.Serializer):
    code = CodeField()


class OrganisationMembershipSerializer(serializers.Serializer):
    organisation_code = OrganisationCodeField(source="organisation")


class ConsentSerializer(serializers.ModelSerializer):
    class Meta:
        model = Consent
        fields = ["terms_version", "accepted_at"]


class UserSearchSerializer(serializers.Serializer):
    search = serializers.CharField(max_length=254, allow_blank=True, default="")


class UserLookupSerializer(serializers.Serializer):
    # Not `EmailField`: one malformed entry of an address book must not fail the whole look-up.
    emails = serializers.ListField(
        child=serializers.CharField(max_length=254), max_length=MAX_LOOKUP_EMAIL_COUNT
    )
