from flask_babel import lazy_gettext

from neve.ates.service import MAX_NAME_LENGTH
from neve.console.fields import TextField
from neve.console.forms import ConsoleForm
from neve.maps.uploads import create_polygon_upload_field


class AreaUploadForm(ConsoleForm):
    file = create_polygon_upload_field(lazy_gettext("Zone file"))
    name = TextField(lazy_gettext("Area name"), max_length=MAX_NAME_LENGTH)
