from abc import ABC, abstractmethod
from collections.abc import Collection

from conclave.speech.engines.protocols import EngineError

LanguagePair = tuple[str, str]


class PivotTranslator(ABC):
    """Translates with one installed pair, or with two through a pivot language."""

    def __init__(self, pairs: Collection[LanguagePair]) -> None:
        pivot_routes = {
            (source, target): [(source, pivot), (pivot, target)]
            for source, pivot in pairs
            for second_source, target in pairs
            if second_source == pivot and source != target
        }
        self._routes = pivot_routes | {pair: [pair] for pair in pairs}

    def can_translate(self, source_language: str, target_language: str) -> bool:
        return (source_language, target_language) in self._routes

    def translate_text(self, text: str, source_language: str, target_language: str) -> str:
        if not self.can_translate(source_language, target_language):
            raise EngineError(
                f"No installed pairs lead from {source_language} to {target_language}"
            )
        for pair in self._routes[source_language, target_language]:
            text = self.translate_pair(text, pair).strip()
            if not text:
                raise EngineError(f"The pair {pair} returned no text")
        return text

    @abstractmethod
    def translate_pair(self, text: str, pair: LanguagePair) -> str: ...
