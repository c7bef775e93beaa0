"""Filters and sorts the console's list of routes."""

from flask_sqlalchemy.pagination import Pagination
from sqlalchemy import select
from sqlalchemy.orm import defer, selectinload

from neve.console.formatting import localize_field
from neve.console.search import has_search_words, normalize_search_text, paginate_by_ids
from neve.extensions import db
from neve.routes.models import Route

PAGE_SIZE = 25


def paginate_routes(query: str, sector_id: str, status: str) -> Pagination:
    """Return the requested page, sorted by name. An empty filter matches every route."""
    columns = select(Route.id, Route.name_fr, Route.name_en, Route.sector_id, Route.is_published)
    rows = [
        row
        for row in db.session.execute(columns.order_by(Route.id))
        if sector_id in ("", row.sector_id)
        and status in ("", "published" if row.is_published else "draft")
        and has_search_words(query, row.name_fr, row.name_en)
    ]
    rows.sort(key=lambda row: normalize_search_text(localize_field(row, "name")))
    routes = select(Route).options(
        defer(Route.geometry), defer(Route.profile), selectinload(Route.photo_links)
    )
    return paginate_by_ids(routes, Route.id, [row.id for row in rows], PAGE_SIZE)
