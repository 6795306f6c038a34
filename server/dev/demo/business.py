"""Creates the demo business, then runs `seed_records` of each `seed_*.py` in name order."""

from importlib import import_module
from pathlib import Path

import bcrypt
from sqlalchemy import select

from boothlight.accounts.models import Account
from boothlight.auth.models import User
from boothlight.auth.schemas import RegisterRequest
from boothlight.auth.service import register_owner, sign_out
from boothlight.core.database import open_transaction

DEMO_EMAIL = "owner@goldenhour.example"
DEMO_PASSWORD = "golden-hour-demo"
DEMO_PIN = "1234"


def seed_demo_business() -> None:
    owner_query = select(User).where(User.email == DEMO_EMAIL)
    with open_transaction() as session:
        if session.scalar(owner_query):
            return
        request = RegisterRequest(name="Maya Torres", email=DEMO_EMAIL, password=DEMO_PASSWORD)
        sign_out(session, register_owner(session, request).refresh_token)
        account = session.get_one(Account, session.scalars(owner_query).one().account_id)
        account.business_name = "Golden Hour Booths"
        account.time_zone = "America/Los_Angeles"
        account.exit_pin = bcrypt.hashpw(DEMO_PIN.encode(), bcrypt.gensalt(6)).decode()
        for path in sorted(Path(__file__).parent.glob("seed_*.py")):
            import_module(f"dev.demo.{path.stem}").seed_records(session, account)
            session.flush()
