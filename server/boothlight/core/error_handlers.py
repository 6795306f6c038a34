from collections.abc import Mapping, Sequence
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DataError
from starlette.exceptions import HTTPException

from boothlight.core.errors import ApiError

UNSTORABLE_VALUE_MESSAGE = "A value contains a NUL character or is out of range."


def build_error_response(status_code: int, code: str, message: str) -> JSONResponse:
    return JSONResponse({"error": {"code": code, "message": message}}, status_code)


def format_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    return "; ".join(f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in errors[:5])


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.detail.code, error.detail.message)

    @app.exception_handler(RequestValidationError)
    def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(422, "invalid_input", format_validation_errors(error.errors()))

    @app.exception_handler(DataError)
    def handle_data_error(_request: Request, _error: DataError) -> JSONResponse:
        return build_error_response(422, "invalid_input", UNSTORABLE_VALUE_MESSAGE)

    @app.exception_handler(HTTPException)
    def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(error.status_code, f"http_{error.status_code}", error.detail)

    @app.exception_handler(Exception)
    def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(500, "server_error", "Internal server error.")
