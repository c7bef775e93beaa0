import json

import pytest

from neve.errors import InputError
from tests.photos.builders import build_image
from tests.routes.builders import (
    CORRECTED_DESCENT,
    DESCENT,
    DISTANT_DESCENT,
    build_route_feature,
    import_features,
    import_route,
    update_route,
)
from tests.sectors.builders import create_sector

pytestmark = pytest.mark.usefixtures("range_map")

DESCENT_OUTSIDE_SECTOR = [[-63.0, 48.565], [-62.998, 48.565]]


def test_publishes_a_rated_route():
    assert import_route().is_published


@pytest.mark.parametrize("column_name", ["ates", "difficulty"])
def test_route_without_a_rating_stays_a_draft(column_name):
    route = import_route(**{column_name: None})

    assert (route.is_published, route.missing_columns) == (False, [column_name])


def test_route_outside_every_sector_stays_a_draft():
    route = import_route(DESCENT_OUTSIDE_SECTOR)

    assert (route.is_published, route.missing_columns) == (False, ["sector_id"])


def test_import_that_completes_a_draft_publishes_it():
    route = import_route(ates=None)

    import_route(ates="simple")

    assert route.is_published


def test_import_does_not_republish_a_withdrawn_route():
    update_route(import_route(), is_published=False)

    assert not import_route().is_published


def test_import_keeps_the_ratings_that_the_file_omits():
    import_route(ates="challenging", difficulty=2)

    route = import_route(ates="", difficulty=None)

    assert (route.ates, route.difficulty) == ("challenging", 2)


def test_import_keeps_the_name_that_an_editor_gave():
    update_route(import_route(name="Track 1"), name_fr="Cuve est", name_en="East Bowl")

    assert import_route(name="Track 1").name_en == "East Bowl"


def test_repeated_import_changes_nothing(client):
    features = [build_route_feature(DESCENT[::-1], kind="descent"), build_route_feature(id="bowl")]
    import_features(*features)
    etag = client.get("/routes").headers["ETag"]

    import_features(*features)

    assert client.get("/routes").headers["ETag"] == etag


def test_lines_with_one_name_become_separate_routes():
    routes = import_features(build_route_feature(), build_route_feature(CORRECTED_DESCENT))

    assert [route.id for route in routes] == ["north-bowl", "north-bowl-2"]


def test_added_line_does_not_replace_its_unchanged_neighbour():
    import_route()

    routes = import_features(build_route_feature(CORRECTED_DESCENT), build_route_feature())

    assert [route.id for route in routes] == ["north-bowl-2", "north-bowl"]


def test_corrected_line_updates_the_route_of_the_same_name():
    route = import_route()

    import_route(CORRECTED_DESCENT)

    assert route.geometry["coordinates"] == CORRECTED_DESCENT


def test_distant_line_of_the_same_name_is_another_route():
    import_route()

    assert import_route(DISTANT_DESCENT).id == "north-bowl-2"


def test_nearby_line_of_the_same_name_inherits_no_rating():
    import_route(name="Track 1", ates="simple")

    route = import_route(CORRECTED_DESCENT, name="Track 1", ates=None)

    assert (route.id, route.ates) == ("track-1-2", None)


def test_id_selects_the_route_to_update():
    route = import_route(id="bowl", name_en="Bowl")

    import_route(DISTANT_DESCENT, id="bowl", name_en="Upper Bowl")

    assert route.name_en == "Upper Bowl"


def test_line_moved_without_an_ates_class_is_withdrawn_and_keeps_its_class():
    route = import_route(id="bowl", ates="simple")

    import_route(DISTANT_DESCENT, id="bowl", ates=None)

    assert (route.is_published, route.ates) == (False, "simple")


def test_completed_draft_is_not_published_with_the_class_of_its_previous_line():
    import_route(id="bowl", ates="simple", difficulty=None)

    assert not import_route(DISTANT_DESCENT, id="bowl", ates=None, difficulty=2).is_published


def test_line_moved_with_an_ates_class_stays_published():
    import_route(id="bowl", ates="simple")

    assert import_route(DISTANT_DESCENT, id="bowl", ates="complex").is_published


def test_line_moved_to_other_terrain_regains_every_proposed_cell():
    route = update_route(import_route(id="bowl"), edited_cells=["E_below"])

    import_route(DISTANT_DESCENT, id="bowl")

    assert route.cells == ["E_treeline", "E_below"]


def test_line_moved_out_of_every_sector_becomes_a_draft():
    import_route(id="bowl")

    assert not import_route(DESCENT_OUTSIDE_SECTOR, id="bowl").is_published


def test_simplifies_the_line():
    route = import_route([DESCENT[0], [-62.999, 48.550005], DESCENT[1]])

    assert route.geometry["coordinates"] == DESCENT


def test_selects_the_sector_that_covers_the_whole_line():
    create_sector(id="partial", bbox=[-62.9995, 48.549, -62.9985, 48.551])

    assert import_route().sector_id == "summit"


def test_rejects_an_unknown_sector():
    with pytest.raises(InputError, match="No sector with the id valley contains the line"):
        import_route(sector_id="valley")


def test_rejects_a_line_that_leaves_the_range():
    with pytest.raises(InputError, match="Route “North Bowl”: The line goes outside the range"):
        import_route([DESCENT[0], [-62.7, 48.55]])


def test_attaches_photos_in_order_with_their_captions(tmp_path):
    (tmp_path / "top.jpg").write_bytes(build_image("red"))
    (tmp_path / "exit.jpg").write_bytes(build_image("blue"))
    (tmp_path / "captions.json").write_text(json.dumps([{"file": "top.jpg", "caption_en": "Top"}]))
    feature = build_route_feature(photos=["top.jpg", "exit.jpg"])

    [route] = import_features(feature, photo_directory=tmp_path)

    assert [photo.caption_en for photo in route.photos] == ["Top", ""]


@pytest.mark.parametrize("file_name", ["missing.jpg", "../private.jpg"])
def test_rejects_a_photo_that_is_not_in_the_photo_directory(tmp_path, file_name):
    (tmp_path / "photos").mkdir()
    (tmp_path / "private.jpg").write_bytes(build_image())
    feature = build_route_feature(photos=[file_name])

    with pytest.raises(InputError, match=f"Photo {file_name}: The file is not in"):
        import_features(feature, photo_directory=tmp_path / "photos")
