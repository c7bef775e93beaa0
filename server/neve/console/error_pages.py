"""HTML error pages under /console. Other paths keep the API's JSON errors."""

from flask import Flask, make_response, redirect, render_template, request, url_for
from flask_babel import lazy_gettext
from flask_wtf.csrf import CSRFError
from psycopg.errors import NumericValueOutOfRange
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug import Response
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, Unauthorized

from neve.api import errors as api_errors
from neve.console.i18n import translate_error
from neve.console.security import add_security_headers, is_console_path
from neve.errors import InputError

EXPIRED_LOGIN_MESSAGE = lazy_gettext("Your session has expired. Go back and send the form again.")
DEFAULT_MESSAGE = lazy_gettext("The request could not be completed. Go back and try again.")
MESSAGES = {
    401: EXPIRED_LOGIN_MESSAGE,
    403: lazy_gettext("Only an administrator can open this page."),
    404: lazy_gettext("This page does not exist, or its content was deleted."),
    409: lazy_gettext("Someone else changed this in the meantime. Go back and reload the page."),
    413: lazy_gettext("The upload is too large. Go back and choose a smaller file."),
    429: lazy_gettext("Too many attempts. Try again in 15 minutes."),
    503: lazy_gettext("The database is unavailable. Try again in a moment."),
}


def register_error_pages(app: Flask) -> None:
    # A routing error belongs to no blueprint, so these handlers are application-wide.
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(OperationalError, handle_database_error)
    app.register_error_handler(PoolTimeoutError, handle_database_error)


def handle_http_error(error: HTTPException) -> Response:
    if not is_console_path(request.path):
        return api_errors.handle_http_error(error)
    if isinstance(error, Unauthorized) and request.method == "GET" and not is_script_request():
        next_path = request.full_path.removesuffix("?")
        return redirect(url_for("console.editors.login.sign_in", next=next_path))
    status = 401 if isinstance(error, CSRFError) else error.code or 500
    return _render_error_page(status, str(MESSAGES.get(status, DEFAULT_MESSAGE)))


def handle_database_error(error: Exception) -> Response:
    json_response = api_errors.handle_database_error(error)
    if is_console_path(request.path):
        return _render_error_page(503, str(MESSAGES[503]))
    return json_response


def handle_data_error(error: DataError) -> Response:
    """An id or page number that overflows PostgreSQL's integers names nothing."""
    if not isinstance(error.orig, NumericValueOutOfRange):
        raise error
    return _render_error_page(404, str(MESSAGES[404]))


def handle_input_error(error: InputError) -> Response:
    return _render_error_page(422, translate_error(error))


def is_script_request() -> bool:
    return request.headers.get("X-Requested-With") == "fetch"


def _render_error_page(status: int, message: str) -> Response:
    if is_script_request():
        return make_response({"message": message}, status)
    page = render_template(
        "console/error.html", status=status, message=message, typed_texts=_list_typed_texts()
    )
    return add_security_headers(make_response(page, status))


def _list_typed_texts() -> list[str]:
    """Return the text of a refused form, so that the editor can copy it."""
    if request.endpoint is None or request.headers.get("Sec-Fetch-Site") == "cross-site":
        return []
    try:
        fields = list(request.form.items(multi=True))
    except RequestEntityTooLarge:
        return []
    return [text for name, text in fields if text and name.endswith(("_fr", "_en"))]
