"""The layouts that loggers and spreadsheets write."""

from contextlib import suppress
from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from neve.errors import InputError
from neve.stations.parser import ParserOptions, parse_station_file
from neve.stations.readings import Reading
from tests.feeds.builders import encode_json
from tests.stations.builders import TOA5_LINES, encode_lines, parse_lines

EASTERN = ParserOptions(utc_offset_hours=-5)
EXPECTED_READINGS = [
    Reading(datetime(2027, 1, 12, 17, tzinfo=UTC), -7.5, 36, 54, 270),
    Reading(datetime(2027, 1, 12, 18, tzinfo=UTC), None, 9, 18, 315),
]
FRENCH_LINES = [
    "Date;Heure;Température (°C);Vent (km/h);Rafales (km/h);Direction",
    "2027-01-12;12 h 00;-7,5;36;54;270",
    "2027-01-12;13 h 00;;9;18;315",
]
FILES = {
    "TOA5": encode_lines(*TOA5_LINES),
    "TOA5 with a repeated header": encode_lines(*TOA5_LINES[:5], *TOA5_LINES[:4], TOA5_LINES[5]),
    "TOA5 saved by a French spreadsheet": encode_lines(
        "\ufeffTOA5;Ridge;CR1000X;1;CR1000X.Std.07;CPU:Ridge.CR1X;1;Hourly",
        "TIMESTAMP;RECORD;AirTC_Avg;WS_ms_S_WVT;WindDir_SD1_WVT;WindDir_D1_WVT;WS_ms_Max;",
        "TS;RN;Deg C;meters/second;Deg;Deg;m/s;",
        ";;Avg;WVc;WVc;WVc;Max;",
        "2027-01-12 12:00;7999;-7,5;10;11,4;270,2;15;",
        "2027-01-12 13:00;8000;NAN;2,5;9,1;315;5;",
        ";;;;;;;",
    ),
    "FTS360": encode_lines(
        "Station name,Date,Temp,Mx_Dir,Wspd,Dir,Mx_Spd",
        '"Ridge ",2027-01-12T17:00:00Z,-7.5,10,36,270,54',
        '"Ridge ",2027-01-12T18:00:00Z,////,10,9,315,18',
    ),
    "French names, date and clock columns": encode_lines(*FRENCH_LINES),
    "Windows-1252": "\r\n".join(FRENCH_LINES).encode("cp1252"),
    "title, empty rows, tabs, a unit row and retyped names": encode_lines(
        "Ridge station, by date and time",
        "",
        "TIME\tAir TC Avg (°C)\tWIND SPEED\tGust\tWind Direction",
        "\t-\tkm/h\tkm/h\t-",
        "Jan 12, 2027 1:00 PM\t#N/A\t9\t18\t315",
        "\t\t\t\t",
        "Jan 12, 2027 12:00 PM\t(7.5)\t36\t54\t270",
    ),
    "Avalanche Canada JSON": encode_json(
        [
            {
                "measurementDateTime": "2027-01-12T18:00:00Z",
                "windSpeedAvg": 9,
                "windSpeedGust": 18,
                "windDirGust": 10,
                "windDirAvg": 315,
            },
            None,
            {
                "measurementDateTime": "2027-01-12T17:00:00Z",
                "airTempAvg": -7.5,
                "windSpeedAvg": 36,
                "windSpeedGust": 54,
                "windDirAvg": 270,
            },
        ]
    ),
}


@pytest.mark.parametrize("content", FILES.values(), ids=FILES.keys())
def test_each_layout_gives_the_same_readings(content):
    assert parse_station_file(content, EASTERN).readings == EXPECTED_READINGS


@pytest.mark.parametrize(
    "malformed_line",
    ['"2027-01-12 12:3', "\x00\x00,1,2", '"2027-01-12 12:30:00",1,-7,5,10,11,270,15,9'],
    ids=["unclosed quote", "NUL characters", "extra cells"],
)
def test_malformed_row_does_not_discard_the_others(malformed_line):
    content = encode_lines(*TOA5_LINES[:5], malformed_line, TOA5_LINES[5])

    parsed_file = parse_station_file(content, EASTERN)

    assert (parsed_file.readings, parsed_file.skipped_row_count) == (EXPECTED_READINGS, 1)


def test_row_that_is_still_being_uploaded_is_skipped():
    content = encode_lines(*TOA5_LINES) + b'"2027-01-12 14:00:00",8001,-1'

    assert parse_station_file(content, EASTERN).readings == EXPECTED_READINGS


def test_numbered_column_name_is_not_taken_for_a_date():
    readings = parse_lines("time,Temp,Soil Temp 1", "2027-01-12 12:00,-7.5,2")

    assert readings[0].temp_c == -7.5


def test_repeated_row_is_read_once():
    assert parse_lines(*TOA5_LINES, TOA5_LINES[4], utc_offset_hours=-5) == EXPECTED_READINGS


@pytest.mark.parametrize(
    ("lines", "expected_message"),
    [
        ([], "The file is empty."),
        (["<html>Not found</html>"], "No header row names the time column"),
        (TOA5_LINES[:2], "The file has no data row"),
        (["time,temp" + "," * 2500, *["1"] * 2500], "more than 5 million cells"),
        (["[]"], "The JSON content holds no array of dated measurements."),
        (['[{"a": 1},]'], "The content is not valid JSON at line 1"),
        (["time,T1", "2027-01-12 12:00,1"], "Choose among: time, T1."),
        (["time,temp", "2027-01-12 12:00,1", "time,hs"], "The columns change at line 3."),
        (["time,temp", "2027-01-12 12:00,1", "2027-01-12 12:00,2"], "one station per file"),
    ],
)
def test_unusable_file_gets_a_message_that_names_the_cause(lines, expected_message):
    with pytest.raises(InputError, match=expected_message):
        parse_lines(*lines)


def test_file_above_the_size_limit_is_refused():
    with pytest.raises(InputError, match="The file is larger than 20 MB."):
        parse_station_file(bytes(20_000_001), EASTERN)


@given(st.sampled_from(list(FILES.values())), st.integers(0, 400), st.binary(max_size=6))
def test_corrupt_file_gives_ordered_readings_or_an_input_error(content, index, replacement):
    with suppress(InputError):
        corrupt_content = content[:index] + replacement + content[index + 3 :]
        times = [reading.time for reading in parse_station_file(corrupt_content, EASTERN).readings]

        assert times == sorted(set(times))
