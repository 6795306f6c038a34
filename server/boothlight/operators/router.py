from uuid import UUID

from fastapi import APIRouter

from boothlight.auth.dependencies import CurrentOwner
from boothlight.auth.schemas import UserPublic
from boothlight.core.database import DatabaseSession
from boothlight.core.rate_limits import enforce_rate_limit
from boothlight.operators import service
from boothlight.operators.schemas import OperatorInvitation

router = APIRouter(prefix="/operators", tags=["operators"])


@router.post("", status_code=201)
def invite_operator(
    body: OperatorInvitation, caller: CurrentOwner, session: DatabaseSession
) -> UserPublic:
    enforce_rate_limit("10/minute", "invitation", str(caller.account_id))
    return UserPublic.model_validate(service.invite_operator(session, caller, body))


@router.delete("/{user_id}", status_code=204)
def remove_operator(user_id: UUID, caller: CurrentOwner, session: DatabaseSession) -> None:
    service.remove_operator(session, caller, user_id)
