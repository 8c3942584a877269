"""Cuts one speaker's audio into utterances and transcribes them."""

from collections import deque
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from uuid import UUID, uuid4

import numpy as np
from pocketsphinx import Endpointer

from conclave.speech.engines.protocols import SAMPLE_RATE, Recognition, Transcriber

FRAME_SECONDS = 0.03
# The endpointer reports a change this long after it happened.
DETECTION_DELAY_SECONDS = 0.3
LEAD_IN_SECONDS = 0.5
PAUSE_SECONDS = 0.55
MAX_UTTERANCE_SECONDS = 15
INTERIM_INTERVAL_SECONDS = 0.6
# Syllables make speech vary in level far more than a fan, a hiss or a tone does.
MIN_LEVEL_RANGE_DB = 6
VOWEL_BAND_HZ = (200, 2000)


@dataclass(frozen=True)
class Frame:
    audio: bytes
    # Seconds since the Unix epoch, like the times of an `Utterance`.
    received_at: float


@dataclass(frozen=True)
class Utterance:
    id: UUID
    text: str
    lang: str
    start_time: float
    end_time: float
    # None while the text is interim.
    confidence: float | None


@dataclass
class _OpenUtterance:
    recognition: Recognition
    lang: str
    start_time: float
    end_time: float
    interim_time: float
    id: UUID = field(default_factory=uuid4)
    interim_text: str = ""
    levels_db: list[float] = field(default_factory=list)

    def create_snapshot(self, text: str, confidence: float | None = None) -> Utterance:
        text = text if self._has_speech_modulation() else ""
        return Utterance(self.id, text, self.lang, self.start_time, self.end_time, confidence)

    def _has_speech_modulation(self) -> bool:
        low_db, high_db = np.percentile(self.levels_db, [20, 90])
        return high_db - low_db >= MIN_LEVEL_RANGE_DB


class UtteranceDetector:
    def __init__(self, transcriber: Transcriber) -> None:
        self._transcriber = transcriber
        self._endpointer = Endpointer(
            window=DETECTION_DELAY_SECONDS, sample_rate=SAMPLE_RATE, frame_length=FRAME_SECONDS
        )
        self._lead_in: deque[bytes] = deque(maxlen=round(LEAD_IN_SECONDS / FRAME_SECONDS))
        self._current: _OpenUtterance | None = None

    def process_frames(self, frames: Iterable[Frame], language: str) -> Iterator[Utterance]:
        """Yields the utterances that end in `frames`, then at most one interim result."""
        for frame in frames:
            yield from self._process_frame(frame, language)
        current = self._current
        if current and current.end_time - current.interim_time >= INTERIM_INTERVAL_SECONDS:
            current.interim_time = current.end_time
            utterance = current.create_snapshot(current.recognition.get_interim_text())
            if utterance.text not in ("", current.interim_text):
                current.interim_text = utterance.text
                yield utterance

    def finish_utterance(self) -> Iterator[Utterance]:
        """Ends the open utterance. Empty final text withdraws interim text that was noise."""
        current, self._current = self._current, None
        if current:
            transcription = current.recognition.finish()
            utterance = current.create_snapshot(transcription.text, transcription.confidence)
            if utterance.text or current.interim_text:
                yield utterance

    def _process_frame(self, frame: Frame, language: str) -> Iterator[Utterance]:
        voiced_audio = self._endpointer.process(frame.audio)
        voiced_time = frame.received_at - DETECTION_DELAY_SECONDS
        self._lead_in.append(frame.audio)
        if voiced_audio and not self._current:
            recognition = self._transcriber.start_recognition(language)
            self._current = _OpenUtterance(
                recognition, language, voiced_time, voiced_time, voiced_time
            )
        if not (current := self._current):
            return

        current.recognition.add_audio(b"".join(self._lead_in))
        self._lead_in.clear()
        if voiced_audio:
            current.end_time = voiced_time
            current.levels_db.append(_measure_level_db(voiced_audio))
        is_paused = frame.received_at - current.end_time >= PAUSE_SECONDS
        if is_paused or current.end_time - current.start_time >= MAX_UTTERANCE_SECONDS:
            yield from self.finish_utterance()


def _measure_level_db(audio: bytes) -> float:
    """Measures only the band of vowels, so that hiss and rumble do not mask them."""
    samples = np.frombuffer(audio, np.int16)
    spectrum = np.abs(np.fft.rfft(samples * np.hanning(len(samples))))
    first_bin, last_bin = (round(frequency * FRAME_SECONDS) for frequency in VOWEL_BAND_HZ)
    return float(10 * np.log10(np.sum(spectrum[first_bin:last_bin] ** 2) + 1))
