"""pytest settings: real PostgreSQL and Redis, production throttle rates, inline Celery tasks."""

from dev.settings import *

PUBLIC_URL = "https://conclave.test"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = "test"

REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"] = THROTTLE_RATES
REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"
