"""The measured quantities: their units, physical limits and customary column names."""

import re
from dataclasses import dataclass


@dataclass(frozen=True)
class Unit:
    symbol: str
    # Matches the spellings of the unit, in lower case and without punctuation or spaces.
    spelling_pattern: str
    factor: float = 1
    offset: float = 0

    def convert_value(self, value: float) -> float:
        return (value + self.offset) * self.factor


@dataclass(frozen=True)
class Measurement:
    # The first unit is the API's.
    units: tuple[Unit, ...]
    minimum: float
    maximum: float
    # Column names that their publisher documents in the API's unit.
    standard_name_pattern: str
    # Column names that imply no unit.
    generic_name_pattern: str

    def find_unit(self, text: str) -> Unit | None:
        spelling = re.sub(r"[^a-z0-9]", "", text.lower())
        matches = (unit for unit in self.units if re.fullmatch(unit.spelling_pattern, spelling))
        return next(matches, None)


TEMPERATURE_UNITS = (
    Unit("°C", "(o|deg|degrees?)?c|(degrees?)?celsius"),
    Unit("°F", "(o|deg|degrees?)?f|(degrees?)?fahrenheit", factor=5 / 9, offset=-32),
    Unit("K", "k|kelvin", offset=-273.15),
)
SPEED_UNITS = (
    Unit("km/h", "kmh[r1]?|kph|kilomet(er|re)s(per)?hour"),
    Unit("m/s", "ms1?|mps|msec|met(er|re)s(per)?sec(ond)?", factor=3.6),
    Unit("mph", "mph|mih|miles(per)?h(ou)?r", factor=1.609344),
    Unit("kn", "kn|kts?|knots?", factor=1.852),
)
DIRECTION_UNITS = (
    Unit("°", "|o|deg|degrees?|degrs?"),
    Unit("10°", "10s?(deg.*)?", factor=10),
)
DEPTH_UNITS = (
    Unit("cm", "cm|centimet(er|re)s?"),
    Unit("mm", "mm|millimet(er|re)s?", factor=0.1),
    Unit("m", "m|met(er|re)s?", factor=100),
    Unit("in", "in|inch(es)?", factor=2.54),
)

_SPEED_SUFFIX = "(_m_?s|_km_?h|_kph|_mph|_kts)?"

# The patterns match the output of `normalize_name`. The standard names are, in order, those of
# this API, Avalanche Canada, FTS360, Québec's RSCQ and MeteoSwiss.
MEASUREMENTS = {
    "temp_c": Measurement(
        TEMPERATURE_UNITS,
        minimum=-70,
        maximum=60,
        standard_name_pattern="temp_c|airtempavg|temp|tins|tre200h0",
        generic_name_pattern="(air_?t[cf]?|(air_?)?temp(erature|_rature)?)(_[cf])?(_avg)?",
    ),
    "wind_kmh": Measurement(
        SPEED_UNITS,
        minimum=0,
        maximum=300,
        standard_name_pattern="wind_kmh|windspeedavg|wspd|vvit|fu3010h0",
        generic_name_pattern=f"(ws|vent|wind|(us)?wind_?sp(ee)?d){_SPEED_SUFFIX}(_avg|_s_wvt)?",
    ),
    "gust_kmh": Measurement(
        SPEED_UNITS,
        minimum=0,
        maximum=350,
        standard_name_pattern="gust_kmh|windspeedgust|mx_spd|vvit_max|fu3010h1",
        generic_name_pattern=(
            f"(ws|(us)?wind_?speed){_SPEED_SUFFIX}_max|((wind_?)?gusts?|rafales?){_SPEED_SUFFIX}"
        ),
    ),
    "wind_dir_deg": Measurement(
        DIRECTION_UNITS,
        minimum=0,
        maximum=360,
        standard_name_pattern=(
            "(us)?wind_?dir(ection)?(_deg|_?avg|_d1_wvt)?|dir(ection)?|vdir|dkl010h0"
        ),
        generic_name_pattern="dir(ection)?_du_vent",
    ),
    "snow_depth_cm": Measurement(
        DEPTH_UNITS,
        minimum=0,
        maximum=990,
        standard_name_pattern="snow_depth_cm|snowheight|hs|sdcm|nesol|htoauths",
        generic_name_pattern="(snow_?(depth|height)|neige_au_sol)(_cm|_mm|_m|_in)?(_avg)?",
    ),
}
