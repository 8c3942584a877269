"""How the API learns whether a gateway runs, and where room systems reach it."""

from django.core.cache import cache

from conclave.sip.exceptions import SipGatewayUnavailable

CACHE_KEY = "sip_gateway_host"
HEARTBEAT_TIMEOUT_SECONDS = 15


def send_heartbeat(gateway_host: str) -> None:
    cache.set(CACHE_KEY, gateway_host, HEARTBEAT_TIMEOUT_SECONDS)


def require_gateway_host() -> str:
    gateway_host = cache.get(CACHE_KEY)
    if gateway_host is None:
        raise SipGatewayUnavailable
    return gateway_host
