from datetime import timedelta

import time_machine

from boothlight.erasure.tasks import purge_accounts
from tests.support.api_user import PASSWORD, generate_id


def is_deleted(client, account_id):
    return client.get(f"/sync/accounts/{account_id}").json()["isDeleted"]


def test_active_account_is_not_deleted(client, owner):
    assert is_deleted(client, owner.account_id) is False


def test_unknown_account_is_not_deleted(client):
    assert is_deleted(client, generate_id()) is False


def test_deletion_is_reported_at_once(client, owner):
    owner.post("/account/delete", json={"password": PASSWORD})

    assert is_deleted(client, owner.account_id) is True


def test_deletion_is_reported_after_the_purge(client, owner):
    owner.post("/account/delete", json={"password": PASSWORD})

    with time_machine.travel(timedelta(days=7)):
        purge_accounts()

    assert is_deleted(client, owner.account_id) is True
