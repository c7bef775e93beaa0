from io import BytesIO

import numpy as np
import pytest
from celery.exceptions import OperationalError
from sqlalchemy import func, select

from neve.extensions import db
from neve.maps import builds, importer
from neve.maps.service import LOCK_NAME
from neve.maps.tasks import run_builds
from tests.console.pages import list_audit_messages, list_errors, list_texts, parse_page
from tests.maps.builders import create_range_map
from tests.mountain_range.builders import create_range
from tests.sectors.builders import create_sector
from tests.terrain.builders import BOUNDS, define_plane, write_model, write_osm

pytestmark = pytest.mark.usefixtures("run_worker")


@pytest.fixture
def model_content(tmp_path):
    bounds = [-63.004, 48.547, -62.996, 48.553]
    return write_model(tmp_path / "model.tif", define_plane(), bounds=bounds, size=30).read_bytes()


def upload_model(client, content, file_name="modèle.tif", **files):
    return client.post("/console/terrain/", data={"model": (BytesIO(content), file_name)} | files)


def get_build_texts(client, response):
    return list_texts(client.get(response.location), "#build h2, #build p")


def get_range_map(client):
    return client.get("/range").json["range"]["map"]


def fail_with(error):
    def raise_error(*arguments, **options):
        raise error

    return raise_error


def test_page_asks_for_a_model_before_the_first_import(console_client):
    response = console_client.get("/console/terrain/")

    assert list_texts(response, ".empty-state h2") == ["No terrain yet"]


def test_page_states_the_resolution(console_client):
    create_range_map()

    assert list_texts(console_client.get("/console/terrain/"), ".facts dd")[0] == "30 m"


def test_upload_waits_for_the_worker(console_client, model_content):
    response = upload_model(console_client, model_content)

    assert get_build_texts(console_client, response)[0] == "Waiting to start"
    assert get_range_map(console_client) is None


def test_upload_is_audited(console_client, model_content):
    upload_model(console_client, model_content)

    assert list_audit_messages() == ["Started a terrain build from modèle.tif"]


def test_worker_publishes_the_map(console_client, model_content, run_worker):
    response = upload_model(console_client, model_content)

    run_worker()

    assert get_build_texts(console_client, response)[0] == "The build is finished"
    assert get_range_map(console_client)["resolution_m"] == 22.2


def test_uploaded_extract_is_credited(console_client, model_content, run_worker, tmp_path):
    osm_path = write_osm(tmp_path / "base.osm", ({"natural": "peak"}, [(0, 0)]))
    upload_model(console_client, model_content, extract=(osm_path.open("rb"), "base.osm"))

    run_worker()

    [attribution] = console_client.get("/range").json["range"]["attributions"]
    assert attribution["text_en"] == "© OpenStreetMap contributors"


def test_srtm_tile_keeps_the_position_in_its_name(console_client, run_worker):
    create_range(bounds=BOUNDS)
    upload_model(console_client, np.full((1201, 1201), 640, ">i2").tobytes(), "N48W064 (1).hgt")

    run_worker()

    assert get_range_map(console_client)["bounds"] == [-63.02, 48.53, -62.999583, 48.57]


def test_page_shows_the_progress_at_each_event(
    console_client, model_content, run_worker, monkeypatch
):
    url = upload_model(console_client, model_content).location
    percentages = []

    def read_progress(*event):
        percentages.append(int(parse_page(console_client.get(url)).progress["value"]))

    monkeypatch.setattr(builds, "emit_event", read_progress)

    run_worker()

    assert len(percentages) > 10
    assert percentages == sorted(set(percentages))


def test_failure_is_explained_in_french(french_console_client, model_content, run_worker):
    response = upload_model(french_console_client, model_content[:2000])

    run_worker()

    explanation = get_build_texts(french_console_client, response)[1]
    assert explanation.startswith("Le modèle d’altitude est endommagé")


def test_failure_does_not_block_the_next_build(console_client, model_content, run_worker):
    upload_model(console_client, b"not a model")
    response = upload_model(console_client, model_content)

    run_worker()

    assert get_build_texts(console_client, response)[0] == "The build is finished"


def test_error_at_the_last_step_changes_nothing(
    console_client, model_content, run_worker, monkeypatch
):
    create_sector()
    response = upload_model(console_client, model_content)
    monkeypatch.setattr(importer, "store_archives", fail_with(OSError("No space left on device")))

    run_worker()

    assert get_build_texts(console_client, response)[0] == "The build failed and changed nothing"
    assert console_client.get("/sectors").json["sectors"][0]["version"] is None


@pytest.mark.parametrize(
    ("termination_count", "expected_title"),
    [(1, "The build is finished"), (2, "The build failed and changed nothing")],
)
def test_interrupted_build_is_retried_once(
    console_client, model_content, run_worker, monkeypatch, termination_count, expected_title
):
    response = upload_model(console_client, model_content)
    for _ in range(termination_count):
        with monkeypatch.context() as patch, pytest.raises(SystemExit):
            patch.setattr(builds, "import_terrain", fail_with(SystemExit))
            run_worker()
        db.session.rollback()

    run_worker()

    assert get_build_texts(console_client, response)[0] == expected_title


def test_build_waits_for_another_import(console_client, model_content, run_worker):
    response = upload_model(console_client, model_content)

    with db.engine.begin() as other_connection:
        other_connection.execute(select(func.pg_advisory_xact_lock(func.hashtext(LOCK_NAME))))
        run_worker()

    assert get_build_texts(console_client, response)[0] == "Waiting to start"


def test_upload_is_queued_while_redis_is_down(console_client, model_content, monkeypatch):
    monkeypatch.setattr(run_builds, "apply_async", fail_with(OperationalError))

    response = upload_model(console_client, model_content)

    assert get_build_texts(console_client, response)[0] == "Waiting to start"


@pytest.mark.parametrize(
    ("file_name", "expected_message"),
    [
        ("model.tif", "model.tif is empty."),
        ("model.png", "model.png is not one of these file types: TIF, TIFF, HGT, ZIP."),
    ],
)
def test_unusable_upload_is_refused_at_once(console_client, file_name, expected_message):
    assert list_errors(upload_model(console_client, b"", file_name)) == [expected_message]
