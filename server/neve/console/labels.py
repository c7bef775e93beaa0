"""Translated names of the terms that several packages display."""

from flask_babel import lazy_gettext

ASPECT_LABELS = {
    "N": lazy_gettext("N"),
    "NE": lazy_gettext("NE"),
    "E": lazy_gettext("E"),
    "SE": lazy_gettext("SE"),
    "S": lazy_gettext("S"),
    "SW": lazy_gettext("SW"),
    "W": lazy_gettext("W"),
    "NW": lazy_gettext("NW"),
}
BAND_LABELS = {
    "alpine": lazy_gettext("Alpine"),
    "treeline": lazy_gettext("Treeline"),
    "below": lazy_gettext("Below treeline"),
}
DANGER_LABELS = {
    1: lazy_gettext("Low"),
    2: lazy_gettext("Moderate"),
    3: lazy_gettext("Considerable"),
    4: lazy_gettext("High"),
    5: lazy_gettext("Extreme"),
    None: lazy_gettext("No rating"),
}
ATES_LABELS = {
    "simple": lazy_gettext("Simple"),
    "challenging": lazy_gettext("Challenging"),
    "complex": lazy_gettext("Complex"),
}
