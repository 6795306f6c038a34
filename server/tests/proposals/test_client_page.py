from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.proposals import (
    ITEMS,
    accept_proposal,
    create_accepted_proposal,
    create_draft,
    create_sent_proposal,
    list_email_texts,
    read_proposal,
)


def test_page_shows_the_tax_rate_and_the_amounts(owner, client):
    tax = {"kind": "tax", "name": "Sales tax", "ratePpm": 88750}
    proposal = create_sent_proposal(owner, items=[*ITEMS, tax])

    html = client.get(proposal["pageUrl"]).text

    for expected in ["Sales tax (8.875%)", "$44.38", "$544.38", "$136.10"]:
        assert expected in html


def test_owner_text_is_escaped(owner, client):
    markup = "<script>alert(1)</script>"
    proposal = create_sent_proposal(
        owner, clientName=markup, message=markup, terms=markup, items=[{"name": markup}]
    )

    assert markup not in client.get(proposal["pageUrl"]).text


def test_draft_is_visible_only_as_a_preview(owner, client):
    proposal = create_draft(owner)

    assert client.get(proposal["pageUrl"]).status_code == 404
    assert "$500.00" in client.get(proposal["previewUrl"]).text


def test_draft_cannot_be_accepted(owner, client):
    response = accept_proposal(client, create_draft(owner))

    assert (response.status_code, read_proposal(owner)["status"]) == (404, "draft")


def test_deleted_proposal_is_not_found(owner, client):
    proposal = create_sent_proposal(owner)

    owner.delete_record("proposal", proposal["id"])

    assert client.get(proposal["pageUrl"]).status_code == 404


def test_fetching_the_page_is_not_a_view(owner, client):
    client.get(create_sent_proposal(owner)["pageUrl"])

    assert read_proposal(owner)["status"] == "sent"


@pytest.mark.parametrize(("url_field", "expected"), [("pageUrl", True), ("previewUrl", False)])
def test_only_the_client_link_loads_the_view_script(owner, client, url_field, expected):
    html = client.get(create_sent_proposal(owner)[url_field]).text

    assert ("report-view.js" in html) is expected


@pytest.mark.parametrize(
    ("create_proposal", "expected"),
    [(create_sent_proposal, "viewed"), (create_accepted_proposal, "accepted")],
)
def test_reported_view_changes_only_a_sent_proposal(owner, client, create_proposal, expected):
    client.post(f"{create_proposal(owner)['pageUrl']}/view")

    assert read_proposal(owner)["status"] == expected


def test_acceptance_stores_the_name_the_time_and_the_terms(owner, client):
    proposal = create_sent_proposal(owner, terms="No refunds.")

    with time_machine.travel(datetime(2020, 6, 12, 19, tzinfo=UTC), tick=False):
        accept_proposal(client, proposal, " Priya A. Shah ")

    accepted = read_proposal(owner)
    assert [accepted[name] for name in ("acceptedName", "acceptedAt", "acceptedTerms")] == [
        "Priya A. Shah",
        "2020-06-12T19:00:00Z",
        "No refunds.",
    ]


@pytest.mark.parametrize("name", ["", "   ", "\0", "x" * 81])
def test_acceptance_needs_a_name(owner, client, name):
    response = accept_proposal(client, create_sent_proposal(owner), name)

    assert "Type your name, in 80 characters or fewer." in response.text
    assert read_proposal(owner)["status"] == "sent"


def test_second_acceptance_keeps_the_first_name(owner, client):
    accept_proposal(client, create_accepted_proposal(owner), "Someone Else")

    assert read_proposal(owner)["acceptedName"] == "Priya A. Shah"


def test_overdue_proposal_cannot_be_accepted(owner, client):
    proposal = create_sent_proposal(owner)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=30)):
        response = accept_proposal(client, proposal)

    assert "This proposal has expired" in response.text
    assert read_proposal(owner)["status"] == "expired"


def test_decline_emails_the_reason_to_the_owner(owner, client, inbox, run_tasks):
    client.post(f"{create_sent_proposal(owner)['pageUrl']}/decline", data={"reason": "Too far."})
    run_tasks()

    (text,) = list_email_texts(inbox, owner.email)
    assert "Too far." in text


def test_declined_proposal_cannot_be_accepted(owner, client):
    proposal = create_sent_proposal(owner)
    client.post(f"{proposal['pageUrl']}/decline")

    assert "You declined this proposal" in accept_proposal(client, proposal).text


def test_accepted_proposal_cannot_be_declined(owner, client):
    client.post(f"{create_accepted_proposal(owner)['pageUrl']}/decline")

    assert read_proposal(owner)["status"] == "accepted"
