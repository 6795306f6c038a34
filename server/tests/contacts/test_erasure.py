def create_contact(owner, event, email="ana@example.com"):
    return owner.create_record(
        "contact",
        eventId=event["id"],
        email=email,
        consentAt="2027-06-12T19:00:00Z",
        consentText="Yes",
    )


def create_share(owner, event):
    capture = owner.create_capture(event)
    owner.create_record(
        "share",
        eventId=event["id"],
        captureId=capture["id"],
        channel="email",
        recipient="ana@example.com",
        hasConsent=True,
    )


def test_delete_erases_the_person_at_every_event_and_in_every_share(owner, inbox, run_tasks):
    other_event = owner.create_event()
    create_contact(owner, other_event)
    create_share(owner, other_event)
    run_tasks()

    owner.delete_record("contact", create_contact(owner, owner.create_event())["id"])

    assert "ana@example.com" not in str(owner.pull_changes())


def test_delete_cancels_a_queued_email(owner, inbox, run_tasks):
    event = owner.create_event()
    create_share(owner, event)

    owner.delete_record("contact", create_contact(owner, event)["id"])
    run_tasks()

    assert inbox.messages == []


def test_delete_keeps_other_people(owner):
    event = owner.create_event()
    create_contact(owner, event, "sam@example.com")

    owner.delete_record("contact", create_contact(owner, event)["id"])

    assert [contact["email"] for contact in owner.list_records("contact")] == ["sam@example.com"]
