import io
import shutil
import subprocess
import wave

from livekit.rtc import AudioResampler

from conclave.speech.engines.protocols import SYNTHESIS_SAMPLE_RATE, EngineError
from conclave.speech.languages import INTERPRETATION_LANGUAGES

# The plain `cmn` voice reads most characters as English.
ESPEAK_VOICES = {"zh-Hans": "cmn-latn-pinyin"}
# Faster than conversation, because a translation starts late and is often longer.
WORDS_PER_MINUTE = 185
TIMEOUT_SECONDS = 10


class EspeakSynthesizer:
    def get_languages(self) -> list[str]:
        return INTERPRETATION_LANGUAGES if shutil.which("espeak-ng") else []

    def synthesize_speech(self, text: str, language: str) -> bytes:
        voice = ESPEAK_VOICES.get(language, language)
        arguments = [
            "espeak-ng",
            "--stdin",
            "--stdout",
            "-b1",
            f"-s{WORDS_PER_MINUTE}",
            f"-v{voice}",
        ]
        try:
            output = subprocess.check_output(
                arguments, input=text.encode(), timeout=TIMEOUT_SECONDS
            )
            return _resample_wav(output)
        except (OSError, subprocess.SubprocessError, wave.Error, EOFError) as error:
            raise EngineError(f"eSpeak NG failed for the voice {voice}: {error!r}") from error


def _resample_wav(content: bytes) -> bytes:
    with wave.open(io.BytesIO(content)) as wav_file:
        resampler = AudioResampler(wav_file.getframerate(), SYNTHESIS_SAMPLE_RATE)
        frames = resampler.push(bytearray(wav_file.readframes(wav_file.getnframes())))
    return b"".join(frame.data for frame in [*frames, *resampler.flush()])
