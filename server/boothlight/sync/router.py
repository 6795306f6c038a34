from datetime import datetime

from fastapi import APIRouter

from boothlight.auth.dependencies import CurrentCaller
from boothlight.core.clock import get_current_time
from boothlight.core.database import DatabaseSession, open_transaction
from boothlight.core.schemas import CamelModel
from boothlight.sync import pull
from boothlight.sync.device_activity import record_device_sync
from boothlight.sync.push import PushBatch
from boothlight.sync.schemas import Cursor, PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"])


class Health(CamelModel):
    server_time: datetime


@router.get("/health")
async def get_health() -> Health:
    return Health(server_time=get_current_time())


@router.post("/sync/push")
def push_operations(
    body: PushRequest, caller: CurrentCaller, session: DatabaseSession
) -> PushResponse:
    return PushResponse(results=PushBatch(session, caller, body).apply_all())


@router.get("/sync/pull")
def pull_changes(
    caller: CurrentCaller, session: DatabaseSession, since: Cursor = "0"
) -> PullResponse:
    with open_transaction() as write_session:
        record_device_sync(write_session, caller)
    return pull.pull_changes(session, caller, since)
