import logging
from dataclasses import dataclass

from conclave.speech.engines.protocols import EngineError
from conclave.speech.engines.registry import get_translator

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class LocalisedText:
    text: str
    lang: str


def translate_or_keep(original: LocalisedText, target_language: str) -> LocalisedText:
    """Returns the translation, or `original` with its own language if there cannot be one."""
    translator = get_translator()
    if not original.text or not translator.can_translate(original.lang, target_language):
        return original
    try:
        text = translator.translate_text(original.text, original.lang, target_language)
    except EngineError as error:
        logger.warning("Translation failed: %s", error)
        return original
    return LocalisedText(text, target_language)
