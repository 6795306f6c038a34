from sqlalchemy import ColumnElement

from boothlight.auth.models import User
from boothlight.auth.schemas import UserPublic
from boothlight.core.caller import Caller
from boothlight.core.sync_entity import SyncEntity


class UserEntity(SyncEntity[User]):
    name = "user"
    model = User
    public_schema = UserPublic
    deleting_roles = frozenset()
    is_creatable = False

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        return User.id == caller.user_id


ENTITIES = [UserEntity()]
