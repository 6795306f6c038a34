"""A payment gateway that moves no money. Its checkouts are kept in Redis."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from boothlight.core.errors import InvalidInputError, NotFoundError
from boothlight.core.redis_client import get_redis
from boothlight.core.schemas import CamelModel
from boothlight.core.settings import Settings
from boothlight.core.tokens import generate_token
from boothlight.payments.checkouts import CheckoutDetails, load_checkout_details
from boothlight.payments.gateway import CheckoutLink, PaymentEvent, PaymentOutcome
from boothlight.payments.signatures import verify_signature_header

WEBHOOK_SECRET = "fake-gateway-webhook-secret"
SIGNATURE_HEADER = "payment-signature"
CHECKOUT_LIFETIME = timedelta(days=1)

details_adapter = TypeAdapter(CheckoutDetails)


class WebhookBody(CamelModel):
    reference: str
    outcome: PaymentOutcome
    amount_cents: int
    currency: str


def get_checkout_key(reference: str) -> str:
    return f"fake-gateway:{reference}"


def read_checkout(reference: str) -> CheckoutDetails:
    stored_details = get_redis().get(get_checkout_key(reference))
    if not isinstance(stored_details, bytes | str):
        raise NotFoundError(f"Checkout reference={reference!r} does not exist or has expired.")
    return details_adapter.validate_json(stored_details)


class FakeGateway:
    def __init__(self, settings: Settings) -> None:
        self.base_url = f"{settings.public_base_url}/fake-gateway"

    def create_checkout(self, proposal_id: UUID) -> CheckoutLink:
        reference = f"fake_{generate_token()}"
        details = details_adapter.dump_json(load_checkout_details(proposal_id))
        get_redis().set(get_checkout_key(reference), details, ex=CHECKOUT_LIFETIME)
        return CheckoutLink(reference, f"{self.base_url}/{reference}")

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> PaymentEvent:
        signed_at = verify_signature_header(WEBHOOK_SECRET, body, headers.get(SIGNATURE_HEADER, ""))
        try:
            fields = WebhookBody.model_validate_json(body)
        except ValidationError as error:
            raise InvalidInputError("The request body is not a payment event.") from error
        return PaymentEvent(signed_at=signed_at, **fields.model_dump())
