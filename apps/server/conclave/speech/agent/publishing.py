"""Turns an utterance into what the meeting's AI flags allow at this moment."""

import logging
from collections import defaultdict
from collections.abc import Callable
from functools import cache, partial
from uuid import UUID

from conclave.meetings.models import Participant
from conclave.speech.agent.leases import report_status
from conclave.speech.agent.utterances import Utterance
from conclave.speech.engines.protocols import EngineError
from conclave.speech.engines.registry import get_synthesizer, get_translator
from conclave.speech.events import SPEECH_CAPTION
from conclave.speech.models import FeatureStatus, TranscriptSegment
from conclave.speech.status import get_interpretation_track_name
from conclave.speech.translation import LocalisedText, translate_or_keep

logger = logging.getLogger(__name__)

Translate = Callable[[str], LocalisedText]


def publish_utterance(*, speaker_id: UUID, utterance: Utterance) -> dict[str, bytes]:
    """Sends captions and stores the transcript. Returns the interpreted audio by track name."""
    speaker = Participant.objects.select_related("meeting", "user").get(id=speaker_id)
    meeting = speaker.meeting
    listeners = list(Participant.objects.connected().filter(meeting=meeting))
    translate = cache(partial(translate_or_keep, LocalisedText(utterance.text, utterance.lang)))

    if meeting.ai_captions:
        _send_captions(speaker, utterance, listeners, translate)
    if utterance.confidence is None or not utterance.text:
        return {}
    if meeting.ai_minutes:
        TranscriptSegment.objects.create(
            meeting=meeting,
            speaker=speaker,
            lang=utterance.lang,
            text=utterance.text,
            confidence=utterance.confidence,
            start_sec=_get_elapsed_seconds(speaker, utterance.start_time),
            end_sec=_get_elapsed_seconds(speaker, utterance.end_time),
        )
    if not meeting.ai_interpretation:
        return {}
    return _interpret_utterance(speaker, utterance, listeners, translate)


def _get_elapsed_seconds(speaker: Participant, timestamp: float) -> float:
    started_at = speaker.meeting.started_at
    return max(0, timestamp - started_at.timestamp()) if started_at else 0


def _send_captions(
    speaker: Participant, utterance: Utterance, listeners: list[Participant], translate: Translate
) -> None:
    recipient_ids_by_language = defaultdict(list)
    for listener in listeners:
        recipient_ids_by_language[listener.caption_lang].append(listener.recipient_id)
    # The spoken language first, so that its readers do not wait for any translation.
    for language in sorted(recipient_ids_by_language, key=lambda code: code != utterance.lang):
        translation = translate(language)
        caption = {
            "id": utterance.id,
            "meeting_id": speaker.meeting_id,
            "speaker_name": speaker.display_name,
            "text": translation.text,
            "lang": translation.lang,
            "at_sec": _get_elapsed_seconds(speaker, utterance.start_time),
            "is_final": utterance.confidence is not None,
        }
        SPEECH_CAPTION.publish(recipient_ids=recipient_ids_by_language[language], data=caption)


def _interpret_utterance(
    speaker: Participant, utterance: Utterance, listeners: list[Participant], translate: Translate
) -> dict[str, bytes]:
    synthesizer = get_synthesizer()
    voice_languages = synthesizer.get_languages()

    @cache
    def synthesize_translation(language: str) -> bytes:
        translation = translate(language)
        if translation.lang != language:
            raise EngineError(f"There is no translation into {language}")
        return synthesizer.synthesize_speech(translation.text, language)

    try:
        audio_by_track = {
            get_interpretation_track_name(listener): synthesize_translation(listener.interpret_lang)
            for listener in listeners
            if listener != speaker
            and listener.interpret_lang in voice_languages
            and get_translator().can_translate(utterance.lang, listener.interpret_lang)
        }
        status = FeatureStatus.AVAILABLE
    except EngineError as error:
        logger.warning("Interpretation failed: %s", error)
        audio_by_track, status = {}, FeatureStatus.UNAVAILABLE
    report_status(meeting_id=speaker.meeting_id, interpretation_status=status)
    return audio_by_track
