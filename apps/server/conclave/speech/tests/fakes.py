"""Engines for tests of the code around them. The real engines have integration tests."""

from unittest.mock import Mock

from conclave.speech.engines.protocols import Transcription


def create_fake_translator():
    translator = Mock()
    translator.can_translate.side_effect = lambda source, target: (source, target) == ("en", "fr")
    translator.translate_text.side_effect = lambda text, source, target: f"{target}: {text}"
    return translator


def create_fake_synthesizer():
    synthesizer = Mock()
    synthesizer.get_languages.return_value = ["en", "fr", "de"]
    synthesizer.synthesize_speech.side_effect = lambda text, language: text.encode()
    return synthesizer


def create_fake_transcriber():
    transcriber = Mock()
    transcriber.get_languages.return_value = ["en"]
    recognition = transcriber.start_recognition.return_value
    recognition.get_interim_text.return_value = "Interim"
    recognition.finish.return_value = Transcription("Final", 0.9)
    return transcriber
