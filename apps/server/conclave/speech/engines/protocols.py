"""What the agent needs from speech engines. Audio is mono 16-bit PCM. Methods may block."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Protocol

SAMPLE_RATE = 16_000
SAMPLE_BYTES = 2
BYTES_PER_SECOND = SAMPLE_RATE * SAMPLE_BYTES
SYNTHESIS_SAMPLE_RATE = 48_000


class EngineError(Exception):
    """An engine is missing, timed out or returned an unusable result."""


@dataclass(frozen=True)
class Transcription:
    text: str
    # The mean word probability, in 0..1.
    confidence: float


class Recognition(Protocol):
    """One utterance in progress."""

    def add_audio(self, audio: bytes) -> None: ...

    def get_interim_text(self) -> str: ...

    def finish(self) -> Transcription: ...


class Transcriber(Protocol):
    def get_languages(self) -> Collection[str]: ...

    def start_recognition(self, language: str) -> Recognition: ...


class Translator(Protocol):
    def can_translate(self, source_language: str, target_language: str) -> bool: ...

    def translate_text(self, text: str, source_language: str, target_language: str) -> str: ...


class Synthesizer(Protocol):
    def get_languages(self) -> Collection[str]: ...

    def synthesize_speech(self, text: str, language: str) -> bytes:
        """Returns audio at `SYNTHESIS_SAMPLE_RATE`."""
