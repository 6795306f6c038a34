import pytest

from tests.support.api_user import generate_id
from tests.support.proposals import ITEMS, create_draft, create_sent_proposal, read_proposal


def test_server_computes_the_total_and_the_deposit(owner):
    proposal = create_draft(owner)

    assert (proposal["totalCents"], proposal["depositCents"]) == (50000, 12500)


def test_pushed_tax_amount_is_replaced_by_the_computed_one(owner):
    tax = {"kind": "tax", "name": "Tax", "ratePpm": 100000, "unitPrice": 1}

    assert create_draft(owner, items=[*ITEMS, tax])["totalCents"] == 55000


def test_editing_the_items_updates_the_total(owner):
    proposal = create_draft(owner)

    owner.upsert_record("proposal", proposal["id"], {"items": ITEMS[:1]})

    assert read_proposal(owner)["totalCents"] == 30000


@pytest.mark.parametrize("create_proposal", [create_draft, create_sent_proposal])
@pytest.mark.parametrize(
    "payload", [{"status": "paid"}, {"totalCents": 1}, {"publicToken": "x"}, {"paymentRef": "x"}]
)
def test_pushed_server_field_changes_nothing(owner, create_proposal, payload):
    proposal = create_proposal(owner)
    expected = read_proposal(owner)

    result = owner.upsert_record("proposal", proposal["id"], payload)

    assert result["error"]["code"] == "forbidden"
    assert read_proposal(owner) == expected


def test_sent_proposal_cannot_be_edited(owner):
    proposal = create_sent_proposal(owner)

    result = owner.upsert_record("proposal", proposal["id"], {"depositPct": 50})

    assert result["error"]["code"] == "proposal_is_sent"


def test_proposal_keeps_its_currency_when_the_account_changes(owner, client):
    proposal = create_sent_proposal(owner)

    owner.upsert_record("account", owner.account_id, {"currency": "JPY"})

    assert "$500.00" in client.get(proposal["pageUrl"]).text


@pytest.mark.parametrize(
    "payload",
    [
        {"depositPct": 101},
        {"items": ITEMS[:1] * 101},
        {"items": [{"name": "Booth", "unitPrice": -1}]},
        {"items": [{"name": "Booth", "unitPrice": 150.5}]},
        {"items": [{"name": "Booth", "qty": 0}]},
        {"items": [{"name": "Booth", "qty": 2, "unitPrice": 100_000_000_000}]},
        {"items": [{"name": "Tax", "kind": "tax"}]},
    ],
)
def test_invalid_draft_is_rejected(owner, payload):
    result = owner.upsert_record("proposal", generate_id(), {"clientName": "Priya"} | payload)

    assert result["error"]["code"] == "invalid_input"


def test_operator_pulls_no_proposal(owner, operator):
    create_draft(owner)

    assert operator.list_records("proposal") == []


def test_operator_cannot_create_a_proposal(operator):
    result = operator.upsert_record("proposal", generate_id(), {"clientName": "Priya"})

    assert result["error"]["code"] == "forbidden"
