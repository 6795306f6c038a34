from boothlight.auth.schemas import Password
from boothlight.core.schemas import CamelModel


class AccountDeletion(CamelModel):
    password: Password
