"""Phrases that mark a sentence as a decision or an action, by spoken language."""

import re

from conclave.speech.models import MinutesPoint
from conclave.speech.translation import LocalisedText

DECISION_CUES = {
    "en": r"agreed?|decided?|decision|approved?|settled|(we'll|we will|let's) go (for|with)",
    "fr": r"décidé|décidons|décision|convenu|approuvée?s?|adoptée?s?",
    "es": r"decidido|decidimos|decisión|acordado|acordamos|aprobad[oa]s?",
    "de": r"beschlossen|entschieden|entscheidung|vereinbart|genehmigt|geeinigt",
    "it": r"deciso|decisione|concordato|approvat[oaie]",
    "pt": r"decidido|decidimos|decisão|concordamos|aprovad[oa]s?",
    "nl": r"besloten|besluit|afgesproken|goedgekeurd",
    "pl": r"zdecydowaliśmy|decyzja|ustaliliśmy|uzgodniliśmy|zatwierdzon[yae]",
    "ru": r"решили|решение|договорились|утвердили|одобрен[оаы]?",
}
ACTION_CUES = {
    "en": r"(i|you|he|she)('ll| will)|action item|deadline|follow up|by (\w+day|tomorrow|next)",
    "fr": r"je vais|je m'en (charge|occupe)|j(e |')\w+rai|d'ici|échéance",
    "es": r"voy a|me encargo|\w+[aei]ré|fecha límite",
    "de": r"ich werde|werde ich|ich übernehme|ich kümmere mich|frist|bis (\w+tag|mittwoch|morgen)",
    "it": r"me ne occupo|\w{3,}[ei]rò|scadenza|entro",
    "pt": r"eu vou|fico encarregad[oa]|\w+[aei]rei|prazo",
    "nl": r"ik zal|zal ik|actiepunt|uiterlijk",
    "pl": r"zajmę się|wyślę|przygotuję|termin",
    "ru": r"я (отправлю|подготовлю|сделаю|займусь)|срок",
}


def classify_sentence(sentence: LocalisedText) -> MinutesPoint.Section:
    if _has_cue(sentence, DECISION_CUES):
        return MinutesPoint.Section.DECISION
    if _has_cue(sentence, ACTION_CUES):
        return MinutesPoint.Section.ACTION
    return MinutesPoint.Section.DISCUSSION


def _has_cue(sentence: LocalisedText, cues: dict[str, str]) -> bool:
    if sentence.lang not in cues or sentence.text.endswith("?"):
        return False
    return re.search(rf"\b({cues[sentence.lang]})\b", sentence.text, re.IGNORECASE) is not None
