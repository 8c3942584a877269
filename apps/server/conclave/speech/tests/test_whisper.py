import httpx
import numpy as np
import pytest

from conclave.common.languages import CAPTION_LANGUAGES
from conclave.common.tests.programs import find_free_port, run_program
from conclave.speech.engines.protocols import EngineError
from conclave.speech.engines.whisper import WhisperTranscriber
from conclave.speech.tests.audio import generate_syllables
from conclave.speech.tests.tiny_models import write_whisper_model

pytestmark = pytest.mark.integration

AUDIO = generate_syllables(2).astype(np.int16).tobytes()
# The name that whisper.cpp reports for each of CAPTION_LANGUAGES, in order.
WHISPER_LANGUAGE_NAMES = """
    arabic azerbaijani bulgarian bengali catalan czech danish german greek english spanish estonian
    persian finnish french galician hebrew hindi hungarian indonesian italian japanese korean
    lithuanian latvian malay norwegian dutch polish portuguese romanian russian slovak slovenian
    albanian swedish thai tagalog turkish ukrainian urdu vietnamese chinese chinese
"""


@pytest.fixture(scope="module")
def whisper_url(tmp_path_factory):
    model_path = tmp_path_factory.mktemp("whisper") / "model.bin"
    write_whisper_model(model_path)
    port = find_free_port()
    arguments = [
        *("whisper-server", "--model", model_path, "--host", "127.0.0.1", "--port", str(port)),
        *("--inference-path", "/v1/audio/transcriptions", "--threads", "1", "--audio-ctx", "128"),
    ]
    with run_program(arguments, port=port):
        yield f"http://127.0.0.1:{port}"


@pytest.fixture
def transcriber(settings, whisper_url):
    settings.WHISPER_URL = whisper_url
    return WhisperTranscriber()


def test_recognition_returns_text_with_confidence(transcriber):
    recognition = transcriber.start_recognition("en")
    recognition.add_audio(AUDIO)

    transcription = recognition.finish()

    assert transcription.text.startswith("w")
    assert 0 < transcription.confidence <= 1


@pytest.mark.parametrize(
    ("language", "expected_name"),
    list(zip(CAPTION_LANGUAGES, WHISPER_LANGUAGE_NAMES.split(), strict=True)),
)
def test_caption_language_reaches_the_engine(transcriber, monkeypatch, language, expected_name):
    responses = []

    def record_response(response):
        responses.append(response)
        return response

    monkeypatch.setattr(httpx.Response, "raise_for_status", record_response)

    transcriber.transcribe_audio(AUDIO, language)

    assert responses[0].json()["language"] == expected_name


def test_unreadable_audio_is_an_error(transcriber):
    with pytest.raises(EngineError):
        transcriber.transcribe_audio(b"", "en")


def test_unreachable_server_is_an_error(settings):
    settings.WHISPER_URL = f"http://127.0.0.1:{find_free_port()}"

    with pytest.raises(EngineError):
        WhisperTranscriber().transcribe_audio(AUDIO, "en")
