"""No payload of any entity fails its push, nor a later job, pull or page."""

import pytest
from hypothesis import event, example, given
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
        entity_id, base_payload = generate_id(), build_creation_payload(business, entity)
    else:
        entity_id, base_payload = get_editable_id(business, entity), {}
    payload = draw_payload(draw, business, entity, base_payload)
    is_corrupt = draw(st.sampled_from([False, False, True]))
    return build_operation(
        entity, entity_id, draw_corruption(draw, payload) if is_corrupt else payload
    )


def generate_field_operations(business, entity, value):
    """Yield a creation and an update with `value` at each path of the entity's payloads."""
    for path in list_paths(build_creation_payload(business, entity)):
        # The payload is built for each path, so that its unique values differ.
        payload = replace_value(build_creation_payload(business, entity), path, value)
        yield build_operation(entity, generate_id(), payload)
    update = build_update_payload(business, entity)
    for path in list_paths(update):
        field_value = replace_value(update, path, value)[path[0]]
        yield build_operation(entity, get_editable_id(business, entity), {path[0]: field_value})


@pytest.mark.parametrize("entity", CREATABLE_ENTITIES)
def test_example_payload_is_applied(business, entity):
    """A new entity fails here until it has an example, from which its inputs are generated."""
    business.reset_state()
    payload = build_creation_payload(business, entity)

    assert business.owner.upsert_record(entity, generate_id(), payload)["status"] == "applied"


@scale_example_count(2)
@given(data=st.data())
def test_generated_payloads_cause_no_server_error(business, assert_changes_are_usable, data):
    business.reset_state()
    operations = [draw_operation(data.draw, business, entity) for entity in ENTITIES_BY_NAME]

    results = push_operations(business, operations)

    for operation, result in zip(operations, results, strict=True):
        event(operation["entity"], result["status"])
    assert_changes_are_usable()


@given(value_name=st.sampled_from(list(EDGE_VALUES)))
@example(value_name="expanding address")
@example(value_name="longest list of modes")
def test_edge_value_in_each_field_causes_no_server_error(
    business, assert_changes_are_usable, value_name
):
    business.reset_state()
    operations = [
        operation
        for entity in ENTITIES_BY_NAME
        for operation in generate_field_operations(business, entity, EDGE_VALUES[value_name])
    ]

    push_operations(business, operations)

    assert_changes_are_usable()
