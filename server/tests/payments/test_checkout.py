from unittest.mock import Mock

import pytest

from boothlight.core.settings import get_settings
from boothlight.payments.gateway import load_payment_gateway
from dev.payments.fake_gateway import FakeGateway
from tests.support.proposals import (
    create_accepted_proposal,
    create_sent_proposal,
    post_webhook,
    read_proposal,
    record_payment,
    start_checkout,
)


def load_gateway(setting_value):
    settings = get_settings().model_copy(update={"payment_gateway": setting_value})
    return load_payment_gateway(settings)


@pytest.mark.parametrize(
    ("outcome", "expected_text", "expected_status"),
    [
        ("succeeded", "Deposit paid. You’re booked!", "paid"),
        ("failed", "Your card was declined", "accepted"),
        ("silent", "Waiting for confirmation", "accepted"),
    ],
)
def test_card_page_outcome(owner, client, outcome, expected_text, expected_status):
    reference = start_checkout(client, create_accepted_proposal(owner))

    page = client.post(f"/fake-gateway/{reference}", data={"outcome": outcome})

    assert expected_text in page.text
    assert read_proposal(owner)["status"] == expected_status


def test_visit_to_the_return_url_changes_nothing(owner, client):
    proposal = create_accepted_proposal(owner)
    reference = start_checkout(client, proposal)
    cursor = owner.pull_changes()["cursor"]

    client.get(proposal["pageUrl"], params={"status": "paid", "reference": reference})

    assert owner.pull_changes(cursor)["changes"] == []


def test_checkout_needs_acceptance(owner, client):
    page = client.post(f"{create_sent_proposal(owner)['pageUrl']}/checkout")

    assert "Ready to book?" in page.text


def test_checkout_charges_only_the_unpaid_part_of_the_deposit(owner, client):
    proposal = create_accepted_proposal(owner)
    record_payment(owner, proposal, 2500)

    client.post(f"/fake-gateway/{start_checkout(client, proposal)}", data={"outcome": "succeeded"})

    assert read_proposal(owner)["cardPaidCents"] == 10000


def test_late_decline_of_an_earlier_checkout_is_not_shown(owner, client):
    proposal = create_accepted_proposal(owner)
    earlier_reference = start_checkout(client, proposal)
    start_checkout(client, proposal)

    post_webhook(client, earlier_reference, outcome="failed")

    assert "Waiting for confirmation" in client.get(proposal["pageUrl"]).text


def test_gateway_failure_is_explained_on_the_page(owner, client, monkeypatch):
    monkeypatch.setattr(FakeGateway, "create_checkout", Mock(side_effect=TimeoutError))

    page = client.post(f"{create_accepted_proposal(owner)['pageUrl']}/checkout")

    assert page.status_code == 502
    assert "nothing was charged" in page.text


def test_unset_setting_loads_no_gateway():
    assert load_gateway(None) is None


def test_setting_names_the_adapter():
    assert isinstance(load_gateway("dev.payments.fake_gateway:FakeGateway"), FakeGateway)


@pytest.mark.parametrize("setting_value", ["missing_module:Gateway", "builtins:repr"])
def test_invalid_setting_stops_the_server(setting_value):
    with pytest.raises(SystemExit, match=f"PAYMENT_GATEWAY={setting_value}"):
        load_gateway(setting_value)
