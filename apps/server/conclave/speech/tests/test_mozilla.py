import pytest

from conclave.common.languages import CAPTION_LANGUAGES
from conclave.speech.engines.mozilla import MozillaTranslator
from conclave.speech.engines.protocols import EngineError
from conclave.speech.tests.tiny_models import create_marian_model, create_vocabulary

OTHER_LANGUAGES = [language for language in CAPTION_LANGUAGES if language != "en"]


@pytest.fixture
def install_model(settings, tmp_path):
    """Returns a function that installs a model whose output consists of its pair's name."""
    settings.TRANSLATION_MODELS_DIRECTORY = tmp_path

    def install(pair_name, *, vocabulary_prefix="vocab"):
        directory = tmp_path / pair_name
        directory.mkdir()
        (directory / "model.pair.intgemm.alphas.bin").write_bytes(create_marian_model())
        (directory / f"{vocabulary_prefix}.pair.spm").write_bytes(create_vocabulary(pair_name))
        return directory

    return install


@pytest.mark.parametrize("language", OTHER_LANGUAGES)
def test_caption_language_uses_its_own_models(install_model, language):
    install_model(f"en-{language}")
    install_model(f"{language}-en")
    translator = MozillaTranslator()

    assert translator.translate_text("Text.", "en", language).startswith(f"en-{language}")
    assert translator.translate_text("Text.", language, "en").startswith(f"{language}-en")


def test_two_other_languages_pivot_through_english(install_model):
    install_model("pl-en")
    install_model("en-ar")

    assert MozillaTranslator().translate_text("Tekst.", "pl", "ar").startswith("en-ar")


def test_split_vocabularies_keep_their_sides(install_model):
    directory = install_model("en-ja", vocabulary_prefix="trgvocab")
    (directory / "srcvocab.pair.spm").write_bytes(create_vocabulary("source"))

    assert MozillaTranslator().translate_text("Text.", "en", "ja").startswith("en-ja")


def test_language_without_a_model_is_not_covered(install_model):
    install_model("en-fr")

    assert not MozillaTranslator().can_translate("en", "de")


def test_damaged_model_is_an_error(install_model):
    (install_model("en-fr") / "model.pair.intgemm.alphas.bin").write_bytes(b"truncated")

    with pytest.raises(EngineError):
        MozillaTranslator().translate_text("Text.", "en", "fr")
