import pytest
from PIL import Image

from boothlight.public_pages import virtual_booth_router
from tests.support.api_user import generate_id
from tests.support.captures import list_tile_ids
from tests.support.images import build_jpeg, encode_image

RATING_ID, CHOICE_ID = generate_id(), generate_id()
QUESTIONS = [
    {"id": RATING_ID, "type": "rating", "text": "How was it?"},
    {"id": CHOICE_ID, "type": "choice", "text": "Whose guest?", "options": ["Ava", "Noah"]},
]


class Visit:
    def __init__(self, client, event):
        self.client = client
        self.path = f"/v/{event['virtualSlug']}/visits/{generate_id()}"

    def save_photo(self, content=None, joins_gallery=True):
        files = {"file": ("blob", content or build_jpeg())}
        return self.client.post(
            f"{self.path}/photo", files=files, data={"joinsGallery": joins_gallery}
        )

    def send_email(self, email="ana@example.com", **fields):
        return self.client.post(f"{self.path}/email", json={"email": email, **fields})

    def send_answers(self, answers):
        return self.client.post(f"{self.path}/survey", json={"answers": answers})


@pytest.fixture
def event(owner):
    survey = owner.create_record("survey", questions=QUESTIONS)
    return owner.create_event(date="2099-06-12", virtualEnabled=True, surveyId=survey["id"])


@pytest.fixture
def visit(client, event):
    return Visit(client, event)


@pytest.fixture
def saved_visit(visit):
    visit.save_photo().raise_for_status()
    return visit


def count_gallery_tiles(client, event):
    return len(list_tile_ids(client.get(f"/g/{event['galleryToken']}")))


def test_photo_joins_the_gallery_by_choice(client, event, saved_visit):
    assert count_gallery_tiles(client, event) == 1


def test_owner_cannot_approve_a_private_photo(client, owner, event, visit):
    visit.save_photo(joins_gallery=False)

    owner.upsert_record("capture", owner.list_records("capture")[0]["id"], {"approved": True})

    assert count_gallery_tiles(client, event) == 0


def test_photo_waits_for_approval_without_auto_approve(client, owner, event, visit):
    owner.upsert_record("event", event["id"], {"autoApprove": False})

    visit.save_photo().raise_for_status()

    assert count_gallery_tiles(client, event) == 0


def test_repeated_upload_makes_one_capture_and_one_session(owner, saved_visit):
    assert saved_visit.save_photo().status_code == 204

    assert len(owner.list_records("capture")) == 1
    assert [item["source"] for item in owner.list_records("boothSession")] == ["virtual"]


@pytest.mark.parametrize(
    "change",
    [{"status": "ended"}, {"status": "archived"}, {"date": None}, {"virtualEnabled": False}],
)
def test_closed_booth_refuses_every_request(client, owner, event, saved_visit, change):
    owner.upsert_record("event", event["id"], change)

    responses = [
        Visit(client, event).save_photo(),
        saved_visit.send_email(),
        saved_visit.send_answers({RATING_ID: "5"}),
    ]

    assert client.get(f"/v/{event['virtualSlug']}").status_code == 410
    assert {response.json()["error"]["code"] for response in responses} == {"booth_closed"}


@pytest.mark.parametrize(
    ("content", "status_code"),
    [
        pytest.param(b"<svg/>", 422, id="not an image"),
        pytest.param(encode_image(Image.new("RGB", (9, 9)), "PNG"), 422, id="not a JPEG"),
        pytest.param(build_jpeg()[:-2000], 422, id="truncated"),
        pytest.param(build_jpeg((1921, 9)), 422, id="too wide"),
        pytest.param(bytes(6_000_000), 413, id="too large"),
    ],
)
def test_bad_file_is_refused(owner, visit, content, status_code):
    assert visit.save_photo(content).status_code == status_code
    assert owner.list_records("capture") == []


def test_email_has_the_wording_of_the_event(owner, event, saved_visit, inbox, run_tasks):
    owner.upsert_record(
        "event", event["id"], {"emailSubject": "From Acme", "emailMessage": "Cheers!"}
    )

    saved_visit.send_email()
    run_tasks()

    assert inbox.messages[0]["Subject"] == "From Acme"
    assert "Cheers!" in inbox.messages[0].get_body(["plain"]).get_content()


def test_guest_cannot_add_email_text(saved_visit):
    assert saved_visit.send_email(message="Buy now").status_code == 422


def test_email_needs_a_saved_photo(visit):
    assert visit.send_email().status_code == 404


def test_repeated_email_request_sends_one_email(saved_visit, inbox, run_tasks):
    saved_visit.send_email()
    saved_visit.send_email()
    run_tasks()

    assert len(inbox.messages) == 1


def test_no_contact_is_saved_without_consent(owner, saved_visit):
    saved_visit.send_email().raise_for_status()

    assert owner.list_records("contact") == []


def test_consent_saves_one_contact_with_its_wording(client, owner, event):
    owner.upsert_record("event", event["id"], {"consentText": "Send me offers."})

    for visit in (Visit(client, event), Visit(client, event)):
        visit.save_photo()
        visit.send_email(hasConsent=True).raise_for_status()

    contacts = owner.list_records("contact")
    assert [(item["email"], item["source"], item["consentText"]) for item in contacts] == [
        ("ana@example.com", "virtual", "Send me offers.")
    ]


def test_consent_given_on_a_second_send_saves_the_contact(owner, saved_visit):
    saved_visit.send_email()

    saved_visit.send_email(hasConsent=True)

    assert len(owner.list_records("contact")) == 1


def test_photo_is_emailed_to_three_addresses_at_most(saved_visit):
    responses = [saved_visit.send_email(f"guest{index}@example.com") for index in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


def test_emails_to_one_recipient_are_rate_limited(client, event, saved_visit, monkeypatch):
    monkeypatch.setattr(virtual_booth_router, "RECIPIENT_LIMIT", "1/hour")
    second_visit = Visit(client, event)
    second_visit.save_photo()

    saved_visit.send_email()

    assert second_visit.send_email().status_code == 429


@pytest.mark.parametrize(
    ("name", "limit"), [("ADDRESS_LIMITS", ["1/hour"]), ("EVENT_LIMIT", "1/hour")]
)
def test_photos_are_rate_limited(client, event, monkeypatch, name, limit):
    monkeypatch.setattr(virtual_booth_router, name, limit)

    assert [Visit(client, event).save_photo().status_code for _ in range(2)] == [204, 429]


def test_first_answers_of_a_visit_are_saved_with_their_questions(owner, saved_visit):
    saved_visit.send_answers({RATING_ID: "4", CHOICE_ID: "Ava", generate_id(): "Removed"})
    saved_visit.send_answers({RATING_ID: "1"})

    [response] = owner.list_records("surveyResponse")
    assert response["source"] == "virtual"
    assert [(item["questionText"], item["value"]) for item in response["answers"]] == [
        ("How was it?", 4),
        ("Whose guest?", "Ava"),
    ]


@pytest.mark.parametrize("answers", [{RATING_ID: "6"}, {CHOICE_ID: "Mia"}, {}])
def test_answer_outside_the_options_is_refused(saved_visit, answers):
    assert saved_visit.send_answers(answers).status_code == 422
