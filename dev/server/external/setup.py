from flask import Flask

from dev.server.external import avalanche_canada, geomet, reports, stations, webcams


def init_external_services(app: Flask) -> None:
    """Register the stand-ins of the polled services."""
    for module in (avalanche_canada, geomet, reports, stations, webcams):
        app.register_blueprint(module.blueprint, url_prefix="/external")
