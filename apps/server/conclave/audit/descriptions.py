"""Turns the ids and identifiers that the access log stores into the console's text."""

from typing import Any

from django.apps import apps
from django.db.models import Case, F, OuterRef, Subquery, TextField, UUIDField, Value, When
from django.db.models.functions import Cast, Concat
from django.utils.text import capfirst

NAMES_BY_TARGET_TYPE = {
    "accounts.user": F("display_name"),
    "devices.device": Concat("name", Value(" of "), "user__display_name", output_field=TextField()),
    "meetings.meeting": F("title"),
    "organisations.organisation": F("name"),
    "room_devices.roomdevice": F("name"),
    "sip.sipsystem": F("name"),
}
ACRONYMS = {"ai", "pin", "sip"}


def build_target_name() -> Case:
    """Returns an expression for the current name of an event's target, which is NULL if deleted."""
    cases = []
    for target_type, name in NAMES_BY_TARGET_TYPE.items():
        model = apps.get_model(target_type)
        target = model.objects.filter(id=Cast(OuterRef("target_id"), UUIDField()))
        cases.append(When(target_type=target_type, then=Subquery(target.values(target_name=name))))
    return Case(*cases, output_field=TextField())


def format_identifier(identifier: str) -> str:
    """Turns `sip_pin.refused` into `SIP PIN refused`."""
    words = identifier.replace(".", "_").split("_")
    return capfirst(" ".join(word.upper() if word in ACRONYMS else word for word in words))


def format_metadata(metadata: dict[str, Any]) -> str:
    """Leaves out ids, which the export includes."""
    return "; ".join(
        f"{format_identifier(key)}: {_format_value(value)}"
        for key, value in metadata.items()
        if not key.endswith("_id")
    )


def _format_value(value: Any) -> str:
    if isinstance(value, bool):
        return "yes" if value else "no"
    if isinstance(value, list):
        return ", ".join(value) or "none"
    return str(value)
