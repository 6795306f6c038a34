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
    is_private: bool

    def __str__(self):
        return self.name


ROUTES = [
    Route(method, path, operation["operationId"], "security" in operation)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
]

# Entity name to the payload keys that an owner may write.
WRITABLE_FIELDS = {
    name: list(SCHEMAS[schema_names["write"]]["properties"])
    for name, schema_names in DOCUMENT["x-sync-entities"].items()
}
