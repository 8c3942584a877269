import base64
import json
from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand

from conclave.speech.engines.registry import get_transcriber
from conclave.speech.summary import select_sentences
from conclave.speech.translation import LocalisedText


class Command(BaseCommand):
    help = "Runs the transcriber and the summariser outside a meeting, for the speech benchmark."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("input_path", type=Path)

    def handle(self, *args: Any, input_path: Path, **options: Any) -> str:
        samples = json.loads(input_path.read_text())
        transcripts = [_transcribe_clip(base64.b64decode(clip)) for clip in samples["clips"]]
        summaries = [
            _summarise_meeting(texts, samples["word_budget"]) for texts in samples["meetings"]
        ]
        return json.dumps({"transcripts": transcripts, "summaries": summaries})


def _transcribe_clip(audio: bytes) -> str:
    recognition = get_transcriber().start_recognition("en")
    recognition.add_audio(audio)
    return recognition.finish().text


def _summarise_meeting(texts: list[str], word_budget: int) -> str:
    sentences = [LocalisedText(text, "en") for text in texts]
    return " ".join(texts[index] for index in select_sentences(sentences, word_budget=word_budget))
