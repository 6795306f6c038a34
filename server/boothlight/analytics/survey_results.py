from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from boothlight.analytics.schemas import QuestionResult

# Answers are grouped by the wording that was asked, so an edited question is a separate result.
SURVEY_RESULTS = text("""
    WITH answers AS (
        SELECT answer ->> 'questionText' AS question_text, answer ->> 'type' AS type,
            answer ->> 'value' AS value, count(*) AS count,
            max(position) AS position, max(created_at) AS answered_at
        FROM survey_responses,
            jsonb_array_elements(answers) WITH ORDINALITY AS items (answer, position)
        WHERE event_id = :event_id AND deleted_at IS NULL
        GROUP BY 1, 2, 3
    )
    SELECT question_text, type, sum(count)::int AS answer_count,
        coalesce(jsonb_object_agg(value, count) FILTER (WHERE type != 'text'), '{}')
            AS counts_by_value,
        coalesce((array_agg(value ORDER BY answered_at DESC) FILTER (WHERE type = 'text'))[1:10],
            '{}') AS latest_texts
    FROM answers
    GROUP BY 1, 2
    ORDER BY max(position), min(answered_at)
""")


def list_survey_results(session: Session, event_id: UUID) -> list[QuestionResult]:
    rows = session.execute(SURVEY_RESULTS, {"event_id": event_id})
    return [QuestionResult.model_validate(row) for row in rows]
