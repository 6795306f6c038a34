import re

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.responses import Response
from starlette.types import ASGIApp, Receive, Scope, Send

from boothlight.core.error_handlers import build_error_response

MEGABYTE = 1024 * 1024
MAX_BODY_MEGABYTES = 5
MAX_UPLOAD_MEGABYTES = 500
UPLOAD_PATH_PATTERN = re.compile(r"/(assets|captures)/[^/]+/upload$")


def exceeds_content_length(headers: Headers, max_megabytes: int) -> bool:
    return int(headers.get("content-length", 0)) > max_megabytes * MEGABYTE


def get_max_megabytes(scope: Scope) -> int:
    is_upload = UPLOAD_PATH_PATTERN.search(scope.get("path", ""))
    return MAX_UPLOAD_MEGABYTES if is_upload else MAX_BODY_MEGABYTES


def build_too_large_response(scope: Scope) -> Response:
    message = f"The request body exceeds the limit of {get_max_megabytes(scope)} MB."
    return build_error_response(413, "too_large", message)


def handle_too_large_stream(request: Request, _error: Exception) -> Response:
    """A body without a Content-Length exceeds its limit only while a route reads it."""
    return build_too_large_response(request.scope)


class BodyLimitMiddleware:
    """Limits request bodies. Only the authenticated upload routes have the larger limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_megabytes = get_max_megabytes(scope)
        handler: ASGIApp = RequestBodyLimitMiddleware(self.app, max_megabytes * MEGABYTE)
        if scope["type"] == "http" and exceeds_content_length(Headers(scope=scope), max_megabytes):
            handler = build_too_large_response(scope)
        await handler(scope, receive, send)
