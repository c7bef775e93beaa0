"""Attaches the editors' console to an application."""

from collections.abc import Iterable, Mapping

from flask import Blueprint, Flask, url_for
from flask_mail import Mail
from flask_wtf.csrf import generate_csrf
from sqlalchemy.exc import DataError
from werkzeug.middleware.proxy_fix import ProxyFix

from neve.console import labels
from neve.console.config import URL_PREFIX, load_console_config
from neve.console.error_pages import (
    handle_data_error,
    handle_input_error,
    is_script_request,
    register_error_pages,
)
from neve.console.formatting import TEMPLATE_FILTERS
from neve.console.i18n import LANGUAGE_NAMES, get_language, init_i18n, translate_error
from neve.console.live import init_live_updates
from neve.console.navigation import SECTION_GROUPS
from neve.console.security import (
    STATIC_ENDPOINT,
    ConsoleSessionInterface,
    add_security_headers,
    check_request,
)
from neve.editors.setup import init_accounts
from neve.errors import InputError
from neve.mountain_range.views import redirect_until_range_exists


def init_console(
    app: Flask, environment: Mapping[str, str], blueprints: Iterable[Blueprint]
) -> None:
    app.config.update(load_console_config(environment))
    app.session_interface = ConsoleSessionInterface()
    Mail(app)
    init_i18n(app)
    init_accounts(app)
    init_live_updates(app)
    register_error_pages(app)
    _init_templates(app)
    app.register_blueprint(_create_blueprint(blueprints))
    if proxy_count := app.config["PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count)  # type: ignore[method-assign]


def get_asset_url(path: str) -> str:
    return url_for(STATIC_ENDPOINT, filename=path)


def _create_blueprint(blueprints: Iterable[Blueprint]) -> Blueprint:
    console = Blueprint(
        "console",
        __name__,
        url_prefix=URL_PREFIX,
        template_folder="templates",
        static_folder="static/build",
        static_url_path="/static",
    )
    console.before_request(check_request)
    console.before_request(redirect_until_range_exists)
    console.after_request(add_security_headers)
    console.register_error_handler(DataError, handle_data_error)
    console.register_error_handler(InputError, handle_input_error)
    for blueprint in blueprints:
        console.register_blueprint(blueprint)
    return console


def _init_templates(app: Flask) -> None:
    app.jinja_env.trim_blocks = True
    app.jinja_env.lstrip_blocks = True
    app.jinja_env.filters.update(TEMPLATE_FILTERS, translate_error=translate_error)
    app.jinja_env.globals.update(
        generate_csrf=generate_csrf,
        get_asset_url=get_asset_url,
        get_language=get_language,
        is_script_request=is_script_request,
        ASPECT_LABELS=labels.ASPECT_LABELS,
        ATES_LABELS=labels.ATES_LABELS,
        BAND_LABELS=labels.BAND_LABELS,
        DANGER_LABELS=labels.DANGER_LABELS,
        LANGUAGE_NAMES=LANGUAGE_NAMES,
        SECTION_GROUPS=SECTION_GROUPS,
    )
