import pytest

from boothlight.proposals.tasks import record_email_failures
from tests.support.proposals import create_draft, read_proposal, send_proposal


@pytest.fixture
def refused_proposal(owner, inbox, run_tasks):
    """A proposal whose email was refused. The periodic task has not run yet."""
    proposal = create_draft(owner)
    inbox.recipient_reply = "550 No such user"
    send_proposal(owner, proposal, "email")
    run_tasks()
    return proposal


def test_refused_email_is_reported_on_the_proposal(owner, refused_proposal):
    record_email_failures()

    assert read_proposal(owner)["emailError"] == "recipient_refused"


@pytest.mark.parametrize(
    ("max_attempt_count", "expected"), [(2, None), (1, "mail_server_unavailable")]
)
def test_outage_is_reported_after_the_last_attempt(
    owner, run_tasks, monkeypatch, max_attempt_count, expected
):
    monkeypatch.setattr("boothlight.emails.delivery.MAX_ATTEMPT_COUNT", max_attempt_count)
    send_proposal(owner, create_draft(owner), "email")
    run_tasks()

    record_email_failures()

    assert read_proposal(owner)["emailError"] == expected


def test_sending_again_clears_the_error(owner, refused_proposal):
    record_email_failures()

    owner.post(f"/proposals/{refused_proposal['id']}/resend")
    record_email_failures()

    assert read_proposal(owner)["emailError"] is None


def test_view_by_the_client_clears_the_error(client, owner, refused_proposal):
    record_email_failures()

    client.post(f"{refused_proposal['pageUrl']}/view")
    record_email_failures()

    assert read_proposal(owner)["emailError"] is None
