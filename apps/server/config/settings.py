"""Production settings. Every deployment-specific value comes from the environment."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import environ

from config import console

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

# Deployment

DEBUG = False
SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
PUBLIC_HOSTNAME = urlsplit(PUBLIC_URL).hostname
ALLOWED_HOSTS = [PUBLIC_HOSTNAME, *env.list("INTERNAL_HOSTS", default=[])]
# Only "cloud" lets an account work before it has joined an organisation.
DEPLOYMENT: str = env.str("DEPLOYMENT", default="private")

# Django

INSTALLED_APPS = [
    "unfold",
    "unfold.contrib.filters",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.staticfiles",
    "django_otp",
    "django_otp.plugins.otp_totp",
    "rest_framework",
    "drf_spectacular",
    "drf_standardized_errors",
    "conclave.accounts",
    "conclave.audit",
    "conclave.backups",
    "conclave.calls",
    "conclave.common",
    "conclave.console",
    "conclave.contacts",
    "conclave.devices",
    "conclave.meetings",
    "conclave.messaging",
    "conclave.organisations",
    "conclave.push",
    "conclave.realtime",
    "conclave.room_devices",
    "conclave.sip",
    "conclave.speech",
    "conclave.uploads",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django_otp.middleware.OTPMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "DIRS": [BASE_DIR / "conclave" / "console" / "template_overrides"],
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
LANGUAGE_CODE = "en-gb"
LOCALE_PATHS = [BASE_DIR / "conclave" / "locale"]
TIME_ZONE = env.str("TIME_ZONE", default="UTC")
DATA_UPLOAD_MAX_MEMORY_SIZE = 10 * 1024 * 1024

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "conclave.common.logs.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
    "loggers": {"django": {"handlers": []}},
}

# Transport security

SECURE_SSL_REDIRECT = True
# These are called from inside the deployment, without passing the TLS proxy.
SECURE_REDIRECT_EXEMPT = [r"^health$", r"^ready$", r"^relay/webhook$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

# PostgreSQL and Redis

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
}

REDIS_URL: str = env.str("REDIS_URL")

CACHES = {
    "default": {"BACKEND": "django.core.cache.backends.redis.RedisCache", "LOCATION": REDIS_URL},
}

# The default Redis layer drops events silently once a process has 100 of them queued.
CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    },
}

# File storage

# boto3 reads AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY from the environment.
STORAGES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "endpoint_url": env.str("S3_ENDPOINT_URL"),
            "bucket_name": env.str("S3_BUCKET", default="conclave"),
            "addressing_style": "path",
        },
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

# Celery

CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "delete_expired_messages": {
        "task": "conclave.messaging.tasks.delete_expired_messages",
        "schedule": timedelta(minutes=1),
    },
    "delete_obsolete_backups": {
        "task": "conclave.backups.tasks.delete_obsolete_backups",
        "schedule": timedelta(hours=1),
    },
    "erase-deleted-accounts": {
        "task": "conclave.accounts.tasks.erase_deleted_accounts",
        "schedule": timedelta(hours=1),
    },
    "sweep-calls": {
        "task": "conclave.calls.tasks.sweep_calls",
        "schedule": timedelta(minutes=1),
    },
    "sweep-meetings": {
        "task": "conclave.meetings.tasks.sweep_meetings",
        "schedule": timedelta(minutes=1),
    },
    "delete-abandoned-uploads": {
        "task": "conclave.uploads.tasks.delete_abandoned_uploads",
        "schedule": timedelta(hours=1),
    },
}

# Mail

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 30
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=f"Conclave <no-reply@{PUBLIC_HOSTNAME}>")

# Meetings

# Phones connect to RELAY_URL; this server calls RELAY_API_URL.
RELAY_URL: str = env.str("RELAY_URL")
RELAY_API_URL: str = env.str("RELAY_API_URL")
RELAY_API_KEY: str = env.str("RELAY_API_KEY")
RELAY_API_SECRET: str = env.str("RELAY_API_SECRET")

# The builds of the app that may open this server's invite links.
IOS_APP_IDS: list[str] = env.list("IOS_APP_IDS", default=[])
ANDROID_PACKAGE_NAME: str = env.str("ANDROID_PACKAGE_NAME", default="")
ANDROID_CERTIFICATE_HASHES: list[str] = env.list("ANDROID_CERTIFICATE_HASHES", default=[])
APP_DOWNLOAD_URL: str = env.str("APP_DOWNLOAD_URL", default="")

# Push

# The address of the operator's gorush. Without it, nothing is sent to Apple or Google.
PUSH_GATEWAY_URL: str = env.str("PUSH_GATEWAY_URL", default="").rstrip("/")
PUSH_IOS_BUNDLE_ID: str = env.str("PUSH_IOS_BUNDLE_ID", default="org.conclave.app")

# Speech

SPEECH_TRANSCRIBER: str = env.str(
    "SPEECH_TRANSCRIBER", default="conclave.speech.engines.sphinx.SphinxTranscriber"
)
SPEECH_TRANSLATOR: str = env.str(
    "SPEECH_TRANSLATOR", default="conclave.speech.engines.apertium.ApertiumTranslator"
)
SPEECH_SYNTHESIZER: str = env.str(
    "SPEECH_SYNTHESIZER", default="conclave.speech.engines.espeak.EspeakSynthesizer"
)
WHISPER_URL: str = env.str("WHISPER_URL", default="")
TRANSLATION_MODELS_DIRECTORY: str = env.str("TRANSLATION_MODELS_DIRECTORY", default="")

# Accounts

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

SIMPLE_JWT = {
    "ALGORITHM": "HS384",
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
}

# Console

UNFOLD = console.UNFOLD
FORMAT_MODULE_PATH = "conclave.console.formats"
STATIC_URL = "/static/"
STATIC_ROOT = BASE_DIR / ".output" / "static"
LOGIN_REDIRECT_URL = "admin:index"
SESSION_ENGINE = "django.contrib.sessions.backends.cache"
SESSION_COOKIE_AGE = 8 * 60 * 60
SESSION_COOKIE_PATH = "/console"
OTP_TOTP_ISSUER = "Conclave"

# API

THROTTLE_RATES = {
    "anonymous_address": "600/min",
    "backup": "60/hour",
    "call_start": "120/hour",
    "code_check": "10/hour",
    "code_request": "5/hour",
    "conversation_change": "600/hour",
    "envelope": "600/min",
    "identity_lookup": "600/min",
    "identity_upload": "60/hour",
    "meeting_join": "300/min",
    "meeting_lookup": "300/min",
    "meeting_write": "60/hour",
    "message_send": "1200/min",
    "organisation_lookup": "120/min",
    "prekey_claim": "1000/hour",
    "presence": "120/min",
    "push_skip": "1200/min",
    "push_subscription": "600/hour",
    "quality_report": "600/min",
    "registration": "300/hour",
    "report": "20/hour",
    "room_device": "120/min",
    "room_device_pairing": "60/hour",
    "setup_request": "10/hour",
    "sign_in": "20/hour",
    "sip_call": "60/min",
    "upload": "600/hour",
    "user_lookup": "60/hour",
    "user_search": "120/min",
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["conclave.accounts.authentication.DeviceAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["conclave.accounts.permissions.IsMember"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PAGINATION_CLASS": "conclave.common.pagination.CursorPagination",
    "DEFAULT_THROTTLE_CLASSES": ["rest_framework.throttling.ScopedRateThrottle"],
    "DEFAULT_THROTTLE_RATES": THROTTLE_RATES,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    # uvicorn resolves X-Forwarded-For from trusted proxies, so REMOTE_ADDR is already the client.
    "NUM_PROXIES": 0,
}

SOCKET_AUTHENTICATORS = [
    "conclave.realtime.authentication.authenticate_device",
    "conclave.meetings.authentication.authenticate_guest_socket",
]

SPECTACULAR_SETTINGS = {
    "TITLE": "Conclave API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Without the default enum hook, choices stay inline and equal field names cannot collide.
    "POSTPROCESSING_HOOKS": [
        "conclave.common.schema.add_error_responses",
        "conclave.realtime.schema.add_socket_events",
    ],
}
