"""Generates bad values and substitutes them for each part of a valid JSON document.

A JSON value is kept as source text, because Python cannot encode some of them, such as 1e999.
"""

import json

from hypothesis import Phase, example, given, settings
from hypothesis import strategies as st

PLACEHOLDER = "<bad value>"
# Each value is tried in every field, so one costs hundreds of requests and operations.
RANDOM_VALUE_COUNT = 2

UNSTORABLE_TEXTS = ["a\0b", "a\ud800"]
EDGE_IDENTIFIERS = [*UNSTORABLE_TEXTS, "9" * 5000]
EDGE_TEXTS = [
    *UNSTORABLE_TEXTS,
    "0001-01-01",
    "9999-12-31T23:59:59-23:59",
    # Lower-casing doubles the length of this address.
    "İ" * 200 + "@example.com",
]
EDGE_JSON_VALUES = [
    *map(json.dumps, EDGE_TEXTS),
    "null",
    "9" * 400,
    "1e999",
    # The longest list of modes, to which the server adds the event's default mode.
    json.dumps(["gif"] * 12),
    # Pydantic cannot serialize this depth, although the JSON parser accepts it.
    "[" * 300 + "]" * 300,
]

texts = st.text(st.characters(), min_size=1) | st.dates().map(str)
json_values = st.recursive(
    texts | st.integers() | st.floats(),
    lambda children: st.lists(children) | st.dictionaries(texts, children),
    max_leaves=5,
).map(json.dumps)


def build_value_decorator(strategy, edge_values):
    """The decorated test receives as `value` every edge value, then seeded random ones."""

    def decorate_test(test):
        for value in edge_values:
            test = example(value=value)(test)
        apply_settings = settings(
            derandomize=True,
            deadline=None,
            max_examples=RANDOM_VALUE_COUNT,
            report_multiple_bugs=False,
            phases=[Phase.explicit, Phase.generate],
        )
        return apply_settings(given(value=strategy)(test))

    return decorate_test


given_bad_identifier = build_value_decorator(texts, EDGE_IDENTIFIERS)
given_bad_text = build_value_decorator(texts, EDGE_TEXTS)
given_bad_json = build_value_decorator(json_values, EDGE_JSON_VALUES)


def list_variants(document):
    """Return copies of `document` with PLACEHOLDER as one of its values or as an unknown key's."""
    if isinstance(document, dict):
        return [
            document | {key: variant}
            for key, child in (document | {"unknown": None}).items()
            for variant in [PLACEHOLDER, *list_variants(child)]
        ]
    if isinstance(document, list):
        first_item = next(iter(document), None)
        return [[variant] for variant in [PLACEHOLDER, *list_variants(first_item)]]
    return []


def encode_variant(variant, json_value):
    return json.dumps(variant).replace(json.dumps(PLACEHOLDER), json_value)
