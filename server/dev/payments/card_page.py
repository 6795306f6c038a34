"""The fake gateway's hosted card page, which confirms, declines or stays silent."""

import time
from pathlib import Path
from typing import Annotated, Literal

import httpx2
from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Template

from boothlight.payments.signatures import build_signature_header
from boothlight.proposals.money import format_money
from dev.payments.fake_gateway import SIGNATURE_HEADER, WEBHOOK_SECRET, WebhookBody, read_checkout

PAGE_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text("utf-8"), autoescape=True)

router = APIRouter(prefix="/fake-gateway", include_in_schema=False)


async def send_webhook(request: Request, fields: WebhookBody) -> None:
    body = fields.model_dump_json(by_alias=True).encode()
    headers = {SIGNATURE_HEADER: build_signature_header(WEBHOOK_SECRET, body, int(time.time()))}
    transport = httpx2.ASGITransport(request.app)
    async with httpx2.AsyncClient(transport=transport, base_url=str(request.base_url)) as client:
        response = await client.post("/webhooks/payment", content=body, headers=headers)
    response.raise_for_status()


@router.get("/{reference}")
def get_card_page(reference: str) -> HTMLResponse:
    details = read_checkout(reference)
    amount_text = format_money(details.amount_cents, details.currency)
    return HTMLResponse(PAGE_TEMPLATE.render(details=details, amount_text=amount_text))


@router.post("/{reference}")
async def submit_card_page(
    reference: str,
    outcome: Annotated[Literal["succeeded", "failed", "silent"], Form()],
    request: Request,
) -> RedirectResponse:
    details = read_checkout(reference)
    if outcome != "silent":
        fields = WebhookBody(
            reference=reference,
            outcome=outcome,
            amount_cents=details.amount_cents,
            currency=details.currency,
        )
        await send_webhook(request, fields)
    return RedirectResponse(details.return_url, 303)
