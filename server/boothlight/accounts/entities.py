from sqlalchemy import ColumnElement, true

from boothlight.accounts.models import Account
from boothlight.accounts.schemas import AccountPublic, AccountUpdate
from boothlight.assets.models import Asset
from boothlight.core.caller import Caller
from boothlight.core.sync_entity import SyncEntity


class AccountEntity(SyncEntity[Account]):
    name = "account"
    model = Account
    public_schema = AccountPublic
    write_schema = AccountUpdate
    references = {"logo_asset_id": Asset}
    deleting_roles = frozenset()
    is_creatable = False

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        return true()


ENTITIES = [AccountEntity()]
