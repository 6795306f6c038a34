"""Tells connected devices to pull. It carries no data, so a lost message loses nothing."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from redis import RedisError
from redis.asyncio import Redis

from boothlight.auth.credentials import ACCESS_TOKEN_LIFETIME
from boothlight.auth.service import resolve_caller
from boothlight.core.change_tracking import get_change_channel
from boothlight.core.database import run_transaction
from boothlight.core.errors import UnauthorizedError
from boothlight.core.settings import get_settings

router = APIRouter()

TOKEN_TIMEOUT_SECONDS = 10


async def forward_changes(socket: WebSocket, account_id: UUID) -> None:
    with suppress(RedisError, WebSocketDisconnect):
        redis = Redis.from_url(get_settings().redis_url, socket_timeout=None)
        async with redis, redis.pubsub() as subscription:
            await subscription.subscribe(get_change_channel(account_id))
            # The first message confirms the subscription; its pull covers earlier changes.
            async for _message in subscription.listen():
                await socket.send_text("pull")


@router.websocket("/sync/socket")
async def serve_sync_socket(socket: WebSocket) -> None:
    """The client's only message is its access token."""
    await socket.accept()
    try:
        access_token = await asyncio.wait_for(socket.receive_text(), TOKEN_TIMEOUT_SECONDS)
        caller = await run_transaction(resolve_caller, access_token)
    # `receive_text` raises KeyError for a binary message.
    except (KeyError, TimeoutError, UnauthorizedError):
        return await socket.close(status.WS_1008_POLICY_VIOLATION)
    except WebSocketDisconnect:
        return None

    forwarding = asyncio.create_task(forward_changes(socket, caller.account_id))
    disconnection = asyncio.create_task(socket.receive())
    try:
        await asyncio.wait(
            [forwarding, disconnection],
            timeout=ACCESS_TOKEN_LIFETIME.total_seconds(),
            return_when=asyncio.FIRST_COMPLETED,
        )
    finally:
        forwarding.cancel()
        disconnection.cancel()
