import pytest

OWNER_ROUTES = ["gallery-token", "virtual-slug", "recap", "slideshow-link", "slideshow-token"]
RECAP_BODY = {"recipient": "client@example.com"}


@pytest.mark.parametrize(
    ("route", "path_template"),
    [("gallery-token", "/g/{galleryToken}"), ("virtual-slug", "/v/{virtualSlug}")],
)
def test_regenerated_link_replaces_the_old_one(client, owner, route, path_template):
    event = owner.create_event(date="2099-06-12", virtualEnabled=True)

    owner.post(f"/events/{event['id']}/{route}")

    assert client.get(path_template.format(**event)).status_code == 404
    assert client.get(path_template.format(**owner.list_records("event")[0])).status_code == 200


@pytest.mark.parametrize("route", OWNER_ROUTES)
def test_route_requires_a_token(client, owner, route):
    path = f"/events/{owner.create_event()['id']}/{route}"

    assert client.post(path, json=RECAP_BODY).status_code == 401


@pytest.mark.parametrize("route", OWNER_ROUTES)
def test_assigned_operator_is_forbidden(owner, operator, route):
    event = owner.create_event(operatorIds=[operator.user_id])

    assert operator.post(f"/events/{event['id']}/{route}", json=RECAP_BODY).status_code == 403


@pytest.mark.parametrize("route", OWNER_ROUTES)
def test_event_of_another_account_is_not_found(owner, other_owner, route):
    path = f"/events/{owner.create_event()['id']}/{route}"

    assert other_owner.post(path, json=RECAP_BODY).status_code == 404


@pytest.mark.parametrize("route", OWNER_ROUTES)
def test_malformed_event_id_is_refused(owner, route):
    assert owner.post(f"/events/1/{route}", json=RECAP_BODY).status_code == 422
