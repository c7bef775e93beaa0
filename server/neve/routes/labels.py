from flask_babel import lazy_gettext

KIND_LABELS = {"ascent": lazy_gettext("Ascent"), "descent": lazy_gettext("Descent")}
STATUS_LABELS = {"published": lazy_gettext("Published"), "draft": lazy_gettext("Draft")}
