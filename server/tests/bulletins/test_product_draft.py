import pytest

from neve.bulletins.drafts import list_open_drafts
from tests.bulletins.builders import build_product
from tests.bulletins.console import get_served_bulletin, open_draft, publish_draft
from tests.console.pages import list_errors


@pytest.fixture
def serve_product(app, httpserver, monkeypatch):
    monkeypatch.setitem(app.config, "AVALANCHE_CANADA_URL", httpserver.url_for("/"))

    def serve(**overrides):
        for language in ("fr", "en"):
            httpserver.expect_request(
                f"/forecasts/{language}/products/point",
                query_string={"lat": "48.5500", "long": "-63.0000"},
            ).respond_with_json(build_product(language, **overrides))

    return serve


def import_product(client):
    return client.post("/console/bulletins/drafts/import", follow_redirects=True)


def test_import_creates_a_draft_and_publishes_nothing(console_client, serve_product):
    serve_product()

    import_product(console_client)

    assert (len(list_open_drafts()), get_served_bulletin(console_client)) == (1, None)


def test_imported_draft_is_publishable_without_typing(console_client, serve_product):
    serve_product()

    publish_draft(console_client, open_draft(console_client, "import"), version=1)

    bulletin = get_served_bulletin(console_client)
    assert (bulletin["headline_fr"], bulletin["headline_en"]) == ("Plaques à vent", "Wind slabs")


def test_repeated_import_opens_the_same_draft(console_client, serve_product):
    serve_product()

    assert open_draft(console_client, "import") == open_draft(console_client, "import")
    assert len(list_open_drafts()) == 1


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        (
            {"validUntil": "2027-01-12T12:00:00Z"},
            "The latest Avalanche Canada product has expired.",
        ),
        ({"codes": ["offseason"] * 3}, "Avalanche Canada reports that the season has ended."),
    ],
)
def test_product_that_is_not_current_is_refused(
    console_client, serve_product, overrides, expected_error
):
    serve_product(**overrides)

    assert list_errors(import_product(console_client)) == [expected_error]


def test_failed_download_names_its_cause(console_client, serve_product, httpserver):
    httpserver.expect_request("/forecasts/fr/products/point").respond_with_data(status=404)

    [error] = list_errors(import_product(console_client))

    assert "HTTP status 404" in error
