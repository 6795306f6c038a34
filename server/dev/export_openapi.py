"""Prints the OpenAPI document: `python -m dev.export_openapi`."""

import json
from typing import Any

from boothlight.sync.openapi import add_entity_schemas
from dev.app import api


def build_document() -> dict[str, Any]:
    document = api.openapi()
    add_entity_schemas(document)
    return document


if __name__ == "__main__":
    print(json.dumps(build_document(), indent=2))
