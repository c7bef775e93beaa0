from flask_babel import lazy_gettext
from wtforms.validators import InputRequired

from neve.console.fields import TextField
from neve.console.forms import ConsoleForm
from neve.maps.uploads import create_polygon_upload_field
from neve.sectors.importer import MAX_NAME_LENGTH


class SectorUploadForm(ConsoleForm):
    file = create_polygon_upload_field(lazy_gettext("Sector file"))


class SectorForm(ConsoleForm):
    name = TextField(lazy_gettext("Name"), [InputRequired()], max_length=MAX_NAME_LENGTH)
