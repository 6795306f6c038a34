from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StrictInt, StringConstraints, model_validator

from boothlight.core.schemas import CamelModel, Name, ShortText, SyncedRowPublic
from boothlight.events.models import GuestSource

MAX_QUESTION_COUNT = 10
RATING_VALUES = range(1, 6)

QuestionType = Literal["rating", "choice", "text"]
AnswerText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000)]


class SurveyQuestion(CamelModel):
    id: UUID
    text: Annotated[ShortText, Field(min_length=1)]
    type: QuestionType
    options: list[Name] = Field(default=[], max_length=8)


class SurveyUpdate(CamelModel):
    questions: list[SurveyQuestion] = Field(max_length=MAX_QUESTION_COUNT)


class SurveyPublic(SurveyUpdate, SyncedRowPublic):
    pass


class SurveyAnswer(CamelModel):
    """It carries the question as it was asked, so it stays readable after an edit."""

    question_id: UUID
    question_text: ShortText
    type: QuestionType
    value: StrictInt | AnswerText

    @model_validator(mode="after")
    def check_value_type(self) -> Self:
        is_rating = self.type == "rating"
        if not (self.value in RATING_VALUES if is_rating else isinstance(self.value, str)):
            raise ValueError(f"value is not a valid answer for type={self.type}")
        return self


class SurveyResponseCreate(CamelModel):
    event_id: UUID
    survey_id: UUID
    source: GuestSource = "booth"
    answers: list[SurveyAnswer] = Field(min_length=1, max_length=MAX_QUESTION_COUNT)


class SurveyResponsePublic(SurveyResponseCreate, SyncedRowPublic):
    pass
