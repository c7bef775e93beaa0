import pytest

from neve.errors import InputError
from tests.stations.builders import parse_lines


def parse_cell(column_name, text, **options):
    return parse_lines(f"time;{column_name}", f"2027-01-12 12:00;{text}", **options)[0]


@pytest.mark.parametrize(
    "marker", ["", "NAN", "INF", "-INF", "////", "-", "#N/A", "#DIV/0!", "7999", "-7999", "9999"]
)
def test_missing_value_marker_is_null(marker):
    assert parse_cell("HS (mm)", marker).snow_depth_cm is None


@pytest.mark.parametrize(
    ("key", "text"),
    [
        ("temp_c", "-99.9"),
        ("temp_c", "85"),
        ("wind_kmh", "-1"),
        ("wind_kmh", "375"),
        ("gust_kmh", "999"),
        ("wind_dir_deg", "361"),
        ("snow_depth_cm", "-4"),
        ("snow_depth_cm", "1e999"),
    ],
)
def test_physically_impossible_value_is_null(key, text):
    assert getattr(parse_cell(key, text), key) is None


def parse_wind(cells):
    [reading] = parse_lines("time,Wspd,Mx_Spd,Dir", f"2027-01-12 12:00,{cells}")
    return reading.wind_kmh, reading.gust_kmh, reading.wind_dir_deg


def test_impossible_gust_invalidates_the_mean_and_the_direction():
    assert parse_wind("146,374,270") == (None, None, None)


@pytest.mark.parametrize("marker", ["", "NAN", "0", "999", "-99", "7999"])
def test_missing_gust_keeps_the_mean(marker):
    assert parse_wind(f"40,{marker},270") == (40, None, 270)


def test_mean_far_above_its_gust_invalidates_both():
    assert parse_wind("61,50,270") == (None, None, 270)


def test_mean_slightly_above_its_gust_is_kept():
    assert parse_wind("60,50,270") == (60, 50, 270)


def test_zero_depth_is_a_measurement():
    assert parse_cell("HS", "0").snow_depth_cm == 0


def test_direction_360_is_0():
    assert parse_cell("Dir", "359.7").wind_dir_deg == 0


@pytest.mark.parametrize(
    ("column_name", "text", "key", "expected_value"),
    [
        ("Temp (°F)", "14", "temp_c", -10),
        ("Temp (ºF)", "14", "temp_c", -10),
        ("Temp_F", "14", "temp_c", -10),
        ("Temperature [K]", "263.15", "temp_c", -10),
        ("WS_ms_Avg", "10", "wind_kmh", 36),
        ("Wind speed km/h", "10", "wind_kmh", 10),
        ("Wind m/s", "10", "wind_kmh", 36),
        ("Wind (miles/hour)", "25", "wind_kmh", 40.234),
        ("Gust (kt)", "10", "gust_kmh", 18.52),
        ("Wind Dir (10s deg)", "27", "wind_dir_deg", 270),
        ("Snow depth (m)", "1.52", "snow_depth_cm", 152),
        ("SnowDepth_in", "12", "snow_depth_cm", 30.48),
    ],
)
def test_declared_unit_is_converted(column_name, text, key, expected_value):
    assert getattr(parse_cell(column_name, text), key) == expected_value


def test_configured_unit_overrides_the_declared_unit():
    assert parse_cell("Wind (km/h)", "10", units={"wind_kmh": "m/s"}).wind_kmh == 36


@pytest.mark.parametrize("column_name", ["Wind", "Wspd (Beaufort)"])
def test_unknown_unit_is_not_guessed(column_name):
    with pytest.raises(InputError, match="is unknown. Set one of: km/h, m/s, mph, kn."):
        parse_cell(column_name, "10")


def test_configured_column_matches_in_any_letter_case():
    assert parse_cell("T107_C", "-4", columns={"temp_c": "t107_c"}).temp_c == -4


def test_missing_configured_column_is_named_with_the_alternatives():
    with pytest.raises(InputError, match="The column “T1” is missing. Choose among: time, T2."):
        parse_cell("T2", "-4", columns={"temp_c": "T1"})


@pytest.mark.parametrize("text", ["-7.5", "-7,5", "−7.5", "(7.5)", "7.5-", "-7.5E+00", " -7.50 "])
def test_number_spellings_are_equal(text):
    assert parse_cell("Temp", text).temp_c == -7.5


@pytest.mark.parametrize("text", ["1,520.0", "1.520,0", "1\N{NO-BREAK SPACE}520", "1'520"])
def test_thousands_separator_is_ignored(text):
    assert parse_cell("HS (mm)", text).snow_depth_cm == 152


def test_ambiguous_comma_is_refused():
    with pytest.raises(InputError, match="The comma in “1,520” can be a decimal mark"):
        parse_cell("HS (mm)", "1,520")


def test_column_without_any_plain_number_is_refused():
    with pytest.raises(InputError, match="Line 2: expected a plain number .* got “60 in”."):
        parse_cell("HS", "60 in")
