import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from neve.app import create_app
from neve.config import ConfigurationError
from neve.extensions import db


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY"])
def test_create_app_names_a_missing_variable(environment, name):
    with pytest.raises(ConfigurationError, match=f"Missing environment variables: {name}."):
        create_app(environment | {name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "localhost/neve"),
        ("DATABASE_URL", "sqlite:///neve.db"),
        ("DATABASE_URL", "postgresql://localhost:port/neve"),
        ("REDIS_URL", "localhost:6379"),
        ("RESPONSE_CACHE_TTL_S", "5s"),
    ],
)
def test_create_app_names_an_invalid_variable(environment, name, value):
    with pytest.raises(ConfigurationError, match=f"{name} must"):
        create_app(environment | {name: value})


def test_database_error_omits_the_parameters(app):
    with pytest.raises(ProgrammingError) as raised:
        db.session.execute(text("SELECT :token FROM missing_table"), {"token": "secret-value"})

    assert "secret-value" not in str(raised.value)
