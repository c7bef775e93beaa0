"""Selects the console's language and translates its messages."""

from functools import cache
from io import BytesIO

from babel.messages.mofile import write_mo
from babel.support import NullTranslations, Translations
from flask import Flask, current_app, has_request_context, request, session
from flask_babel import Babel, Domain, get_babel, get_locale, gettext

from neve.console.catalogs import list_packages, read_catalog
from neve.console.formatting import get_range_zone
from neve.errors import InputError

LANGUAGE_NAMES = {"fr": "Français", "en": "English"}


class PackageDomain(Domain):
    """Compiles the packages' catalogs in memory, so that no build step can be missed."""

    def get_translations(self) -> NullTranslations:
        if get_language() == "fr":
            return _merge_catalogs(_get_current_package())
        return NullTranslations()


def init_i18n(app: Flask) -> None:
    Babel(app, locale_selector=_select_language, timezone_selector=get_range_zone)
    get_babel(app).domain_instance = PackageDomain()
    app.jinja_env.policies["ext.i18n.trimmed"] = True


def get_language() -> str:
    return get_locale().language


def translate_error(error: InputError) -> str:
    return error.format_message(gettext)


def _select_language() -> str:
    if not has_request_context():
        return "en"
    browser_languages = (tag[:2].lower() for tag in request.accept_languages.values())
    supported_languages = (language for language in browser_languages if language in LANGUAGE_NAMES)
    return session.get("language") or next(supported_languages, "en")


def _get_current_package() -> str:
    if has_request_context() and request.blueprint:
        return current_app.blueprints[request.blueprint].import_name.split(".")[1]
    return "console"


@cache
def _compile_catalog(package: str) -> Translations:
    compiled_file = BytesIO()
    write_mo(compiled_file, read_catalog(package))
    compiled_file.seek(0)
    return Translations(compiled_file)


@cache
def _merge_catalogs(preferred_package: str) -> Translations:
    """Merge all catalogs. `preferred_package` wins, since French adjectives vary by subject."""
    translations = Translations()
    for package in (*list_packages(), "console", preferred_package):
        translations.merge(_compile_catalog(package))
    translations.plural = _compile_catalog("console").plural
    return translations
