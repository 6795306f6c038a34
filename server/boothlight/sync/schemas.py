from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, StringConstraints, field_validator

from boothlight.core.errors import ErrorDetail
from boothlight.core.schemas import CamelModel, Instant

Stamp = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,18}$")]
# A stamp and, for an operator, the digest of their assignments.
Cursor = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,18}(\.[0-9a-f]{16})?$")]
OperationKind = Literal["upsert", "delete"]

MAX_PAYLOAD_DEPTH = 20


def check_serializable(value: object, depth: int = 0) -> None:
    """Raise ValueError if `value` is nested too deeply or has a lone surrogate."""
    if depth > MAX_PAYLOAD_DEPTH:
        raise ValueError(f"nesting exceeds the limit of {MAX_PAYLOAD_DEPTH} levels")
    if isinstance(value, str):
        value.encode()
    elif isinstance(value, dict | list):
        for child in [*value, *value.values()] if isinstance(value, dict) else value:
            check_serializable(child, depth + 1)


class SyncOp(CamelModel):
    id: UUID
    entity: str = Field(max_length=40)
    entity_id: UUID
    op: OperationKind
    payload: dict[str, Any] = Field(default_factory=dict)
    created_at: Instant
    base_updated_at: Stamp | None = None
    lost_stamp: Stamp | None = Field(
        default=None,
        description="After a restore: the serverUpdatedAt of the pulled change that this repeats.",
    )

    @field_validator("payload")
    @classmethod
    def check_payload(cls, payload: dict[str, Any]) -> dict[str, Any]:
        check_serializable(payload)
        return payload


class PushRequest(CamelModel):
    device_id: UUID
    checkpoint: Stamp = "0"
    # A malformed operation is parsed as a dict, and is rejected without affecting the others.
    ops: list[Annotated[SyncOp | dict[str, Any], Field(union_mode="left_to_right")]] = Field(
        max_length=500
    )


class Change(CamelModel):
    entity: str
    entity_id: UUID
    op: OperationKind
    payload: dict[str, Any] = Field(
        description="The entity's Public schema; for a delete, only serverUpdatedAt."
    )


class OperationResult(CamelModel):
    id: str
    status: Literal["applied", "rejected", "retry"]
    error: ErrorDetail | None = None
    change: Change | None = None


class SyncResponse(CamelModel):
    checkpoint: str = Field(
        description="The device sends it with its next request. If it is lower than the "
        "request's, a restore has lost the changes after it, and the request had no effect."
    )


class PushResponse(SyncResponse):
    results: list[OperationResult]


class PullResponse(SyncResponse):
    changes: list[Change]
    cursor: str
    has_more: bool
    assigned_event_ids: list[UUID] | None = Field(
        default=None,
        description="Set when assignments changed: the device drops the rows of other events.",
    )
