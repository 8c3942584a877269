from functools import cache
from typing import Any

from django.conf import settings
from django.utils.module_loading import import_string

from conclave.speech.engines.protocols import Synthesizer, Transcriber, Translator


@cache
def _load_engine(class_path: str) -> Any:
    return import_string(class_path)()


def get_transcriber() -> Transcriber:
    return _load_engine(settings.SPEECH_TRANSCRIBER)


def get_translator() -> Translator:
    return _load_engine(settings.SPEECH_TRANSLATOR)


def get_synthesizer() -> Synthesizer:
    return _load_engine(settings.SPEECH_SYNTHESIZER)
