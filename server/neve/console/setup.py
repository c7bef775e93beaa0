"""Attaches the editors' console to an application."""

from collections.abc import Iterable, Mapping

from flask import Blueprint, Flask


def init_console(
    app: Flask, environment: Mapping[str, str], blueprints: Iterable[Blueprint]
) -> None:
    console = Blueprint("console", __name__, url_prefix="/console")
    for blueprint in blueprints:
        console.register_blueprint(blueprint)
    app.register_blueprint(console)
