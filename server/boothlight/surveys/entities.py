from sqlalchemy import ColumnElement, exists, false

from boothlight.core.caller import Caller
from boothlight.core.sync_entity import SyncEntity
from boothlight.events.event_row_entity import EventRowEntity
from boothlight.events.models import Event
from boothlight.events.service import build_assignment_filter
from boothlight.surveys.models import Survey, SurveyResponse
from boothlight.surveys.schemas import (
    SurveyPublic,
    SurveyResponseCreate,
    SurveyResponsePublic,
    SurveyUpdate,
)


class SurveyEntity(SyncEntity[Survey]):
    name = "survey"
    model = Survey
    public_schema = SurveyPublic
    write_schema = SurveyUpdate

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        return exists().where(
            Event.account_id == caller.account_id,
            build_assignment_filter(caller),
            Event.survey_id == Survey.id,
        )


class SurveyResponseEntity(EventRowEntity[SurveyResponse]):
    name = "surveyResponse"
    model = SurveyResponse
    public_schema = SurveyResponsePublic
    write_schema = SurveyResponseCreate
    operator_fields = immutable_fields = set(SurveyResponseCreate.model_fields)
    references = {"survey_id": Survey}

    def build_operator_filter(self, caller: Caller) -> ColumnElement[bool]:
        return false()


ENTITIES = [SurveyEntity(), SurveyResponseEntity()]
