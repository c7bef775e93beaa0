"""Downloads the range's current product into a draft."""

import shapely
from flask import current_app
from shapely.geometry import shape

from neve.bulletins.avalanche_canada.reader import (
    MAX_PRODUCT_SIZE_MB,
    Product,
    merge_languages,
    parse_product,
)
from neve.bulletins.content import LANGUAGES, get_day_date
from neve.bulletins.drafts import DraftValues, create_draft, list_open_drafts, shift_days
from neve.bulletins.models import BulletinDraft
from neve.bulletins.service import lock_bulletins
from neve.clock import get_current_time
from neve.errors import InputError
from neve.feeds.http import fetch_url
from neve.mountain_range.service import require_range


def fetch_current_product() -> Product:
    """Download both languages of the product that covers the range's forecast area."""
    mountain_range = require_range()
    area = mountain_range.forecast_area
    point = (shape(area) if area else shapely.box(*mountain_range.bounds)).representative_point()
    base_url = current_app.config["AVALANCHE_CANADA_URL"].rstrip("/")
    products = []
    for language in LANGUAGES:
        result = fetch_url(
            f"{base_url}/forecasts/{language}/products/point",
            params={"lat": f"{point.y:.4f}", "long": f"{point.x:.4f}"},
            max_bytes=MAX_PRODUCT_SIZE_MB * 1_000_000,
        )
        products.append(parse_product(result.content, None, mountain_range.time_zone))
    return merge_languages(products)


def start_product_draft(product: Product, editor_name: str) -> BulletinDraft:
    """Return the open draft that was imported from `product`, creating it if there is none."""
    if product.is_off_season:
        raise InputError("Avalanche Canada reports that the season has ended.")
    if product.valid_until <= get_current_time():
        raise InputError("The latest Avalanche Canada product has expired.")
    lock_bulletins()
    content = shift_days(product.content, get_day_date(product.content["days"][0]))
    for draft in list_open_drafts():
        if draft.origin == "import" and draft.initial_content == content:
            return draft
    values = DraftValues(content, None, product.valid_until, next_update_at=None)
    return create_draft("import", None, values, editor_name)
