from flask import Flask


def init_external_services(app: Flask) -> None:
    """Register the stand-ins of the polled services."""
