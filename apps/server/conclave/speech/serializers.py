from rest_framework import serializers

from conclave.common.languages import LANGUAGE_CHOICES
from conclave.speech.languages import INTERPRETATION_LANGUAGES
from conclave.speech.models import FeatureStatus, Minutes, MinutesPoint


class LanguageCoverageSerializer(serializers.Serializer):
    spoken_languages = serializers.ListField(child=serializers.ChoiceField(LANGUAGE_CHOICES))
    caption_languages = serializers.ListField(child=serializers.ChoiceField(LANGUAGE_CHOICES))
    interpretation_languages = serializers.ListField(
        child=serializers.ChoiceField(INTERPRETATION_LANGUAGES)
    )


class SpeechStatusSerializer(serializers.Serializer):
    transcription = serializers.ChoiceField(FeatureStatus.choices)
    interpretation = serializers.ChoiceField(FeatureStatus.choices)
    interpretation_track = serializers.CharField(
        allow_null=True, help_text="The name of the relay's audio track for the caller."
    )
    interpreted_languages = serializers.ListField(
        child=serializers.ChoiceField(LANGUAGE_CHOICES),
        help_text="The spoken languages that the track interprets.",
    )


class CaptionSerializer(serializers.Serializer):
    id = serializers.UUIDField(help_text="Shared by an utterance's interim and final captions.")
    meeting_id = serializers.UUIDField()
    speaker_name = serializers.CharField()
    text = serializers.CharField()
    lang = serializers.ChoiceField(
        LANGUAGE_CHOICES, help_text="The spoken language, if the text could not be translated."
    )
    at_sec = serializers.IntegerField()
    is_final = serializers.BooleanField()


class MinutesPointSerializer(serializers.ModelSerializer):
    class Meta:
        model = MinutesPoint
        fields = [
            *("id", "section", "speaker_name", "at_sec", "flagged"),
            *("text", "text_lang", "original_text", "original_lang"),
        ]
        read_only_fields = fields


class MinutesQuerySerializer(serializers.Serializer):
    lang = serializers.ChoiceField(
        LANGUAGE_CHOICES, required=False, help_text="Defaults to the caller's caption language."
    )


class MinutesSerializer(serializers.Serializer):
    status = serializers.ChoiceField(Minutes.Status.choices)
    title = serializers.CharField(source="meeting.title")
    started_at = serializers.DateTimeField(source="meeting.started_at")
    ended_at = serializers.DateTimeField(source="meeting.ended_at")
    attendee_count = serializers.IntegerField()
    languages = serializers.ListField(child=serializers.ChoiceField(LANGUAGE_CHOICES))
    lang = serializers.ChoiceField(LANGUAGE_CHOICES)
    points = MinutesPointSerializer(many=True)
