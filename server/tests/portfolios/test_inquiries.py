import pytest

from boothlight.portfolios import inquiries
from tests.support.portfolios import create_portfolio, publish_portfolio

FORM_FIELDS = {"name": "Elena Rossi", "email": "Elena@Example.com", "message": "120 guests"}


@pytest.fixture
def portfolio(owner):
    return publish_portfolio(owner)


def submit_form(client, portfolio, **fields):
    return client.post(portfolio["pageUrl"], data=FORM_FIELDS | fields)


def test_contact_form_creates_an_inquiry(owner, client, portfolio):
    submit_form(client, portfolio, event_date="2099-09-04", venue="")

    (inquiry,) = owner.list_records("inquiry")
    assert [inquiry[name] for name in ("email", "eventDate", "venue", "status")] == [
        "elena@example.com",
        "2099-09-04",
        None,
        "new",
    ]


def test_owner_can_reply_to_the_notice(owner, client, portfolio, inbox, run_tasks):
    submit_form(client, portfolio)
    run_tasks()

    (message,) = inbox.messages
    assert (message["To"], message["Reply-To"]) == (owner.email, "elena@example.com")


def test_line_break_in_a_name_adds_no_email_header(client, portfolio, inbox, run_tasks):
    submit_form(client, portfolio, name="Elena\r\nBcc: other@example.com")
    run_tasks()

    assert inbox.messages[0]["Subject"] == "New inquiry from Elena Bcc: other@example.com"


def test_repeated_submission_creates_one_inquiry(owner, client, portfolio):
    submit_form(client, portfolio)
    submit_form(client, portfolio)

    assert len(owner.list_records("inquiry")) == 1


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": " "}, "Enter your name"),
        ({"email": "elena"}, "Enter an email like"),
        ({"event_date": "2099-02-30"}, "Choose a date"),
    ],
)
def test_invalid_form_shows_the_error_and_keeps_the_message(client, portfolio, fields, expected):
    response = submit_form(client, portfolio, **fields)

    assert response.status_code == 422
    assert expected in response.text
    assert ">120 guests</textarea>" in response.text


def test_filled_honeypot_creates_nothing(owner, client, portfolio):
    submit_form(client, portfolio, website="spam.example")

    assert owner.list_records("inquiry") == []


def test_disabled_form_accepts_nothing(owner, client):
    portfolio = publish_portfolio(owner, contactFormEnabled=False)

    assert submit_form(client, portfolio).status_code == 404


def test_unpublished_site_accepts_nothing(owner, client):
    assert submit_form(client, create_portfolio(owner)).status_code == 404


@pytest.fixture(params=["ADDRESS_HOURLY_LIMIT", "ACCOUNT_HOURLY_LIMIT"])
def limited_response(client, portfolio, monkeypatch, request):
    monkeypatch.setattr(inquiries, request.param, 1)
    submit_form(client, portfolio)
    return submit_form(client, portfolio, event_date="2099-09-04", venue="Cedar Barn")


def test_submission_past_a_rate_limit_names_the_limits(limited_response):
    assert limited_response.status_code == 429
    assert "60 messages an hour from one network, and 300 in all" in limited_response.text


def test_submission_past_a_rate_limit_keeps_every_field(limited_response):
    expected_values = [*FORM_FIELDS.values(), "2099-09-04", "Cedar Barn"]

    assert [value for value in expected_values if value not in limited_response.text] == []


def test_operator_pulls_no_inquiry(operator, client, portfolio):
    submit_form(client, portfolio)

    assert operator.list_records("inquiry") == []
