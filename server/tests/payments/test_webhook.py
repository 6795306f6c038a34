from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.proposals import (
    build_webhook,
    create_accepted_proposal,
    list_email_texts,
    post_webhook,
    read_proposal,
    start_checkout,
)


@pytest.fixture
def proposal(owner):
    return create_accepted_proposal(owner)


@pytest.fixture
def reference(client, proposal):
    return start_checkout(client, proposal)


def test_confirmation_sets_paid(owner, client, reference):
    post_webhook(client, reference)

    paid = read_proposal(owner)
    assert (paid["status"], paid["paymentRef"], paid["cardPaidCents"]) == ("paid", reference, 12500)


def test_confirmation_emails_a_receipt(client, reference, inbox, run_tasks):
    post_webhook(client, reference)
    run_tasks()

    (text,) = list_email_texts(inbox, "priya@example.com")
    assert "Paid: $125.00" in text
    assert "Balance due: $375.00" in text


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ({"secret": "guessed"}, 401),
        ({"age_seconds": 360}, 401),
        ({"age_seconds": -360}, 401),
        ({"amountCents": 12499}, 422),
        ({"amountCents": 12501}, 422),
        ({"currency": "JPY"}, 422),
        ({"outcome": "refunded"}, 422),
    ],
)
def test_invalid_webhook_changes_nothing(owner, client, reference, options, expected):
    cursor = owner.pull_changes()["cursor"]

    response = post_webhook(client, reference, **options)

    assert (response.status_code, owner.pull_changes(cursor)["changes"]) == (expected, [])


def test_unsigned_webhook_is_refused(client, reference):
    response = client.post("/webhooks/payment", content=build_webhook(reference)["content"])

    assert response.status_code == 401


def test_signature_covers_the_raw_bytes(client, reference):
    webhook = build_webhook(reference)
    webhook["content"] += " "

    assert client.post("/webhooks/payment", **webhook).status_code == 401


def test_unknown_checkout_is_not_found(client):
    assert post_webhook(client, "fake_unknown").status_code == 404


def test_replayed_confirmation_changes_nothing(owner, client, reference, inbox, run_tasks):
    webhook = build_webhook(reference)
    client.post("/webhooks/payment", **webhook)
    cursor = owner.pull_changes()["cursor"]

    response = client.post("/webhooks/payment", **webhook)
    run_tasks()

    assert (response.status_code, owner.pull_changes(cursor)["changes"]) == (204, [])
    assert len(inbox.messages) == 2


def test_concurrent_confirmations_schedule_one_event(owner, client, reference):
    with ThreadPoolExecutor(6) as executor:
        list(executor.map(lambda _index: post_webhook(client, reference), range(6)))

    assert len(owner.list_records("event")) == 1


@pytest.mark.parametrize("outcomes", [["failed", "succeeded"], ["succeeded", "failed"]])
def test_confirmation_wins_over_a_decline_in_either_order(owner, client, reference, outcomes):
    for outcome in outcomes:
        post_webhook(client, reference, outcome=outcome)

    assert read_proposal(owner)["status"] == "paid"


def test_second_payment_is_reported_to_the_owner(
    owner, client, proposal, reference, inbox, run_tasks
):
    second_reference = start_checkout(client, proposal)

    post_webhook(client, reference)
    post_webhook(client, second_reference)
    run_tasks()

    assert second_reference in list_email_texts(inbox, owner.email)[-1]
    assert read_proposal(owner)["paymentRef"] == reference


def test_payment_for_a_deleted_proposal_is_reported_and_books_nothing(
    owner, client, proposal, reference, inbox, run_tasks
):
    owner.delete_record("proposal", proposal["id"])

    post_webhook(client, reference)
    run_tasks()

    assert [message["Subject"] for message in inbox.messages] == ["A payment may need a refund"]
    assert owner.list_records("event") == []
