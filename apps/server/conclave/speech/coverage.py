from dataclasses import dataclass

from conclave.common.languages import CAPTION_LANGUAGES
from conclave.speech.engines.registry import get_synthesizer, get_transcriber, get_translator


@dataclass(frozen=True)
class LanguageCoverage:
    spoken_languages: list[str]
    caption_languages: list[str]
    interpretation_languages: list[str]


def get_language_coverage() -> LanguageCoverage:
    """Returns the languages that the configured engines can recognise, write and speak."""
    spoken_languages = list(get_transcriber().get_languages())
    translator = get_translator()
    caption_languages = [
        language
        for language in CAPTION_LANGUAGES
        if language in spoken_languages
        or any(translator.can_translate(source, language) for source in spoken_languages)
    ]
    interpretation_languages = [
        language for language in get_synthesizer().get_languages() if language in caption_languages
    ]
    return LanguageCoverage(spoken_languages, caption_languages, interpretation_languages)
