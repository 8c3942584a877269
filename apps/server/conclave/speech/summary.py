"""Extractive summarisation: minutes quote sentences that were said, so they cannot invent any."""

import math
from collections import Counter
from collections.abc import Sequence

import regex

from conclave.speech.cue_phrases import classify_sentence
from conclave.speech.models import MinutesPoint
from conclave.speech.translation import LocalisedText

# Scripts that are written without spaces are split into pairs of characters.
WORD_PATTERN = regex.compile(r"[\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}]{1,2}|[\w']+")
MIN_SENTENCE_WORDS = 3
SECTION_WEIGHTS = {
    MinutesPoint.Section.DECISION: 1.5,
    MinutesPoint.Section.ACTION: 1.3,
    MinutesPoint.Section.DISCUSSION: 1.0,
}


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(text.casefold())


def select_sentences(sentences: Sequence[LocalisedText], *, word_budget: int) -> list[int]:
    """Returns the indexes, in order, of the highest-scoring sentences that fill `word_budget`."""
    word_lists = [split_words(sentence.text) for sentence in sentences]
    word_weights = _compute_word_weights(word_lists)

    def score_sentence(index: int) -> float:
        words = word_lists[index]
        topic_score = sum(word_weights[word] for word in set(words)) / math.sqrt(len(words))
        return topic_score * SECTION_WEIGHTS[classify_sentence(sentences[index])]

    # Keyed by the words, so that a repeated sentence is a candidate once.
    candidates: dict[tuple[str, ...], int] = {}
    for index, words in enumerate(word_lists):
        if len(words) >= MIN_SENTENCE_WORDS:
            candidates.setdefault(tuple(words), index)

    selected_indexes = []
    for index in sorted(candidates.values(), key=score_sentence, reverse=True):
        if word_budget <= 0:
            break
        selected_indexes.append(index)
        word_budget -= len(word_lists[index])
    return sorted(selected_indexes)


def _compute_word_weights(word_lists: list[list[str]]) -> dict[str, float]:
    """TF-IDF, with the meeting's word counts and each sentence as a document."""
    word_counts = Counter(word for words in word_lists for word in words)
    sentence_counts = Counter(word for words in word_lists for word in set(words))
    return {
        word: math.log1p(count) * math.log1p(len(word_lists) / sentence_counts[word])
        for word, count in word_counts.items()
    }
