from dev.server.environment import SAMPLE_RANGE_DIRECTORY
from neve.ates.importer import parse_zones
from neve.ates.service import import_area
from neve.maps.importer import import_terrain
from neve.mountain_range.service import require_range
from neve.sectors.importer import parse_sectors
from neve.sectors.service import import_sectors


def seed_terrain() -> None:
    """Load the sample range's sectors, map and ATES zones."""
    sectors_path = SAMPLE_RANGE_DIRECTORY / "sectors.geojson"
    ates_path = SAMPLE_RANGE_DIRECTORY / "ates.geojson"
    import_sectors(parse_sectors(sectors_path.read_bytes(), sectors_path.name))
    import_terrain(
        SAMPLE_RANGE_DIRECTORY / "elevation.tif", SAMPLE_RANGE_DIRECTORY / "base.osm.pbf"
    )
    import_area(require_range().name, parse_zones(ates_path.read_bytes(), ates_path.name))
