import re

import pytest

from tests.support.api_user import generate_id
from tests.support.example_account import call_route
from tests.support.openapi import ROUTES

PUBLIC_ROUTE_NAMES = {
    "get_account_status",
    "get_health",
    "refresh_session",
    "register_owner",
    "request_password_reset",
    "sign_in",
    "sign_out",
}
# These act on the caller's own user, or restrict each record separately.
EVERY_ROLE_ROUTE_NAMES = {"change_password", "get_profile", "pull_changes", "push_operations"}

PRIVATE_ROUTES = [route for name, route in ROUTES.items() if name not in PUBLIC_ROUTE_NAMES]


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=str)
def test_missing_token_is_refused(client, route):
    path = re.sub(r"\{\w+}", generate_id(), route.path)

    assert client.request(route.method, path).status_code == 401


@pytest.mark.parametrize(
    "route", [route for route in PRIVATE_ROUTES if route.takes_record_id], ids=str
)
def test_id_of_another_account_is_not_found(other_owner, ids, route):
    assert call_route(other_owner, route, ids).status_code == 404


@pytest.mark.parametrize(
    "route",
    [route for route in PRIVATE_ROUTES if route.name not in EVERY_ROLE_ROUTE_NAMES],
    ids=str,
)
def test_unassigned_operator_is_forbidden(unassigned_operator, ids, route):
    assert call_route(unassigned_operator, route, ids).status_code == 403
