"""The checks and headers that apply to every console request."""

from collections.abc import Callable
from typing import Any, TypeVar

from flask import Flask, Request, Response, current_app, request
from flask.sessions import SecureCookieSession, SecureCookieSessionInterface
from flask_login import current_user
from flask_wtf.csrf import CSRFError, validate_csrf
from werkzeug.exceptions import Forbidden, NotFound, Unauthorized
from wtforms import ValidationError

from neve.console.config import URL_PREFIX

View = TypeVar("View", bound=Callable[..., Any])

STATIC_ENDPOINT = "console.static"
SAFE_METHODS = ("GET", "HEAD", "OPTIONS")
MAX_REQUEST_BYTES = 100_000_000
MAX_FORM_TEXT_BYTES = 5_000_000
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data: blob:; worker-src 'self' blob:; "
        "object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


class ConsoleSessionInterface(SecureCookieSessionInterface):
    """Opens no session outside the console, so the API has no cookie and no `Vary: Cookie`."""

    def open_session(self, app: Flask, request: Request) -> SecureCookieSession | None:
        return super().open_session(app, request) if is_console_path(request.path) else None


def is_console_path(path: str) -> bool:
    return path == URL_PREFIX or path.startswith(f"{URL_PREFIX}/")


def allow_anonymous(view: View) -> View:
    vars(view)["allows_anonymous"] = True
    return view


def allow_request_size(max_bytes: int) -> Callable[[View], View]:
    """Replace MAX_REQUEST_BYTES for one view."""

    def decorate_view(view: View) -> View:
        vars(view)["max_request_bytes"] = max_bytes
        return view

    return decorate_view


def require_administrator() -> None:
    if not current_user.is_administrator:
        raise Forbidden


def check_request() -> None:
    """Enforce the login, the size limit and the CSRF token, in that order."""
    if request.endpoint == STATIC_ENDPOINT:
        return
    # PostgreSQL rejects a null character in any query parameter.
    if "\0" in request.path:
        raise NotFound
    view = current_app.view_functions[str(request.endpoint)]
    request.max_form_memory_size = request.max_content_length = MAX_FORM_TEXT_BYTES
    if current_user.is_authenticated:
        request.max_content_length = getattr(view, "max_request_bytes", MAX_REQUEST_BYTES)
    elif not getattr(view, "allows_anonymous", False):
        raise Unauthorized
    if request.method not in SAFE_METHODS:
        try:
            validate_csrf(request.headers.get("X-CSRFToken") or request.form.get("csrf_token"))
        except ValidationError as error:
            raise CSRFError from error


def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    response.headers.setdefault("Cache-Control", "private, no-cache")
    return response
