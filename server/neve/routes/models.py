from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from neve.database import JsonObject, Model
from neve.photos.models import Photo

KINDS = ("ascent", "descent")
DIFFICULTIES = (1, 2, 3, 4)
MAX_ID_LENGTH = 80
MAX_NAME_LENGTH = 200
MAX_CHARACTERISTICS_LENGTH = 10_000


class RoutePhoto(Model):
    __tablename__ = "route_photos"

    route_id: Mapped[str] = mapped_column(
        ForeignKey("routes.id", ondelete="CASCADE"), primary_key=True
    )
    photo_id: Mapped[str] = mapped_column(ForeignKey("photos.id"), primary_key=True, index=True)
    position: Mapped[int]

    photo: Mapped[Photo] = relationship(lazy="joined", innerjoin=True)


class Route(Model):
    """A route. Change it inside `service.edit_routes`, which records the change for phones."""

    __tablename__ = "routes"
    __table_args__ = (
        CheckConstraint(
            "NOT is_published OR num_nulls(sector_id, difficulty, ates) = 0",
            name="published_is_complete",
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    sector_id: Mapped[str | None] = mapped_column(ForeignKey("sectors.id"), index=True)
    name_fr: Mapped[str] = mapped_column(default="")
    name_en: Mapped[str] = mapped_column(default="")
    kind: Mapped[str]
    difficulty: Mapped[int | None]
    ates: Mapped[str | None]
    characteristics_fr: Mapped[str] = mapped_column(default="")
    characteristics_en: Mapped[str] = mapped_column(default="")
    geometry: Mapped[JsonObject]
    premium: Mapped[bool] = mapped_column(default=True)
    is_published: Mapped[bool] = mapped_column(default=False)
    # Null until an editor overrides `proposed_cells`.
    edited_cells: Mapped[list[str] | None]
    overhead_cells: Mapped[list[str]] = mapped_column(default=list)
    updated_at: Mapped[datetime]

    # Derived from `geometry`, the elevation model and the range's settings.
    length_km: Mapped[float]
    elevation_gain_m: Mapped[int]
    elevation_loss_m: Mapped[int]
    max_slope_deg: Mapped[int | None]
    aspect: Mapped[str | None]
    profile: Mapped[list[list[float | None]]] = mapped_column(JSONB)
    proposed_cells: Mapped[list[str]]
    in_forecast_area: Mapped[bool]

    photo_links: Mapped[list[RoutePhoto]] = relationship(
        order_by=RoutePhoto.position, cascade="all, delete-orphan"
    )

    @property
    def missing_columns(self) -> list[str]:
        """The columns that need a value before the route can be published."""
        return [name for name in ("sector_id", "ates", "difficulty") if getattr(self, name) is None]

    @property
    def is_complete(self) -> bool:
        return not self.missing_columns

    @property
    def cells(self) -> list[str]:
        return self.proposed_cells if self.edited_cells is None else self.edited_cells

    @property
    def photos(self) -> list[Photo]:
        return [link.photo for link in self.photo_links]

    @property
    def photo_ids(self) -> list[str]:
        return [photo.id for photo in self.photos]


class RouteChange(Model):
    """A change that phones must receive. It outlives its route, so `route_id` is no foreign key."""

    __tablename__ = "route_changes"

    changed_at: Mapped[datetime] = mapped_column(primary_key=True)
    route_id: Mapped[str] = mapped_column(primary_key=True)
