from datetime import timedelta

from neve.stations.models import Station
from neve.stations.parser import ParserOptions, parse_station_file
from tests.feeds.builders import NOW, save_source

TOA5_LINES = [
    '"TOA5","Ridge","CR1000X","1","CR1000X.Std.07","CPU:Ridge.CR1X","1","Hourly"',
    '"TIMESTAMP","RECORD","AirTC_Avg","WS_ms_S_WVT","WindDir_SD1_WVT","WindDir_D1_WVT","WS_ms_Max"',
    '"TS","RN","Deg C","meters/second","Deg","Deg","m/s"',
    '"","","Avg","WVc","WVc","WVc","Max"',
    '"2027-01-12 12:00:00",7999,-7.5,10,11.4,270.2,15',
    '"2027-01-12 13:00:00",8000,"NAN",2.5,9.1,315,5',
]


def create_station(**overrides):
    settings = {
        "name": "Ridge",
        "url": "https://logger.test/ridge.dat",
        "elevation_m": 900,
        "longitude": -63.0,
        "latitude": 48.5,
    }
    return save_source(Station(**settings | overrides))


def encode_lines(*lines):
    return "".join(f"{line}\r\n" for line in lines).encode()


def encode_series(ages_minutes, temp_c=-7.5):
    """Return a CSV file with one row per age, counted back from NOW."""
    times = [NOW - timedelta(minutes=age_minutes) for age_minutes in ages_minutes]
    return encode_lines("time,temp_c", *(f"{time.isoformat()},{temp_c}" for time in times))


def parse_lines(*lines, utc_offset_hours=0, **options):
    parser_options = ParserOptions(utc_offset_hours=utc_offset_hours, **options)
    return parse_station_file(encode_lines(*lines), parser_options).readings
