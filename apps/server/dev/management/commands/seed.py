from typing import Any

from django.contrib.auth.hashers import make_password
from django.core.management.base import BaseCommand
from django.db import transaction
from django.utils import timezone

from conclave.accounts.models import User
from conclave.organisations.models import Organisation
from conclave.room_devices.authentication import hash_device_key
from conclave.room_devices.models import RoomDevice
from dev.environment import ROOM_DEVICE_KEY

ORGANISATION_CODE = "RIVERS-7K2M"
PASSWORD = "conclave-demo-2027"
TEST_LOGINS = [
    ("amara.okafor@agency.example", "Amara Okafor", User.Role.ADMIN),
    ("elodie.marchand@agency.example", "Élodie Marchand", User.Role.MEMBER),
    ("kenji.sato@agency.example", "Kenji Sato", User.Role.MEMBER),
    ("priya.nair@agency.example", "Priya Nair", User.Role.MEMBER),
    ("tomasz.wojcik@agency.example", "Tomasz Wójcik", User.Role.MEMBER),
]


class Command(BaseCommand):
    help = "Creates the sample organisation and its test logins. Existing rows are not changed."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        organisation, _ = Organisation.objects.get_or_create(
            code=ORGANISATION_CODE,
            defaults={
                "name": "National Rivers Agency",
                "deployment": Organisation.Deployment.GOVERNMENT,
                "email_domains": ["agency.example"],
                "ai_allowed": True,
                "sip_allowed": True,
            },
        )
        organisation.room_devices.get_or_create(
            key_hash=hash_device_key(ROOM_DEVICE_KEY),
            defaults={"name": "Boardroom", "type": RoomDevice.Type.BAR},
        )
        password_hash = make_password(PASSWORD)
        self.stdout.write(f"Organisation code {ORGANISATION_CODE}, password {PASSWORD}:")
        for email, display_name, role in TEST_LOGINS:
            User.objects.get_or_create(
                email=email,
                defaults={
                    "display_name": display_name,
                    "role": role,
                    "organisation": organisation,
                    "password": password_hash,
                    "email_confirmed_at": timezone.now(),
                },
            )
            self.stdout.write(f"  {email} ({role})")
