import json
from argparse import ArgumentParser
from typing import Any
from uuid import uuid4

from django.core.management.base import BaseCommand

from conclave.accounts.models import User
from conclave.accounts.tokens import issue_tokens
from conclave.devices.models import Device, Identity


class Command(BaseCommand):
    help = "Creates signed-in accounts that have no usable keys, and prints their tokens as JSON."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("count", type=int)

    def handle(self, *args: Any, count: int, **options: Any) -> str:
        users = User.objects.bulk_create(
            User(email=f"{uuid4()}@example.org", display_name="Benchmark") for _ in range(count)
        )
        Identity.objects.bulk_create(Identity(user=user, version=1, devices=[]) for user in users)
        devices = Device.objects.bulk_create(
            Device(user=user, name="Benchmark", identity_public_key=bytes(32)) for user in users
        )
        return json.dumps(
            [
                {"userId": str(device.user_id), "token": issue_tokens(device).access_token}
                for device in devices
            ]
        )
