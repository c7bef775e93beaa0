from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from neve.database import JsonObject, Model

# In increasing order of exposure.
ATES_RATINGS = ("simple", "challenging", "complex")


class AtesArea(Model):
    """The zones of one imported file."""

    __tablename__ = "ates_areas"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    # The union of the zones.
    outline: Mapped[JsonObject]

    zones: Mapped[list["AtesZone"]] = relationship(cascade="all, delete-orphan")


class AtesZone(Model):
    __tablename__ = "ates_zones"

    id: Mapped[str] = mapped_column(primary_key=True)
    area_id: Mapped[str] = mapped_column(
        ForeignKey("ates_areas.id", ondelete="CASCADE"), index=True
    )
    rating: Mapped[str]
    geometry: Mapped[JsonObject]
