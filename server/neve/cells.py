"""Aspects, elevation bands and the 24 cells that combine them."""

ASPECTS = ("N", "NE", "E", "SE", "S", "SW", "W", "NW")
BANDS = ("alpine", "treeline", "below")


def format_cell(aspect: str, band: str) -> str:
    return f"{aspect}_{band}"


CELLS = tuple(format_cell(aspect, band) for band in BANDS for aspect in ASPECTS)


def get_aspect(bearing_deg: float) -> str:
    """Return the aspect whose 45° interval contains `bearing_deg`; 22.5° is NE."""
    return ASPECTS[int((bearing_deg + 22.5) // 45) % len(ASPECTS)]
