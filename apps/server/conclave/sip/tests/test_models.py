import pytest
from django.core.exceptions import ValidationError

from conclave.sip.tests.factories import SipSystemFactory


@pytest.mark.parametrize("scheme", ["", "sip:"])
def test_scheme_is_optional(db, scheme):
    system = SipSystemFactory(uri=f"{scheme}room@10.0.4.21:5062;transport=tcp")

    system.full_clean()

    assert system.uri == "sip:room@10.0.4.21:5062;transport=tcp"


@pytest.mark.parametrize("uri", ["room", "sip:a@b\nquit", "sip:a@b c", "sip:a@b?Route=c"])
def test_malformed_address_is_rejected(db, uri):
    with pytest.raises(ValidationError, match="sip:name@host"):
        SipSystemFactory(uri=uri).full_clean()
