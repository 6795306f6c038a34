import re

import pytest

from boothlight.payments.gateway import get_payment_gateway
from tests.support.api_user import generate_id
from tests.support.proposals import (
    accept_proposal,
    create_accepted_proposal,
    create_sent_proposal,
    list_email_texts,
    read_proposal,
    record_payment,
)


@pytest.fixture
def without_gateway(client, monkeypatch):
    monkeypatch.setitem(client.app.dependency_overrides, get_payment_gateway, lambda: None)


def read_balance_due(client, proposal):
    return re.search(r"Balance due</th>\s*<td>(.*?)</td>", client.get(proposal["pageUrl"]).text)[1]


def test_acceptance_with_no_deposit_schedules_the_event(owner):
    create_accepted_proposal(owner, depositPct=0, eventName="Priya & Sam", venue="Cedar Barn")

    (event,) = owner.list_records("event")
    assert [event[name] for name in ("name", "date", "venue", "status", "notes")] == [
        "Priya & Sam",
        "2099-09-04",
        "Cedar Barn",
        "scheduled",
        "Client: Priya Shah\n\nBooked:\n2 × Open-air booth\n1 × 360 video",
    ]


def test_zero_deposit_opens_no_checkout(owner, client):
    proposal = create_accepted_proposal(owner, depositPct=0)

    assert "You’re booked!" in client.post(f"{proposal['pageUrl']}/checkout").text


def test_repeated_acceptance_emails_the_owner_once(owner, client, inbox, run_tasks):
    accept_proposal(client, create_accepted_proposal(owner, depositPct=0))
    run_tasks()

    (text,) = list_email_texts(inbox, owner.email)
    assert "New booking: Priya Shah" in text


def test_acceptance_with_a_card_deposit_due_schedules_nothing(owner):
    create_accepted_proposal(owner)

    assert owner.list_records("event") == []


@pytest.mark.usefixtures("without_gateway")
def test_acceptance_with_no_gateway_schedules_the_event(owner):
    create_accepted_proposal(owner)

    assert (len(owner.list_records("event")), read_proposal(owner)["status"]) == (1, "accepted")


@pytest.mark.usefixtures("without_gateway")
def test_page_with_no_gateway_shows_the_payment_instructions(owner, client):
    owner.upsert_record("account", owner.account_id, {"paymentInstructions": "IBAN DE02 1203"})

    html = accept_proposal(client, create_sent_proposal(owner)).text

    assert "IBAN DE02 1203" in html
    assert "/checkout" not in html


def test_recorded_payment_reduces_the_balance(owner, client):
    proposal = create_accepted_proposal(owner)

    record_payment(owner, proposal, 10000)

    assert read_balance_due(client, proposal) == "$400.00"


def test_removed_payment_returns_to_the_balance(owner, client):
    proposal = create_accepted_proposal(owner)

    owner.delete_record("recordedPayment", record_payment(owner, proposal, 10000)["id"])

    assert read_balance_due(client, proposal) == "$500.00"


def test_recorded_payment_of_the_total_does_not_set_paid(owner):
    record_payment(owner, create_accepted_proposal(owner), 50000)

    assert read_proposal(owner)["status"] == "accepted"


@pytest.mark.parametrize(
    ("amounts", "expected"), [([12499], 0), ([12499, 1], 1), ([12500, 37500], 1)]
)
def test_recorded_deposit_schedules_one_event(owner, amounts, expected):
    proposal = create_accepted_proposal(owner)

    for amount in amounts:
        record_payment(owner, proposal, amount)

    assert len(owner.list_records("event")) == expected


def test_deleted_event_is_not_scheduled_again(owner):
    proposal = create_accepted_proposal(owner, depositPct=0)
    owner.delete_record("event", read_proposal(owner)["bookedEventId"])

    record_payment(owner, proposal, 100)

    assert owner.list_records("event") == []


def test_client_does_not_see_a_payment_note(owner, client):
    proposal = create_accepted_proposal(owner)

    record_payment(owner, proposal, 100, note="Paid late again")

    assert "Paid late again" not in client.get(proposal["pageUrl"]).text


def test_payment_cannot_be_recorded_for_another_account(owner, other_owner):
    payload = {
        "proposalId": create_sent_proposal(owner)["id"],
        "amountCents": 100,
        "method": "cash",
        "receivedOn": "2027-06-12",
    }

    result = other_owner.upsert_record("recordedPayment", generate_id(), payload)

    assert result["error"]["code"] == "missing_parent"
