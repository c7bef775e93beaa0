"""Three stations, one per format, that recorded a cold front about ten hours ago."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta, timezone

from flask import Blueprint, Response, jsonify

from dev.server.external.timeline import (
    HOUR,
    format_instant,
    get_latest_sample_time,
    list_sample_times,
)

blueprint = Blueprint("external_stations", __name__)

LOGGER_UTC_OFFSET_HOURS = -5
FRONT_AGE = timedelta(hours=9)
# A missing hourly row leaves a 2-hour gap. Every 24-hour window holds one.
MISSING_ROW_INTERVAL_S = 20 * 3600
STOPPED_STATION_AGE = timedelta(hours=7)

TOA5_HEADER = [
    '"TOA5","Boree","CR1000X","1042","CR1000X.Std.07.02","CPU:Boree.CR1X","20418","Min15"',
    '"TIMESTAMP","RECORD","BattV_Min","AirTC_Avg","WS_ms_S_WVT","WindDir_D1_WVT",'
    '"WindDir_SD1_WVT","WS_ms_Max","SR50_Depth"',
    '"TS","RN","Volts","Deg C","meters/second","Deg","Deg","meters/second","m"',
    '"","","Min","Avg","WVc","WVc","WVc","Max","Smp"',
]


@dataclass(frozen=True)
class Site:
    """Each pair holds the values before and after the front."""

    temp_c: tuple[float, float]
    wind_kmh: tuple[float, float]
    wind_dir_deg: tuple[float, float]
    snow_depth_cm: tuple[float, float]


@dataclass(frozen=True)
class Sample:
    time: datetime
    temp_c: float
    wind_kmh: float
    gust_kmh: float
    wind_dir_deg: float
    snow_depth_cm: float


SUMMIT = Site((-7.5, -16.4), (24, 54), (262, 318), (146, 164.5))
TREELINE = Site((-5.5, -13.4), (13, 28), (235, 278), (118, 133.5))
VALLEY = Site((-2.5, -11), (5, 13), (210, 290), (71, 82))


def simulate_sample(site: Site, time: datetime) -> Sample:
    hours_since_front = (time - get_latest_sample_time() + FRONT_AGE) / HOUR
    progress = 1 / (1 + math.exp(-hours_since_front / 2.6))
    epoch_hours = time.timestamp() / 3600
    variation = 0.6 * math.sin(epoch_hours * 0.9) + 0.4 * math.sin(epoch_hours * 2.3)

    def interpolate_pair(pair: tuple[float, float]) -> float:
        return pair[0] + (pair[1] - pair[0]) * progress

    wind_kmh = interpolate_pair(site.wind_kmh) * (1 + 0.1 * variation)
    return Sample(
        time=time,
        temp_c=interpolate_pair(site.temp_c) + 0.4 * variation,
        wind_kmh=wind_kmh,
        gust_kmh=wind_kmh * (1.45 + 0.1 * math.sin(epoch_hours * 1.7)),
        wind_dir_deg=interpolate_pair(site.wind_dir_deg) + 6 * variation,
        snow_depth_cm=interpolate_pair(site.snow_depth_cm),
    )


@blueprint.get("/weather/stations/901/measurements")
def get_summit_measurements() -> Response:
    """Avalanche Canada JSON: hourly, newest first, with a 2-hour gap."""
    times = [time for time in list_sample_times() if time.timestamp() % MISSING_ROW_INTERVAL_S]
    samples = [simulate_sample(SUMMIT, time) for time in times]
    return jsonify(
        [
            {
                "stationId": 901,
                "measurementDateTime": format_instant(sample.time),
                "airTempAvg": round(sample.temp_c, 1),
                "windSpeedAvg": round(sample.wind_kmh, 1),
                "windSpeedGust": round(sample.gust_kmh, 1),
                "windDirAvg": round(sample.wind_dir_deg),
                "snowHeight": round(sample.snow_depth_cm),
                "relativeHumidity": 88,
            }
            for sample in reversed(samples)
        ]
    )


@blueprint.get("/loggers/Boree_Min15.dat")
def get_treeline_file() -> Response:
    """Campbell TOA5: every 15 minutes, in standard time, metres per second and metres."""
    logger_zone = timezone(timedelta(hours=LOGGER_UTC_OFFSET_HOURS))
    samples = [simulate_sample(TREELINE, time) for time in list_sample_times(HOUR / 4)]
    rows = [
        f'"{sample.time.astimezone(logger_zone):%Y-%m-%d %H:%M:%S}",{index},12.7,'
        f"{sample.temp_c:.2f},{sample.wind_kmh / 3.6:.3f},{sample.wind_dir_deg:.1f},11.4,"
        f"{sample.gust_kmh / 3.6:.2f},{sample.snow_depth_cm / 100:.3f}"
        for index, sample in enumerate(samples)
    ]
    return create_file_response([*TOA5_HEADER, *rows])


@blueprint.get("/loggers/vallee.csv")
def get_valley_file() -> Response:
    """FTS360 CSV: hourly, from a station that has stopped."""
    stop_time = get_latest_sample_time() - STOPPED_STATION_AGE
    samples = [simulate_sample(VALLEY, time) for time in list_sample_times() if time <= stop_time]
    rows = [
        f"Vallée,{format_instant(sample.time)},{sample.temp_c:.1f},{sample.wind_kmh:.1f},"
        f"{sample.gust_kmh:.1f},{sample.wind_dir_deg:.0f},{sample.snow_depth_cm:.0f},////"
        for sample in samples
    ]
    return create_file_response(["Station name,Date,Temp,Wspd,Mx_Spd,Dir,HS,Rh", *rows])


def create_file_response(lines: list[str]) -> Response:
    return Response("".join(f"{line}\r\n" for line in lines), mimetype="text/plain")
