from rest_framework import serializers

from conclave.contacts.models import Report

MAX_NOTE_LENGTH = 2000
MAX_REPORTED_MESSAGE_COUNT = 10
MAX_REPORTED_TEXT_LENGTH = 70_000


class ReportedMessageSerializer(serializers.Serializer):
    sender_id = serializers.UUIDField()
    sent_at = serializers.DateTimeField()
    kind = serializers.ChoiceField(["text", "file", "voice", "poll"])
    text = serializers.CharField(max_length=MAX_REPORTED_TEXT_LENGTH, allow_blank=True)


class ReportSerializer(serializers.Serializer):
    target_user_id = serializers.UUIDField()
    reason = serializers.ChoiceField(Report.Reason.choices)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True)
    messages = serializers.ListField(
        child=ReportedMessageSerializer(), max_length=MAX_REPORTED_MESSAGE_COUNT
    )
