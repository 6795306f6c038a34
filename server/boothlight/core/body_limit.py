from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from boothlight.core.error_handlers import build_error_response

MEGABYTE = 1024 * 1024
MAX_BODY_MEGABYTES = 5
MAX_UPLOAD_MEGABYTES = 500


def exceeds_content_length(headers: Headers, max_megabytes: int) -> bool:
    return int(headers.get("content-length", 0)) > max_megabytes * MEGABYTE


class BodyLimitMiddleware:
    """Limits request bodies. A path that ends in `/upload` has the larger limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_upload = scope.get("path", "").endswith("/upload")
        max_megabytes = MAX_UPLOAD_MEGABYTES if is_upload else MAX_BODY_MEGABYTES
        handler: ASGIApp = RequestBodyLimitMiddleware(self.app, max_megabytes * MEGABYTE)
        if scope["type"] == "http" and exceeds_content_length(Headers(scope=scope), max_megabytes):
            message = f"The request body exceeds the limit of {max_megabytes} MB."
            handler = build_error_response(413, "too_large", message)
        await handler(scope, receive, send)
