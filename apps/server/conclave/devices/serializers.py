from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from conclave.accounts.serializers import UserProfileSerializer
from conclave.common.fields import Base64Field
from conclave.devices.models import MAX_DEVICES_PER_USER, Device, Identity
from conclave.devices.signatures import ED25519_KEY_BYTES, ED25519_SIGNATURE_BYTES

X25519_KEY_BYTES = 32
ML_KEM_KEY_BYTES = 1568
ML_DSA_KEY_BYTES = 2592
ML_DSA_SIGNATURE_BYTES = 4627
MAX_INTEGER = 2**31 - 1
MAX_BATCH_SIZE = 100


class ListedDeviceSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    identity_key = Base64Field(length=ED25519_KEY_BYTES + X25519_KEY_BYTES)
    is_retired = serializers.BooleanField()


class DeviceListSerializer(serializers.Serializer):
    account_key = Base64Field(length=ED25519_KEY_BYTES + ML_DSA_KEY_BYTES)
    version = serializers.IntegerField(min_value=1, max_value=MAX_INTEGER)
    # The list also keeps as many retired devices as a user may have active ones.
    devices = serializers.ListField(
        child=ListedDeviceSerializer(), max_length=2 * MAX_DEVICES_PER_USER
    )
    signature = Base64Field(length=ED25519_SIGNATURE_BYTES + ML_DSA_SIGNATURE_BYTES)


class PrekeySerializer(serializers.Serializer):
    key_id = serializers.IntegerField(min_value=1, max_value=MAX_INTEGER)
    dh_public_key = Base64Field(length=X25519_KEY_BYTES)
    kem_public_key = Base64Field(length=ML_KEM_KEY_BYTES)
    signature = Base64Field(length=ED25519_SIGNATURE_BYTES)


class PrekeyUploadSerializer(serializers.Serializer):
    signed_prekey = PrekeySerializer()
    one_time_prekeys = serializers.ListField(child=PrekeySerializer(), max_length=MAX_BATCH_SIZE)


class PrekeyCountSerializer(serializers.Serializer):
    one_time_prekey_count = serializers.IntegerField(source="one_time_prekeys.count")


class PrekeyClaimSerializer(serializers.Serializer):
    device_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_BATCH_SIZE)


class PrekeyBundleSerializer(serializers.Serializer):
    device_id = serializers.UUIDField()
    signed_prekey = PrekeySerializer()
    one_time_prekey = PrekeySerializer(allow_null=True)


class IdentityUploadSerializer(serializers.Serializer):
    device_list = DeviceListSerializer()
    prekeys = PrekeyUploadSerializer(required=False)


class IdentityLookupSerializer(serializers.Serializer):
    user_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_BATCH_SIZE)


class IdentitySerializer(serializers.Serializer):
    user = UserProfileSerializer()
    account_key = Base64Field()
    version = serializers.IntegerField()
    devices = serializers.SerializerMethodField()
    signature = Base64Field()
    revision = serializers.IntegerField()
    active_device_ids = serializers.ListField(child=serializers.UUIDField())

    @extend_schema_field(ListedDeviceSerializer(many=True))
    def get_devices(self, identity: Identity) -> Any:
        return identity.devices


class DeviceSerializer(serializers.ModelSerializer):
    class Meta:
        model = Device
        fields = ["id", "name", "has_keys", "is_key_exposed", "created_at", "last_seen"]
        read_only_fields = fields
