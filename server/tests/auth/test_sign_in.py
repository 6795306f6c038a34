from datetime import timedelta

import time_machine

from tests.support.api_user import PASSWORD


def sign_in(client, email, password):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_session(user):
    return user.client.post("/auth/refresh", json={"refreshToken": user.tokens["refreshToken"]})


def test_email_is_matched_without_case_or_spaces(owner, client):
    assert sign_in(client, f" {owner.email.upper()} ", PASSWORD).status_code == 200


def test_wrong_password_and_unknown_email_get_the_same_reply(owner, client):
    wrong_password = sign_in(client, owner.email, "incorrect")
    unknown_email = sign_in(client, "nobody@example.com", "incorrect")

    assert (wrong_password.status_code, wrong_password.json()) == (401, unknown_email.json())


def test_eleventh_attempt_in_a_minute_is_rate_limited(client):
    statuses = [sign_in(client, "nobody@example.com", "incorrect").status_code for _ in range(11)]

    assert statuses == [401] * 10 + [429]


def test_registered_email_is_refused(owner, client):
    body = {"name": "Maya", "email": owner.email, "password": PASSWORD}

    assert client.post("/auth/register", json=body).json()["error"]["code"] == "email_taken"


def test_access_token_expires(owner):
    with time_machine.travel(timedelta(minutes=16)):
        assert owner.get("/auth/profile").status_code == 401


def test_refresh_token_still_works_after_a_lost_reply(owner):
    refresh_session(owner)

    assert refresh_session(owner).status_code == 200


def test_sign_out_revokes_both_tokens(owner):
    owner.client.post("/auth/logout", json={"refreshToken": owner.tokens["refreshToken"]})

    assert (owner.get("/auth/profile").status_code, refresh_session(owner).status_code) == (
        401,
        401,
    )
