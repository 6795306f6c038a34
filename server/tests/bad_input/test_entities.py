"""No payload of any entity fails its push, nor a later job, pull or page."""

import pytest
from hypothesis import event, given
from hypothesis import strategies as st

from boothlight.sync.registry import ENTITIES_BY_NAME
from tests.support.api_user import build_operation, generate_id
from tests.support.bad_values import EDGE_VALUES, draw_corruption, list_paths, replace_value
from tests.support.example_counts import scale_example_count
from tests.support.example_operations import (
    build_creation_payload,
    build_update_payload,
    draw_payload,
    get_editable_id,
)
from tests.support.example_requests import RouteRequest

CREATABLE_ENTITIES = [name for name, entity in ENTITIES_BY_NAME.items() if entity.is_creatable]


def push_operations(business, operations):
    """ApiUser's client cannot encode a lone surrogate or an infinity; a RouteRequest can."""
    body = {"deviceId": business.owner.device_id, "ops": operations}
    response = RouteRequest("POST /sync/push", {}, body).send_as(business.owner)
    assert response.status_code == 200, response.text
    return response.json()["results"]


def draw_operation(draw, business, entity):
    if entity in CREATABLE_ENTITIES and draw(st.booleans()):
        entity_id, example = generate_id(), build_creation_payload(business, entity)
    else:
        entity_id, example = get_editable_id(business, entity), {}
    payload = draw_payload(draw, business, entity, example)
    is_corrupt = draw(st.sampled_from([False, False, True]))
    return build_operation(
        entity, entity_id, draw_corruption(draw, payload) if is_corrupt else payload
    )


@pytest.mark.parametrize("entity", CREATABLE_ENTITIES)
def test_example_payload_is_applied(business, entity):
    """A new entity fails here until it has an example, from which its inputs are generated."""
    business.reset_state()
    payload = build_creation_payload(business, entity)

    assert business.owner.upsert_record(entity, generate_id(), payload)["status"] == "applied"


@scale_example_count(3)
@given(data=st.data())
def test_generated_payloads_cause_no_server_error(business, assert_changes_are_usable, data):
    business.reset_state()
    operations = [draw_operation(data.draw, business, entity) for entity in ENTITIES_BY_NAME]

    results = push_operations(business, operations)

    for operation, result in zip(operations, results, strict=True):
        event(operation["entity"], result["status"])
    assert_changes_are_usable()


@pytest.mark.parametrize("value", EDGE_VALUES.values(), ids=EDGE_VALUES)
def test_edge_value_in_each_field_causes_no_server_error(
    business, assert_changes_are_usable, value
):
    business.reset_state()
    operations = []
    for entity in ENTITIES_BY_NAME:
        update = build_update_payload(business, entity)
        updates = [
            build_operation(entity, get_editable_id(business, entity), {path[0]: payload[path[0]]})
            for path in list_paths(update)
            for payload in [replace_value(update, path, value)]
        ]
        creations = [
            # The payload is built for each path, so that its unique values differ.
            build_operation(
                entity,
                generate_id(),
                replace_value(build_creation_payload(business, entity), path, value),
            )
            for path in list_paths(build_creation_payload(business, entity))
        ]
        operations += creations + updates

    push_operations(business, operations)

    assert_changes_are_usable()
