import pytest
from fastapi.testclient import TestClient

from dev.app import api
from tests.support.example_business import ExampleBusiness
from tests.support.example_requests import HTTP_ROUTES, build_example_request

PAGE_ROUTE_KEYS = [
    key
    for key, route in HTTP_ROUTES.items()
    if route.name.endswith(("_page", "_analytics", "_archive"))
]
# Reading every page is the slowest check, so it is skipped when only these changed.
UNDISPLAYED_ENTITIES = {"boothStatus", "device", "inquiry"}


@pytest.fixture(scope="package")
def business():
    with TestClient(api) as client:
        example_business = ExampleBusiness(client)
        yield example_business
    # The periodic tasks of later tests would find its pending jobs.
    example_business.snapshot.delete_accounts()


@pytest.fixture
def assert_changes_are_usable(business, run_tasks, inbox):
    """A stored value must not fail later either: in a job, a pull or a page."""

    def assert_usable():
        run_tasks()
        if not business.snapshot.has_changed():
            return
        pull = business.owner.get("/sync/pull", params={"since": business.cursor})
        # The example may have signed the owner out.
        assert pull.status_code in (200, 401)
        if {change["entity"] for change in pull.json().get("changes", [])} <= UNDISPLAYED_ENTITIES:
            return
        for route_key in PAGE_ROUTE_KEYS:
            page = build_example_request(business, route_key).send_as(business.owner)
            assert page.status_code in (200, 404, 410), route_key

    return assert_usable
