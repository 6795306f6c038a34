"""Generates the values that a JSON schema allows, with a bias towards its bounds."""

from datetime import UTC, timedelta, timezone
from functools import cache
from zoneinfo import available_timezones

from babel.numbers import list_currencies
from hypothesis import strategies as st

from tests.support.example_account import find_referenced_id

MAX_CHANGED_FIELD_COUNT = 8
MAX_DISTINCT_ITEM_COUNT = 4

EDGE_TEXTS = [" ", "a\r\nBcc: b", "{0}{title}%s", "<b>&\"'", "=?utf-8?b?x?=", "\u202e😀", "../.."]
EDGE_EMAILS = ["ana@example.com", " É@Exämple.com ", "=?utf-8?q?a?=@example.com", "a'+%{}@b.co"]

time_zones = st.integers(-1439, 1439).map(lambda minutes: timezone(timedelta(minutes=minutes)))
FORMAT_STRATEGIES = {
    "date": (st.dates() | st.sampled_from(["0001-01-01", "9999-12-31"])).map(str),
    "date-time": st.datetimes(timezones=st.just(UTC) | time_zones).map(str),
}
# Validators check these fields, so their schemas do not list the allowed values.
FIELD_STRATEGIES = {
    "currency": st.sampled_from(sorted(list_currencies())),
    "timeZone": st.sampled_from(sorted(available_timezones())),
}


@cache
def build_text_strategy(pattern, min_length, max_length):
    if pattern:
        matches = st.from_regex(pattern, fullmatch=True)
        return st.sampled_from(EDGE_EMAILS) | matches if "@" in pattern else matches
    characters = st.characters(codec="utf-8", exclude_characters="\0")
    longest_texts = characters.map(lambda character: character * max_length)
    texts = st.text(characters, min_size=min_length, max_size=max_length)
    return texts | st.sampled_from(EDGE_TEXTS) | longest_texts


def build_number_strategy(schema):
    minimum = schema.get("minimum", schema.get("exclusiveMinimum"))
    maximum = schema.get("maximum")
    if schema["type"] == "integer":
        numbers = st.integers(*(bound and int(bound) for bound in (minimum, maximum)))
    else:
        numbers = st.floats(minimum, maximum, allow_nan=False, allow_infinity=False)
    bounds = [schema[key] for key in ("minimum", "maximum") if key in schema]
    return numbers | st.sampled_from(bounds) if bounds else numbers


class ValueGenerator:
    """`ids` maps entity names to the records that generated id fields mostly refer to."""

    def __init__(self, draw, root_schema, ids, other_ids):
        self.draw = draw
        self.root_schema = root_schema
        self.ids = ids
        self.other_ids = other_ids

    def draw_variant(self, example):
        """Return `example` with new values in several of its fields."""
        return self.draw_object(self.root_schema, example)

    def draw_object(self, schema, example):
        properties = schema.get("properties", {})
        names = [] if example is not None else list(schema.get("required", []))
        if properties:
            # With two fields, one may keep its value: both are often needed to reach the route.
            min_size = 2 if len(properties) > 2 else 1
            name_lists = st.lists(
                st.sampled_from(list(properties)),
                min_size=min_size,
                max_size=MAX_CHANGED_FIELD_COUNT,
                unique=True,
            )
            names += [name for name in self.draw(name_lists) if name not in names]
        values = dict(example or {})
        for name in names:
            values[name] = self.draw_value(properties[name], name, values.get(name))
        if isinstance(value_schema := schema.get("additionalProperties"), dict):
            changed_keys = [key for key in values if self.draw(st.booleans())]
            values |= {key: self.draw_value(value_schema, key) for key in changed_keys}
        return values

    def draw_array(self, schema, name, example):
        min_size, max_size = schema.get("minItems", 0), schema.get("maxItems", 100)
        item_count = self.draw(st.integers(min_size, min(max_size, MAX_DISTINCT_ITEM_COUNT)))
        item_examples = [*(example or []), *[None] * item_count][:item_count]
        items = [self.draw_value(schema["items"], name, item) for item in item_examples]
        is_full = self.draw(st.sampled_from([False, False, False, True]))
        return items + items[-1:] * (max_size - item_count) if is_full else items

    def draw_id(self, name):
        any_id = self.draw(st.sampled_from([*self.ids.values(), *self.other_ids]))
        matching_id = find_referenced_id(self.ids, name) or any_id
        return self.draw(st.sampled_from([matching_id] * 4 + [any_id]))

    def draw_value(self, schema, name, example=None):
        match schema:
            case {"$ref": reference}:
                definition = self.root_schema["$defs"][reference.rpartition("/")[2]]
                return self.draw_value(definition, name, example)
            case {"anyOf": options}:
                return self.draw_value(self.draw(st.sampled_from(options)), name, example)
            case {"enum": options}:
                return self.draw(st.sampled_from(options))
            case {"type": "null"}:
                return None
            case {"type": "boolean"}:
                return self.draw(st.booleans())
            case {"type": "integer" | "number"}:
                return self.draw(build_number_strategy(schema))
            case {"type": "object"}:
                return self.draw_object(schema, example)
            case {"type": "array"}:
                return self.draw_array(schema, name, example)
            case {"format": "uuid"}:
                return self.draw_id(name)
            case {"format": format_name}:
                return self.draw(FORMAT_STRATEGIES[format_name])
            case {"type": "string"}:
                lengths = schema.get("minLength", 0), schema.get("maxLength", 200)
                texts = build_text_strategy(schema.get("pattern"), *lengths)
                return self.draw(FIELD_STRATEGIES.get(name, texts))
        raise ValueError(f"schema={schema} of name={name} has no strategy.")
