"""The interface that a payment provider's adapter implements. See docs/payments.md."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from pkgutil import resolve_name
from typing import Annotated, Literal, Protocol, runtime_checkable
from uuid import UUID

from fastapi import Depends, Request

from boothlight.core.settings import Settings

PaymentOutcome = Literal["succeeded", "failed"]


@dataclass(frozen=True)
class CheckoutLink:
    # The provider's unique id for the checkout, which its webhooks repeat.
    reference: str
    url: str


@dataclass(frozen=True)
class PaymentEvent:
    reference: str
    outcome: PaymentOutcome
    amount_cents: int
    currency: str
    # The time that the signature covers.
    signed_at: datetime


@runtime_checkable
class PaymentGateway(Protocol):
    def create_checkout(self, proposal_id: UUID) -> CheckoutLink:
        """Create a hosted card page for the deposit. `load_checkout_details` has its values."""

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> PaymentEvent | None:
        """Verify the signature of the raw `body`, or raise UnauthorizedError.

        Return None for an authentic event that is not the outcome of a checkout.
        """


def load_payment_gateway(settings: Settings) -> PaymentGateway | None:
    """Call the `module:factory` that PAYMENT_GATEWAY names, passing it `settings`."""
    if not settings.payment_gateway:
        return None
    setting_text = f"PAYMENT_GATEWAY={settings.payment_gateway}"
    try:
        create_gateway = resolve_name(settings.payment_gateway)
    except (ImportError, AttributeError, ValueError) as error:
        raise SystemExit(f"{setting_text} cannot be imported: {error}") from None
    gateway = create_gateway(settings)
    if not isinstance(gateway, PaymentGateway):
        raise SystemExit(f"{setting_text} does not implement PaymentGateway.")
    return gateway


def get_payment_gateway(request: Request) -> PaymentGateway | None:
    gateway: PaymentGateway | None = request.app.state.payment_gateway
    return gateway


ConfiguredGateway = Annotated[PaymentGateway | None, Depends(get_payment_gateway)]
