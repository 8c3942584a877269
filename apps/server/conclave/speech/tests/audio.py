import subprocess

import numpy as np

from conclave.speech.agent.utterances import FRAME_SECONDS, Frame, UtteranceDetector
from conclave.speech.engines.protocols import SAMPLE_RATE

WAV_HEADER_BYTES = 44
FRAME_SAMPLES = round(FRAME_SECONDS * SAMPLE_RATE)


def generate_speech(text):
    output = subprocess.check_output(["flite", "-voice", "rms", "-t", text, "-o", "/dev/stdout"])
    return np.frombuffer(output[WAV_HEADER_BYTES:], np.int16).astype(float)


def generate_silence(seconds):
    return np.zeros(round(seconds * SAMPLE_RATE))


def generate_noise(seconds, amplitude=5000):
    return np.random.default_rng(1).normal(0, amplitude, round(seconds * SAMPLE_RATE))


def generate_tone(seconds, frequency=440):
    return 8000 * np.sin(2 * np.pi * frequency * np.arange(seconds * SAMPLE_RATE) / SAMPLE_RATE)


def generate_syllables(seconds):
    """Returns a sound that voice detection takes for speech."""
    return generate_tone(seconds) * (1.2 + generate_tone(seconds, frequency=4) / 8000)


def detect_utterances(transcriber, *sounds):
    samples = np.concatenate([*sounds, generate_silence(1.5)]).astype(np.int16)
    detector = UtteranceDetector(transcriber)
    utterances = []
    for end in range(FRAME_SAMPLES, len(samples), FRAME_SAMPLES):
        frame = Frame(samples[end - FRAME_SAMPLES : end].tobytes(), end / SAMPLE_RATE)
        utterances.extend(detector.process_frames([frame], "en"))
    return utterances


def detect_final_utterances(transcriber, *sounds):
    utterances = detect_utterances(transcriber, *sounds)
    return [utterance for utterance in utterances if utterance.confidence is not None]
