"""Neural translation with Mozilla's models, one `SOURCE-TARGET` directory for each pair."""

import threading
from itertools import permutations
from pathlib import Path

import fxtranslate
from django.conf import settings

from conclave.common.languages import CAPTION_LANGUAGES
from conclave.speech.engines.pivot import LanguagePair, PivotTranslator
from conclave.speech.engines.protocols import EngineError


class MozillaTranslator(PivotTranslator):
    def __init__(self) -> None:
        self._root_directory = Path(settings.TRANSLATION_MODELS_DIRECTORY)
        self._models: dict[LanguagePair, fxtranslate.Translator] = {}
        self._locks = {
            pair: threading.Lock()
            for pair in permutations(CAPTION_LANGUAGES, 2)
            if self._get_directory(pair).is_dir()
        }
        super().__init__(self._locks)

    def translate_pair(self, text: str, pair: LanguagePair) -> str:
        with self._locks[pair]:
            if pair not in self._models:
                self._models[pair] = _load_model(self._get_directory(pair))
            # `translate` would silently truncate a long text.
            return self._models[pair].translate_long(text)

    def _get_directory(self, pair: LanguagePair) -> Path:
        return self._root_directory / "-".join(pair)


def _load_model(directory: Path) -> fxtranslate.Translator:
    try:
        # Chinese, Japanese and Korean have two vocabularies; other pairs share one.
        return fxtranslate.Translator(
            model=_read_first_match(directory, "model.*.bin"),
            src_vocab=_read_first_match(directory, "srcvocab.*.spm", "vocab.*.spm"),
            trg_vocab=_read_first_match(directory, "trgvocab.*.spm", "vocab.*.spm"),
        )
    except ValueError as error:
        raise EngineError(f"The model in {directory} is invalid: {error}") from error


def _read_first_match(directory: Path, *patterns: str) -> bytes:
    paths = [path for pattern in patterns for path in directory.glob(pattern)]
    if not paths:
        raise EngineError(f"{directory} has no file that matches {' or '.join(patterns)}")
    return paths[0].read_bytes()
