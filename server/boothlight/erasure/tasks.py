"""Each task removes files before the rows that locate them, so an interrupted run can repeat."""

import logging
import shutil
from datetime import datetime

from celery import shared_task
from sqlalchemy import delete, select, update

from boothlight.accounts.models import Account
from boothlight.assets.models import Asset
from boothlight.captures.models import Capture
from boothlight.core.change_tracking import lock_account
from boothlight.core.clock import get_current_time, to_microseconds
from boothlight.core.database import open_transaction
from boothlight.core.storage import resolve_media_path
from boothlight.core.uploaded_row import UploadedRow
from boothlight.emails.models import OutgoingEmail
from boothlight.erasure.guest_links import record_purged_links
from boothlight.erasure.models import PurgedAccount
from boothlight.erasure.service import PURGE_DELAY
from boothlight.shares.models import Share

logger = logging.getLogger(__name__)

PERIODIC_TASKS = {
    "erasure.purge_accounts": 3600,
    "erasure.purge_files": 3600,
    "erasure.purge_emails": 3600,
    "erasure.purge_recipients": 3600,
}
MAX_ROWS_PER_RUN = 10_000


def get_purge_cutoff() -> datetime:
    return get_current_time() - PURGE_DELAY


def remove_directory(relative_path: str) -> bool:
    """Return whether the directory is absent. One failure does not stop the rest of the run."""
    directory = resolve_media_path(relative_path)
    try:
        if directory.exists():
            shutil.rmtree(directory)
    except OSError:
        logger.exception("directory=%s was not removed; the next run retries", directory)
        return False
    return True


@shared_task(name="erasure.purge_accounts")
def purge_accounts() -> None:
    query = select(Account.id).where(Account.deleted_at <= get_purge_cutoff())
    with open_transaction() as session:
        account_ids = session.scalars(query).all()
    for account_id in account_ids:
        if remove_directory(str(account_id)):
            with open_transaction() as session:
                record_purged_links(session, account_id)
                session.merge(PurgedAccount(id=account_id))
                # Every table with the account's data cascades from `accounts`.
                session.execute(delete(Account).where(Account.id == account_id))


def purge_row_files(model: type[UploadedRow]) -> None:
    # A `byte_size` of 0 marks a purged row. `upload_path` cannot: it is also None for a row that
    # was deleted during its upload, which leaves a file.
    query = select(model).where(
        model.deleted_at <= get_purge_cutoff(), model.byte_size.is_distinct_from(0)
    )
    with open_transaction() as session:
        rows = session.scalars(query.limit(MAX_ROWS_PER_RUN)).all()
    purged_ids = [row.id for row in rows if remove_directory(row.media_directory)]
    with open_transaction() as session:
        session.execute(
            update(model).where(model.id.in_(purged_ids)).values(upload_path=None, byte_size=0)
        )


@shared_task(name="erasure.purge_files")
def purge_files() -> None:
    purge_row_files(Capture)
    purge_row_files(Asset)


@shared_task(name="erasure.purge_emails")
def purge_emails() -> None:
    with open_transaction() as session:
        session.execute(
            delete(OutgoingEmail).where(
                OutgoingEmail.status != "queued", OutgoingEmail.created_at <= get_purge_cutoff()
            )
        )


@shared_task(name="erasure.purge_recipients")
def purge_recipients() -> None:
    """Without consent, a failed share keeps its address only while the owner may retry it."""
    query = select(Share).where(
        Share.status == "failed",
        ~Share.has_consent,
        Share.recipient.is_not(None),
        Share.server_updated_at <= to_microseconds(get_purge_cutoff()),
    )
    with open_transaction() as session:
        account_ids = set(session.scalars(query.with_only_columns(Share.account_id)))
    for account_id in account_ids:
        with open_transaction() as session:
            lock_account(session, account_id)
            for share in session.scalars(query.where(Share.account_id == account_id)):
                share.mark_deleted()
