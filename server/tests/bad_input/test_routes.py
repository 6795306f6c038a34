"""No request causes a server error, neither in its own route nor in a later job, pull or page."""

from dataclasses import replace

import pytest
from fastapi import WebSocketDisconnect
from hypothesis import event, example, given
from hypothesis import strategies as st

from dev.payments.fake_gateway import SIGNATURE_HEADER
from tests.support.bad_values import (
    EDGE_VALUES,
    bad_texts,
    draw_corruption,
    list_paths,
    replace_value,
)
from tests.support.example_counts import scale_example_count
from tests.support.example_requests import (
    ALL_ROUTES,
    HTTP_ROUTES,
    build_example_request,
    get_body_schema,
    get_parameter_schema,
)
from tests.support.valid_values import ValueGenerator

BODY_ROUTE_KEYS = [key for key in HTTP_ROUTES if get_body_schema(key)]
PARAMETER_ROUTE_KEYS = [key for key in HTTP_ROUTES if get_parameter_schema(key)["properties"]]

caller_names = st.sampled_from(["owner"] * 6 + ["operator", "other owner"])
content_types = st.sampled_from(
    [
        "application/json",
        "application/x-www-form-urlencoded",
        "multipart/form-data",
        "multipart/form-data; boundary=x",
        "multipart/form-data; boundary=x; charset=unknown",
        "text/plain",
    ]
)
BODY_FRAGMENTS = [
    b"[" * 100_000,
    b"9" * 5000,
    b'{"name":',
    b"name=%ff%00&",
    b"--x\r\nContent-Disposition: form-data\r\n\r\n",
    b'--x\r\nContent-Disposition: form-data; name="name"\r\n\r\n',
    b'--x\r\nContent-Disposition: form-data; name="file"; filename="\xff"\r\n\r\n',
    b"\r\n--x--\r\n",
]
raw_bodies = st.lists(st.sampled_from(BODY_FRAGMENTS) | st.binary(), max_size=4).map(b"".join)


def draw_document(draw, business, schema, example_document):
    """Draw new values that `schema` allows, bad values, or both."""
    generator = ValueGenerator(draw, schema, business.ids, business.other_ids)
    changes = draw(st.sampled_from([{"valid"}, {"bad"}, {"valid", "bad"}]))
    document = generator.draw_variant(example_document) if "valid" in changes else example_document
    return draw_corruption(draw, document) if "bad" in changes else document


def assert_no_server_error(response):
    event("status", response.status_code)
    assert response.status_code < 500


def test_only_the_socket_is_not_an_http_route():
    """The other tests cover each HTTP route, and this one socket."""
    other_routes = [route for route in ALL_ROUTES if route not in HTTP_ROUTES.values()]

    assert [route.path for route in other_routes] == ["/sync/socket"]


@pytest.mark.parametrize("route_key", HTTP_ROUTES)
def test_example_request_succeeds(business, route_key):
    """A new route fails here until it has an example, from which its inputs are generated."""
    business.reset_state()

    response = build_example_request(business, route_key).send_as(business.owner)

    assert response.is_success, response.text


@pytest.mark.parametrize("route_key", PARAMETER_ROUTE_KEYS)
@given(data=st.data(), caller_name=caller_names)
def test_generated_parameters_cause_no_server_error(business, route_key, data, caller_name):
    business.reset_state()
    request = build_example_request(business, route_key)
    schema = get_parameter_schema(route_key)
    parameters = draw_document(data.draw, business, schema, request.parameters)

    response = replace(request, parameters=parameters).send_as(business.users[caller_name])

    assert_no_server_error(response)


@pytest.mark.parametrize("route_key", BODY_ROUTE_KEYS)
@given(data=st.data(), callers=st.lists(caller_names, min_size=2, max_size=3))
def test_generated_bodies_cause_no_server_error(
    business, assert_changes_are_usable, route_key, data, callers
):
    business.reset_state()
    request = build_example_request(business, route_key)

    for caller_name in callers:
        body = draw_document(data.draw, business, get_body_schema(route_key), request.body)
        assert_no_server_error(replace(request, body=body).send_as(business.users[caller_name]))

    assert_changes_are_usable()


@pytest.mark.parametrize("route_key", PARAMETER_ROUTE_KEYS)
def test_nul_in_each_parameter_causes_no_server_error(business, route_key):
    business.reset_state()
    request = build_example_request(business, route_key)

    for name in get_parameter_schema(route_key)["properties"]:
        parameters = request.parameters | {name: EDGE_VALUES["NUL"]}
        response = replace(request, parameters=parameters).send_as(business.owner)

        assert response.status_code < 500, name


@pytest.mark.parametrize("value_name", ["NUL", "lone surrogate"])
@pytest.mark.parametrize("route_key", BODY_ROUTE_KEYS)
def test_unstorable_text_in_each_field_causes_no_server_error(business, route_key, value_name):
    request = build_example_request(business, route_key)

    for path in list_paths(request.body):
        business.reset_state()
        body = replace_value(request.body, path, EDGE_VALUES[value_name])

        assert replace(request, body=body).send_as(business.owner).status_code < 500, path


@scale_example_count(10)
@given(route_key=st.sampled_from(BODY_ROUTE_KEYS), content=raw_bodies, content_type=content_types)
def test_unparsable_body_causes_no_server_error(business, route_key, content, content_type):
    business.reset_state()
    request = build_example_request(business, route_key)

    response = request.send_as(
        business.owner, content=content, headers={"Content-Type": content_type}
    )

    assert_no_server_error(response)


@given(signature=bad_texts)
def test_bad_webhook_signature_is_unauthorized(business, signature):
    headers = {SIGNATURE_HEADER: signature.encode(errors="replace")}

    response = business.client.post("/webhooks/payment", content="{}", headers=headers)

    assert response.status_code == 401


@given(token=bad_texts)
def test_bad_access_token_is_unauthorized(business, token):
    headers = {"Authorization": f"Bearer {token}".encode(errors="replace")}

    assert business.client.get("/auth/profile", headers=headers).status_code == 401


@given(message=st.fixed_dictionaries({"text": st.text()}))
@example(message={"bytes": b"\xff"})
def test_bad_token_closes_the_socket(business, message):
    with business.client.websocket_connect("/sync/socket") as socket:
        socket.send({"type": "websocket.receive", **message})

        with pytest.raises(WebSocketDisconnect) as disconnection:
            socket.receive_text()

    assert disconnection.value.code == 1008
