from datetime import timedelta

import pytest
import time_machine

from tests.support.api_user import PASSWORD, ApiUser, generate_email
from tests.support.passwords import (
    get_email_link,
    get_refresh_status,
    get_sign_in_status,
    submit_password,
)


def invite_operator(user, email, name="Sam"):
    return user.post("/operators", json={"name": name, "email": email})


def remove_operator(user, user_id):
    return user.client.delete(f"/operators/{user_id}", headers=user.headers)


def register_email(client, email):
    return client.post("/auth/register", json={"name": "Sam", "email": email, "password": PASSWORD})


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
def receive_link(inbox, run_tasks):
    def get_latest_link():
        run_tasks()
        return get_email_link(inbox.messages[-1])

    return get_latest_link


@pytest.fixture
def join_account(client, owner, email, receive_link):
    def accept_invitation():
        invite_operator(owner, email)
        submit_password(client, receive_link(), PASSWORD)
        return ApiUser(client, email)

    return accept_invitation


def test_invitee_joins_the_account_as_an_operator(owner, join_account):
    user = join_account().get("/auth/profile").json()["user"]

    assert (user["accountId"], user["role"]) == (owner.account_id, "operator")


def test_invitee_cannot_sign_in_before_accepting(client, owner, email):
    invite_operator(owner, email)

    assert get_sign_in_status(client, email, "") == 401


def test_operator_pulls_only_the_event_assigned_before_acceptance(owner, email, join_account):
    user_id = invite_operator(owner, email).json()["id"]
    owner.create_event(name="Assigned", operatorIds=[user_id])
    owner.create_event(name="Unassigned")

    events = join_account().list_records("event")

    assert [event["name"] for event in events] == ["Assigned"]


def test_link_works_once(client, join_account, receive_link):
    join_account()

    assert submit_password(client, receive_link()).status_code == 410


@pytest.mark.parametrize(("hours", "expected"), [(167, 200), (169, 410)])
def test_link_expires_after_seven_days(client, owner, email, receive_link, hours, expected):
    invite_operator(owner, email)
    link = receive_link()

    with time_machine.travel(timedelta(hours=hours)):
        assert submit_password(client, link).status_code == expected


def test_second_invitation_replaces_the_link(client, owner, email, receive_link):
    invite_operator(owner, email)
    first_link = receive_link()

    invite_operator(owner, email)

    assert [client.get(link).status_code for link in (first_link, receive_link())] == [410, 200]


def test_page_escapes_the_name(client, owner, email, receive_link):
    invite_operator(owner, email, name="<b>Sam</b>")

    assert "Welcome, &lt;b&gt;Sam&lt;/b&gt;." in client.get(receive_link()).text


def test_invitation_does_not_reserve_the_email(client, owner, email):
    invite_operator(owner, email)

    assert register_email(client, email).status_code == 201


def test_email_registered_after_the_invitation_cannot_accept(client, owner, email, receive_link):
    invite_operator(owner, email)
    register_email(client, email)

    assert submit_password(client, receive_link()).status_code == 409


def test_registered_email_cannot_be_invited(owner, other_owner):
    assert invite_operator(owner, other_owner.email).json()["error"]["code"] == "email_taken"


def test_malformed_email_is_refused(owner):
    assert invite_operator(owner, "sam").status_code == 422


def test_operator_cannot_invite(operator, email):
    assert invite_operator(operator, email).status_code == 403


def test_removal_revokes_both_tokens_at_once(owner, operator):
    remove_operator(owner, operator.user_id)

    assert (operator.get("/sync/pull").status_code, get_refresh_status(operator)) == (401, 401)


def test_removed_operator_cannot_sign_in(client, owner, operator):
    remove_operator(owner, operator.user_id)

    assert get_sign_in_status(client, operator.email, PASSWORD) == 401


def test_removal_unassigns_events(owner, operator):
    owner.create_event(operatorIds=[operator.user_id])

    remove_operator(owner, operator.user_id)

    assert owner.list_records("event")[0]["operatorIds"] == []


def test_removal_keeps_the_captures_of_the_operator(owner, operator):
    operator.create_capture(owner.create_event(operatorIds=[operator.user_id]))

    remove_operator(owner, operator.user_id)

    assert len(owner.list_records("capture")) == 1


def test_removal_revokes_a_pending_invitation(client, owner, email, receive_link):
    user_id = invite_operator(owner, email).json()["id"]

    remove_operator(owner, user_id)

    assert client.get(receive_link()).status_code == 410


def test_operator_who_is_invited_again_keeps_the_user_id(owner, join_account):
    user_id = join_account().user_id
    remove_operator(owner, user_id)

    assert join_account().user_id == user_id


def test_owner_cannot_be_removed(owner):
    assert remove_operator(owner, owner.user_id).status_code == 404


def test_operator_cannot_remove_an_operator(operator):
    assert remove_operator(operator, operator.user_id).status_code == 403


def test_operator_of_another_account_is_not_found(operator, other_owner):
    assert remove_operator(other_owner, operator.user_id).status_code == 404
