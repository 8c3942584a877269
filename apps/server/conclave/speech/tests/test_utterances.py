import pytest

from conclave.speech.agent.utterances import MAX_UTTERANCE_SECONDS
from conclave.speech.tests import audio


def test_interim_text_precedes_the_final_text(engines):
    utterances = audio.detect_utterances(engines.transcriber, audio.generate_syllables(2))

    assert [utterance.text for utterance in utterances] == ["Interim", "Final"]


@pytest.mark.parametrize(("pause_seconds", "expected_count"), [(0.3, 1), (1.5, 2)])
def test_only_a_long_pause_ends_an_utterance(engines, pause_seconds, expected_count):
    syllables = audio.generate_syllables(1)

    utterances = audio.detect_final_utterances(
        engines.transcriber, syllables, audio.generate_silence(pause_seconds), syllables
    )

    assert len(utterances) == expected_count


def test_utterance_has_the_time_of_its_speech(engines):
    [utterance] = audio.detect_final_utterances(
        engines.transcriber, audio.generate_silence(3), audio.generate_syllables(2)
    )

    assert (utterance.start_time, utterance.end_time) == pytest.approx((3, 5), abs=0.3)


def test_continuous_speech_is_cut(engines):
    phrase = [audio.generate_syllables(0.75), audio.generate_silence(0.25)]

    utterances = audio.detect_final_utterances(
        engines.transcriber, *phrase * (MAX_UTTERANCE_SECONDS + 3)
    )

    assert len(utterances) == 2


@pytest.mark.parametrize(
    "generate_sound", [audio.generate_silence, audio.generate_noise, audio.generate_tone]
)
def test_sound_without_speech_produces_no_text(engines, generate_sound):
    assert audio.detect_utterances(engines.transcriber, generate_sound(3)) == []
