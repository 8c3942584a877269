import csv
import json
import unicodedata
from collections.abc import Iterable
from io import StringIO

from conclave.audit.models import AuditEvent

COLUMNS = [
    "time",
    "action",
    "actor_name",
    "actor_email",
    "target_type",
    "target_id",
    "ip_address",
    "details",
]
# Spreadsheets evaluate a cell that starts with one of these, or with its full-width form.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


def escape_formula(text: str) -> str:
    is_formula = unicodedata.normalize("NFKC", text).startswith(FORMULA_PREFIXES)
    return f"'{text}" if is_formula else text


def encode_csv(events: Iterable[AuditEvent]) -> bytes:
    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(COLUMNS)
    for event in events:
        cells = [
            event.created_at.isoformat(timespec="seconds"),
            event.action,
            event.actor.display_name if event.actor else "",
            event.actor.visible_email if event.actor else "",
            event.target_type,
            event.target_id,
            event.ip_address or "",
            json.dumps(event.metadata) if event.metadata else "",
        ]
        writer.writerow(map(escape_formula, cells))
    # Excel reads UTF-8 only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")
