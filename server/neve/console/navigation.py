"""The entries of the sidebar."""

from dataclasses import dataclass

from flask import request
from flask_babel import LazyString, lazy_gettext

from neve.console.config import URL_PREFIX


@dataclass(frozen=True)
class Section:
    label: LazyString
    icon: str
    # First path segments of the section's pages. The sidebar links to the first one.
    path_segments: tuple[str, ...]
    is_for_administrators: bool = False

    @property
    def url(self) -> str:
        return f"{URL_PREFIX}/{self.path_segments[0]}".rstrip("/") + "/"

    @property
    def is_current(self) -> bool:
        return request.path.removeprefix(f"{URL_PREFIX}/").split("/")[0] in self.path_segments


WEBCAMS = Section(lazy_gettext("Webcams"), "video", ("webcams",))
STATIONS = Section(lazy_gettext("Stations"), "temperature-half", ("stations",))
FEEDS = Section(lazy_gettext("Feeds"), "rss", ("feeds",))

SOURCE_SECTIONS = {"webcam": WEBCAMS, "station": STATIONS, "forecast": FEEDS, "reports": FEEDS}
SECTION_GROUPS = [
    [
        Section(lazy_gettext("Today"), "gauge", ("",)),
        Section(lazy_gettext("Bulletins"), "triangle-exclamation", ("bulletins",)),
        Section(lazy_gettext("Alpine forecasts"), "wind", ("alpine-forecasts",)),
        Section(lazy_gettext("Snow reports"), "ruler-vertical", ("snow-reports",)),
        Section(lazy_gettext("Closures"), "ban", ("closures",)),
    ],
    [
        Section(lazy_gettext("Routes"), "route", ("routes",)),
        Section(lazy_gettext("Sectors and ATES"), "map", ("sectors", "ates", "terrain")),
        Section(lazy_gettext("Guidebook"), "book-open", ("guide",)),
        Section(lazy_gettext("Photos"), "image", ("photos",)),
    ],
    [WEBCAMS, STATIONS, FEEDS],
    [
        Section(lazy_gettext("Range settings"), "mountain", ("range",)),
        Section(lazy_gettext("Editors"), "users", ("editors",), is_for_administrators=True),
        Section(lazy_gettext("Audit log"), "clock-rotate-left", ("audit-log",)),
    ],
]
