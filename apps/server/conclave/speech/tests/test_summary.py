import pytest

from conclave.speech.cue_phrases import classify_sentence
from conclave.speech.summary import select_sentences
from conclave.speech.translation import LocalisedText


def select_english_sentences(texts, word_budget=200):
    return select_sentences([LocalisedText(text, "en") for text in texts], word_budget=word_budget)


@pytest.mark.parametrize(
    ("text", "lang", "expected_section"),
    [
        ("We agreed to share gauge data.", "en", "decision"),
        ("I'll send the map by Tuesday.", "en", "action"),
        ("The budget covers one exercise.", "en", "discussion"),
        ("Have we agreed on a date?", "en", "discussion"),
        ("Nous avons décidé de partir.", "fr", "decision"),
        ("予算は十分です。", "ja", "discussion"),
    ],
)
def test_cue_phrase_selects_the_section(text, lang, expected_section):
    assert classify_sentence(LocalisedText(text, lang)) == expected_section


def test_acknowledgements_are_omitted():
    assert select_english_sentences(["Okay.", "The river is high.", "Yes, right."]) == [1]


def test_repeated_sentence_is_selected_once():
    assert select_english_sentences(["The river is high.", "the river is high"]) == [0]


def test_decision_is_preferred_when_the_budget_is_small():
    texts = ["We talked about moving the pumps.", "We agreed on buying the barriers."]

    assert select_english_sentences(texts, word_budget=5) == [1]


def test_script_without_spaces_is_selected():
    assert select_sentences([LocalisedText("河水水位很高。", "zh-Hans")], word_budget=200) == [0]
