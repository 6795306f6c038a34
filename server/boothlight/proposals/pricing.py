"""The app has the same rules. Both run the examples in test/examples/pricing.json."""

from decimal import Decimal
from typing import Literal, Self

from pydantic import Field, model_validator

from boothlight.core.schemas import CamelModel, Name
from boothlight.proposals.money import MAX_AMOUNT

PARTS_PER_MILLION = 1_000_000


class LineItem(CamelModel):
    kind: Literal["item", "discount", "tax"] = "item"
    name: Name
    qty: int = Field(default=1, ge=1, le=9999, strict=True)
    unit_price: int = Field(
        default=0,
        ge=-MAX_AMOUNT,
        le=MAX_AMOUNT,
        strict=True,
        description="Minor units. Computed for a discount or a tax.",
    )
    rate_ppm: int | None = Field(
        default=None, ge=0, le=PARTS_PER_MILLION, description="Parts per million: 10% is 100000."
    )
    fixed_amount: int | None = Field(default=None, ge=0, le=MAX_AMOUNT)

    @model_validator(mode="after")
    def check_kind_fields(self) -> Self:
        if self.kind == "item" and self.unit_price < 0:
            raise ValueError(f"unitPrice={self.unit_price} is negative; use kind=discount")
        if self.kind != "item" and (self.rate_ppm is None) == (self.fixed_amount is None):
            raise ValueError(f"kind={self.kind} needs exactly one of ratePpm and fixedAmount")
        return self

    @property
    def amount(self) -> int:
        return self.qty * self.unit_price

    @property
    def rate_label(self) -> str | None:
        if self.rate_ppm is None:
            return None
        return f"{Decimal(self.rate_ppm).scaleb(-4).normalize():f}%"


def compute_total(items: list[LineItem]) -> int:
    return sum(item.amount for item in items)


def compute_deposit(total_cents: int, deposit_pct: int) -> int:
    """Round half up. Python's `round` would round half to even."""
    return (total_cents * deposit_pct + 50) // 100


def compute_adjustment(item: LineItem, base_amount: int) -> int:
    if item.rate_ppm is None:
        return item.fixed_amount or 0
    return (base_amount * item.rate_ppm + PARTS_PER_MILLION // 2) // PARTS_PER_MILLION


def price_items(items: list[LineItem]) -> list[LineItem]:
    """Return the items, then discounts on their subtotal, then taxes on what remains."""
    priced_items = [item for item in items if item.kind == "item"]
    subtotal = compute_total(priced_items)
    for discount in (item for item in items if item.kind == "discount"):
        amount = min(compute_adjustment(discount, subtotal), compute_total(priced_items))
        priced_items.append(discount.model_copy(update={"qty": 1, "unit_price": -amount}))
    taxable_amount = compute_total(priced_items)
    for tax in (item for item in items if item.kind == "tax"):
        amount = compute_adjustment(tax, taxable_amount)
        priced_items.append(tax.model_copy(update={"qty": 1, "unit_price": amount}))
    return priced_items
