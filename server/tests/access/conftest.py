import pytest
from fastapi.testclient import TestClient

from boothlight.core.redis_client import get_redis
from dev.app import api
from tests.support.api_user import add_operator, register_owner
from tests.support.example_account import create_every_record


@pytest.fixture(scope="module")
def client():
    get_redis().flushdb()
    with TestClient(api) as test_client:
        yield test_client


@pytest.fixture(scope="module")
def owner(client):
    return register_owner(client)


@pytest.fixture(scope="module")
def ids(owner):
    return create_every_record(owner)


@pytest.fixture(scope="module")
def unassigned_operator(owner):
    return add_operator(owner)


@pytest.fixture(scope="module")
def other_owner(client):
    return register_owner(client)


@pytest.fixture(scope="module")
def other_ids(other_owner):
    return create_every_record(other_owner)
