from uuid import uuid4

import pytest

from conclave.meetings.models import Meeting
from conclave.meetings.tests.factories import GuestFactory
from conclave.meetings.tests.helpers import update_row
from conclave.speech.agent.leases import claim_meeting
from conclave.speech.agent.publishing import publish_utterance
from conclave.speech.agent.utterances import Utterance
from conclave.speech.engines.protocols import EngineError
from conclave.speech.models import AgentLease


@pytest.fixture
def publish(speaker, published_events, django_capture_on_commit_callbacks):
    def publish_with_confidence(confidence=0.9):
        start_time = speaker.meeting.started_at.timestamp() + 65.5
        utterance = Utterance(uuid4(), "Hello.", "en", start_time, start_time + 1, confidence)
        with django_capture_on_commit_callbacks(execute=True):
            return publish_utterance(speaker_id=speaker.id, utterance=utterance)

    return publish_with_confidence


def get_captions(events, reader):
    return [
        (event.data["lang"], event.data["text"])
        for event in events
        if event.type == "speech.caption" and str(reader.recipient_id) in event.recipient_ids
    ]


@pytest.mark.parametrize(
    ("caption_lang", "expected_caption"),
    [("en", ("en", "Hello.")), ("fr", ("fr", "fr: Hello.")), ("ja", ("en", "Hello."))],
)
def test_caption_names_its_real_language(
    publish, meeting, published_events, caption_lang, expected_caption
):
    reader = GuestFactory(meeting=meeting, caption_lang=caption_lang)

    publish()

    assert get_captions(published_events, reader) == [expected_caption]


def test_original_is_sent_before_translations(publish, meeting, speaker, published_events):
    update_row(speaker, caption_lang="fr")
    GuestFactory(meeting=meeting, caption_lang="en")

    publish()

    captions = [event.data for event in published_events if event.type == "speech.caption"]
    assert [caption["lang"] for caption in captions] == ["en", "fr"]


def test_failed_translation_sends_the_original(publish, meeting, engines, published_events):
    reader = GuestFactory(meeting=meeting, caption_lang="fr")
    engines.translator.translate_text.side_effect = EngineError

    publish()

    assert get_captions(published_events, reader) == [("en", "Hello.")]


def test_text_is_translated_once_for_each_language(publish, meeting, engines):
    GuestFactory.create_batch(3, meeting=meeting, caption_lang="fr", interpret_lang="fr")

    publish()

    assert engines.translator.translate_text.call_count == 1


def test_waiting_participant_gets_no_captions(publish, meeting, published_events):
    guest = GuestFactory(meeting=meeting, is_waiting=True)

    publish()

    assert get_captions(published_events, guest) == []


def test_no_captions_are_sent_while_captions_are_off(publish, speaker, published_events):
    Meeting.objects.update(ai_captions=False)

    publish()

    assert get_captions(published_events, speaker) == []


def test_final_text_is_stored_with_its_time(publish, meeting):
    publish()

    assert meeting.transcript.get().start_sec == pytest.approx(65.5)


def test_interim_text_is_not_stored(publish, meeting):
    publish(confidence=None)

    assert not meeting.transcript.exists()


def test_nothing_is_stored_while_minutes_are_off(publish, meeting):
    Meeting.objects.update(ai_minutes=False)

    publish()

    assert not meeting.transcript.exists()


def test_listeners_who_speak_the_language_share_a_track(publish, meeting):
    GuestFactory.create_batch(2, meeting=meeting, spoken_lang="fr", interpret_lang="fr")

    assert publish() == {"interpretation:fr": b"fr: Hello."}


def test_speaker_does_not_hear_their_own_interpretation(publish, meeting, speaker):
    speaker.interpret_lang = "fr"
    speaker.save()
    listener = GuestFactory(meeting=meeting, interpret_lang="fr")

    assert list(publish()) == [f"interpretation:fr:{listener.id}"]


def test_failed_synthesis_marks_interpretation_unavailable(publish, meeting, engines):
    claim_meeting(agent_id=uuid4())
    GuestFactory(meeting=meeting, interpret_lang="fr")
    engines.synthesizer.synthesize_speech.side_effect = EngineError

    publish()

    assert AgentLease.objects.get().interpretation_status == "unavailable"
