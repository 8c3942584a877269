"""English recognition with the model that ships inside the pocketsphinx package."""

from queue import Empty, SimpleQueue
from statistics import fmean

from pocketsphinx import Decoder

from conclave.speech.engines.protocols import BYTES_PER_SECOND, Transcription

CALIBRATION_BYTES = BYTES_PER_SECOND * 3 // 2
# A one-word search: calibration needs only the features, but every pass runs a search.
CALIBRATION_SEARCH = "calibration"
# Segments such as <sil> and [NOISE].
FILLER_PREFIXES = ("<", "[")


class SphinxTranscriber:
    def __init__(self) -> None:
        # A decoder takes half a second to load and serves one utterance at a time.
        self._idle_decoders: SimpleQueue[Decoder] = SimpleQueue()

    def get_languages(self) -> list[str]:
        return ["en"]

    def start_recognition(self, language: str) -> "SphinxRecognition":
        try:
            decoder = self._idle_decoders.get_nowait()
        except Empty:
            decoder = _create_decoder()
        return SphinxRecognition(decoder, self._idle_decoders)


class SphinxRecognition:
    def __init__(self, decoder: Decoder, idle_decoders: SimpleQueue[Decoder]) -> None:
        self._decoder = decoder
        self._idle_decoders = idle_decoders
        self._calibration_audio = b""
        self._is_decoding = False

    def add_audio(self, audio: bytes) -> None:
        if self._is_decoding:
            self._decoder.process_raw(audio)
            return
        self._calibration_audio += audio
        if len(self._calibration_audio) >= CALIBRATION_BYTES:
            self._start_decoding()

    def get_interim_text(self) -> str:
        hypothesis = self._decoder.hyp() if self._is_decoding else None
        return _restore_capitals(hypothesis.hypstr) if hypothesis else ""

    def finish(self) -> Transcription:
        if not self._is_decoding:
            self._start_decoding()
        self._decoder.end_utt()
        text = self.get_interim_text()
        probabilities = [
            min(segment.prob, 1.0)
            for segment in self._decoder.seg() or []
            if not segment.word.startswith(FILLER_PREFIXES)
        ]
        self._idle_decoders.put(self._decoder)
        return Transcription(f"{text}.", fmean(probabilities)) if text else Transcription("", 0)

    def _start_decoding(self) -> None:
        _calibrate_decoder(self._decoder, self._calibration_audio)
        self._decoder.start_utt()
        self._decoder.process_raw(self._calibration_audio)
        self._is_decoding = True


def _create_decoder() -> Decoder:
    # These limits halve the CPU time and skip a second pass after the utterance ends.
    decoder = Decoder(fwdflat=False, maxhmmpf=5000, loglevel="FATAL")
    decoder.add_keyphrase(CALIBRATION_SEARCH, "yes")
    return decoder


def _calibrate_decoder(decoder: Decoder, audio: bytes) -> None:
    """Replaces the noise estimate and cepstral mean, which may be another microphone's."""
    decoder.reinit_feat()
    decoder.activate_search(CALIBRATION_SEARCH)
    decoder.start_utt()
    decoder.process_raw(audio, full_utt=True)
    cepstral_mean = decoder.get_cmn()
    decoder.end_utt()
    decoder.activate_search()
    decoder.reinit_feat()
    decoder.set_cmn(cepstral_mean)


def _restore_capitals(text: str) -> str:
    return " ".join(
        word.capitalize() if index == 0 or word.partition("'")[0] == "i" else word
        for index, word in enumerate(text.split())
    )
