"""Attaches the public API to an application."""

from collections.abc import Iterable

from flask import Flask
from flask_smorest import Api

from neve.api.blueprint import ApiBlueprint, init_response_cache
from neve.api.errors import register_error_handlers
from neve.api.schemas import ErrorSchema


class PublicApi(Api):
    ERROR_SCHEMA = ErrorSchema


def register_api(app: Flask, blueprints: Iterable[ApiBlueprint]) -> Api:
    api = PublicApi(
        app, spec_kwargs={"title": "Névé API", "version": "1", "openapi_version": "3.1.0"}
    )
    for blueprint in blueprints:
        api.register_blueprint(blueprint)
    return api


def init_api(app: Flask, blueprints: Iterable[ApiBlueprint]) -> None:
    register_api(app, blueprints)
    init_response_cache(app)
    register_error_handlers(app)
