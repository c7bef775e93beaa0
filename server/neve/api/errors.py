"""JSON error responses."""

from flask import Flask, Response, current_app, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, ServiceUnavailable

from neve.api.schemas import ErrorSchema, list_validation_messages
from neve.clock import get_current_time

RETRY_AFTER_S = 5


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(OperationalError, handle_database_error)
    app.register_error_handler(PoolTimeoutError, handle_database_error)


def handle_http_error(error: HTTPException) -> Response:
    # webargs attaches the validation messages of query parameters as `data`.
    field_messages = getattr(error, "data", {}).get("messages", [])
    message = " ".join(list_validation_messages(field_messages)) or error.description
    content = {"fetched_at": get_current_time(), "code": error.code, "message": message}
    response = jsonify(ErrorSchema().dump(content))
    response.status_code = error.code or 500
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def handle_database_error(error: Exception) -> Response:
    current_app.logger.error("PostgreSQL is unavailable: %s", type(error).__name__)
    return handle_http_error(
        ServiceUnavailable("The database is unavailable.", retry_after=RETRY_AFTER_S)
    )
