from fastapi import APIRouter, Request
from starlette.concurrency import run_in_threadpool

from boothlight.core.database import run_transaction
from boothlight.core.errors import NotFoundError
from boothlight.payments.gateway import ConfiguredGateway
from boothlight.payments.webhooks import apply_payment_event

router = APIRouter(include_in_schema=False)


@router.post("/webhooks/payment", status_code=204)
async def receive_payment_webhook(request: Request, gateway: ConfiguredGateway) -> None:
    if gateway is None:
        raise NotFoundError("PAYMENT_GATEWAY is not set.")
    event = await run_in_threadpool(gateway.parse_webhook, await request.body(), request.headers)
    if event:
        await run_transaction(apply_payment_event, event)
