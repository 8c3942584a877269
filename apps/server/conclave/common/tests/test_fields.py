import pytest
from rest_framework.exceptions import ValidationError

from conclave.common.fields import Base64Field, CodeField, EmailField, NameField

FAMILY_EMOJI = "👨\u200d👩\u200d👧\u200d👦"


def get_validation_code(field, value):
    with pytest.raises(ValidationError) as error:
        field.run_validation(value)
    return error.value.get_codes()[0]


def test_base64_field_round_trips_bytes():
    field = Base64Field()

    assert field.run_validation(field.to_representation(b"\x00\xff")) == b"\x00\xff"


@pytest.mark.parametrize("value", ["not base64!", "é", "QQ", 7, ["QQ=="]])
def test_base64_field_rejects_malformed_input(value):
    assert get_validation_code(Base64Field(), value) == "invalid"


@pytest.mark.parametrize("option", ["length", "max_length"])
def test_base64_field_limits_decoded_length(option):
    assert get_validation_code(Base64Field(**{option: 2}), "QUJD") == option


def test_name_field_counts_an_emoji_sequence_as_one_character():
    assert NameField(max_graphemes=2).run_validation(FAMILY_EMOJI * 2) == FAMILY_EMOJI * 2


@pytest.mark.parametrize("name", ["abc", FAMILY_EMOJI * 3, "a" + "\u0301" * 100])
def test_name_field_rejects_a_name_over_the_limit(name):
    assert get_validation_code(NameField(max_graphemes=2), name) == "max_length"


@pytest.mark.parametrize("name", ["  Élodie \n M ", "E\u0301lodie M", "\u202eÉlodie M"])
def test_name_field_normalises_input(name):
    assert NameField(max_graphemes=40).run_validation(name) == "Élodie M"


@pytest.mark.parametrize("name", [" ", "\u200b", "\u3164\u200d"])
def test_name_field_rejects_an_invisible_name(name):
    assert get_validation_code(NameField(max_graphemes=40), name) == "blank"


def test_email_field_ignores_case_and_spaces():
    assert EmailField().run_validation(" Ana@Example.org ") == "ana@example.org"


def test_code_field_ignores_case_spaces_and_dashes():
    assert CodeField().run_validation(" rivers – 7k2m ") == "RIVERS7K2M"


@pytest.mark.parametrize("code", ["٠٤٢ ١٩٧", "۰۴۲۱۹۷", "０４２１９７"])
def test_code_field_converts_digits_to_ascii(code):
    assert CodeField().run_validation(code) == "042197"
