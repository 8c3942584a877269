from collections.abc import Sequence

from django.db import transaction

from conclave.meetings.models import Meeting, Participant
from conclave.speech.cue_phrases import classify_sentence
from conclave.speech.models import Minutes, MinutesPoint, TranscriptSegment
from conclave.speech.summary import select_sentences, split_words
from conclave.speech.translation import LocalisedText, translate_or_keep

MIN_CONFIDENCE = 0.6
# Turn-taking overlaps by a fraction of a second without making anyone unclear.
MAX_OVERLAP_SECONDS = 0.5
MIN_WORD_BUDGET = 200
TRANSCRIPT_WORDS_PER_MINUTES_WORD = 10


def get_minutes_languages(meeting: Meeting) -> list[str]:
    attendees = Participant.objects.attended().filter(meeting=meeting)
    return sorted(set(attendees.values_list("caption_lang", flat=True)))


def generate_minutes(*, meeting: Meeting) -> None:
    try:
        _replace_transcript_with_minutes(meeting)
    except Exception:
        Minutes.objects.filter(meeting=meeting).update(status=Minutes.Status.FAILED)
        raise


@transaction.atomic
def _replace_transcript_with_minutes(meeting: Meeting) -> None:
    minutes = Minutes.objects.select_for_update().get(meeting=meeting)
    if minutes.status == Minutes.Status.READY:
        return
    segments = list(meeting.transcript.order_by("start_sec"))
    MinutesPoint.objects.bulk_create(_create_points(segments, get_minutes_languages(meeting)))
    meeting.transcript.all().delete()
    minutes.status = Minutes.Status.READY
    minutes.save()


def _create_points(segments: list[TranscriptSegment], languages: list[str]) -> list[MinutesPoint]:
    sentences = [LocalisedText(segment.text, segment.lang) for segment in segments]
    word_count = sum(len(split_words(segment.text)) for segment in segments)
    word_budget = max(MIN_WORD_BUDGET, word_count // TRANSCRIPT_WORDS_PER_MINUTES_WORD)
    points = []
    for index in select_sentences(sentences, word_budget=word_budget):
        segment, sentence = segments[index], sentences[index]
        is_flagged = segment.confidence < MIN_CONFIDENCE or _has_overlap(segment, segments)
        for language in languages:
            translation = translate_or_keep(sentence, language)
            point = MinutesPoint(
                meeting_id=segment.meeting_id,
                speaker_id=segment.speaker_id,
                section=classify_sentence(sentence),
                lang=language,
                text=translation.text,
                text_lang=translation.lang,
                original_text=segment.text,
                original_lang=segment.lang,
                at_sec=int(segment.start_sec),
                flagged=is_flagged,
            )
            points.append(point)
    return points


def _has_overlap(segment: TranscriptSegment, segments: Sequence[TranscriptSegment]) -> bool:
    return any(
        min(segment.end_sec, other.end_sec) - max(segment.start_sec, other.start_sec)
        > MAX_OVERLAP_SECONDS
        for other in segments
        if other.speaker_id != segment.speaker_id
    )
