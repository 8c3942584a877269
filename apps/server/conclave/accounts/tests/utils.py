import re
from uuid import uuid4

from django.core import mail

from conclave.accounts.tests.factories import PASSWORD


def create_sign_in_body(email, **overrides):
    return {
        "email": email,
        "password": PASSWORD,
        "installation_id": str(uuid4()),
        "device_name": "Pixel 9",
        **overrides,
    }


def post_sign_in(client, email, **overrides):
    return client.post("/auth/login", create_sign_in_body(email, **overrides))


def post_registration(client, email="ana@example.org", **overrides):
    body = {"display_name": "Ana Lima", **create_sign_in_body(email, **overrides)}
    return client.post("/auth/register", body)


def get_mailed_code():
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def get_incorrect_code():
    return f"{(int(get_mailed_code()) + 1) % 1_000_000:06d}"
