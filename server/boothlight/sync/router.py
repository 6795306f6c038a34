from datetime import datetime

from fastapi import APIRouter

from boothlight.auth.dependencies import CurrentCaller
from boothlight.core.clock import get_current_time
from boothlight.core.database import DatabaseSession
from boothlight.core.schemas import CamelModel
from boothlight.sync import pull, push
from boothlight.sync.schemas import Cursor, PullResponse, PushRequest, PushResponse, Stamp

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
    return push.push_operations(session, caller, body)


@router.get("/sync/pull")
def pull_changes(
    caller: CurrentCaller, since: Cursor = "0", checkpoint: Stamp = "0"
) -> PullResponse:
    return pull.pull_changes(caller, since, int(checkpoint))
