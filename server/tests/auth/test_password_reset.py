from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from boothlight.auth.credentials import password_context
from tests.support.api_user import PASSWORD
from tests.support.passwords import (
    NEW_PASSWORD,
    get_email_link,
    get_refresh_status,
    get_sign_in_status,
    submit_password,
)


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


@pytest.fixture
def link(client, owner, inbox, run_tasks):
    request_reset(client, owner.email)
    run_tasks()
    return get_email_link(inbox.messages[0])


@pytest.mark.parametrize(("password", "expected"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_only_the_new_password_signs_in(client, owner, link, password, expected):
    submit_password(client, link)

    assert get_sign_in_status(client, owner.email, password) == expected


def test_request_alone_keeps_the_password(client, owner, link):
    assert get_sign_in_status(client, owner.email, PASSWORD) == 200


def test_reset_ends_existing_sessions(client, owner, link):
    submit_password(client, link)

    assert get_refresh_status(owner) == 401


def test_sign_in_that_overlaps_the_reset_is_refused(client, owner, link, monkeypatch):
    def reset_during_verification(_password, _password_hash):
        submit_password(client, link)
        return True

    monkeypatch.setattr(password_context, "verify", reset_during_verification)

    assert get_sign_in_status(client, owner.email, PASSWORD) == 401


def test_opening_the_link_does_not_consume_it(client, link):
    client.get(link)

    assert submit_password(client, link).status_code == 200


def test_link_works_once_under_concurrent_requests(client, link):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: submit_password(client, link), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


@pytest.mark.parametrize(("minutes", "expected"), [(55, 200), (61, 410)])
def test_link_expires_after_an_hour(client, link, minutes, expected):
    with time_machine.travel(timedelta(minutes=minutes)):
        assert submit_password(client, link).status_code == expected


def test_new_request_replaces_the_link(client, owner, link):
    request_reset(client, owner.email)

    assert client.get(link).status_code == 410


def test_password_change_revokes_the_link(client, owner, link):
    owner.post("/auth/password", json={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})

    assert client.get(link).status_code == 410


@pytest.mark.parametrize(
    ("form", "expected"),
    [
        ({}, "Use 8 to 200 characters."),
        ({"password": "short", "confirmation": "short"}, "Use 8 to 200 characters."),
        ({"password": NEW_PASSWORD, "confirmation": "different"}, "Those passwords don’t match."),
    ],
)
def test_invalid_form_is_explained(client, link, form, expected):
    assert expected in client.post(link, data=form).text


def test_invalid_form_does_not_consume_the_link(client, link):
    submit_password(client, link, "short")

    assert submit_password(client, link).status_code == 200


def test_unknown_email_gets_success_and_no_message(client, inbox, run_tasks):
    response = request_reset(client, "nobody@example.com")
    run_tasks()

    assert (response.status_code, inbox.messages) == (204, [])


def test_malformed_email_is_refused(client):
    assert request_reset(client, "nobody").status_code == 422


def test_fourth_request_in_a_minute_is_refused(client, owner):
    statuses = [request_reset(client, owner.email).status_code for _ in range(4)]

    assert statuses == [204, 204, 204, 429]
