from flask import Flask

from dev.server import console_identity, console_mail


def init_console_stand_ins(app: Flask) -> None:
    """Register the identity provider and start the mail server."""
    app.register_blueprint(console_identity.blueprint)
    app.register_blueprint(console_mail.blueprint)
    console_mail.start_smtp_server()
