import logging
import mimetypes
import secrets
from pathlib import Path

from fastapi.responses import FileResponse, HTMLResponse

from boothlight.accounts.branding import Branding
from boothlight.core.storage import resolve_media_path
from boothlight.core.templates import render_template

logger = logging.getLogger(__name__)

STATIC_DIRECTORY = Path(__file__).parent / "static"

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self' 'nonce-{nonce}'; "
    "img-src 'self' blob:; media-src 'self' blob:; font-src 'self'; connect-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)


def render_page(
    template_name: str,
    branding: Branding,
    *,
    status_code: int = 200,
    is_indexable: bool = False,
    **context: object,
) -> HTMLResponse:
    nonce = secrets.token_urlsafe(12)
    headers = {
        "Cache-Control": "no-store",
        "Content-Security-Policy": CONTENT_SECURITY_POLICY.format(nonce=nonce),
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
        "X-Robots-Tag": "all" if is_indexable else "noindex",
    }
    html = render_template(template_name, branding=branding, nonce=nonce, **context)
    return HTMLResponse(html, status_code, headers)


def render_message_page(
    heading: str, message: str, status_code: int, branding: Branding | None = None
) -> HTMLResponse:
    return render_page(
        "message.html",
        branding or Branding(),
        status_code=status_code,
        heading=heading,
        message=message,
    )


def render_not_found_page() -> HTMLResponse:
    message = "Check that you have the whole link, or ask the person who sent it for a new one."
    return render_message_page("We can’t find that page", message, 404)


def build_media_response(
    relative_path: str, content_type: str | None, download_name: str | None = None
) -> FileResponse | HTMLResponse:
    """`download_name` has no extension; with it, the browser saves the file."""
    path = resolve_media_path(relative_path)
    if not path.is_file():
        logger.error("relative_path=%s is missing from MEDIA_ROOT", relative_path)
        return render_not_found_page()
    extension = mimetypes.guess_extension(content_type or "") or ""
    return FileResponse(
        path,
        media_type=content_type,
        filename=download_name + extension if download_name else None,
        headers={
            "Cache-Control": "private, max-age=60",
            "X-Content-Type-Options": "nosniff",
            "X-Robots-Tag": "noindex",
        },
    )
