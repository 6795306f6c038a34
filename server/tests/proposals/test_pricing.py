import json

import pytest

from boothlight.proposals.money import format_money
from boothlight.proposals.pricing import LineItem, compute_deposit, price_items
from dev import SERVER_DIRECTORY

EXAMPLES = json.loads((SERVER_DIRECTORY.parent / "test/examples/pricing.json").read_text("utf-8"))


@pytest.mark.parametrize("example", EXAMPLES["deposits"], ids=str)
def test_deposit_rounds_half_up(example):
    assert compute_deposit(example["totalCents"], example["depositPct"]) == example["expected"]


@pytest.mark.parametrize("example", EXAMPLES["lineItems"], ids=lambda example: example["name"])
def test_line_amounts(example):
    items = price_items([LineItem(name="Line", **item) for item in example["items"]])

    assert [item.amount for item in items] == example["expected"]


@pytest.mark.parametrize("example", EXAMPLES["formats"], ids=lambda example: example["currency"])
def test_amount_is_formatted_with_its_currency_exponent(example):
    assert format_money(example["amount"], example["currency"]) == example["expected"]
