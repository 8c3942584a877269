"""Loads the repository's `.env`, then fills in what production requires an operator to set."""

import os
from pathlib import Path

import environ

REPOSITORY_ROOT = Path(__file__).resolve().parents[3]
OUTPUT_DIRECTORY = REPOSITORY_ROOT / ".output"

environ.Env.read_env(REPOSITORY_ROOT / ".env")

PORT_BASE = int(os.environ.get("PORT_BASE", "8000"))
# The key of the seeded room device, which the simulator uses by default.
ROOM_DEVICE_KEY = "development-only-room-device-key"

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgres://conclave:conclave@127.0.0.1:5432/conclave",
    "DEPLOYMENT": "cloud",
    "EMAIL_URL": "filemail://",
    "PUBLIC_URL": f"http://127.0.0.1:{PORT_BASE}",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "RELAY_API_KEY": "development",
    "RELAY_API_SECRET": "development-only-secret-of-the-media-relay",
    "RELAY_API_URL": f"http://127.0.0.1:{PORT_BASE + 3}",
    "RELAY_URL": f"ws://127.0.0.1:{PORT_BASE + 3}",
    "S3_ENDPOINT_URL": "",
    "SECRET_KEY": "development-only-secret-key-that-is-long-enough-for-hs384",
}

for name, value in DEFAULT_ENVIRONMENT.items():
    os.environ.setdefault(name, value)
