"""Translated names of a bulletin's values."""

from flask_babel import gettext, lazy_gettext

from neve.bulletins.content import BandValue
from neve.console.formatting import MISSING_VALUE, format_number
from neve.database import JsonObject

TEXT_LABELS = {
    "amendment": lazy_gettext("Reason for the amendment"),
    "special_warning": lazy_gettext("Special warning"),
    "headline": lazy_gettext("Headline"),
    "advice": lazy_gettext("Travel advice"),
    "avalanche_summary": lazy_gettext("Avalanche summary"),
    "snowpack_summary": lazy_gettext("Snowpack summary"),
    "weather_summary": lazy_gettext("Weather summary"),
}
UNRATED_LABELS = {
    "no_rating": lazy_gettext("No rating"),
    "early_season": lazy_gettext("Early season"),
    "spring": lazy_gettext("Spring conditions"),
}
CONFIDENCE_LABELS = {
    "low": lazy_gettext("Low"),
    "moderate": lazy_gettext("Moderate"),
    "high": lazy_gettext("High"),
}
LIKELIHOOD_LABELS = {
    "unlikely": lazy_gettext("Unlikely"),
    "possible": lazy_gettext("Possible"),
    "likely": lazy_gettext("Likely"),
    "very_likely": lazy_gettext("Very likely"),
    "certain": lazy_gettext("Certain"),
}
PROBLEM_TYPE_LABELS = {
    "storm_slab": lazy_gettext("Storm slab"),
    "wind_slab": lazy_gettext("Wind slab"),
    "persistent_slab": lazy_gettext("Persistent slab"),
    "deep_persistent_slab": lazy_gettext("Deep persistent slab"),
    "wet_slab": lazy_gettext("Wet slab"),
    "wet_loose": lazy_gettext("Wet loose"),
    "dry_loose": lazy_gettext("Dry loose"),
    "cornice": lazy_gettext("Cornice"),
    "glide": lazy_gettext("Glide avalanche"),
}


def format_band_value(value: BandValue) -> str:
    return str(UNRATED_LABELS[value] if isinstance(value, str) else value or MISSING_VALUE)


def format_confidence(confidence: str | None) -> str:
    return str(CONFIDENCE_LABELS[confidence]) if confidence else MISSING_VALUE


def format_problem_type(problem_type: str | None) -> str:
    return str(PROBLEM_TYPE_LABELS[problem_type]) if problem_type else gettext("New problem")


def format_likelihood_range(limits: JsonObject | None) -> str:
    if limits is None:
        return MISSING_VALUE
    return _format_range(
        str(LIKELIHOOD_LABELS[limits["min"]]), str(LIKELIHOOD_LABELS[limits["max"]])
    )


def format_size_range(limits: JsonObject | None) -> str:
    if limits is None:
        return MISSING_VALUE
    return _format_range(format_avalanche_size(limits["min"]), format_avalanche_size(limits["max"]))


def format_avalanche_size(size: float) -> str:
    return format_number(size, digit_count=1)


def _format_range(min_label: str, max_label: str) -> str:
    if min_label == max_label:
        return min_label
    return gettext("%(min)s to %(max)s", min=min_label, max=max_label.lower())
