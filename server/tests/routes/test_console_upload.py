from io import BytesIO

import pytest
from sqlalchemy import delete, select

from neve.extensions import db
from neve.maps.models import RangeMap
from neve.routes.models import Route
from tests.console.pages import list_errors, list_texts
from tests.geodata.builders import build_geojson
from tests.routes.builders import (
    CORRECTED_DESCENT,
    DESCENT,
    DISTANT_DESCENT,
    build_route_feature,
    import_route,
)

pytestmark = pytest.mark.usefixtures("range_map")

OUTSIDE_RANGE = [[7, 46], [7, 46.01]]
REPLACEMENT_URL = "/console/routes/north-bowl/line"


def upload_features(client, *features, url="/console/routes/new"):
    return client.post(
        url, data={"file": (BytesIO(build_geojson(*features)), "Sortie été.geojson")}
    )


def replace_line(client, coordinates, **properties):
    feature = build_route_feature(coordinates, **properties)
    choice_url = upload_features(client, feature, url=REPLACEMENT_URL).location
    client.post(choice_url, data={"line_index": 0})


def list_routes():
    return db.session.scalars(select(Route).order_by(Route.id)).all()


def test_single_line_opens_its_form(console_client):
    response = upload_features(console_client, build_route_feature())

    assert response.location == "/console/routes/north-bowl/edit"


def test_uploaded_line_is_a_draft_even_with_ratings(console_client):
    upload_features(console_client, build_route_feature(ates="complex", difficulty=3))

    [route] = list_routes()
    assert (route.is_published, route.ates, route.sector_id) == (False, "complex", "summit")


def test_upload_never_overwrites_a_route_of_the_same_id(console_client):
    import_route(id="bowl")

    upload_features(console_client, build_route_feature(id="bowl"))

    assert [route.id for route in list_routes()] == ["bowl", "bowl-2"]


def test_saves_only_the_chosen_line(console_client):
    features = [build_route_feature(), build_route_feature(DISTANT_DESCENT, name="Gully")]
    choice_url = upload_features(console_client, *features).location

    console_client.post(choice_url, data={"line_index": 1})

    assert [route.id for route in list_routes()] == ["gully"]


def test_lists_a_line_outside_the_range_as_unusable(console_client):
    features = [build_route_feature(OUTSIDE_RANGE, name="Alps"), build_route_feature()]

    response = console_client.get(upload_features(console_client, *features).location)

    assert list_texts(response, "ul.line-list h3") == ["Alps"]


def test_refuses_a_file_outside_the_range(french_console_client):
    response = upload_features(french_console_client, build_route_feature(OUTSIDE_RANGE))

    assert list_errors(response)[0].startswith("Le tracé sort du massif.")


def test_refuses_a_line_that_the_elevation_model_does_not_cover(console_client):
    response = upload_features(console_client, build_route_feature([DESCENT[0], [-62.95, 48.55]]))

    assert (response.status_code, list_routes()) == (422, [])


def test_choice_page_reads_only_uploads(console_client, range_map):
    query = {"key": range_map.model_key, "file_name": "tour.gpx"}

    response = console_client.get("/console/routes/line-choice", query_string=query)

    assert "This upload has expired" in response.text


def test_upload_page_asks_for_the_terrain_first(console_client):
    db.session.execute(delete(RangeMap))
    db.session.commit()

    response = console_client.get("/console/routes/new")

    assert list_texts(response, ".empty-state h2") == ["Import the terrain first"]


def test_replacement_waits_for_confirmation(console_client):
    route = import_route()

    upload_features(console_client, build_route_feature(CORRECTED_DESCENT), url=REPLACEMENT_URL)

    assert route.geometry["coordinates"] == DESCENT


def test_corrected_line_stays_published(console_client):
    route = import_route()

    replace_line(console_client, CORRECTED_DESCENT)

    assert (route.geometry["coordinates"], route.is_published) == (CORRECTED_DESCENT, True)


def test_replacement_ignores_the_attributes_of_the_file(console_client):
    route = import_route(ates="complex")

    replace_line(console_client, CORRECTED_DESCENT, ates="simple", name_en="Gully")

    assert (route.ates, route.name_en) == ("complex", "North Bowl")


def test_line_in_other_terrain_withdraws_the_route(console_client):
    route = import_route()

    replace_line(console_client, DISTANT_DESCENT)

    assert not route.is_published


def test_invalid_attribute_is_explained_in_french(french_console_client):
    response = upload_features(french_console_client, build_route_feature(difficulty=7))

    assert list_errors(response) == [
        "Itinéraire « North Bowl » : la propriété difficulty vaut 7. Valeurs admises : 1, 2, 3, 4."
    ]


def test_name_with_a_truncated_emoji_is_refused(console_client):
    response = upload_features(console_client, build_route_feature(name="Bowl\ud83d"))

    assert list_errors(response) == [
        "Route “Bowl”: name: Must not contain NUL or an unpaired surrogate."
    ]
