from functools import partial

import pytest
from werkzeug.security import generate_password_hash


@pytest.fixture(autouse=True)
def cleared_rate_limits(app):
    yield
    app.extensions["shared_limiter"].storage.reset()


@pytest.fixture(autouse=True)
def low_cost_password_hash(monkeypatch):
    generate_hash = partial(generate_password_hash, method="pbkdf2:sha256:1")
    monkeypatch.setattr("neve.editors.passwords.generate_password_hash", generate_hash)
