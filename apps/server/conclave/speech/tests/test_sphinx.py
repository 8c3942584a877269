import pytest

from conclave.speech.engines.protocols import SAMPLE_RATE
from conclave.speech.engines.sphinx import SphinxTranscriber
from conclave.speech.minutes import MIN_CONFIDENCE
from conclave.speech.tests import audio

pytestmark = pytest.mark.integration

SENTENCE = "I will call the police station tomorrow morning."
transcriber = SphinxTranscriber()


def test_clear_speech_is_recognised_with_confidence():
    [utterance] = audio.detect_final_utterances(transcriber, audio.generate_speech(SENTENCE))

    assert utterance.text == SENTENCE
    assert utterance.confidence >= MIN_CONFIDENCE


def test_noisy_speech_has_low_confidence():
    speech = audio.generate_speech(SENTENCE)
    noise = audio.generate_noise(len(speech) / SAMPLE_RATE, amplitude=speech.std() / 4)

    [utterance] = audio.detect_final_utterances(transcriber, speech + noise)

    assert utterance.confidence < MIN_CONFIDENCE


def test_noise_produces_no_text():
    assert audio.detect_utterances(transcriber, audio.generate_noise(3)) == []
