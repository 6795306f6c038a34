def create_contact(owner, event, **addresses):
    return owner.create_record(
        "contact",
        eventId=event["id"],
        consentAt="2027-06-12T19:00:00Z",
        consentText="Send me offers.",
        **addresses,
    )


def test_duplicate_email_returns_the_existing_contact(owner):
    event = owner.create_event()
    first = create_contact(owner, event, email="ana@example.com")

    second = create_contact(owner, event, email=" Ana@Example.COM ")

    assert second["id"] == first["id"]


def test_contact_with_both_addresses_joins_two_contacts(owner):
    event = owner.create_event()
    create_contact(owner, event, email="ana@example.com")
    create_contact(owner, event, phone="+14155550123")

    create_contact(owner, event, email="ana@example.com", phone="+14155550123")

    [contact] = owner.list_records("contact")
    assert (contact["email"], contact["phone"]) == ("ana@example.com", "+14155550123")


def test_same_email_at_two_events_is_two_contacts(owner):
    create_contact(owner, owner.create_event(), email="ana@example.com")
    create_contact(owner, owner.create_event(), email="ana@example.com")

    assert len(owner.list_records("contact")) == 2
