from sqlalchemy.orm import Session

from boothlight.contacts.models import Contact
from boothlight.shares.models import Share


def erase_person(session: Session, contact: Contact) -> None:
    """Erase the addresses of `contact` from every contact and share of its account."""
    addresses = [address for address in (contact.email, contact.phone) if address]
    contacts = Contact.select_active(contact.account_id).where(
        Contact.email.in_(addresses) | Contact.phone.in_(addresses)
    )
    for match in session.scalars(contacts):
        match.mark_deleted()
    for share in session.scalars(
        Share.select_active(contact.account_id).where(Share.recipient.in_(addresses))
    ):
        share.recipient = None
        if share.status != "sent":
            share.next_attempt_at = None
            share.mark_deleted()
