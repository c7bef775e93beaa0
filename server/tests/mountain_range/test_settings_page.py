import json
from io import BytesIO

import pytest
from shapely import box
from shapely.geometry import mapping, shape

from tests.console.fixtures import create_console_client
from tests.console.pages import get_field_value, list_errors, list_texts
from tests.mountain_range.builders import build_range_settings, create_range
from tests.support.forms import read_form_values, submit_form

URL = "/console/range/"
AREA = mapping(box(-63.1, 48.5, -63.0, 48.6))
CONTACT = {"name_fr": "Patrouille", "name_en": "Patrol", "phone": "418 555-0142"}


def save_settings(client, changes):
    return submit_form(client, URL, **changes)


def get_settings(client):
    return client.get("/range").json["range"]


def build_upload(geometry):
    return {"forecast_area": (BytesIO(json.dumps(geometry).encode()), "area.geojson")}


def build_contact_fields(index=0, **overrides):
    contact = CONTACT | overrides
    return {f"emergency_contacts-{index}-{name}": value for name, value in contact.items()}


def test_empty_database_redirects_to_the_settings(app, editor):
    assert create_console_client(app, editor).get("/console/bulletins/").location == URL


def test_form_sets_up_an_empty_database(app, editor):
    client = create_console_client(app, editor)
    fields = {
        "name": "Test Range",
        "time_zone": "America/Toronto",
        "bounds-west": "-63,2",
        "bounds-south": "48,4",
        "bounds-east": "−62.8",
        "bounds-north": "48.7",
        "treeline_elevation_m": "800",
        "alpine_elevation_m": "950",
    }

    save_settings(client, fields)

    assert get_settings(client) == build_range_settings(map=None)


def test_saving_an_untouched_french_form_changes_nothing(french_console_client):
    settings = build_range_settings(
        bounds=[-63.123456789, 48.4, -62.8, 48.7],
        alpine_elevation_m=1050,
        forecast_area=json.loads(json.dumps(AREA)),
        emergency_contacts=[CONTACT],
        attributions=[{"text_fr": "Relief", "text_en": "", "url": None}],
    )
    create_range(**settings)

    response = save_settings(french_console_client, {})

    assert response.status_code == 302
    assert get_settings(french_console_client) == settings | {"map": None}


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"time_zone": "Eastern"}, "Choose a time zone from the list, such as America/Toronto."),
        ({"alpine_elevation_m": "700"}, "The alpine must start above the treeline."),
        (
            {"bounds-west": "63.2"},
            "West must be less than east (−180 to 180), and south less than north (−85 to 85).",
        ),
        (
            build_contact_fields(index=3, phone="radio"),
            "Enter a number that a phone can dial, such as 418 555-0142.",
        ),
        (build_contact_fields(name_fr="", name_en=""), "Enter this text in at least one language."),
        (
            {"attributions-0-text_en": "Terrain", "attributions-0-url": "javascript:void(0)"},
            "Enter a web address that starts with https://.",
        ),
    ],
)
def test_invalid_value_is_explained_and_the_form_keeps_its_text(
    console_client, changes, expected_error
):
    response = save_settings(console_client, changes | {"name": "Chic-Chocs"})

    assert (response.status_code, list_errors(response)) == (422, [expected_error])
    assert get_field_value(response, "name") == "Chic-Chocs"


def test_pasted_telephone_number_becomes_plain_text(console_client):
    save_settings(console_client, build_contact_fields(phone="418\u00a0555\u20110142"))

    assert get_settings(console_client)["emergency_contacts"] == [CONTACT]


def test_removed_row_deletes_the_contact(console_client):
    create_range(emergency_contacts=[CONTACT])
    fields = read_form_values(console_client.get(URL))
    for name in build_contact_fields():
        del fields[name]

    console_client.post(URL, data=fields)

    assert get_settings(console_client)["emergency_contacts"] == []


def test_uploaded_outline_becomes_the_forecast_area(console_client):
    save_settings(console_client, build_upload(AREA))

    assert shape(get_settings(console_client)["forecast_area"]).bounds == (-63.1, 48.5, -63.0, 48.6)


@pytest.mark.parametrize(
    ("geometry", "expected_error"),
    [
        ({"type": "Point", "coordinates": [-63, 48.5]}, "The file has no polygon."),
        (mapping(box(48, -64, 49, -63)), "The bulletin’s area is outside the limits of the range."),
    ],
)
def test_unusable_outline_is_refused(console_client, geometry, expected_error):
    assert list_errors(save_settings(console_client, build_upload(geometry))) == [expected_error]


def test_rejected_form_asks_for_its_file_again(console_client):
    response = save_settings(console_client, build_upload(AREA) | {"time_zone": "Eastern"})

    assert "Choose the file again: a browser cannot keep it." in list_texts(response, ".notice")


def test_forecast_area_can_return_to_the_whole_range(console_client):
    create_range(forecast_area=AREA)

    save_settings(console_client, {"covers_whole_range": "y"})

    assert get_settings(console_client)["forecast_area"] is None


def test_save_over_a_newer_version_is_refused(console_client):
    fields = read_form_values(console_client.get(URL))
    create_range(emergency_contacts=[CONTACT])

    response = console_client.post(URL, data=fields)

    assert response.status_code == 409
    assert get_settings(console_client)["emergency_contacts"] == [CONTACT]
