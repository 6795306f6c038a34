from dataclasses import dataclass
from typing import Literal
from uuid import UUID

Role = Literal["owner", "operator"]


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    account_id: UUID
    device_id: UUID
    role: Role
