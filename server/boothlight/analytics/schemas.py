from boothlight.core.schemas import CamelModel
from boothlight.surveys.schemas import QuestionType


class QuestionResult(CamelModel):
    question_text: str
    type: QuestionType
    answer_count: int
    # A rating or a choice to the number of guests who gave it. Empty for a text question.
    counts_by_value: dict[str, int]
    latest_texts: list[str]


class EventAnalytics(CamelModel):
    session_count: int
    capture_count: int
    print_count: int
    share_count: int
    contact_count: int
    shared_capture_count: int
    captures_by_mode: dict[str, int]
    # Keys are hours of the day, 0 to 23, in the account's time zone.
    captures_by_hour: dict[int, int]
    shares_by_channel: dict[str, int]
    survey_results: list[QuestionResult]


class MonthTotals(CamelModel):
    month: str
    event_count: int
    session_count: int
    capture_count: int
    print_count: int
    share_count: int
    contact_count: int
    booked_cents_by_currency: dict[str, int]


class AccountAnalytics(CamelModel):
    months: list[MonthTotals]
