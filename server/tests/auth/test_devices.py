from tests.support.api_user import PASSWORD, generate_id
from tests.support.passwords import get_refresh_status


def get_device_id(user):
    return user.get("/auth/profile").json()["deviceId"]


def sign_out_device(user, device_id):
    return user.client.delete(f"/auth/devices/{device_id}", headers=user.headers)


def sign_in_tablet(user, installation_id):
    device = {"installationId": installation_id, "label": "iPad", "kind": "tablet"}
    body = {"email": user.email, "password": PASSWORD, "device": device}
    user.client.post("/auth/login", json=body)


def list_tablets(owner):
    return [device for device in owner.list_records("device") if device["kind"] == "tablet"]


def test_owner_pulls_the_devices_of_operators(owner, operator):
    sign_in_tablet(operator, generate_id())

    [tablet] = list_tablets(owner)
    assert (tablet["label"], tablet["userId"]) == ("iPad", operator.user_id)


def test_operator_pulls_no_devices(operator):
    assert operator.list_records("device") == []


def test_label_survives_signing_in_again(owner):
    installation_id = generate_id()
    sign_in_tablet(owner, installation_id)
    owner.upsert_record("device", list_tablets(owner)[0]["id"], {"label": "Booth 2"})

    sign_in_tablet(owner, installation_id)

    assert [tablet["label"] for tablet in list_tablets(owner)] == ["Booth 2"]


def test_remote_sign_out_revokes_both_tokens_at_once(owner, operator):
    sign_out_device(owner, get_device_id(operator))

    assert (operator.get("/sync/pull").status_code, get_refresh_status(operator)) == (401, 401)


def test_operator_cannot_sign_out_a_device(owner, operator):
    assert sign_out_device(operator, get_device_id(owner)).status_code == 403


def test_device_of_another_account_is_not_found(owner, other_owner):
    assert sign_out_device(other_owner, get_device_id(owner)).status_code == 404


def test_malformed_device_id_is_refused(owner):
    assert sign_out_device(owner, "tablet").status_code == 422
