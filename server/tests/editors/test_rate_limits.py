import logging

import pytest
from redis import Redis

from neve.app import create_app
from tests.console.fixtures import create_console_client
from tests.console.mail_server import find_free_port
from tests.editors.actions import PASSWORD, is_signed_in, sign_in
from tests.editors.builders import create_editor

CLIENT_ADDRESS = "192.0.2.7"


@pytest.fixture(autouse=True)
def editor(app, low_cost_password_hash):
    return create_editor(PASSWORD)


def send_wrong_passwords(client, count, **request_options):
    options = {"environ_base": {"REMOTE_ADDR": CLIENT_ADDRESS}} | request_options
    return [sign_in(client, password="wrong", **options).status_code for _ in range(count)]


def test_eleventh_wrong_password_is_refused(anonymous_client):
    assert send_wrong_passwords(anonymous_client, 11) == [422] * 10 + [429]


def test_limit_also_refuses_the_right_password(anonymous_client):
    send_wrong_passwords(anonymous_client, 10)

    sign_in(anonymous_client, environ_base={"REMOTE_ADDR": CLIENT_ADDRESS})

    assert not is_signed_in(anonymous_client)


def test_one_client_cannot_lock_an_editor_out(anonymous_client):
    send_wrong_passwords(anonymous_client, 101)

    sign_in(anonymous_client, environ_base={"REMOTE_ADDR": "192.0.2.8"})

    assert is_signed_in(anonymous_client)


def test_successful_sign_ins_are_not_limited(anonymous_client):
    assert [sign_in(anonymous_client).status_code for _ in range(11)] == [302] * 11


@pytest.mark.parametrize(("proxy_count", "expected_status"), [("0", 429), ("1", 302)])
def test_forwarded_address_counts_only_behind_a_proxy(environment, proxy_count, expected_status):
    client = create_console_client(create_app(environment | {"PROXY_COUNT": proxy_count}))
    send_wrong_passwords(client, 10, environ_base={}, headers={"X-Forwarded-For": "192.0.2.1"})

    response = sign_in(client, headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == expected_status


def test_limit_holds_while_redis_is_down(environment):
    app = create_app(environment | {"REDIS_URL": f"redis://127.0.0.1:{find_free_port()}"})

    assert send_wrong_passwords(create_console_client(app), 11) == [422] * 10 + [429]


def test_no_log_holds_the_client_address(anonymous_client, caplog):
    with caplog.at_level(logging.DEBUG):
        send_wrong_passwords(anonymous_client, 11)

    assert CLIENT_ADDRESS not in caplog.text


def test_redis_holds_no_client_address(app, anonymous_client):
    send_wrong_passwords(anonymous_client, 1)

    keys = Redis.from_url(app.config["REDIS_URL"]).keys(f"{app.config['REDIS_KEY_PREFIX']}limits*")

    assert [CLIENT_ADDRESS.encode() in key for key in keys] == [False, False, False]
