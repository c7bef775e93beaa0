"""Runs the real application, with the stand-ins under /dev: `python -m dev.server.serve`."""

import logging
import os

from flask import Flask
from werkzeug.middleware.dispatcher import DispatcherMiddleware
from werkzeug.serving import run_simple

from dev.server import faults
from dev.server.app import create_dev_app
from dev.server.console_stand_ins import init_console_stand_ins
from dev.server.environment import API_PORT
from dev.server.external.setup import init_external_services
from dev.server.gateway import create_gateway


def create_stand_in_app() -> Flask:
    app = Flask(__name__)
    app.register_blueprint(faults.blueprint)
    init_external_services(app)
    init_console_stand_ins(app)
    return app


def main() -> None:
    # Werkzeug's access log holds client addresses.
    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    application = DispatcherMiddleware(create_dev_app(), {"/dev": create_stand_in_app()})
    host = os.environ.get("API_HOST", "127.0.0.1")
    run_simple(host, API_PORT, create_gateway(application), threaded=True)


if __name__ == "__main__":
    main()
