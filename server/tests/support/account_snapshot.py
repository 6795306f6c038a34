from sqlalchemy import select, text

from boothlight.accounts.models import Account
from boothlight.core.database import Base, open_transaction


class AccountSnapshot:
    """Saves and restores the rows of every account that is registered after its construction."""

    def __init__(self):
        with open_transaction() as session:
            earlier_ids = session.scalars(select(Account.id)).all()
        self.parameters = {"ids": earlier_ids}
        self.rows_by_table = {}
        self.saved_clocks = None

    def save_rows(self):
        with open_transaction() as session:
            for table in Base.metadata.sorted_tables:
                # A table with no account_id is saved whole; a restore skips the rows that remain.
                condition = "account_id != ALL(:ids)" if "account_id" in table.c else "true"
                query = f"SELECT jsonb_agg(row)::text FROM {table.name} row WHERE {condition}"
                self.rows_by_table[table.name] = session.scalar(text(query), self.parameters)
        self.saved_clocks = self.read_clocks()

    def read_clocks(self):
        query = "SELECT id, change_clock FROM accounts WHERE id != ALL(:ids)"
        with open_transaction() as session:
            return dict(session.execute(text(query), self.parameters).all())

    def has_changed(self):
        """Return whether an account was registered, or a synced row of one was written."""
        return self.read_clocks() != self.saved_clocks

    def delete_accounts(self):
        with open_transaction() as session:
            session.execute(text("DELETE FROM accounts WHERE id != ALL(:ids)"), self.parameters)

    def restore_rows(self):
        self.delete_accounts()
        with open_transaction() as session:
            for name, rows in self.rows_by_table.items():
                source = f"jsonb_populate_recordset(NULL::{name}, CAST(:rows AS jsonb))"
                statement = f"INSERT INTO {name} SELECT * FROM {source} ON CONFLICT DO NOTHING"
                session.execute(text(statement), {"rows": rows})
