import pytest

from tests.support.api_user import PASSWORD
from tests.support.passwords import get_refresh_status, get_sign_in_status


def delete_account(user, password=PASSWORD):
    return user.post("/account/delete", json={"password": password})


def test_wrong_password_keeps_the_account(owner):
    response = delete_account(owner, "not the password")

    assert (response.status_code, owner.get("/auth/profile").status_code) == (422, 200)


def test_operator_cannot_delete_the_account(operator):
    assert delete_account(operator).status_code == 403


def test_access_tokens_stop_at_once(owner, operator):
    delete_account(owner)

    assert [user.get("/sync/pull").status_code for user in (owner, operator)] == [401, 401]


def test_refresh_tokens_stop_at_once(owner, operator):
    delete_account(owner)

    assert [get_refresh_status(user) for user in (owner, operator)] == [401, 401]


def test_owner_cannot_sign_in_again(client, owner):
    delete_account(owner)

    assert get_sign_in_status(client, owner.email, PASSWORD) == 401


@pytest.mark.parametrize(("suffix", "expected"), [("", 410), ("/media", 404), ("/thumbnail", 404)])
def test_guest_link_stops_at_once(client, owner, capture, suffix, expected):
    delete_account(owner)

    assert client.get(f"/c/{capture['guestToken']}{suffix}").status_code == expected


def test_email_can_register_a_new_account(client, owner):
    delete_account(owner)

    body = {"name": "Maya", "email": owner.email, "password": PASSWORD}
    assert client.post("/auth/register", json=body).status_code == 201


def test_owner_receives_a_confirmation(owner, inbox, run_tasks):
    delete_account(owner)

    run_tasks()

    assert [(message["To"], message["Subject"]) for message in inbox.messages] == [
        (owner.email, "Your Boothlight account was deleted")
    ]
