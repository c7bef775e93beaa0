from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from neve.database import Model
from neve.maps.models import ArchiveColumns


class SectorMap(ArchiveColumns, Model):
    """A sector's extracts of the range-wide archives, and its map image."""

    __tablename__ = "sector_maps"

    sector_id: Mapped[str] = mapped_column(
        ForeignKey("sectors.id", ondelete="CASCADE"), primary_key=True
    )
    image_key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"))
    thumbnail_key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"))

    @property
    def file_keys(self) -> list[str]:
        return [*self.archive_keys.values(), self.image_key, self.thumbnail_key]


class Sector(Model):
    __tablename__ = "sectors"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    bbox: Mapped[list[float]]

    map: Mapped[SectorMap | None] = relationship(cascade="all, delete-orphan")
