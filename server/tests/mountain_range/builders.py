from neve.extensions import db
from neve.mountain_range.service import save_range


def build_range_settings(**overrides):
    return {
        "name": "Test Range",
        "time_zone": "America/Toronto",
        "bounds": [-63.2, 48.4, -62.8, 48.7],
        "treeline_elevation_m": 800,
        "alpine_elevation_m": 950,
        "forecast_area": None,
        "emergency_contacts": [],
        "attributions": [],
    } | overrides


def create_range(**overrides):
    mountain_range = save_range(build_range_settings(**overrides))
    db.session.commit()
    return mountain_range
