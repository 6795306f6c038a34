from uuid import UUID

from fastapi import APIRouter

from boothlight.accounts.models import Account
from boothlight.core.database import DatabaseSession
from boothlight.core.schemas import CamelModel
from boothlight.erasure.models import PurgedAccount

router = APIRouter(tags=["sync"])


class AccountStatus(CamelModel):
    is_deleted: bool


@router.get("/sync/accounts/{account_id}")
def get_account_status(account_id: UUID, session: DatabaseSession) -> AccountStatus:
    """It needs no token, because a deletion ends every session.

    An unknown account is not deleted: the server may have been restored from an older backup.
    """
    account = session.get(Account, account_id)
    deletion = account.deleted_at if account else session.get(PurgedAccount, account_id)
    return AccountStatus(is_deleted=deletion is not None)
