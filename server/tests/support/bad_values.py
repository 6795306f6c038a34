"""Puts values that no schema expects into a valid JSON document."""

import json

from hypothesis import strategies as st

EDGE_VALUES = {
    "NUL": "a\0b",
    "lone surrogate": "a\ud800",
    "blank": " ",
    "first date": "0001-01-01",
    "last instant": "9999-12-31T23:59:59-23:59",
    # Lower-casing doubles the length of this address.
    "expanding address": "İ" * 200 + "@example.com",
    "null": None,
    "huge integer": 10**400,
    "infinity": float("inf"),
    # The server adds the event's default mode to this list.
    "longest list of modes": ["gif"] * 12,
    # Pydantic cannot serialize this depth, although the JSON parser accepts it.
    "deep list": json.loads("[" * 300 + "]" * 300),
}

bad_texts = st.text(st.characters()) | st.sampled_from(
    ["9" * 5000, *(value for value in EDGE_VALUES.values() if isinstance(value, str))]
)
json_values = st.recursive(
    bad_texts | st.integers() | st.floats() | st.booleans(),
    lambda children: st.lists(children) | st.dictionaries(bad_texts, children),
    max_leaves=5,
)
bad_values = st.sampled_from(list(EDGE_VALUES)).map(EDGE_VALUES.get) | json_values


def list_paths(document):
    """Return the keys that lead to each value of `document`, and to one unknown key of each object.

    Only the first item of a list is visited.
    """
    if isinstance(document, dict):
        children = (document | {"unknown": None}).items()
    elif isinstance(document, list):
        children = enumerate(document[:1])
    else:
        return []
    return [(key, *path) for key, child in children for path in [(), *list_paths(child)]]


def replace_value(document, path, value):
    key, *remaining_path = path
    result = document.copy()
    result[key] = replace_value(document[key], remaining_path, value) if remaining_path else value
    return result


def draw_corruption(draw, document):
    """Return the `document` object with bad values at up to three paths, or with a key omitted."""
    paths = draw(st.lists(st.sampled_from(list_paths(document)), max_size=3, unique=True))
    # The longest path goes first, because replacing a parent removes its children.
    for path in sorted(paths, key=len, reverse=True):
        document = replace_value(document, path, draw(bad_values))
    if not paths and document:
        omitted_key = draw(st.sampled_from(list(document)))
        return {key: value for key, value in document.items() if key != omitted_key}
    return document
