import pytest

from tests.feeds.builders import poll_with_content
from tests.weather.builders import (
    build_pair,
    build_period,
    build_warning,
    create_forecast_source,
    encode_forecast,
)


@pytest.fixture
def source(mountain_range, feed_clock):
    return create_forecast_source()


@pytest.fixture
def poll_forecast(source, client):
    """A function that polls `content`, and returns the API's forecast."""

    def poll_and_get(content):
        poll_with_content(source, content)
        return client.get("/public-forecast").json["forecast"]

    return poll_and_get


def test_forecast_is_null_before_the_first_poll(source, client):
    assert client.get("/public-forecast").json["forecast"] is None


def test_forecast_has_its_issue_time_sun_times_and_attribution(poll_forecast):
    forecast = poll_forecast(encode_forecast())
    del forecast["periods"]

    assert forecast == {
        "issued_at": "2027-01-12T16:30:00Z",
        "location_fr": "Test Site",
        "location_en": "Test Site",
        "sunrise_at": "2027-01-12T12:09:00Z",
        "sunset_at": "2027-01-12T20:48:00Z",
        "attribution_fr": "Source des données : Environnement et Changement climatique Canada",
        "attribution_en": "Data Source: Environment and Climate Change Canada",
        "warnings": [],
    }


def test_period_is_dated_and_bilingual(poll_forecast):
    assert poll_forecast(encode_forecast())["periods"] == [
        {
            "name_fr": "Aujourd'hui",
            "name_en": "Today",
            "date": "2027-01-12",
            "is_night": False,
            "starts_at": "2027-01-12T11:00:00Z",
            "ends_at": "2027-01-12T23:00:00Z",
            "summary_fr": "Ensoleillé",
            "summary_en": "Sunny",
            "text_fr": "Ensoleillé.",
            "text_en": "Sunny.",
            "sky": "clear",
            "temp_c": -11,
            "pop_pct": None,
            "snow_cm": None,
            "rain_mm": None,
        }
    ]


@pytest.mark.parametrize("issued_at", ["2027-01-12T02:00:00Z", "2027-01-12T06:30:00Z"])
def test_night_has_its_local_evening_date_before_and_after_midnight(poll_forecast, issued_at):
    content = encode_forecast([build_period("Monday night"), build_period("Tuesday")], issued_at)

    dates = [period["date"] for period in poll_forecast(content)["periods"]]

    assert dates == ["2027-01-11", "2027-01-12"]


def test_seventh_day_is_in_the_following_week(poll_forecast):
    days = ["Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"]
    names = [*(day + suffix for day in days for suffix in ("", " night")), "Monday"]

    forecast = poll_forecast(encode_forecast([build_period(name) for name in names]))

    assert forecast["periods"][12]["date"] == "2027-01-18"


def test_night_of_the_clock_change_ends_at_six_local_time(poll_forecast, feed_clock):
    feed_clock.move_to("2027-03-13T22:00:00Z")
    content = encode_forecast([build_period("Saturday night")], "2027-03-13T20:45:00Z")

    assert poll_forecast(content)["periods"][0]["ends_at"] == "2027-03-14T10:00:00Z"


@pytest.mark.parametrize(
    ("text", "expected_pct"),
    [
        ("Cloudy with 60 percent chance of flurries.", 60),
        ("30 percent chance of flurries, then 70 percent chance of rain.", 70),
        ("Snow. Amount 10 cm.", None),
    ],
)
def test_probability_of_precipitation_comes_from_the_text(poll_forecast, text, expected_pct):
    forecast = poll_forecast(encode_forecast([build_period(text=text)]))

    assert forecast["periods"][0]["pop_pct"] == expected_pct


@pytest.mark.parametrize(
    ("temperatures", "expected_temp_c"),
    [([("low", -20), ("high", -8)], -8), ([("high", 0)], 0), ([], None), ([("high", "NaN")], None)],
)
def test_day_temperature_is_the_high_or_null(poll_forecast, temperatures, expected_temp_c):
    forecast = poll_forecast(encode_forecast([build_period(temperatures=temperatures)]))

    assert forecast["periods"][0]["temp_c"] == expected_temp_c


@pytest.mark.parametrize(
    ("name", "unit", "expected_amounts"), [("snow", "cm", (8, None)), ("rain", "mm", (None, 8))]
)
def test_accumulation_is_snow_or_rain(poll_forecast, name, unit, expected_amounts):
    amount = {"units": build_pair(unit), "value": build_pair(8)}
    precipitation = {"accumulation": {"name": build_pair(name), "amount": amount}}

    period = poll_forecast(encode_forecast([build_period(precipitation=precipitation)]))["periods"][
        0
    ]

    assert (period["snow_cm"], period["rain_mm"]) == expected_amounts


def test_warning_keeps_its_wording_and_times(poll_forecast):
    assert poll_forecast(encode_forecast(warnings=[build_warning()]))["warnings"] == [
        {
            "type": "warning",
            "title_fr": "AVERTISSEMENT DE VENT",
            "title_en": "WIND WARNING",
            "url_fr": "https://weather.test/warnings",
            "url_en": "https://weather.test/warnings",
            "issued_at": "2027-01-12T16:00:00Z",
            "expires_at": "2027-01-13T08:00:00Z",
        }
    ]


def test_warning_issued_between_two_forecasts_is_served(poll_forecast):
    poll_forecast(encode_forecast())

    assert len(poll_forecast(encode_forecast(warnings=[build_warning()]))["warnings"]) == 1


def test_ended_warning_is_omitted(poll_forecast):
    assert poll_forecast(encode_forecast(warnings=[build_warning("ended")]))["warnings"] == []


def test_warning_link_must_be_a_web_url(poll_forecast):
    forecast = poll_forecast(encode_forecast(warnings=[build_warning(url="javascript:void(0)")]))

    assert forecast["warnings"][0]["url_en"] == ""


@pytest.mark.parametrize("malformed_period", [None, "text", {}, {"period": []}])
def test_malformed_period_does_not_discard_the_others(poll_forecast, malformed_period):
    content = encode_forecast([build_period(), malformed_period, build_period("Wednesday")])

    dates = [period["date"] for period in poll_forecast(content)["periods"]]

    assert dates == ["2027-01-12", "2027-01-13"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "The content is not valid JSON at line 1, column 1."),
        (b"<html>Maintenance</html>", "The content is not valid JSON at line 1, column 1."),
        (b"{}", "The response is not a GeoMet city forecast: it has no issue time."),
        (encode_forecast(periods=[]), "The forecast has no readable period."),
        (
            encode_forecast(issued_at="2028-01-11T16:30:00Z"),
            "The forecast’s issue time is in the future.",
        ),
    ],
)
def test_unusable_response_keeps_the_last_forecast(
    poll_forecast, source, content, expected_message
):
    last_forecast = poll_forecast(encode_forecast())

    assert poll_forecast(content) == last_forecast
    assert str(source.error) == expected_message


def test_older_issue_does_not_replace_a_newer_one(poll_forecast):
    poll_forecast(encode_forecast())

    forecast = poll_forecast(encode_forecast(issued_at="2027-01-12T10:00:00Z"))

    assert forecast["issued_at"] == "2027-01-12T16:30:00Z"
