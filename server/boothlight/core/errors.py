from boothlight.core.schemas import CamelModel


class ErrorDetail(CamelModel):
    code: str
    message: str


class ErrorResponse(CamelModel):
    error: ErrorDetail


class ApiError(Exception):
    """The app selects its own wording by `code`; `message` names the parameter and value."""

    status_code = 400
    default_code = "bad_request"

    def __init__(self, message: str, code: str | None = None) -> None:
        super().__init__(message)
        self.detail = ErrorDetail(code=code or self.default_code, message=message)


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"


class MissingParentError(ConflictError):
    default_code = "missing_parent"


class TooLargeError(ApiError):
    status_code = 413
    default_code = "too_large"


class InvalidInputError(ApiError):
    status_code = 422
    default_code = "invalid_input"


class RateLimitError(ApiError):
    status_code = 429
    default_code = "rate_limited"
