import pytest

from conclave.meetings.tests.factories import GuestFactory
from conclave.speech.engines.protocols import EngineError
from conclave.speech.minutes import generate_minutes
from conclave.speech.models import Minutes
from conclave.speech.tests.factories import TranscriptSegmentFactory


@pytest.fixture(autouse=True)
def minutes(meeting):
    return Minutes.objects.create(meeting=meeting)


def test_points_exist_in_each_caption_language(meeting, speaker):
    GuestFactory.create_batch(2, meeting=meeting, caption_lang="fr")
    TranscriptSegmentFactory(speaker=speaker, text="The river is high.")

    generate_minutes(meeting=meeting)

    assert sorted(meeting.minutes_points.values_list("lang", "text")) == [
        ("en", "The river is high."),
        ("fr", "fr: The river is high."),
    ]


@pytest.mark.parametrize(("confidence", "expected_flag"), [(0.59, True), (0.6, False)])
def test_low_confidence_flags_the_point(meeting, speaker, confidence, expected_flag):
    TranscriptSegmentFactory(speaker=speaker, confidence=confidence)

    generate_minutes(meeting=meeting)

    assert meeting.minutes_points.get().flagged is expected_flag


@pytest.mark.parametrize(("second_start_sec", "expected_flag"), [(11, True), (12.8, False)])
def test_overlapping_speakers_flag_both_points(meeting, speaker, second_start_sec, expected_flag):
    TranscriptSegmentFactory(speaker=speaker, start_sec=10, end_sec=13)
    TranscriptSegmentFactory(speaker=GuestFactory(meeting=meeting), start_sec=second_start_sec)

    generate_minutes(meeting=meeting)

    assert [point.flagged for point in meeting.minutes_points.all()] == [expected_flag] * 2


def test_failing_translator_keeps_the_original_text(meeting, speaker, engines):
    GuestFactory(meeting=meeting, caption_lang="fr")
    segment = TranscriptSegmentFactory(speaker=speaker)
    engines.translator.translate_text.side_effect = EngineError

    generate_minutes(meeting=meeting)

    point = meeting.minutes_points.get(lang="fr")
    assert (point.text, point.text_lang) == (segment.text, "en")


def test_transcript_is_deleted_once_minutes_exist(meeting, speaker):
    TranscriptSegmentFactory(speaker=speaker)

    generate_minutes(meeting=meeting)

    assert not meeting.transcript.exists()


def test_redelivered_task_changes_nothing(meeting, speaker):
    TranscriptSegmentFactory(speaker=speaker)
    generate_minutes(meeting=meeting)

    generate_minutes(meeting=meeting)

    assert meeting.minutes_points.count() == 1


def test_failure_keeps_the_transcript_for_a_retry(meeting, speaker, engines):
    TranscriptSegmentFactory(speaker=speaker)
    engines.translator.can_translate.side_effect = MemoryError

    with pytest.raises(MemoryError):
        generate_minutes(meeting=meeting)

    assert Minutes.objects.get().status == "failed"
    assert meeting.transcript.exists()
