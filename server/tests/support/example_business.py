"""An account in which every route succeeds, and which each generated example starts from."""

from datetime import timedelta
from uuid import UUID

from boothlight.auth.models import User
from boothlight.auth.passwords import issue_password_link
from boothlight.core.database import open_transaction
from boothlight.core.redis_client import get_redis
from tests.support.account_snapshot import AccountSnapshot
from tests.support.api_user import ApiUser, add_operator, generate_id, register_owner
from tests.support.clips import encode_numbered_clip
from tests.support.example_account import create_every_record
from tests.support.images import build_jpeg
from tests.support.portfolios import set_published
from tests.support.proposals import create_accepted_proposal, create_draft, start_checkout
from tests.support.renders import create_composition


class ExampleBusiness:
    def __init__(self, client):
        get_redis().flushdb()
        self.snapshot = AccountSnapshot()
        self.client = client
        self.owner = register_owner(client)
        self.users = {
            "owner": self.owner,
            "owner's second device": ApiUser(client, self.owner.email),
            "operator": add_operator(self.owner),
            "unassigned operator": add_operator(self.owner),
            "other owner": register_owner(client),
        }
        # Entity name to the id of its example record, and to that record.
        self.ids = create_every_record(self.owner)
        self.complete_records()
        records_by_id = {
            change["entityId"]: change["payload"] for change in self.owner.pull_changes()["changes"]
        }
        self.records = {entity: records_by_id[record_id] for entity, record_id in self.ids.items()}
        self.create_route_subjects()
        # Ids that are not in this account: another account's, and unknown ones.
        self.other_ids = [self.users["other owner"].create_event()["id"], generate_id()]
        page = self.owner.pull_changes()
        self.cursor, self.initial_changes = page["cursor"], page["changes"]
        self.snapshot.save_rows()

    def complete_records(self):
        """Fill in the optional fields that the pages and the operator's pull depend on."""
        self.composition = create_composition(self.owner)
        event_fields = {
            "designId": self.ids["design"],
            "surveyId": self.ids["survey"],
            "operatorIds": [self.ids["user"], self.users["operator"].user_id],
            "printComposition": self.composition,
            "singlePhotoComposition": self.composition,
        }
        self.owner.upsert_record("event", self.ids["event"], event_fields)
        questions = [
            {"id": generate_id(), "text": "How was it?", "type": question_type}
            for question_type in ("rating", "text")
        ]
        self.owner.upsert_record("survey", self.ids["survey"], {"questions": questions})
        portfolio_fields = {"featuredCaptureIds": [self.ids["capture"]]}
        self.owner.upsert_record("portfolio", self.ids["portfolio"], portfolio_fields)
        set_published(self.owner, True)

    def create_route_subjects(self):
        """Create the records of routes that need another state than the example record's."""
        event = self.records["event"]
        self.draft = create_draft(self.owner)
        self.accepted_proposal = create_accepted_proposal(self.owner)
        self.checkout_reference = start_checkout(self.client, self.accepted_proposal)
        self.empty_capture = self.owner.create_capture(event)
        self.empty_asset = self.owner.create_record("asset", kind="logo")
        self.clip = self.owner.create_capture(event, mode="v360")
        self.owner.upload_file("captures", self.clip, encode_numbered_clip(0.2)).raise_for_status()
        logo = self.owner.create_record("asset", kind="logo")
        self.logo_url = self.owner.upload_file("assets", logo, build_jpeg()).json()["remoteUrl"]
        self.visit_id = generate_id()
        photo_path = f"/v/{event['virtualSlug']}/visits/{self.visit_id}/photo"
        self.client.post(photo_path, files={"file": build_jpeg()}).raise_for_status()
        with open_transaction() as session:
            operator = session.get_one(User, UUID(self.ids["user"]))
            self.password_url = issue_password_link(operator, timedelta(days=1))

    def reset_state(self):
        """Undo the previous example, including its use of rate limits."""
        if self.snapshot.has_changed():
            self.snapshot.restore_rows()
        get_redis().flushdb()
        for user in self.users.values():
            user.renew_access_token()
