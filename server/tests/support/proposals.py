import hashlib
import hmac
import json
import re
import time

ITEMS = [
    {"name": "Open-air booth", "qty": 2, "unitPrice": 15000},
    {"name": "360 video", "qty": 1, "unitPrice": 20000},
]


def create_draft(owner, **fields):
    defaults = {
        "clientName": "Priya Shah",
        "clientEmail": "priya@example.com",
        "eventDate": "2099-09-04",
        "items": ITEMS,
        "depositPct": 25,
    }
    return owner.create_record("proposal", **defaults | fields)


def read_proposal(owner):
    (proposal,) = owner.list_records("proposal")
    return proposal


def send_proposal(owner, proposal, channel="link"):
    return owner.post(f"/proposals/{proposal['id']}/send", json={"channel": channel})


def create_sent_proposal(owner, **fields):
    proposal = create_draft(owner, **fields)
    assert send_proposal(owner, proposal).status_code == 200
    return proposal


def accept_proposal(client, proposal, name="Priya A. Shah"):
    return client.post(f"{proposal['pageUrl']}/accept", data={"name": name})


def create_accepted_proposal(owner, **fields):
    proposal = create_sent_proposal(owner, **fields)
    accept_proposal(owner.client, proposal)
    return proposal


def record_payment(owner, proposal, amount_cents, **fields):
    return owner.create_record(
        "recordedPayment",
        proposalId=proposal["id"],
        amountCents=amount_cents,
        method="cash",
        receivedOn="2027-06-12",
        **fields,
    )


def start_checkout(client, proposal):
    """Return the reference of a new checkout."""
    page = client.post(f"{proposal['pageUrl']}/checkout")
    return re.search(r"/fake-gateway/([\w-]+)", page.text)[1]


def build_webhook(reference, *, secret="fake-gateway-webhook-secret", age_seconds=0, **fields):
    """Return the keyword arguments of a POST, signed independently of the server's code."""
    defaults = {"outcome": "succeeded", "amountCents": 12500, "currency": "USD"}
    body = json.dumps({"reference": reference} | defaults | fields)
    timestamp = int(time.time()) - age_seconds
    digest = hmac.new(secret.encode(), f"{timestamp}.{body}".encode(), hashlib.sha256).hexdigest()
    return {"content": body, "headers": {"Payment-Signature": f"t={timestamp},v1={digest}"}}


def post_webhook(client, reference, **options):
    return client.post("/webhooks/payment", **build_webhook(reference, **options))


def list_email_texts(inbox, recipient):
    return [
        message.get_body(["plain"]).get_content()
        for message in inbox.messages
        if message["To"] == recipient
    ]
