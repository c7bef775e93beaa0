import json

import pytest
from click.testing import CliRunner

from neve.bulletins.commands import cli
from neve.bulletins.service import amend_bulletin, find_current_revision
from neve.extensions import db
from tests.bulletins.builders import (
    build_product,
    build_revision_values,
    create_bulletin,
    encode_product,
)

HIGH_CODES = ("high", "high", "high")


@pytest.fixture
def run_import(cli_runner, tmp_path):
    def import_products(*products):
        paths = [tmp_path / f"{index}.json" for index in range(len(products))]
        for path, product in zip(paths, products, strict=True):
            path.write_bytes(encode_product(product))
        return cli_runner.invoke(cli, ["import", *map(str, paths)])

    return import_products


def get_bulletin(client):
    return client.get("/bulletin").json["bulletin"]


def amend_in_console():
    amend_bulletin(find_current_revision(), build_revision_values(ratings=[(5, 5, 5)]))
    db.session.commit()


def test_dry_run_prints_the_api_shape_without_an_application(tmp_path):
    path = tmp_path / "product.json"
    path.write_bytes(encode_product(build_product()))

    result = CliRunner().invoke(cli, ["import", str(path), "--dry-run"])

    assert json.loads(result.stdout)["problems"][0]["elevations"] == ["alpine", "treeline"]


def test_imported_ratings_reach_the_api(run_import, client):
    run_import(build_product("en"), build_product("fr"))

    day = get_bulletin(client)["days"][0]
    assert (day["date"], day["alpine"], day["treeline"], day["below"]) == ("2027-01-12", 3, 2, 1)


def test_repeated_import_adds_no_revision(run_import, client):
    run_import(build_product("en"), build_product("fr"))
    run_import(build_product("en"))

    assert get_bulletin(client)["revision"] == 1


def test_translation_imported_later_keeps_the_first_language(run_import, client):
    run_import(build_product("en"))
    run_import(build_product("fr"))

    bulletin = get_bulletin(client)
    assert (bulletin["headline_fr"], bulletin["headline_en"]) == ("Plaques à vent", "Wind slabs")


def test_changed_product_is_an_amendment(run_import, client):
    run_import(build_product())
    run_import(build_product(codes=HIGH_CODES))

    bulletin = get_bulletin(client)
    assert (bulletin["revision"], bulletin["days"][0]["alpine"]) == (2, 4)


def test_amendment_in_one_language_drops_the_outdated_translation(run_import, client):
    run_import(build_product("en"), build_product("fr"))
    run_import(build_product("en", codes=HIGH_CODES))

    assert get_bulletin(client)["headline_fr"] == ""


def test_earlier_version_does_not_undo_an_amendment(run_import, client):
    run_import(build_product())
    run_import(build_product(codes=HIGH_CODES))
    run_import(build_product())

    assert get_bulletin(client)["days"][0]["alpine"] == 4


def test_earlier_version_in_another_language_does_not_undo_an_amendment(run_import, client):
    run_import(build_product("en"))
    run_import(build_product("en", codes=HIGH_CODES))
    run_import(build_product("fr"))

    assert get_bulletin(client)["days"][0]["alpine"] == 4


def test_import_over_an_amendment_by_an_editor_is_refused(run_import):
    run_import(build_product())
    amend_in_console()

    assert "Editor amended this bulletin" in run_import(build_product(codes=HIGH_CODES)).stderr


def test_old_product_does_not_replace_a_later_bulletin(run_import, client, set_local_time):
    set_local_time("2027-01-20 08:00")
    create_bulletin("2027-01-20")
    run_import(build_product())

    assert get_bulletin(client)["id"] == "2027-01-20"


@pytest.mark.parametrize("code", ["noforecast", "offseason"])
def test_unrated_product_does_not_erase_valid_ratings(run_import, code):
    create_bulletin()

    assert "would replace ratings" in run_import(build_product(codes=[code] * 3)).stderr


def test_off_season_product_ends_the_season(run_import, client):
    create_bulletin("2027-01-10")
    run_import(build_product(codes=["offseason"] * 3))

    response = client.get("/bulletin").json
    assert (response["season_ended"], response["bulletin"]["id"]) == (True, "2027-01-10")


def test_refusal_names_the_file(run_import):
    result = run_import(build_product("en"), build_product("fr", timezone=None))

    assert result.stderr.startswith("Error: 1.json: The product has no time zone")


def test_refused_second_file_publishes_nothing(run_import, client):
    run_import(build_product("en"), build_product("fr", timezone=None))

    assert get_bulletin(client) is None
