from shapely import box

from neve.ates.importer import RatedPolygon
from neve.ates.service import import_area
from neve.extensions import db
from tests.terrain.builders import BOUNDS

EAST_BOUNDS = [-62.98, 48.53, -62.94, 48.57]


def create_area(name="Mont Borée", rating="simple", bounds=BOUNDS):
    area = import_area(name, [RatedPolygon(rating, box(*bounds))])
    db.session.commit()
    return area


def list_published_ratings(client):
    return [(zone["area"], zone["rating"]) for zone in client.get("/ates").json["zones"]]
