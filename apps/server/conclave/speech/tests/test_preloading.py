import pytest

from conclave.meetings.models import Meeting, Participant
from conclave.speech.agent.preloading import TranslationPreloader


@pytest.mark.parametrize(
    ("flag", "languages", "expected_pairs"),
    [
        ("ai_captions", {"caption_lang": "fr"}, [("en", "fr")]),
        ("ai_interpretation", {"interpret_lang": "fr"}, [("en", "fr")]),
        ("ai_captions", {"caption_lang": "ja"}, []),
        ("ai_minutes", {"caption_lang": "fr"}, []),
    ],
)
async def test_pair_in_live_use_is_loaded_once(engines, flag, languages, expected_pairs):
    participants = [Participant(meeting=Meeting(**{flag: True}), spoken_lang="en", **languages)]
    preloader = TranslationPreloader()

    preloader.preload_pairs(participants)
    preloader.preload_pairs(participants)
    await preloader.close()

    calls = engines.translator.translate_text.call_args_list
    assert [call.args[1:] for call in calls] == expected_pairs
