"""Recognition by a self-hosted Whisper server at `WHISPER_URL`."""

from statistics import fmean
from typing import Any

import httpx
from django.conf import settings
from livekit.rtc import AudioFrame

from conclave.common.languages import CAPTION_LANGUAGES
from conclave.speech.engines.protocols import (
    BYTES_PER_SECOND,
    SAMPLE_BYTES,
    SAMPLE_RATE,
    EngineError,
    Transcription,
)

WHISPER_LANGUAGE_CODES = {"nb": "no", "zh-Hans": "zh", "zh-Hant": "zh"}
REQUEST_TIMEOUT_SECONDS = 15
# Whisper cannot stream, so each interim result transcribes the whole utterance again.
INTERIM_INTERVAL_BYTES = 2 * BYTES_PER_SECOND
MAX_NO_SPEECH_PROBABILITY = 0.6


class WhisperTranscriber:
    def __init__(self) -> None:
        self._client = httpx.Client(base_url=settings.WHISPER_URL, timeout=REQUEST_TIMEOUT_SECONDS)

    def get_languages(self) -> list[str]:
        return CAPTION_LANGUAGES

    def start_recognition(self, language: str) -> "WhisperRecognition":
        return WhisperRecognition(self, language)

    def transcribe_audio(self, audio: bytes, language: str) -> Transcription:
        wav_file = AudioFrame(audio, SAMPLE_RATE, 1, len(audio) // SAMPLE_BYTES).to_wav_bytes()
        # whisper.cpp keeps the fields of a failed request as defaults, so each one is always sent.
        fields = {
            "language": WHISPER_LANGUAGE_CODES.get(language, language),
            "response_format": "verbose_json",
            "translate": "false",
            "temperature": "0",
            "temperature_inc": "0",
            "suppress_nst": "true",
            "no_language_probabilities": "true",
        }
        try:
            response = self._client.post(
                "/v1/audio/transcriptions", data=fields, files={"file": ("audio.wav", wav_file)}
            )
            # whisper.cpp reports an error with status 200 and a body that has no `segments`.
            return _parse_segments(response.raise_for_status().json()["segments"])
        except (httpx.HTTPError, ValueError, KeyError) as error:
            raise EngineError(f"The Whisper request failed: {error!r}") from error


class WhisperRecognition:
    def __init__(self, transcriber: WhisperTranscriber, language: str) -> None:
        self._transcriber = transcriber
        self._language = language
        self._audio = bytearray()
        self._interim_text = ""
        self._interim_byte_count = 0

    def add_audio(self, audio: bytes) -> None:
        self._audio += audio

    def get_interim_text(self) -> str:
        if len(self._audio) - self._interim_byte_count >= INTERIM_INTERVAL_BYTES:
            self._interim_byte_count = len(self._audio)
            self._interim_text = self.finish().text
        return self._interim_text

    def finish(self) -> Transcription:
        return self._transcriber.transcribe_audio(bytes(self._audio), self._language)


def _parse_segments(segments: list[dict[str, Any]]) -> Transcription:
    speech_segments = [
        segment for segment in segments if segment["no_speech_prob"] <= MAX_NO_SPEECH_PROBABILITY
    ]
    probabilities = [
        word["probability"] for segment in speech_segments for word in segment.get("words", [])
    ]
    text = "".join(segment["text"] for segment in speech_segments).strip()
    return Transcription(text, fmean(probabilities) if probabilities else 0)
