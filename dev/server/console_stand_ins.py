from flask import Flask


def init_console_stand_ins(app: Flask) -> None:
    """Register the identity provider and start the mail server."""
