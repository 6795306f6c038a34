"""No input causes a server error, neither in its own request nor in a later pull or page."""

import re
import time
from urllib.parse import quote

import pytest
from fastapi import WebSocketDisconnect
from fastapi.routing import APIRoute
from fastapi.testclient import TestClient

from boothlight.core.discovery import import_domain_modules
from boothlight.core.redis_client import get_redis
from boothlight.payments.signatures import build_signature_header
from boothlight.sync.registry import ENTITIES_BY_NAME
from dev.app import api
from dev.payments.fake_gateway import SIGNATURE_HEADER, WEBHOOK_SECRET
from tests.support.api_user import build_operation, generate_id
from tests.support.bad_values import (
    encode_variant,
    given_bad_identifier,
    given_bad_json,
    given_bad_text,
    list_variants,
)
from tests.support.example_account import build_payloads
from tests.support.example_requests import FORMS, ExampleRequests
from tests.support.openapi import WRITABLE_FIELDS
from tests.support.proposals import create_accepted_proposal, start_checkout

# openapi.json omits the public pages, so the routes come from the routers.
ROUTES = {
    route.name: route
    for module in import_domain_modules("router")
    for route in module.router.routes
    if isinstance(route, APIRoute)
}
PARAMETER_ROUTE_NAMES = [
    name for name, route in ROUTES.items() if "{" in route.path or route.dependant.query_params
]
JSON_ROUTE_NAMES = [
    name for name, route in ROUTES.items() if route.body_field and name not in FORMS
]
READ_ROUTE_NAMES = [name for name in ROUTES if re.search(r"(_page|_analytics|_profile)$", name)]


@pytest.fixture(scope="module")
def client():
    with TestClient(api) as test_client:
        yield test_client


@pytest.fixture(scope="module")
def examples(client):
    get_redis().flushdb()
    return ExampleRequests(client)


@pytest.fixture(scope="module")
def checkout_reference(client, examples):
    return start_checkout(client, create_accepted_proposal(examples.owner))


def quote_text(text):
    return quote(text, safe="", errors="surrogatepass")


def assert_changes_are_readable(examples):
    if examples.pull_new_changes():
        for name in READ_ROUTE_NAMES:
            assert examples.send_request(ROUTES[name]).status_code in (200, 404, 410), name


def test_example_requests_reach_every_page(client):
    examples = ExampleRequests(client)

    statuses = {examples.send_request(ROUTES[name]).status_code for name in READ_ROUTE_NAMES}

    assert statuses == {200}


@pytest.mark.parametrize("route_name", PARAMETER_ROUTE_NAMES)
@given_bad_identifier
def test_path_or_query_parameter_causes_no_server_error(examples, route_name, value):
    route = ROUTES[route_name]

    for name in [*route.param_convertors, *(field.alias for field in route.dependant.query_params)]:
        response = examples.send_request(route, parameters={name: quote_text(value)})

        assert response.status_code < 500, name


@pytest.mark.parametrize("route_name", FORMS)
@given_bad_text
def test_form_field_causes_no_server_error(examples, route_name, value):
    for name in FORMS[route_name]:
        examples.renew_link(route_name)
        fields = FORMS[route_name] | {name: value}
        form = "&".join(f"{key}={quote_text(text)}" for key, text in fields.items())

        assert examples.send_request(ROUTES[route_name], form=form).status_code < 500, name

    examples.pull_new_changes()


@pytest.mark.parametrize("route_name", JSON_ROUTE_NAMES)
@given_bad_json
def test_json_body_causes_no_server_error(examples, route_name, value):
    # Without this, rate limits would refuse most requests before their values are used.
    get_redis().flushdb()

    for variant in list_variants(examples.build_bodies()[route_name]):
        response = examples.send_request(ROUTES[route_name], body=encode_variant(variant, value))

        assert response.status_code < 500, variant

    examples.pull_new_changes()


@given_bad_json
def test_signed_webhook_causes_no_server_error(examples, checkout_reference, value):
    event = {
        "reference": checkout_reference,
        "outcome": "failed",
        "amountCents": 12500,
        "currency": "USD",
    }

    for variant in list_variants(event):
        body = encode_variant(variant, value).encode()
        headers = {SIGNATURE_HEADER: build_signature_header(WEBHOOK_SECRET, body, int(time.time()))}
        response = examples.owner.client.post("/webhooks/payment", content=body, headers=headers)

        assert response.status_code < 500, variant


@given_bad_text
def test_bad_webhook_signature_is_unauthorized(client, value):
    headers = {SIGNATURE_HEADER: value.encode(errors="replace")}

    assert client.post("/webhooks/payment", content="{}", headers=headers).status_code == 401


@given_bad_text
def test_bad_access_token_is_unauthorized(client, value):
    headers = {"Authorization": f"Bearer {value}".encode(errors="replace")}

    assert client.get("/auth/profile", headers=headers).status_code == 401


@pytest.mark.parametrize("body", ["[" * 100_000, "9" * 5000, "{"], ids=["deep", "long", "cut"])
def test_unparsable_json_is_refused(examples, body):
    assert examples.send_request(ROUTES["push_operations"], body=body).status_code in (400, 422)


def test_binary_token_closes_the_socket(client):
    with client.websocket_connect("/sync/socket") as socket:
        socket.send_bytes(b"\xff")

        with pytest.raises(WebSocketDisconnect) as disconnection:
            socket.receive_text()

    assert disconnection.value.code == 1008


def push_variants(examples, operations, value):
    body = encode_variant({"deviceId": examples.owner.device_id, "ops": operations}, value)
    return examples.send_request(ROUTES["push_operations"], body=body)


@given_bad_json
def test_created_record_causes_no_server_error(examples, value):
    operations = [
        # The payload is built again for each variant, so that its unique values differ.
        build_operation(
            entity, generate_id(), list_variants(build_payloads(examples.ids)[entity])[index]
        )
        for entity, payload in build_payloads(examples.ids).items()
        for index in range(len(list_variants(payload)))
    ]

    assert push_variants(examples, operations, value).status_code == 200
    assert_changes_are_readable(examples)


@given_bad_json
def test_updated_record_causes_no_server_error(examples, value):
    valid_payloads = {
        entity: {name: examples.records[entity][name] for name in field_names}
        for entity, field_names in WRITABLE_FIELDS.items()
        if len(field_names) > len(ENTITIES_BY_NAME[entity].immutable_fields)
    }
    operations = [
        build_operation(entity, examples.ids[entity], variant)
        for entity, payload in valid_payloads.items()
        # The valid payload comes first, to undo the previous value.
        for variant in [payload, *list_variants(payload)]
    ]

    assert push_variants(examples, operations, value).status_code == 200
    assert_changes_are_readable(examples)
