from sqlalchemy import Select, select

from boothlight.accounts.models import Account
from boothlight.core.sync_entity import RowT


def select_public(model: type[RowT]) -> Select[RowT]:
    """Start a query for a public link: it excludes tombstones and deleted accounts."""
    return (
        select(model)
        .join(Account, Account.id == model.account_id)
        .where(model.deleted_at.is_(None), Account.deleted_at.is_(None))
    )
