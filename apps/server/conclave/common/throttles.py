"""Throttles for anonymous endpoints. Authenticated views only need to set `throttle_scope`."""

from __future__ import annotations

import hashlib
from typing import TYPE_CHECKING

from django.core.cache import cache
from rest_framework.throttling import AnonRateThrottle, ScopedRateThrottle, SimpleRateThrottle

from conclave.common.text import normalise_email

if TYPE_CHECKING:
    from rest_framework.request import Request
    from rest_framework.views import APIView


def _create_cache_key(scope: str | None, email: str) -> str:
    email_hash = hashlib.sha256(normalise_email(email).encode(errors="replace")).hexdigest()
    return f"throttle_{scope}_{email_hash}"


def clear_sign_in_attempts(*, email: str) -> None:
    cache.delete(_create_cache_key("sign_in", email))


class EmailRateThrottle(ScopedRateThrottle):
    """Applies `throttle_scope` per `email` in the body, because an agency shares one IP address."""

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        email = request.data.get("email") if isinstance(request.data, dict) else None
        return _create_cache_key(self.scope, email) if isinstance(email, str) else None


class ConsoleSignInThrottle(SimpleRateThrottle):
    """Counts the console's sign-in form against the same limit as the API's sign-in."""

    scope = "sign_in"

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return _create_cache_key(self.scope, request.POST.get("username", ""))


class AddressRateThrottle(AnonRateThrottle):
    """A high ceiling per IP address, against a caller that varies the e-mail address."""

    scope = "anonymous_address"
