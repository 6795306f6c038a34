import json
from dataclasses import dataclass

from dev import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
SCHEMAS = DOCUMENT["components"]["schemas"]


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    name: str
    takes_record_id: bool

    def __str__(self):
        return self.name


def list_body_fields(operation):
    content = operation.get("requestBody", {}).get("content", {}).get("application/json")
    return SCHEMAS[content["schema"]["$ref"].split("/")[-1]]["properties"] if content else []


ROUTES = {
    operation["operationId"]: Route(
        method,
        path,
        operation["operationId"],
        "{" in path or "eventId" in list_body_fields(operation),
    )
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}

# Entity name to the payload keys that an owner may write.
WRITABLE_FIELDS = {
    name: list(SCHEMAS[schema_names["write"]]["properties"])
    for name, schema_names in DOCUMENT["x-sync-entities"].items()
}
