import asyncio

from conclave.meetings.models import Participant
from conclave.speech.engines.pivot import LanguagePair
from conclave.speech.translation import LocalisedText, translate_or_keep


class TranslationPreloader:
    """Loads a meeting's language pairs before anyone speaks, since each takes seconds to load."""

    def __init__(self) -> None:
        self._tasks: dict[LanguagePair, asyncio.Task[LocalisedText]] = {}

    def preload_pairs(self, participants: list[Participant]) -> None:
        for source, target in _list_language_pairs(participants) - self._tasks.keys():
            translation = asyncio.to_thread(translate_or_keep, LocalisedText("OK.", source), target)
            self._tasks[source, target] = asyncio.create_task(translation)

    async def close(self) -> None:
        await asyncio.gather(*self._tasks.values())


def _list_language_pairs(participants: list[Participant]) -> set[LanguagePair]:
    sources = {speaker.spoken_lang for speaker in participants}
    targets = {reader.caption_lang for reader in participants if reader.meeting.ai_captions} | {
        listener.interpret_lang for listener in participants if listener.meeting.ai_interpretation
    }
    return {(source, target) for source in sources for target in targets}
