from datetime import timedelta
from random import Random
from typing import Any
from uuid import uuid4

from sqlalchemy.orm import Session

from boothlight.accounts.models import Account
from boothlight.captures.models import Capture
from boothlight.contacts.models import Contact
from boothlight.events.models import Event
from boothlight.prints.models import PrintJob
from boothlight.shares.models import Share
from boothlight.surveys.models import Survey, SurveyResponse

GUEST_NAMES = ["ana", "jordan", "chloe", "mateo", "imani", "kenji", "noor", "sam", "lucia"]

# Each question's text and type, and the answers that guests give.
QUESTIONS: list[tuple[str, str, list[Any]]] = [
    ("How much fun was the booth?", "rating", [5, 5, 5, 4, 4, 3]),
    ("What was your favourite part?", "choice", ["The prints", "The props", "The 360 video"]),
    ("Anything to tell the hosts?", "text", ["Best night ever!", "The strip is on our fridge."]),
]


def add_engagement(session: Session, capture: Capture, survey: Survey, index: int) -> None:
    random = Random(index)
    created_at = capture.created_at + timedelta(seconds=30)
    common = {
        "account_id": capture.account_id,
        "event_id": capture.event_id,
        "created_at": created_at,
    }
    channel = random.choice(["qr", "qr", "email", "email", "sms", "nearby", None])
    if channel:
        session.add(Share(capture_id=capture.id, channel=channel, status="sent", **common))
    if channel in ("email", "sms"):
        address = (
            {"phone": f"+141555501{index % 100:02}"}
            if channel == "sms"
            else {"email": f"{random.choice(GUEST_NAMES)}{index}@example.com"}
        )
        consent_text = "Golden Hour Booths may keep my details and send me news and offers."
        session.add(
            Contact(
                consent_at=created_at,
                consent_text=consent_text,
                source="booth",
                **address,
                **common,
            )
        )
    if random.random() < 0.7:
        session.add(
            PrintJob(
                capture_id=capture.id,
                installation_id=uuid4(),
                size="4x6",
                copies=1,
                status="done",
                **common,
            )
        )
    if random.random() < 0.5:
        answers = [
            {
                "questionId": question["id"],
                "questionText": text,
                "type": kind,
                "value": random.choice(values),
            }
            for question, (text, kind, values) in zip(survey.questions, QUESTIONS, strict=True)
        ]
        session.add(SurveyResponse(survey_id=survey.id, source="booth", answers=answers, **common))


def seed_records(session: Session, account: Account) -> None:
    questions = [
        {
            "id": str(uuid4()),
            "text": text,
            "type": kind,
            "options": values if kind == "choice" else [],
        }
        for text, kind, values in QUESTIONS
    ]
    survey = Survey(account_id=account.id, questions=questions)
    session.add(survey)
    session.flush()
    for index, capture in enumerate(session.scalars(Capture.select_active(account.id)).all()):
        session.get_one(Event, capture.event_id).survey_id = survey.id
        add_engagement(session, capture, survey, index)
