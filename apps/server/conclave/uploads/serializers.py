from rest_framework import serializers


class UploadSerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    size_bytes = serializers.IntegerField(min_value=1, help_text="The size after encryption.")
    part_count = serializers.IntegerField(read_only=True)
