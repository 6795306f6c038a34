from typing import Annotated

from pydantic import Field

from boothlight.core.schemas import CamelModel, LongText, Name, SyncedRowPublic


class SupportRequestCreate(CamelModel):
    subject: Name
    message: Annotated[LongText, Field(min_length=1)]


class SupportRequestPublic(SupportRequestCreate, SyncedRowPublic):
    pass
