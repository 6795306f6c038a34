from typing import Any

from pydantic.json_schema import models_json_schema

from boothlight.sync.registry import ENTITIES_BY_NAME


def add_entity_schemas(document: dict[str, Any]) -> None:
    """Add each entity's schemas, and `x-sync-entities`, which names them, to `document`."""
    entities = ENTITIES_BY_NAME.values()
    models = [model for entity in entities for model in (entity.public_schema, entity.write_schema)]
    _, definitions = models_json_schema(
        [(model, "serialization") for model in models], ref_template="#/components/schemas/{model}"
    )
    document["components"]["schemas"] = definitions["$defs"] | document["components"]["schemas"]
    document["x-sync-entities"] = {
        entity.name: {"read": entity.public_schema.__name__, "write": entity.write_schema.__name__}
        for entity in entities
    }
