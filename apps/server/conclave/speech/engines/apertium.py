"""Rule-based translation with the Apertium pairs that are installed."""

import os
import re
import selectors
import shutil
import signal
import subprocess
import threading
from pathlib import Path

from conclave.speech.engines.pivot import LanguagePair, PivotTranslator
from conclave.speech.engines.protocols import EngineError

APERTIUM_MODES = {
    ("en", "es"): "eng-spa",
    ("es", "en"): "spa-eng",
    ("en", "ca"): "eng-cat",
    ("ca", "en"): "cat-eng",
    ("en", "gl"): "en-gl",
    ("gl", "en"): "gl-en",
    ("es", "pt"): "es-pt",
    ("pt", "es"): "pt-es",
    ("ca", "fr"): "cat-fra",
    ("fr", "ca"): "fra-cat",
    ("ca", "it"): "cat-ita",
    ("it", "ca"): "ita-cat",
}
RESPONSE_TIMEOUT_SECONDS = 15
# The characters that have a meaning in Apertium's stream format.
RESERVED_PATTERN = re.compile(r"[\\\[\]^$/<>@{}]")
ESCAPE_PATTERN = re.compile(r"\\(.)")


class ApertiumTranslator(PivotTranslator):
    def __init__(self) -> None:
        mode_files = _find_mode_files()
        self._pipelines = {
            pair: Pipeline(mode_files[mode])
            for pair, mode in APERTIUM_MODES.items()
            if mode in mode_files
        }
        super().__init__(self._pipelines)

    def translate_pair(self, text: str, pair: LanguagePair) -> str:
        escaped_text = RESERVED_PATTERN.sub(r"\\\g<0>", text.replace("\0", ""))
        return " ".join(ESCAPE_PATTERN.sub(r"\1", self._pipelines[pair].run(escaped_text)).split())


class Pipeline:
    """One pair's processes. They take a second to start, so they stay alive between requests."""

    def __init__(self, mode_file: Path) -> None:
        self._mode_file = mode_file
        self._lock = threading.Lock()
        self._process: subprocess.Popen[bytes] | None = None

    def run(self, text: str) -> str:
        with self._lock:
            process = self._process = self._process or self._start_process()
            try:
                return _exchange_text(process, text)
            except (OSError, EOFError) as error:
                self._process = None
                os.killpg(process.pid, signal.SIGKILL)
                process.communicate()
                raise EngineError(f"{self._mode_file} failed: {error!r}") from error

    def _start_process(self) -> subprocess.Popen[bytes]:
        # The `apertium` script buffers its output, so the mode's own commands run instead.
        # -z flushes them on a null byte, and -n leaves unknown words unmarked.
        return subprocess.Popen(
            ["bash", "-c", 'bash <(apertium-wblank-mode -z "$0") -n', self._mode_file],
            env={**os.environ, "LC_ALL": "C.UTF-8"},
            stdin=subprocess.PIPE,
            stdout=subprocess.PIPE,
            # Apertium's warnings quote the text.
            stderr=subprocess.DEVNULL,
            bufsize=0,
            start_new_session=True,
        )


def _exchange_text(process: subprocess.Popen[bytes], text: str) -> str:
    """Writes `text` and reads its translation. A null byte ends each and flushes the pipeline."""
    assert process.stdin
    assert process.stdout
    process.stdin.write(f"{text}\n\0".encode())
    output = b""
    with selectors.DefaultSelector() as selector:
        selector.register(process.stdout, selectors.EVENT_READ)
        while b"\0" not in output:
            if not selector.select(RESPONSE_TIMEOUT_SECONDS):
                raise TimeoutError
            if not (chunk := process.stdout.read(65_536)):
                raise EOFError
            output += chunk
    return output.partition(b"\0")[0].decode()


def _find_mode_files() -> dict[str, Path]:
    executable = shutil.which("apertium")
    paths = Path(executable).parents[1].glob("share/apertium/modes/*.mode") if executable else []
    return {path.stem: path for path in paths}
