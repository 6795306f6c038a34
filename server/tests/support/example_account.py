"""A record of every entity and a valid body for every route, for tests that cover them all."""

import re
from uuid import UUID

from pydantic.alias_generators import to_camel

from boothlight.core.database import open_transaction
from boothlight.portfolios.models import Inquiry
from tests.support.api_user import PASSWORD, add_operator, generate_email, generate_id
from tests.support.images import build_jpeg
from tests.support.openapi import ROUTES

PHOTO_LAYER = {"type": "photo", "x": 0, "y": 0, "w": 10, "h": 10}

# The entity of each id field or path parameter whose name does not end in that entity's name.
ENTITY_ALIASES = {
    "booth": "boothStatus",
    "session": "boothSession",
    "operator": "user",
    "template": "videoTemplate",
}


def build_payloads(ids):
    """Return a creation payload for each entity that a device creates, parents first."""
    in_event = {"eventId": ids.get("event")}
    of_capture = {**in_event, "captureId": ids.get("capture")}
    return {
        "event": {"name": "Gala", "date": "2099-06-12", "virtualEnabled": True},
        "boothSession": in_event,
        "capture": {**in_event, "mode": "photo", "guestToken": generate_id()},
        "asset": {"kind": "music"},
        "share": {**of_capture, "channel": "email", "recipient": "ana@example.com"},
        "printJob": {**of_capture, "installationId": generate_id(), "size": "4x6", "copies": 1},
        "contact": {
            **in_event,
            "email": generate_email(),
            "consentAt": "2027-06-12T19:00:00Z",
            "consentText": "Yes",
        },
        "design": {
            "name": "Frame",
            "size": "4x6",
            "orientation": "portrait",
            "accentColor": "#112233",
            "layers": [PHOTO_LAYER],
            "photoSlots": 1,
        },
        "survey": {"questions": [{"id": generate_id(), "text": "Fun?", "type": "rating"}]},
        "surveyResponse": {
            **in_event,
            "surveyId": ids.get("survey"),
            "answers": [
                {"questionId": generate_id(), "questionText": "Fun?", "type": "rating", "value": 5}
            ],
        },
        "proposal": {
            "clientName": "Priya",
            "clientEmail": "priya@example.com",
            "eventDate": "2099-09-04",
            "items": [{"name": "Booth", "qty": 1, "unitPrice": 50000}],
        },
        "recordedPayment": {
            "proposalId": ids.get("proposal"),
            "amountCents": 100,
            "method": "cash",
            "receivedOn": "2027-01-01",
        },
        "supportRequest": {"subject": "Printer", "message": "It is blinking."},
        "soundtrack": {"title": "Theme", "assetId": ids.get("asset")},
        "videoTemplate": {
            "name": "Spin",
            "soundtrackId": ids.get("soundtrack"),
            "speedRamps": [{"start": 0, "end": 1}],
        },
    }


def build_route_bodies(ids):
    return {
        "delete_account": {"password": PASSWORD},
        "invite_operator": {"name": "Sam", "email": generate_email()},
        "render_capture": {},
        "report_booth_status": {
            "eventId": ids["event"],
            "activity": "open",
            "batteryPercent": 80,
            "isCharging": True,
            "freeBytes": 1,
            "printerState": None,
            "sheetsLeft": None,
            "unsentCount": 0,
        },
        "send_proposal": {"channel": "link"},
        "send_recap": {"recipient": "client@example.com"},
        "set_portfolio_publication": {"published": True},
        "set_portfolio_slug": {"slug": generate_id()},
    }


def find_referenced_id(ids, field_name):
    """Return the id in `ids` that a field such as logoAssetId or event_id refers to, or None."""
    stem = re.sub("ids?$", "", to_camel(field_name).lower())
    aliases = ENTITY_ALIASES | {name.lower(): name for name in ids}
    return next((ids[name] for suffix, name in aliases.items() if stem.endswith(suffix)), None)


def call_route(user, route, ids):
    path = re.sub(r"\{(\w+)}", lambda match: find_referenced_id(ids, match[1]), route.path)
    body = build_route_bodies(ids).get(route.name)
    return user.client.request(route.method, path, json=body, headers=user.headers)


def create_every_record(owner):
    """Return the id of one record of each entity."""
    ids = {"user": add_operator(owner).user_id, "boothStatus": generate_id()}
    for entity in build_payloads(ids):
        ids[entity] = owner.create_record(entity, **build_payloads(ids)[entity])["id"]
        if entity == "proposal":
            call_route(owner, ROUTES["send_proposal"], ids).raise_for_status()
    owner.upload_file("captures", {"id": ids["capture"]}, build_jpeg())
    for route_name in (
        "create_portfolio",
        "create_slideshow_link",
        "report_booth_status",
        "send_recap",
    ):
        call_route(owner, ROUTES[route_name], ids).raise_for_status()
    with open_transaction() as session:
        session.add(Inquiry(account_id=UUID(owner.account_id), name="Ana", email="ana@example.com"))
    return {
        change["entity"]: change["entityId"] for change in owner.pull_changes()["changes"]
    } | ids
