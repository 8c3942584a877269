import pytest

from conclave.speech.engines.apertium import ApertiumTranslator, Pipeline
from conclave.speech.engines.protocols import EngineError

pytestmark = pytest.mark.integration


@pytest.fixture(scope="module")
def translator():
    return ApertiumTranslator()


@pytest.mark.parametrize(
    ("language", "expected_word"),
    [
        *(("es", "agua"), ("ca", "aigua"), ("gl", "auga")),
        *(("pt", "água"), ("fr", "eau"), ("it", "acqua")),
    ],
)
def test_english_is_translated(translator, language, expected_word):
    assert expected_word in translator.translate_text("The water is cold.", "en", language)


def test_stream_syntax_stays_text(translator):
    translation = translator.translate_text("The water [costs] $5 ^ <b> a\\b.", "en", "es")

    assert all(character in translation for character in "[]$^<>\\")


def test_unclosed_bracket_does_not_affect_the_next_sentence(translator):
    translator.translate_text("The secret [ plan", "en", "es")

    assert translator.translate_text("The house.", "en", "es") == "La casa."


def test_broken_pair_is_an_error(tmp_path):
    with pytest.raises(EngineError):
        Pipeline(tmp_path / "missing.mode").run("Hello.")


def test_missing_program_covers_no_language(monkeypatch):
    monkeypatch.setenv("PATH", "")

    assert not ApertiumTranslator().can_translate("en", "es")
