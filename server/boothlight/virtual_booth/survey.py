from uuid import UUID

from sqlalchemy.orm import Session

from boothlight.core.errors import InvalidInputError
from boothlight.events.models import Event
from boothlight.surveys.models import Survey
from boothlight.surveys.schemas import (
    RATING_VALUES,
    SurveyAnswer,
    SurveyQuestion,
    SurveyResponseCreate,
)
from boothlight.surveys.service import record_response
from boothlight.virtual_booth.service import derive_row_id, get_visit_capture


def list_questions(session: Session, event: Event) -> list[SurveyQuestion]:
    survey = session.scalar(Survey.select_active(event.account_id).filter_by(id=event.survey_id))
    return [SurveyQuestion.model_validate(item) for item in survey.questions] if survey else []


def list_allowed_values(question: SurveyQuestion) -> list[str]:
    return list(map(str, RATING_VALUES)) if question.type == "rating" else question.options


def build_answer(question: SurveyQuestion, value: str) -> SurveyAnswer:
    if question.type != "text" and value not in list_allowed_values(question):
        raise InvalidInputError(f"The answer is not an option of question id={question.id}.")
    return SurveyAnswer(
        question_id=question.id,
        question_text=question.text,
        type=question.type,
        value=int(value) if question.type == "rating" else value,
    )


def save_answers(session: Session, event: Event, visit_id: UUID, values: dict[UUID, str]) -> None:
    """Store one response for each photo. An answer to a removed question is dropped."""
    capture = get_visit_capture(session, event, visit_id)
    questions = [item for item in list_questions(session, event) if item.id in values]
    if event.survey_id is None or not questions:
        return
    fields = SurveyResponseCreate(
        event_id=capture.event_id,
        survey_id=event.survey_id,
        source="virtual",
        answers=[build_answer(question, values[question.id]) for question in questions],
    )
    record_response(session, event.account_id, derive_row_id(event, visit_id, "survey"), fields)
