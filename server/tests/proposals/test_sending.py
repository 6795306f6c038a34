from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from boothlight.proposals.tasks import expire_overdue_proposals
from tests.support.proposals import (
    create_accepted_proposal,
    create_draft,
    create_sent_proposal,
    list_email_texts,
    read_proposal,
    send_proposal,
)

ROUTE_NAMES = ["send", "resend", "regenerate-link"]


def test_email_links_to_the_client_page(owner, inbox, run_tasks):
    proposal = create_draft(owner)

    send_proposal(owner, proposal, "email")
    run_tasks()

    (text,) = list_email_texts(inbox, "priya@example.com")
    assert proposal["pageUrl"] in text


def test_reply_to_the_email_goes_to_the_owner(owner, inbox, run_tasks):
    send_proposal(owner, create_draft(owner), "email")
    run_tasks()

    assert inbox.messages[0]["Reply-To"] == owner.email


def test_repeated_send_emails_once(owner, inbox, run_tasks):
    proposal = create_draft(owner)

    send_proposal(owner, proposal, "email")
    send_proposal(owner, proposal, "email")
    run_tasks()

    assert len(inbox.messages) == 1


def test_resend_emails_again(owner, inbox, run_tasks):
    proposal = create_draft(owner)
    send_proposal(owner, proposal, "email")

    owner.post(f"/proposals/{proposal['id']}/resend")
    run_tasks()

    assert len(inbox.messages) == 2


def test_sending_by_link_emails_nobody(owner, inbox, run_tasks):
    response = send_proposal(owner, create_draft(owner), "link")
    run_tasks()

    assert (response.json()["status"], inbox.messages) == ("sent", [])


@pytest.mark.parametrize("fields", [{"eventDate": None}, {"items": []}, {"clientEmail": None}])
def test_incomplete_draft_stays_a_draft(owner, fields):
    response = send_proposal(owner, create_draft(owner, **fields), "email")

    assert (response.status_code, read_proposal(owner)["status"]) == (422, "draft")


def test_regenerated_link_replaces_the_old_one(owner, client):
    proposal = create_sent_proposal(owner)

    new_url = owner.post(f"/proposals/{proposal['id']}/regenerate-link").json()["pageUrl"]

    assert [client.get(url).status_code for url in (proposal["pageUrl"], new_url)] == [404, 200]


@pytest.mark.parametrize(
    ("create_proposal", "age", "expected"),
    [
        (create_sent_proposal, timedelta(days=29, hours=23), "sent"),
        (create_sent_proposal, timedelta(days=30), "expired"),
        (create_accepted_proposal, timedelta(days=31), "accepted"),
    ],
)
def test_proposal_expires_after_30_days_unless_accepted(owner, create_proposal, age, expected):
    create_proposal(owner)

    with time_machine.travel(datetime.now(UTC) + age):
        expire_overdue_proposals()

    assert read_proposal(owner)["status"] == expected


@pytest.mark.parametrize("route_name", ROUTE_NAMES)
@pytest.mark.parametrize(
    ("caller_name", "expected"), [("client", 401), ("operator", 403), ("other_owner", 404)]
)
def test_only_the_owner_may_call(owner, request, route_name, caller_name, expected):
    path = f"/proposals/{create_draft(owner)['id']}/{route_name}"

    response = request.getfixturevalue(caller_name).post(path, json={"channel": "link"})

    assert response.status_code == expected
