"""The page behind an operator's invitation and a password reset link."""

from typing import Annotated

from fastapi import APIRouter, Form, Response
from sqlalchemy.orm import Session

from boothlight.accounts.branding import Branding, load_branding
from boothlight.auth.models import User
from boothlight.auth.passwords import find_link_user, redeem_password_link
from boothlight.auth.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from boothlight.core.database import DatabaseSession, open_transaction
from boothlight.core.errors import ConflictError, NotFoundError
from boothlight.public_pages.responses import render_message_page, render_page

router = APIRouter(prefix="/password", include_in_schema=False)

FormText = Annotated[str, Form()]


def render_expired_page() -> Response:
    message = (
        "Each link works once, for a limited time. For an invitation, ask the owner to send it "
        "again. To reset a password, tap “Forgot password?” in the app."
    )
    return render_message_page("This link has expired", message, 410)


def render_form_page(session: Session, user: User, error: str | None = None) -> Response:
    return render_page(
        "password.html",
        load_branding(session, user.account_id) if user.invited_email else Branding(),
        status_code=422 if error else 200,
        user=user,
        error=error,
        min_length=MIN_PASSWORD_LENGTH,
    )


def get_form_error(password: str, confirmation: str) -> str | None:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        return f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
    return None if password == confirmation else "Those passwords don’t match. Try again."


@router.get("/{token}")
def get_password_page(token: str, session: DatabaseSession) -> Response:
    user = find_link_user(session, token)
    return render_form_page(session, user) if user else render_expired_page()


@router.post("/{token}")
def submit_password(token: str, password: FormText = "", confirmation: FormText = "") -> Response:
    try:
        with open_transaction() as session:
            user = find_link_user(session, token)
            if user is None:
                return render_expired_page()
            if error := get_form_error(password, confirmation):
                return render_form_page(session, user, error)
            redeem_password_link(session, user, token, password)
    except NotFoundError:
        return render_expired_page()
    except ConflictError:
        message = "Ask the owner to invite you at a different address."
        return render_message_page("This email already has an account", message, 409)
    message = f"Open the Boothlight app and sign in as {user.email}."
    return render_message_page("Your password is set", message, 200)
