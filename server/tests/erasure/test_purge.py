from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from sqlalchemy import select

from boothlight.core.database import Base, open_transaction
from boothlight.core.storage import resolve_media_path
from boothlight.erasure.tasks import purge_accounts, purge_emails, purge_files
from tests.support.api_user import PASSWORD
from tests.support.images import build_jpeg


def run_after_days(task, days):
    with time_machine.travel(timedelta(days=days)):
        task()


def list_tables_with_rows(account_id):
    with open_transaction() as session:
        return [
            name
            for name, table in Base.metadata.tables.items()
            if "account_id" in table.c
            and session.execute(select(table).filter_by(account_id=account_id)).first()
        ]


def cascades_from_accounts(table):
    return table.name == "accounts" or any(
        key.ondelete == "CASCADE"
        and not key.parent.nullable
        and cascades_from_accounts(key.column.table)
        for key in table.foreign_keys
    )


def get_directory(collection, record):
    return resolve_media_path(f"{record['accountId']}/{collection}/{record['id']}")


@pytest.fixture
def deleted_account_id(owner, operator, capture):
    owner.post("/account/delete", json={"password": PASSWORD})
    return owner.account_id


def test_only_its_id_and_link_hashes_outlive_an_account():
    tables = [table for table in Base.metadata.tables.values() if not cascades_from_accounts(table)]

    column_names = [str(column) for table in tables for column in table.columns]

    assert sorted(column_names) == ["purged_accounts.id", "purged_guest_links.token_hash"]


def test_guest_link_of_a_purged_account_says_removed(client, capture, deleted_account_id):
    run_after_days(purge_accounts, 7)

    response = client.get(f"/c/{capture['guestToken']}")

    assert response.status_code == 410
    assert "This photo was removed" in response.text


def test_account_purge_leaves_no_row(deleted_account_id):
    run_after_days(purge_accounts, 7)

    assert list_tables_with_rows(deleted_account_id) == []


@pytest.mark.parametrize(("days", "expected"), [(6, True), (7, False)])
def test_account_files_are_purged_after_seven_days(deleted_account_id, days, expected):
    run_after_days(purge_accounts, days)

    assert resolve_media_path(deleted_account_id).exists() == expected


def test_account_purge_keeps_other_accounts(client, other_owner, capture):
    other_owner.post("/account/delete", json={"password": PASSWORD})

    run_after_days(purge_accounts, 7)

    assert client.get(f"/c/{capture['guestToken']}/media").status_code == 200


def test_next_run_repeats_a_failed_removal(deleted_account_id, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("shutil.rmtree", Mock(side_effect=OSError("Input/output error")))
        run_after_days(purge_accounts, 7)

    run_after_days(purge_accounts, 7)

    assert not resolve_media_path(deleted_account_id).exists()


@pytest.mark.parametrize(("days", "expected"), [(6, True), (7, False)])
def test_deleted_capture_is_purged_after_seven_days(owner, capture, days, expected):
    owner.delete_record("capture", capture["id"])

    run_after_days(purge_files, days)

    assert get_directory("captures", capture).exists() == expected


def test_original_shot_of_a_deleted_event_is_purged(owner, capture):
    asset = owner.create_record(
        "asset", kind="original", eventId=capture["eventId"], captureId=capture["id"], shotIndex=0
    )
    owner.upload_file("assets", asset, build_jpeg()).raise_for_status()
    owner.delete_record("event", capture["eventId"])

    run_after_days(purge_files, 7)

    assert not get_directory("assets", asset).exists()


def test_file_of_an_unrecorded_upload_is_purged(owner):
    capture = owner.create_capture(owner.create_event())
    owner.delete_record("capture", capture["id"])
    get_directory("captures", capture).mkdir(parents=True)

    run_after_days(purge_files, 7)

    assert not get_directory("captures", capture).exists()


def test_file_purge_keeps_a_capture_that_is_not_deleted(client, capture):
    run_after_days(purge_files, 365)

    assert client.get(f"/c/{capture['guestToken']}/media").status_code == 200


@pytest.mark.parametrize(("days", "expected"), [(6, True), (7, False)])
def test_sent_email_is_purged_after_seven_days(client, owner, inbox, run_tasks, days, expected):
    client.post("/auth/password-reset", json={"email": owner.email})
    run_tasks()

    run_after_days(purge_emails, days)

    assert ("outgoing_emails" in list_tables_with_rows(owner.account_id)) == expected


def test_queued_email_is_not_purged(client, owner):
    client.post("/auth/password-reset", json={"email": owner.email})

    run_after_days(purge_emails, 7)

    assert "outgoing_emails" in list_tables_with_rows(owner.account_id)
