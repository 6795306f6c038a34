import hashlib
from datetime import UTC, datetime
from uuid import UUID, uuid4

from boothlight.auth.credentials import encode_access_token, password_context
from boothlight.auth.models import User
from boothlight.core.database import open_transaction

PASSWORD = "correct horse battery"


def generate_id():
    return str(uuid4())


def generate_email():
    return f"{uuid4().hex}@example.com"


def build_operation(entity, entity_id, payload=None, **overrides):
    return {
        "id": generate_id(),
        "entity": entity,
        "entityId": entity_id,
        "op": "upsert",
        "payload": payload or {},
        "createdAt": datetime.now(UTC).isoformat(),
        **overrides,
    }


class ApiUser:
    """One signed-in device."""

    def __init__(self, client, email):
        self.client = client
        self.email = email
        self.device_id = generate_id()
        self.tokens = client.post("/auth/login", json={"email": email, "password": PASSWORD}).json()
        self.headers = {"Authorization": f"Bearer {self.tokens['accessToken']}"}
        profile = self.get("/auth/profile").json()
        self.user_id = profile["user"]["id"]
        self.account_id = profile["account"]["id"]
        self.session_id = profile["deviceId"]

    def renew_access_token(self):
        access_token = encode_access_token(self.user_id, self.session_id)
        self.headers = {"Authorization": f"Bearer {access_token}"}

    def get(self, path, **options):
        return self.client.get(path, headers=self.headers, **options)

    def post(self, path, **options):
        return self.client.post(path, headers=self.headers, **options)

    def push_operations(self, *operations):
        response = self.post("/sync/push", json={"deviceId": self.device_id, "ops": operations})
        assert response.status_code == 200, response.text
        return response.json()["results"]

    def upsert_record(self, entity, entity_id, payload, **overrides):
        return self.push_operations(build_operation(entity, entity_id, payload, **overrides))[0]

    def delete_record(self, entity, entity_id, **overrides):
        return self.upsert_record(entity, entity_id, {}, op="delete", **overrides)

    def create_record(self, entity, **payload):
        result = self.upsert_record(entity, generate_id(), payload)
        assert result["status"] == "applied", result
        return result["change"]["payload"]

    def create_event(self, **payload):
        return self.create_record("event", **{"name": "Ava & Noah", **payload})

    def create_capture(self, event, **payload):
        defaults = {"eventId": event["id"], "mode": "photo", "guestToken": generate_id()}
        return self.create_record("capture", **defaults | payload)

    def pull_changes(self, since="0"):
        return self.get("/sync/pull", params={"since": since}).json()

    def list_records(self, entity):
        changes = self.pull_changes()["changes"]
        return [
            change["payload"]
            for change in changes
            if (change["entity"], change["op"]) == (entity, "upsert")
        ]

    def upload_file(self, collection, record, content, md5=None):
        return self.post(
            f"/{collection}/{record['id']}/upload",
            files={"file": ("file", content)},
            data={"md5": md5 or hashlib.md5(content).hexdigest()},
        )


def register_owner(client):
    email = generate_email()
    client.post("/auth/register", json={"name": "Maya", "email": email, "password": PASSWORD})
    return ApiUser(client, email)


def add_operator(owner):
    email = generate_email()
    with open_transaction() as session:
        session.add(
            User(
                account_id=UUID(owner.account_id),
                role="operator",
                name="Sam",
                email=email,
                password_hash=password_context.hash(PASSWORD),
            )
        )
    return ApiUser(owner.client, email)
