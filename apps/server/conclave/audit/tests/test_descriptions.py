import pytest

from conclave.audit.descriptions import format_identifier, format_metadata


def test_identifier_becomes_words_with_acronyms():
    assert format_identifier("sip_pin.refused") == "SIP PIN refused"


@pytest.mark.parametrize(
    ("metadata", "expected_text"),
    [
        ({"ai_allowed": False, "row_count": 3}, "AI allowed: no; Row count: 3"),
        ({"email_domains": ["a.example", "b.example"]}, "Email domains: a.example, b.example"),
        ({"email_domains": []}, "Email domains: none"),
        ({"participant_id": "7c9e6679"}, ""),
    ],
)
def test_metadata_becomes_text(metadata, expected_text):
    assert format_metadata(metadata) == expected_text
