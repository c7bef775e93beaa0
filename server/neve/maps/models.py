from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from neve.database import JsonObject, Model

RANGE_MAP_ID = 1


class ArchiveColumns:
    """The three PMTiles archives of an area."""

    elevation_key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"))
    slope_key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"))
    vector_key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"))
    # Archive name to {"size_bytes": ..., "min_zoom": ..., "max_zoom": ...}.
    archive_properties: Mapped[JsonObject]

    @property
    def archive_keys(self) -> dict[str, str]:
        return {"elevation": self.elevation_key, "slope": self.slope_key, "vector": self.vector_key}

    @property
    def archives(self) -> JsonObject:
        return {
            name: {"key": key, **self.archive_properties[name]}
            for name, key in self.archive_keys.items()
        }


class RangeMap(ArchiveColumns, Model):
    """The range-wide archives and the sources that they were built from."""

    __tablename__ = "range_map"
    __table_args__ = (CheckConstraint(f"id = {RANGE_MAP_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=RANGE_MAP_ID)
    bounds: Mapped[list[float]]
    resolution_m: Mapped[float]
    model_key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"))
    osm_key: Mapped[str | None] = mapped_column(ForeignKey("stored_files.key"))


class MapBuild(Model):
    """A terrain or sector import that an editor requested. This table is the queue."""

    __tablename__ = "map_builds"

    id: Mapped[int] = mapped_column(primary_key=True)
    # "terrain" or "sectors".
    kind: Mapped[str]
    # "queued", "running", "succeeded" or "failed".
    status: Mapped[str] = mapped_column(default="queued")
    file_name: Mapped[str]
    # Both keys are cleared when the build ends, so that the uploads are pruned.
    source_key: Mapped[str | None] = mapped_column(ForeignKey("stored_files.key"))
    osm_key: Mapped[str | None] = mapped_column(ForeignKey("stored_files.key"))
    progress_pct: Mapped[int] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    error_fr: Mapped[str] = mapped_column(default="")
    error_en: Mapped[str] = mapped_column(default="")
    requested_at: Mapped[datetime]
