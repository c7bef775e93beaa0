import json
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile


def build_gpx(body, version="1/1"):
    return f'<gpx xmlns="http://www.topografix.com/GPX/{version}">{body}</gpx>'.encode()


def build_gpx_track(*segments, name="Track"):
    points = ["".join(f'<trkpt lon="{x}" lat="{y}"/>' for x, y in segment) for segment in segments]
    return f"<trk><name>{name}</name><trkseg>{'</trkseg><trkseg>'.join(points)}</trkseg></trk>"


def build_kml(body):
    namespaces = (
        'xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2"'
    )
    return f"<kml {namespaces}><Document>{body}</Document></kml>".encode()


def build_zip(contents_by_name):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return output.getvalue()


def build_geojson_line(coordinates, **properties):
    geometry = {"type": "LineString", "coordinates": coordinates}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def build_geojson(*features, **members):
    return json.dumps({"type": "FeatureCollection", "features": features} | members).encode()
