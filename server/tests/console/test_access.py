"""Walks the URL map, so that a new view is covered without a new test."""

import re

import pytest

PUBLIC_ENDPOINTS = {
    "console.static",
    "console.editors.login.get_session",
    "console.editors.login.set_language",
    "console.editors.login.sign_in",
    "console.editors.login.sign_out",
    "console.editors.oidc.finish_sign_in",
    "console.editors.oidc.start_sign_in",
    "console.editors.passwords.choose_password",
    "console.editors.passwords.request_reset",
}


def build_path(rule):
    path = re.sub(r"<any\(['\"]?([\w-]+)[^>]*>", r"\1", rule.rule)
    return re.sub(r"<[^>]+>", "1", path)


def list_console_requests(app, excluded_endpoints=()):
    return [
        (method, build_path(rule))
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/console") and rule.endpoint not in excluded_endpoints
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def is_refused(response):
    return response.status_code == 401 or str(response.location).startswith("/console/sign-in?")


def test_every_view_refuses_an_anonymous_caller(app, anonymous_client):
    requests = list_console_requests(app, PUBLIC_ENDPOINTS)

    accepted_requests = [
        (method, path)
        for method, path in requests
        if not is_refused(anonymous_client.open(path, method=method))
    ]

    assert ("POST", "/console/editors/1/deactivate") in requests
    assert accepted_requests == []


def test_every_change_requires_a_csrf_token(app, administrator_client):
    administrator_client.sends_csrf_token = False

    statuses = {
        administrator_client.open(path, method=method).status_code
        for method, path in list_console_requests(app)
        if method != "GET"
    }

    assert statuses == {401}


def test_every_view_outside_the_console_is_read_only(app):
    rules = [rule for rule in app.url_map.iter_rules() if not rule.rule.startswith("/console")]

    assert {method for rule in rules for method in rule.methods} == {"GET", "HEAD", "OPTIONS"}


@pytest.mark.parametrize("path", ["/console/", "/console/sign-in", "/console/missing"])
def test_pages_may_load_nothing_from_another_host(console_client, path):
    policy = console_client.get(path).content_security_policy

    assert (policy.default_src, policy.script_src) == ("'self'", None)


def test_api_sets_no_cookie_for_a_signed_in_editor(console_client):
    response = console_client.get("/range")

    assert "Set-Cookie" not in response.headers
    assert "Cookie" not in response.vary
