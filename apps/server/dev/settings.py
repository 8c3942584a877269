"""Development settings: plain HTTP, mail as files, and CORS for the browser preview."""

# This import sets the environment variables that `config.settings` reads, so it comes first.
from dev.environment import OUTPUT_DIRECTORY

# isort: split
from config.settings import *

DEBUG = env.bool("DEBUG", default=True)
# A phone reaches this server by the machine's address on the local network.
ALLOWED_HOSTS = ["*"]

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "*"]
CORS_EXPOSE_HEADERS = ["*"]

STORAGES["default"] = {"BACKEND": "django.core.files.storage.FileSystemStorage"}
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(OUTPUT_DIRECTORY / "media"))

EMAIL_FILE_PATH = env.str("EMAIL_FILE_PATH", default=str(OUTPUT_DIRECTORY / "mail"))

# End-to-end tests and benchmarks send everything from one address.
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"] = dict.fromkeys(THROTTLE_RATES, "1000/sec")
