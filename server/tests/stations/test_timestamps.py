import pytest

from neve.errors import InputError
from tests.stations.builders import parse_lines


def parse_times(*texts, column_name="time", **options):
    readings = parse_lines(f"{column_name};temp", *(f"{text};1" for text in texts), **options)
    return [f"{reading.time:%Y-%m-%d %H:%M}" for reading in readings]


@pytest.mark.parametrize(
    "text",
    [
        "2027-01-13 18:30:00.5",
        "2027/1/13 18:30",
        "13/01/2027 18:30",
        "1/13/27 6:30 PM",
        "2027-01-13 6:30\N{NARROW NO-BREAK SPACE}p.m.",
        "13.01.2027 18:30",
        "13-Jan-2027 18:30",
        "2027-01-13 18 h 30",
        "2027-01-13T23:30:00Z",
        "2027-01-13T15:30:00-08:00",
    ],
)
def test_time_spellings_are_equal(text):
    assert parse_times(text, utc_offset_hours=-5) == ["2027-01-13 23:30"]


@pytest.mark.parametrize("text", ["2027-01-13 24:00:00", "2027-01-14", "1/14/2027 12:00 AM"])
def test_midnight_spellings_are_equal(text):
    assert parse_times(text) == ["2027-01-14 00:00"]


def test_utc_in_the_column_name_overrides_the_offset():
    times = parse_times("2027-01-13 18:00", column_name="Time (UTC)", utc_offset_hours=-5)

    assert times == ["2027-01-13 18:00"]


@pytest.mark.parametrize(
    ("column_name", "expected_time"),
    [
        ("Timestamp (UTC-05:00)", "2027-01-13 23:00"),
        ("Heure (UTC−5)", "2027-01-13 23:00"),
        ("Date Time GMT-0330", "2027-01-13 21:30"),
        ("Time (UTC-3.5)", "2027-01-13 21:30"),
        ("Time [UTC+1]", "2027-01-13 17:00"),
    ],
)
def test_offset_in_the_column_name_is_applied(column_name, expected_time):
    assert parse_times("2027-01-13 18:00", column_name=column_name) == [expected_time]


def test_time_without_a_zone_needs_an_offset():
    with pytest.raises(InputError, match="“2027-01-13 18:00” has no time zone"):
        parse_times("2027-01-13 18:00", utc_offset_hours=None)


def test_one_unambiguous_date_decides_the_order_of_all():
    assert parse_times("12/01/2027", "13/01/2027") == ["2027-01-12 00:00", "2027-01-13 00:00"]


@pytest.mark.parametrize("text", ["01/02/2027", "27-01-13"])
def test_ambiguous_date_is_refused(text):
    with pytest.raises(InputError, match=f"“{text}” is ambiguous. Set the date order."):
        parse_times(text)


@pytest.mark.parametrize(
    ("date_order", "expected_time"), [("dmy", "2027-02-01 00:00"), ("mdy", "2027-01-02 00:00")]
)
def test_configured_date_order_is_applied(date_order, expected_time):
    assert parse_times("01/02/2027", date_order=date_order) == [expected_time]


def test_impossible_date_does_not_discard_the_others():
    assert parse_times("13/01/2027", "00/00/0000") == ["2027-01-13 00:00"]


def test_serial_number_is_named_with_its_line():
    with pytest.raises(InputError, match="Line 2: expected a time .* got “46400.75”."):
        parse_times("46400.75")
