import pytest

from neve.app import create_app
from neve.config import ConfigurationError


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY"])
def test_create_app_names_a_missing_variable(environment, name):
    with pytest.raises(ConfigurationError, match=f"Missing environment variables: {name}."):
        create_app(environment | {name: ""})


@pytest.mark.parametrize("database_url", ["localhost/neve", "sqlite:///neve.db"])
def test_create_app_rejects_a_database_url_that_is_not_postgresql(environment, database_url):
    with pytest.raises(ConfigurationError, match="DATABASE_URL must have the form postgresql://"):
        create_app(environment | {"DATABASE_URL": database_url})
