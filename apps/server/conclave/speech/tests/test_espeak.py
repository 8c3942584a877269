import numpy as np
import pytest

from conclave.speech.engines.espeak import EspeakSynthesizer
from conclave.speech.engines.protocols import SYNTHESIS_SAMPLE_RATE
from conclave.speech.languages import INTERPRETATION_LANGUAGES

pytestmark = pytest.mark.integration

GREETINGS = {
    "en": "Good morning, everyone.",
    "fr": "Bonjour à tous.",
    "es": "Buenos días a todos.",
    "de": "Guten Morgen zusammen.",
    "it": "Buongiorno a tutti.",
    "pt": "Bom dia a todos.",
    "nl": "Goedemorgen allemaal.",
    "pl": "Dzień dobry wszystkim.",
    "ru": "Всем доброе утро.",
    "zh-Hans": "大家早上好。",
}


def measure_audible_seconds(audio):
    return np.sum(np.abs(np.frombuffer(audio, np.int16)) > 500) / SYNTHESIS_SAMPLE_RATE


@pytest.mark.parametrize("language", INTERPRETATION_LANGUAGES)
def test_interpretation_language_produces_speech(language):
    audio = EspeakSynthesizer().synthesize_speech(GREETINGS[language], language)

    assert measure_audible_seconds(audio) > 0.3


def test_text_that_looks_like_an_option_is_spoken():
    audio = EspeakSynthesizer().synthesize_speech("--version please", "en")

    assert measure_audible_seconds(audio) > 0.3
