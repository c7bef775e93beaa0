from dev.server.environment import SAMPLE_RANGE_DIRECTORY
from neve.routes.importer import import_routes
from neve.routes.lines import read_route_lines


def seed_routes() -> None:
    path = SAMPLE_RANGE_DIRECTORY / "routes.geojson"
    import_routes(read_route_lines(path.read_bytes(), path.name), SAMPLE_RANGE_DIRECTORY / "photos")
