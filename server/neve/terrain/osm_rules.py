"""The OpenStreetMap tags that the map shows, with the vector layer of each."""

from typing import NamedTuple


class Rule(NamedTuple):
    layer: str
    kind: str
    min_zoom: int


def _index_by_tag(tags_by_rule: dict[Rule, dict[str, list[str]]]) -> dict[tuple[str, str], Rule]:
    return {
        (key, value): rule
        for rule, tags in tags_by_rule.items()
        for key, values in tags.items()
        for value in values
    }


# Mapped as a node or as an outline; drawn as a point either way.
_FACILITY_RULES = _index_by_tag(
    {
        Rule("poi", "hut", 10): {
            "tourism": ["alpine_hut", "wilderness_hut"],
            "shelter_type": ["basic_hut", "lean_to", "weather_shelter"],
        },
        Rule("poi", "parking", 12): {"amenity": ["parking"]},
    }
)

POINT_RULES = _FACILITY_RULES | _index_by_tag(
    {
        Rule("poi", "peak", 8): {"natural": ["peak", "volcano"]},
        Rule("poi", "saddle", 12): {"natural": ["saddle"]},
        Rule("place", "town", 0): {"place": ["city", "town"]},
        Rule("place", "village", 10): {"place": ["village"]},
        Rule("place", "hamlet", 12): {"place": ["hamlet"]},
    }
)

LINE_RULES = _index_by_tag(
    {
        Rule("waterway", "river", 8): {"waterway": ["river"]},
        Rule("waterway", "stream", 11): {"waterway": ["stream", "canal"]},
        Rule("road", "major", 0): {"highway": ["motorway", "trunk", "primary", "secondary"]},
        Rule("road", "minor", 11): {"highway": ["tertiary", "unclassified", "residential"]},
        Rule("road", "minor", 12): {
            "highway": ["motorway_link", "trunk_link", "primary_link", "secondary_link"]
        },
        Rule("road", "track", 12): {"highway": ["track"]},
        Rule("road", "service", 13): {"highway": ["service"]},
        Rule("trail", "path", 12): {"highway": ["path", "footway", "bridleway", "cycleway"]},
        Rule("lift", "lift", 11): {
            "aerialway": ["cable_car", "gondola", "chair_lift", "drag_lift", "t-bar", "platter"]
        },
        Rule("cliff", "cliff", 12): {"natural": ["cliff"]},
    }
)

AREA_RULES = _FACILITY_RULES | _index_by_tag(
    {
        Rule("landcover", "forest", 0): {"natural": ["wood"], "landuse": ["forest"]},
        Rule("landcover", "glacier", 0): {"natural": ["glacier"]},
        Rule("landcover", "scrub", 11): {"natural": ["scrub"]},
        Rule("landcover", "rock", 11): {"natural": ["bare_rock"]},
        Rule("landcover", "scree", 11): {"natural": ["scree"]},
        Rule("landcover", "wetland", 11): {"natural": ["wetland"]},
        Rule("water", "lake", 0): {"natural": ["water"], "landuse": ["reservoir"]},
        Rule("water", "river", 0): {"waterway": ["riverbank"]},
    }
)
