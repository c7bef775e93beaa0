import pytest

from neve.app import create_app
from neve.extensions import db
from tests.console.mail_server import find_free_port
from tests.support.databases import refuse_connections


@pytest.mark.parametrize(
    ("method", "path", "expected_code"), [("GET", "/unknown", 404), ("POST", "/bulletin", 405)]
)
def test_error_is_json(client, method, path, expected_code):
    response = client.open(path, method=method)

    assert (response.status_code, response.json["code"]) == (expected_code, expected_code)


@pytest.mark.parametrize("path", ["/health", "/bulletin", "/files/a.webp"])
def test_unreachable_database_gives_503(environment, tmp_path, path):
    app = create_app(environment | {"DATABASE_URL": f"postgresql:///neve?host={tmp_path}"})

    response = app.test_client().get(path)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


def test_reading_does_not_need_redis(app, environment):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"
    app_without_redis = create_app(environment | {"REDIS_URL": redis_url})

    assert app_without_redis.test_client().get("/bulletin").status_code == 200


def test_api_recovers_after_an_outage_without_a_restart(app):
    def request_status():
        with app.app_context():
            return app.test_client().get("/bulletin").status_code

    statuses = [request_status()]
    with refuse_connections(db.engine.url.database):
        statuses.append(request_status())
    statuses.append(request_status())

    assert statuses == [200, 503, 200]
