import pytest

from tests.support.api_user import ApiUser, build_operation

PHOTO_LAYER = {"id": "photo", "type": "photo", "x": 0, "y": 0, "w": 600, "h": 400}
WHITE, RED, GREEN, BLUE, BLACK = "#FFFFFF", "#FF0000", "#00FF00", "#0000FF", "#000000"


def build_design(**fields):
    return {
        "name": "Garden",
        "size": "4x6",
        "orientation": "portrait",
        "accentColor": WHITE,
        "layers": [PHOTO_LAYER],
        "photoSlots": 1,
        **fields,
    }


def build_save(base, **fields):
    payload = build_design(**{"name": base["name"], **fields})
    return build_operation("design", base["id"], payload, baseUpdatedAt=base["serverUpdatedAt"])


def push_save(device, base, **fields):
    return device.push_operations(build_save(base, **fields))[0]


def save_color(device, base, color):
    return push_save(device, base, accentColor=color)["change"]["payload"]


def list_versions(device):
    return sorted((item["name"], item["accentColor"]) for item in device.list_records("design"))


@pytest.fixture
def tablet(owner):
    return ApiUser(owner.client, owner.email)


@pytest.fixture
def design(owner):
    return owner.create_record("design", **build_design())


def test_edit_of_the_latest_version_replaces_it(tablet, design):
    save_color(tablet, design, RED)

    assert list_versions(tablet) == [("Garden", RED)]


def test_offline_saves_from_one_device_make_no_copy(owner, design):
    save_color(owner, design, RED)
    save_color(owner, design, GREEN)

    assert list_versions(owner) == [("Garden", GREEN)]


def test_save_with_no_base_from_the_creating_device_makes_no_copy(owner, design):
    owner.upsert_record("design", design["id"], build_design(accentColor=RED))

    assert list_versions(owner) == [("Garden", RED)]


def test_edits_on_two_devices_keep_both(owner, tablet, design):
    save_color(tablet, design, RED)

    save_color(owner, design, GREEN)

    assert list_versions(owner) == [("Garden", RED), ("Garden (copy)", GREEN)]


def test_identical_edits_on_two_devices_make_no_copy(owner, tablet, design):
    save_color(tablet, design, RED)

    save_color(owner, design, RED)

    assert list_versions(owner) == [("Garden", RED)]


def test_several_conflicting_offline_saves_make_one_copy(owner, tablet, design):
    save_color(tablet, design, RED)

    owner.push_operations(
        build_save(design, accentColor=GREEN), build_save(design, accentColor=BLUE)
    )

    assert list_versions(owner) == [("Garden", RED), ("Garden (copy)", BLUE)]


def test_replayed_conflicting_save_returns_the_same_copy(owner, tablet, design):
    save_color(tablet, design, RED)
    operation = build_save(design, accentColor=GREEN)
    [first_result] = owner.push_operations(operation)

    [second_result] = owner.push_operations(operation)

    assert second_result["change"]["entityId"] == first_result["change"]["entityId"]
    assert len(owner.list_records("design")) == 2


def test_copy_that_another_device_edited_is_not_overwritten(owner, tablet, design):
    save_color(tablet, design, RED)
    copy = save_color(owner, design, GREEN)
    save_color(tablet, copy, BLACK)

    save_color(owner, design, BLUE)

    expected = [("Garden", RED), ("Garden (copy)", BLACK), ("Garden (copy)", BLUE)]
    assert list_versions(owner) == expected


def test_save_after_its_copy_was_deleted_makes_another_copy(owner, tablet, design):
    save_color(tablet, design, RED)
    copy = save_color(owner, design, GREEN)
    tablet.delete_record("design", copy["id"])

    save_color(owner, design, BLUE)

    assert list_versions(owner) == [("Garden", RED), ("Garden (copy)", BLUE)]


def test_save_after_another_device_deleted_the_design_is_kept_as_a_copy(owner, tablet, design):
    tablet.delete_record("design", design["id"])

    save_color(owner, design, GREEN)

    assert list_versions(owner) == [("Garden (copy)", GREEN)]


def test_edit_from_a_device_with_a_slow_clock_is_applied(owner, tablet, design):
    latest = save_color(owner, design, RED)
    operation = build_save(latest, accentColor=GREEN) | {"createdAt": "2020-01-01T00:00:00Z"}

    tablet.push_operations(operation)

    assert list_versions(owner) == [("Garden", GREEN)]


def test_name_of_a_copy_stays_within_80_characters(owner, tablet):
    design = owner.create_record("design", **build_design(name="x" * 80))
    save_color(tablet, design, RED)

    copy = save_color(owner, design, GREEN)

    assert copy["name"] == "x" * 73 + " (copy)"


def test_offline_delete_keeps_a_later_edit_as_a_copy(owner, tablet, design):
    deletion = build_operation("design", design["id"], op="delete")
    save_color(owner, design, RED)

    tablet.push_operations(deletion)

    assert list_versions(owner) == [("Garden (copy)", RED)]


def test_delete_after_the_last_edit_leaves_no_design(owner, tablet, design):
    save_color(owner, design, RED)

    tablet.delete_record("design", design["id"])

    assert list_versions(owner) == []


@pytest.mark.parametrize(
    "fields",
    [
        {"layers": [PHOTO_LAYER] + [PHOTO_LAYER | {"type": "logo"}] * 100},
        {"layers": [PHOTO_LAYER] * 5, "photoSlots": 5},
        {"layers": [], "photoSlots": 0},
        {"photoSlots": 2},
        {"layers": [PHOTO_LAYER | {"w": 0}]},
    ],
)
def test_invalid_design_is_rejected(owner, design, fields):
    assert push_save(owner, design, **fields)["status"] == "rejected"


def test_layer_cannot_use_an_image_of_another_account(owner, other_owner, design):
    asset = other_owner.create_record("asset", kind="designImage")
    image_layer = PHOTO_LAYER | {"type": "image", "assetId": asset["id"]}

    result = push_save(owner, design, layers=[PHOTO_LAYER, image_layer])

    assert result["error"]["code"] == "missing_parent"


def test_design_of_another_account_is_not_found(other_owner, design):
    assert push_save(other_owner, design)["error"]["code"] == "not_found"


def test_operator_may_not_edit_a_design(operator, design):
    assert push_save(operator, design)["error"]["code"] == "forbidden"


def test_operator_pulls_only_the_designs_of_assigned_events(owner, operator, design):
    owner.create_record("design", **build_design(name="Unused"))
    owner.create_event(designId=design["id"], operatorIds=[operator.user_id])

    assert list_versions(operator) == [("Garden", WHITE)]
