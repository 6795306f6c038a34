"""A valid request for every route, including the public pages, in which a test replaces a part."""

import json
from datetime import timedelta
from uuid import UUID

from boothlight.auth.models import User
from boothlight.auth.passwords import issue_password_link
from boothlight.core.database import open_transaction
from tests.support.api_user import (
    PASSWORD,
    build_operation,
    generate_email,
    generate_id,
    register_owner,
)
from tests.support.example_account import (
    build_route_bodies,
    create_every_record,
    find_referenced_id,
)
from tests.support.images import build_jpeg
from tests.support.portfolios import set_published
from tests.support.proposals import create_sent_proposal

FORMS = {
    "accept_proposal": {"name": "Priya"},
    "decline_proposal": {"reason": "The date moved."},
    "save_virtual_photo": {"file": "", "joinsGallery": "true"},
    "submit_inquiry": {
        "name": "Ana",
        "email": "ana@example.com",
        "eventDate": "2099-06-12",
        "venue": "The Barn",
        "message": "Are you free?",
    },
    "submit_password": {"password": PASSWORD, "confirmation": PASSWORD},
    "upload_asset": {"file": "", "md5": ""},
    "upload_capture": {"file": "", "md5": ""},
}


def get_last_segment(url):
    return url.rpartition("/")[2]


class ExampleRequests:
    def __init__(self, client):
        self.owner = register_owner(client)
        self.ids = create_every_record(self.owner)
        self.owner.upsert_record("event", self.ids["event"], {"surveyId": self.ids["survey"]})
        set_published(self.owner, True)
        self.cursor = "0"
        # Entity name to the example record as it was created.
        self.records = {change["entity"]: change["payload"] for change in self.pull_new_changes()}
        # The first path segment of each public page to the token or slug that follows it.
        self.link_tokens = {
            "a": "unknown",
            "c": self.records["capture"]["guestToken"],
            "g": self.records["event"]["galleryToken"],
            "p": self.records["proposal"]["publicToken"],
            "password": self.issue_password_token(),
            "r": get_last_segment(self.records["recap"]["pageUrl"]),
            "s": self.records["portfolio"]["slug"],
            "tv": get_last_segment(self.records["slideshowLink"]["pageUrl"]),
            "v": self.records["event"]["virtualSlug"],
        }
        self.visit_id = generate_id()
        photo_path = f"/v/{self.link_tokens['v']}/visits/{self.visit_id}/photo"
        client.post(photo_path, files={"file": build_jpeg()}).raise_for_status()

    def issue_password_token(self):
        with open_transaction() as session:
            operator = session.get_one(User, UUID(self.ids["user"]))
            return get_last_segment(issue_password_link(operator, timedelta(days=1)))

    def renew_link(self, route_name):
        """Replace the link of a form that accepts only one submission."""
        if route_name == "submit_password":
            self.link_tokens["password"] = self.issue_password_token()
        elif route_name in ("accept_proposal", "decline_proposal"):
            self.link_tokens["p"] = create_sent_proposal(self.owner)["publicToken"]

    def pull_new_changes(self):
        page = self.owner.get("/sync/pull", params={"since": self.cursor}).raise_for_status().json()
        self.cursor = page["cursor"]
        return page["changes"] + (self.pull_new_changes() if page["hasMore"] else [])

    def build_bodies(self):
        device = {"installationId": generate_id(), "label": "Booth", "kind": "tablet"}
        credentials = {"email": self.owner.email, "password": PASSWORD, "device": device}
        operation = build_operation("event", generate_id(), {"name": "Gala"}, baseUpdatedAt="1")
        question_id = self.records["survey"]["questions"][0]["id"]
        return build_route_bodies(self.ids) | {
            # The correct password would change or delete the account that later requests use.
            "change_password": {"currentPassword": "incorrect", "newPassword": PASSWORD},
            "delete_account": {"password": "incorrect"},
            "email_virtual_photo": {"email": "ana@example.com", "hasConsent": True},
            "push_operations": {"deviceId": self.owner.device_id, "ops": [operation]},
            "refresh_session": {"refreshToken": self.owner.tokens["refreshToken"]},
            "register_owner": credentials | {"name": "Maya", "email": generate_email()},
            "render_capture": {"templateId": None, "composition": None},
            "request_password_reset": {"email": self.owner.email},
            "save_virtual_answers": {"answers": {question_id: "5"}},
            "set_portfolio_slug": {"slug": self.link_tokens["s"]},
            "sign_in": credentials,
            "sign_out": {"refreshToken": "unknown"},
        }

    def get_parameter(self, route, name):
        if name.endswith(("token", "slug")):
            return self.link_tokens[route.path.split("/")[1]]
        if name.endswith("_id"):
            return find_referenced_id(self.ids | {"visit": self.visit_id}, name)
        return {"variant": "media", "year": "2099"}.get(name)

    def send_request(self, route, *, parameters=None, body=None, form=None):
        """`parameters` and `form` are already percent-encoded, and `body` is JSON text."""
        query_names = [field.alias for field in route.dependant.query_params]
        names = [*route.param_convertors, *query_names]
        values = {name: self.get_parameter(route, name) for name in names} | (parameters or {})
        query = "&".join(f"{key}={values[key]}" for key in query_names if values[key] is not None)
        content_type = "application/x-www-form-urlencoded" if form else "application/json"
        (method,) = route.methods
        return self.owner.client.request(
            method,
            f"{route.path.format_map(values)}?{query}",
            content=form or body or json.dumps(self.build_bodies().get(route.name)),
            headers=self.owner.headers | {"Content-Type": content_type},
        )
