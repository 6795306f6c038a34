from sqlalchemy import ColumnElement

from boothlight.auth.models import Device, User
from boothlight.auth.schemas import DevicePublic, DeviceUpdate, UserPublic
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


class DeviceEntity(SyncEntity[Device]):
    name = "device"
    model = Device
    public_schema = DevicePublic
    write_schema = DeviceUpdate
    deleting_roles = frozenset()
    is_creatable = False


ENTITIES = [UserEntity(), DeviceEntity()]
