from flask_babel import lazy_gettext
from flask_wtf.file import FileRequired

from neve.console.fields import UploadField
from neve.console.forms import ConsoleForm
from neve.terrain.osm import MAX_EXTRACT_SIZE_MB

MAX_MODEL_SIZE_MB = 500
# Both files, and 1 MB for the multipart encoding.
MAX_REQUEST_BYTES = (MAX_MODEL_SIZE_MB + MAX_EXTRACT_SIZE_MB + 1) * 10**6


class TerrainForm(ConsoleForm):
    model = UploadField(
        lazy_gettext("Elevation model"),
        [FileRequired()],
        max_bytes=MAX_MODEL_SIZE_MB * 10**6,
        extensions=("tif", "tiff", "hgt", "zip"),
    )
    extract = UploadField(
        lazy_gettext("OpenStreetMap extract"),
        max_bytes=MAX_EXTRACT_SIZE_MB * 10**6,
        extensions=("pbf", "osm"),
    )
