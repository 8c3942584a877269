"""Throttles for anonymous endpoints. Authenticated views only need to set `throttle_scope`."""

from __future__ import annotations

import hashlib
from typing import TYPE_CHECKING

from rest_framework.throttling import AnonRateThrottle, ScopedRateThrottle

from conclave.common.text import normalise_email

if TYPE_CHECKING:
    from rest_framework.request import Request
    from rest_framework.views import APIView


class EmailRateThrottle(ScopedRateThrottle):
    """Applies `throttle_scope` per `email` in the body, because an agency shares one IP address."""

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        email = request.data.get("email") if isinstance(request.data, dict) else None
        if not isinstance(email, str):
            return None
        email_hash = hashlib.sha256(normalise_email(email).encode(errors="replace")).hexdigest()
        return self.cache_format % {"scope": self.scope, "ident": email_hash}


class AddressRateThrottle(AnonRateThrottle):
    """A high ceiling per IP address, against a caller that varies the e-mail address."""

    scope = "anonymous_address"
