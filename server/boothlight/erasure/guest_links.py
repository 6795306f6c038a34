from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from boothlight.captures.models import Capture
from boothlight.core.tokens import hash_token
from boothlight.erasure.models import PurgedGuestLink


def record_purged_links(session: Session, account_id: UUID) -> None:
    guest_tokens = session.scalars(select(Capture.guest_token).filter_by(account_id=account_id))
    rows = [{"token_hash": hash_token(str(guest_token))} for guest_token in guest_tokens]
    if rows:
        session.execute(insert(PurgedGuestLink).on_conflict_do_nothing(), rows)


def is_link_purged(session: Session, guest_token: UUID) -> bool:
    return session.get(PurgedGuestLink, hash_token(str(guest_token))) is not None
