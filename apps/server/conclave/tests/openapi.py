"""The operations and socket events that `openapi.yaml` declares."""

import schemathesis
from django.conf import settings

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
COMPONENTS = SCHEMA.raw_schema["components"]["schemas"]
OPERATIONS = {
    definition["operationId"]: {"method": method, "path": path, **definition}
    for path, definitions in SCHEMA.raw_schema["paths"].items()
    for method, definition in definitions.items()
}
CLIENT_EVENT_TYPES = list(COMPONENTS["ClientEvents"]["properties"])


def is_list_operation(operation_id):
    content = OPERATIONS[operation_id]["responses"].get("200", {}).get("content", {})
    schema = content.get("application/json", {}).get("schema", {})
    return schema.get("type") == "array" or "/Paginated" in schema.get("$ref", "")
