"""Probes for a load balancer or orchestrator. They need no token and reveal no configuration."""

import logging

from django.core.cache import cache
from django.db import DatabaseError, connection
from django.http import HttpRequest, JsonResponse
from redis import RedisError

logger = logging.getLogger(__name__)


def check_health(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"status": "ok"})


def check_readiness(request: HttpRequest) -> JsonResponse:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        cache.get("readiness")
    except (DatabaseError, RedisError) as error:
        logger.warning("Readiness check failed: %s", error)
        return JsonResponse({"status": "unavailable"}, status=503)
    return JsonResponse({"status": "ok"})
