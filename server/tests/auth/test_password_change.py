import pytest

from tests.support.api_user import PASSWORD, ApiUser
from tests.support.passwords import NEW_PASSWORD, get_refresh_status, get_sign_in_status


def change_password(user, **fields):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD, **fields}
    return user.post("/auth/password", json=body)


@pytest.mark.parametrize(("password", "expected"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_only_the_new_password_signs_in(client, operator, password, expected):
    change_password(operator)

    assert get_sign_in_status(client, operator.email, password) == expected


def test_wrong_current_password_is_refused(owner):
    response = change_password(owner, currentPassword="not the password")

    assert (response.status_code, response.json()["error"]["code"]) == (422, "wrong_password")


@pytest.mark.parametrize(("length", "expected"), [(7, 422), (8, 204), (200, 204), (201, 422)])
def test_new_password_length_is_limited(owner, length, expected):
    assert change_password(owner, newPassword="x" * length).status_code == expected


def test_calling_device_stays_signed_in(owner):
    change_password(owner)

    assert get_refresh_status(owner) == 200


@pytest.mark.parametrize(("should_sign_out", "expected"), [(True, 401), (False, 200)])
def test_other_devices_are_signed_out_on_request(client, owner, should_sign_out, expected):
    tablet = ApiUser(client, owner.email)

    change_password(owner, shouldSignOutOtherDevices=should_sign_out)

    assert get_refresh_status(tablet) == expected


def test_other_users_stay_signed_in(owner, operator):
    change_password(owner)

    assert get_refresh_status(operator) == 200


def test_eleventh_password_check_in_a_minute_is_refused(owner):
    statuses = [change_password(owner, currentPassword="wrong").status_code for _ in range(11)]

    assert statuses[-2:] == [422, 429]
