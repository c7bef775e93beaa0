from flask_babel import lazy_gettext
from wtforms.validators import Regexp

from neve.console.fields import TextField
from neve.feeds.forms import SourceForm

HEADER_VALUE_PATTERN = r"[ -~]*\Z"


class ReportSourceForm(SourceForm):
    api_key = TextField(
        lazy_gettext("API key (optional)"),
        [
            Regexp(
                HEADER_VALUE_PATTERN,
                message=lazy_gettext("A key has no accents or line breaks. Paste it again."),
            )
        ],
    )
