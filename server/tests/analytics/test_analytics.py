from datetime import UTC, datetime
from uuid import UUID

import pytest

from boothlight.core.database import open_transaction
from boothlight.proposals.models import Proposal
from tests.support.api_user import generate_id


@pytest.fixture
def event(owner):
    owner.upsert_record("account", owner.account_id, {"timeZone": "America/Los_Angeles"})
    return owner.create_event()


def get_event_figures(owner, event):
    return owner.get(f"/analytics/events/{event['id']}").json()


def get_months(owner, year):
    return owner.get("/analytics/account", params={"year": year}).json()["months"]


def create_capture_at(owner, event, instant):
    payload = {"eventId": event["id"], "mode": "photo", "guestToken": generate_id()}
    owner.upsert_record("capture", generate_id(), payload, createdAt=instant)


def answer_question(owner, event, text, kind, value):
    survey = owner.create_record("survey", questions=[])
    answer = {"questionId": generate_id(), "questionText": text, "type": kind, "value": value}
    owner.create_record(
        "surveyResponse", eventId=event["id"], surveyId=survey["id"], answers=[answer]
    )


def test_captures_are_counted_by_mode_without_deleted_ones(owner, event):
    captures = [owner.create_capture(event, mode=mode) for mode in ("photo", "photo", "gif", "gif")]
    owner.delete_record("capture", captures[-1]["id"])

    assert get_event_figures(owner, event)["capturesByMode"] == {"photo": 2, "gif": 1}


def test_capture_shared_twice_counts_once_for_the_share_rate(owner, event):
    capture = owner.create_capture(event)
    for channel in ("nearby", "sms"):
        owner.create_record("share", eventId=event["id"], captureId=capture["id"], channel=channel)

    figures = get_event_figures(owner, event)

    assert (figures["sharesByChannel"], figures["sharedCaptureCount"]) == (
        {"nearby": 1, "sms": 1},
        1,
    )


def test_prints_count_the_sheets_of_jobs_that_ran(owner, event):
    job = {
        "eventId": event["id"],
        "captureId": owner.create_capture(event)["id"],
        "installationId": generate_id(),
        "size": "4x6",
    }
    for status, copies in (("done", 2), ("unconfirmed", 1), ("failed", 4)):
        owner.create_record("printJob", status=status, copies=copies, **job)

    assert get_event_figures(owner, event)["printCount"] == 3


def test_hours_are_in_the_time_zone_of_the_account(owner, event):
    create_capture_at(owner, event, "2026-07-01T04:30:00Z")

    assert get_event_figures(owner, event)["capturesByHour"] == {"21": 1}


def test_zone_named_like_an_abbreviation_has_daylight_saving_time(owner, event):
    owner.upsert_record("account", owner.account_id, {"timeZone": "CET"})
    create_capture_at(owner, event, "2026-07-01T18:30:00Z")

    assert get_event_figures(owner, event)["capturesByHour"] == {"20": 1}


def test_new_years_eve_belongs_to_december_in_the_time_zone_of_the_account(owner, event):
    create_capture_at(owner, event, "2026-01-01T07:30:00Z")

    assert (
        get_months(owner, 2025)[11]["captureCount"],
        get_months(owner, 2026)[0]["captureCount"],
    ) == (1, 0)


def test_booked_revenue_is_kept_apart_by_currency(owner):
    with open_transaction() as session:
        for currency in ("USD", "USD", "JPY"):
            session.add(
                Proposal(
                    account_id=UUID(owner.account_id),
                    currency=currency,
                    items=[],
                    total_cents=500,
                    deposit_pct=0,
                    booked_at=datetime(2026, 3, 9, tzinfo=UTC),
                )
            )

    assert get_months(owner, 2026)[2]["bookedCentsByCurrency"] == {"USD": 1000, "JPY": 500}


def test_edited_question_keeps_its_earlier_answers(owner, event):
    answer_question(owner, event, "Fun?", "rating", 5)
    answer_question(owner, event, "Fun?", "rating", 5)
    answer_question(owner, event, "How was it?", "rating", 3)

    results = get_event_figures(owner, event)["surveyResults"]

    assert [(item["questionText"], item["countsByValue"]) for item in results] == [
        ("Fun?", {"5": 2}),
        ("How was it?", {"3": 1}),
    ]


def test_text_answers_are_listed_newest_first(owner, event):
    answer_question(owner, event, "Comments?", "text", "First")
    answer_question(owner, event, "Comments?", "text", "Second")

    assert get_event_figures(owner, event)["surveyResults"][0]["latestTexts"] == ["Second", "First"]
