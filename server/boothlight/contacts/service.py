from sqlalchemy import or_
from sqlalchemy.orm import Session

from boothlight.contacts.models import Contact

ADDRESS_FIELDS = ("email", "phone")


def merge_contact(session: Session, incoming: Contact) -> Contact:
    """Merge a new, unflushed contact with those of its event that share an address.

    Returns the surviving contact; the others become tombstones. The account must be locked.
    """
    addresses = {name: value for name in ADDRESS_FIELDS if (value := getattr(incoming, name))}
    query = Contact.select_active(incoming.account_id).where(
        Contact.event_id == incoming.event_id,
        or_(*(getattr(Contact, name) == value for name, value in addresses.items())),
    )
    with session.no_autoflush:
        matches = session.scalars(query.order_by(Contact.consent_at)).all()
    if not matches:
        return incoming

    survivor, *duplicates = [*matches, incoming]
    email = next((contact.email for contact in [survivor, *duplicates] if contact.email), None)
    phone = next((contact.phone for contact in [survivor, *duplicates] if contact.phone), None)
    for duplicate in duplicates:
        duplicate.mark_deleted()
    # The duplicates release their addresses before the unique constraints see the survivor's.
    session.flush()
    survivor.email, survivor.phone = email, phone
    return survivor
