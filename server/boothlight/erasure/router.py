from fastapi import APIRouter

from boothlight.auth.dependencies import CurrentOwner
from boothlight.core.database import DatabaseSession
from boothlight.erasure import service
from boothlight.erasure.schemas import AccountDeletion

router = APIRouter(prefix="/account", tags=["account"])


@router.post("/delete", status_code=204)
def delete_account(body: AccountDeletion, caller: CurrentOwner, session: DatabaseSession) -> None:
    service.delete_account(session, caller, body.password)
