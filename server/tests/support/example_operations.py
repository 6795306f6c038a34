"""Valid payloads of every sync entity, as the base of generated operations."""

from functools import cache

from pydantic.alias_generators import to_camel

from boothlight.sync.registry import ENTITIES_BY_NAME
from tests.support.example_account import build_payloads
from tests.support.valid_values import ValueGenerator


@cache
def get_write_schema(entity):
    return ENTITIES_BY_NAME[entity].write_schema.model_json_schema()


def get_editable_id(business, entity):
    """The example proposal is sent, which refuses every edit."""
    return business.draft["id"] if entity == "proposal" else business.ids[entity]


def build_creation_payload(business, entity):
    return build_payloads(business.ids).get(entity, {})


def build_update_payload(business, entity):
    """Return every field that an owner may change, with the example record's values."""
    immutable_names = set(map(to_camel, ENTITIES_BY_NAME[entity].immutable_fields))
    names = [name for name in get_write_schema(entity)["properties"] if name not in immutable_names]
    return {name: business.records[entity][name] for name in names}


def draw_payload(draw, business, entity, example):
    """Return `example` with several fields set to values that the entity's schema allows."""
    schema = get_write_schema(entity)
    generator = ValueGenerator(draw, schema, business.ids, business.other_ids)
    return generator.draw_variant(example)
