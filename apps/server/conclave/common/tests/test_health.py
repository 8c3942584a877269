from unittest.mock import Mock

from django.db import OperationalError, connection


def test_health_needs_no_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_server_is_ready_with_postgresql_and_redis(client, db):
    assert client.get("/ready").status_code == 200


def test_server_is_not_ready_without_redis(client, db, settings, tmp_path):
    settings.CACHES = {
        "default": {**settings.CACHES["default"], "LOCATION": f"unix://{tmp_path}/missing.sock"}
    }

    assert client.get("/ready").status_code == 503


def test_server_is_not_ready_without_postgresql(client, monkeypatch):
    monkeypatch.setattr(connection, "cursor", Mock(side_effect=OperationalError))

    assert client.get("/ready").status_code == 503
