from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from boothlight.auth.service import resolve_caller
from boothlight.core.caller import Caller
from boothlight.core.database import open_transaction
from boothlight.core.errors import ForbiddenError, UnauthorizedError

BearerToken = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def require_caller(token: BearerToken) -> Caller:
    if token is None:
        raise UnauthorizedError("The Authorization header is missing.")
    # A separate transaction, so that no connection stays checked out during an upload.
    with open_transaction() as session:
        return resolve_caller(session, token.credentials)


CurrentCaller = Annotated[Caller, Depends(require_caller)]


def require_owner(caller: CurrentCaller) -> Caller:
    if caller.role != "owner":
        raise ForbiddenError(f"role={caller.role} may not call this route.")
    return caller


CurrentOwner = Annotated[Caller, Depends(require_owner)]
