import pytest


def update_settings(user, **settings):
    return user.upsert_record("event", user.create_event()["id"], {"stillSettings": settings})


def test_omitted_settings_get_their_defaults(owner):
    settings = owner.create_event(stillSettings={"glamStrength": 80})["stillSettings"]

    assert (settings["glamStrength"], settings["gifFrameMs"]) == (80, 500)


@pytest.mark.parametrize(
    "settings",
    [
        {"glamStrength": 101},
        {"gifFrameMs": 0},
        {"keyColor": "green"},
        {"hiddenEffectIds": ["<script>"]},
        {"backgroundAssetIds": ["6f1f7c1e-0c58-4f0b-9d53-0d7d1f3f8a11"] * 13},
    ],
)
def test_invalid_setting_is_rejected(owner, settings):
    assert update_settings(owner, **settings)["status"] == "rejected"


def test_own_background_is_stored(owner):
    asset = owner.create_record("asset", kind="designImage")

    event = owner.create_event(stillSettings={"backgroundAssetIds": [asset["id"]]})

    assert event["stillSettings"]["backgroundAssetIds"] == [asset["id"]]


def test_background_of_another_account_is_not_applied(owner, other_owner):
    asset = other_owner.create_record("asset", kind="designImage")

    assert update_settings(owner, backgroundAssetIds=[asset["id"]])["status"] == "retry"
