from uuid import UUID

from sqlalchemy.orm import Session

from boothlight.core.change_tracking import lock_account
from boothlight.core.column_values import to_column_values
from boothlight.surveys.models import SurveyResponse
from boothlight.surveys.schemas import SurveyResponseCreate


def record_response(
    session: Session, account_id: UUID, response_id: UUID, fields: SurveyResponseCreate
) -> None:
    """Store a response that no device pushed. A repeated `response_id` has no effect."""
    lock_account(session, account_id)
    if session.get(SurveyResponse, response_id) is None:
        session.add(
            SurveyResponse(id=response_id, account_id=account_id, **to_column_values(fields))
        )
