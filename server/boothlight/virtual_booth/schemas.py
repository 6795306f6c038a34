from uuid import UUID

from pydantic import ConfigDict, Field

from boothlight.core.schemas import CamelModel, EmailAddress
from boothlight.surveys.schemas import MAX_QUESTION_COUNT, AnswerText


class VirtualEmailRequest(CamelModel):
    """It has no text field: the email's wording comes only from the event."""

    model_config = ConfigDict(extra="forbid")

    email: EmailAddress
    has_consent: bool = False


class VirtualSurveyRequest(CamelModel):
    # Question id to the value of its form field.
    answers: dict[UUID, AnswerText] = Field(min_length=1, max_length=MAX_QUESTION_COUNT)
