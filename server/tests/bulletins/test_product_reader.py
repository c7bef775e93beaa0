import json
import unicodedata

import pytest

from neve.bulletins.avalanche_canada.html_text import convert_html_to_text
from neve.bulletins.avalanche_canada.reader import merge_languages, parse_product
from neve.errors import InputError
from tests.bulletins.builders import (
    build_feed_day,
    build_feed_problem,
    build_product,
    encode_product,
)


def read_product(*args, **overrides):
    return parse_product(encode_product(build_product(*args, **overrides)))


def read_problem(**data):
    return read_product(problems=[build_feed_problem(**data)]).content["problems"][0]


def test_dates_are_taken_in_the_time_zone_of_the_product():
    days = read_product().content["days"]

    assert [day["date"] for day in days] == ["2027-01-12", "2027-01-13", "2027-01-14"]


def test_default_time_zone_applies_to_a_product_without_one():
    content = encode_product(build_product(timezone=None))

    product = parse_product(content, default_time_zone="America/Toronto")

    assert product.content["days"][0]["date"] == "2027-01-12"


@pytest.mark.parametrize(
    ("code", "expected"),
    [
        ("low", (1, None)),
        ("moderate", (2, None)),
        ("considerable", (3, None)),
        ("high", (4, None)),
        ("extreme", (5, None)),
        ("norating", (None, "no_rating")),
        ("noforecast", (None, "no_rating")),
        ("earlyseason", (None, "early_season")),
        ("spring", (None, "spring")),
        ("offseason", (None, "no_rating")),
    ],
)
def test_rating_code_gives_a_level_or_a_reason(code, expected):
    day = read_product(codes=(code, "low", "low")).content["days"][0]

    assert (day["alpine"], day["alpine_reason"]) == expected


def test_off_season_band_beside_a_rating_does_not_end_the_season():
    assert read_product(codes=("high", "offseason", "offseason")).is_off_season is False


def test_compound_likelihood_is_a_range():
    problem = read_problem(likelihood={"value": "veryLikely_likely"})

    assert problem["likelihood"] == {"min": "likely", "max": "very_likely"}


def test_cells_are_not_widened_to_aspects_times_elevations():
    assert read_problem()["cells"] == ["E_alpine", "NE_treeline"]


def test_cells_derive_from_aspects_and_elevations_if_absent():
    problem = read_problem(
        aspectElevations=None,
        aspects=[{"value": "s"}],
        elevations=[{"value": "btl"}, {"value": "alp"}],
    )

    assert problem["cells"] == ["S_alpine", "S_below"]


@pytest.mark.parametrize(
    ("html", "expected_text"),
    [
        (" <p>One</p><p></p><p>Two<br>Three</p>", "One\n\nTwo\nThree"),
        ("<p>See <a href='https://example.org'>the map </a> today</p>", "See the map today"),
        ("Layers<ul><li>Crust</li><li>Facets</li></ul>", "Layers\nCrust\nFacets"),
        ("<p>Size &lt; 2 &amp; soft</p>", "Size < 2 & soft"),
        ("<style>p {}</style><script>run()</script>Text", "Text"),
    ],
)
def test_html_becomes_plain_text(html, expected_text):
    assert convert_html_to_text(html) == expected_text


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_file_saved_by_a_windows_editor_gives_the_same_product(encoding):
    content = encode_product(build_product("fr")).decode().encode(encoding)

    assert parse_product(content) == read_product("fr")


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"codes": ("severe", "low", "low")}, "ratings.alp.rating.value: .* got 'severe'"),
        ({"dangerRatings": []}, "report.dangerRatings: Length must be between 1 and 3"),
        (
            {"dangerRatings": [build_feed_day("2027-01-13T00:00:00Z", ["low"] * 3)] * 2},
            "not for consecutive days: 2027-01-12, 2027-01-12",
        ),
        ({"problems": [build_feed_problem("icefall")]}, "got 'icefall'"),
        ({"problems": [build_feed_problem(aspectElevations=[])]}, "no aspect or elevation"),
        ({"timezone": None}, "has no time zone"),
        ({"timezone": "Eastern"}, "“Eastern” is not an IANA time zone name"),
        ({"validUntil": "2027-01-11T00:00:00Z"}, "validUntil must be later"),
        ({"validUntil": "2027-01-13T00:00:00"}, "validUntil: Not a valid aware datetime"),
    ],
)
def test_invalid_report_is_refused_with_its_cause(overrides, expected_message):
    with pytest.raises(InputError, match=expected_message):
        read_product(**overrides)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"<html>", "not valid JSON"),
        (b"[]", "list of products is empty"),
        (b"12", "Invalid input type"),
        (b'{"id": "", "report": {}}', "no forecast for that point"),
        pytest.param(b" " * 5_000_001, "larger than 5 MB", id="oversized"),
    ],
)
def test_file_without_a_product_is_refused(content, expected_message):
    with pytest.raises(InputError, match=expected_message):
        parse_product(content)


def test_list_of_products_needs_a_selector():
    content = encode_product([build_product(), build_product(title="Other")])

    with pytest.raises(InputError, match=r"found 2.*test-centre \(Other\)"):
        parse_product(content)


def test_selector_picks_a_product_by_title():
    content = encode_product([build_product(), build_product(title="Other") | {"id": "other"}])

    assert parse_product(content, "Other").id == "other"


def test_languages_are_merged():
    content = merge_languages([read_product("fr"), read_product("en")]).content

    assert (content["headline_fr"], content["headline_en"]) == ("Plaques à vent", "Wind slabs")


def test_languages_with_different_ratings_are_refused():
    products = [read_product("en"), read_product("fr", codes=("high", "moderate", "low"))]

    with pytest.raises(InputError, match="differ in their times, ratings or problems"):
        merge_languages(products)


def test_two_files_in_one_language_are_refused():
    with pytest.raises(InputError, match="same language"):
        merge_languages([read_product("en"), read_product("en")])


def test_decomposed_accents_give_the_same_product():
    text = json.dumps(build_product("fr"), ensure_ascii=False)

    product = parse_product(unicodedata.normalize("NFD", text).encode())

    assert product.content["headline_fr"] == "Plaques à vent"


def test_null_character_is_removed_from_a_text():
    assert read_product(highlights="<p>Wind\0 slabs</p>").content["headline_en"] == "Wind slabs"
