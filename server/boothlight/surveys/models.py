from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from boothlight.core.change_tracking import SyncedRow
from boothlight.events.models import EventRow, GuestSource


class Survey(SyncedRow):
    __tablename__ = "surveys"

    questions: Mapped[list[dict[str, Any]]]


class SurveyResponse(EventRow):
    __tablename__ = "survey_responses"
    personal_fields = ("answers",)

    survey_id: Mapped[UUID] = mapped_column(
        ForeignKey("surveys.id", ondelete="CASCADE"), index=True
    )
    source: Mapped[GuestSource]
    answers: Mapped[list[dict[str, Any]] | None]
