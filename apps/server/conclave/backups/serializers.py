from rest_framework import serializers

from conclave.backups.models import Archive, Backup
from conclave.common.fields import Base64Field

KEY_BYTES = 32
SALT_BYTES = 16
MAX_WRAPPED_KEY_BYTES = 128
MAX_CHUNK_BYTES = 4 * 1024 * 1024


class ArchiveSerializer(serializers.ModelSerializer):
    class Meta:
        model = Archive
        fields = ["id", "chunk_count", "size_bytes", "created_at"]
        read_only_fields = fields


class BackupSerializer(serializers.ModelSerializer):
    salt = Base64Field(length=SALT_BYTES)
    authentication_key = Base64Field(length=KEY_BYTES, write_only=True)
    wrapped_key = Base64Field(max_length=MAX_WRAPPED_KEY_BYTES, write_only=True)
    latest_archive = ArchiveSerializer(read_only=True, allow_null=True)

    class Meta:
        model = Backup
        fields = [
            "id",
            "salt",
            "memory_kib",
            "iterations",
            "parallelism",
            "authentication_key",
            "wrapped_key",
            "latest_archive",
            "superseded_at",
            "remaining_attempt_count",
            "remaining_lock_seconds",
        ]
        read_only_fields = ["superseded_at"]


class BackupUnlockSerializer(serializers.Serializer):
    authentication_key = Base64Field(length=KEY_BYTES, write_only=True)
    wrapped_key = Base64Field(read_only=True)


class ArchiveChunkSerializer(serializers.Serializer):
    ciphertext = Base64Field(max_length=MAX_CHUNK_BYTES)
