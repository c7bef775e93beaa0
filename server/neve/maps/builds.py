"""The queue of the terrain and sector imports that editors request."""

import logging
from collections.abc import Sequence
from contextlib import nullcontext

from flask_babel import force_locale
from sqlalchemy import select, update

from neve.clock import get_current_time
from neve.console.i18n import translate_error
from neve.console.live import emit_event
from neve.errors import InputError
from neve.extensions import db
from neve.maps.importer import import_terrain
from neve.maps.models import MapBuild
from neve.maps.service import create_local_copy, try_lock_maps
from neve.maps.uploads import read_polygon_upload
from neve.sectors.importer import parse_sectors
from neve.sectors.service import import_sectors
from neve.terrain.build import ProgressCallback

BUILD_TOPIC = "map-builds"
# A build that terminates its worker, for lack of memory for example, must not block the queue.
MAX_ATTEMPT_COUNT = 2
RECENT_BUILD_COUNT = 5
# GDAL reads the position of an SRTM tile from the start of its name, such as N48W067.
SRTM_NAME_LENGTH = 7

logger = logging.getLogger(__name__)


def add_build(kind: str, file_name: str, source_key: str, osm_key: str | None = None) -> MapBuild:
    build = MapBuild(
        kind=kind,
        file_name=file_name,
        source_key=source_key,
        osm_key=osm_key,
        requested_at=get_current_time(),
    )
    db.session.add(build)
    return build


def list_recent_builds() -> Sequence[MapBuild]:
    query = select(MapBuild).order_by(MapBuild.id.desc()).limit(RECENT_BUILD_COUNT)
    return db.session.scalars(query).all()


def claim_next_build() -> MapBuild | None:
    """Return the oldest unfinished build, unless another import is in progress.

    A worker holds the lock for a whole build, so a "running" build found here was interrupted.
    """
    query = select(MapBuild).where(MapBuild.status.in_(["queued", "running"])).order_by(MapBuild.id)
    return db.session.scalar(query.limit(1)) if try_lock_maps() else None


def run_build(build: MapBuild) -> None:
    """Import the build's files and record the result. A failure changes nothing else."""
    try:
        # A rollback of the whole transaction would release the lock.
        with db.session.begin_nested():
            _start_attempt(build)
            _import_files(build, _create_progress_callback(build.id))
        build.status = "succeeded"
    except InputError as error:
        _record_failure(build, error)
    except Exception:
        logger.exception("Map build %s failed.", build.id)
        _record_failure(build, InputError("An unexpected error occurred. See the server's log."))
    build.source_key = build.osm_key = None


def _start_attempt(build: MapBuild) -> None:
    if build.attempt_count >= MAX_ATTEMPT_COUNT:
        raise InputError("The server stopped each time that it built this file.")
    _publish_state(
        build.id, status="running", progress_pct=0, attempt_count=build.attempt_count + 1
    )


def _import_files(build: MapBuild, report_progress: ProgressCallback) -> None:
    source_key = str(build.source_key)
    if build.kind == "sectors":
        sectors = parse_sectors(read_polygon_upload(source_key), build.file_name)
        import_sectors(sectors, report_progress)
        return
    with (
        create_local_copy(source_key, build.file_name[:SRTM_NAME_LENGTH]) as model_path,
        create_local_copy(build.osm_key) if build.osm_key else nullcontext() as osm_path,
    ):
        import_terrain(model_path, osm_path, report_progress=report_progress)


def _create_progress_callback(build_id: int) -> ProgressCallback:
    published_pct = 0

    def report_progress(fraction: float) -> None:
        nonlocal published_pct
        if int(fraction * 100) > published_pct:
            published_pct = int(fraction * 100)
            _publish_state(build_id, progress_pct=published_pct)

    return report_progress


def _publish_state(build_id: int, **values: object) -> None:
    """Commit on another connection, because the import's transaction stays open."""
    with db.engine.begin() as connection:
        connection.execute(update(MapBuild).where(MapBuild.id == build_id).values(**values))
    emit_event(BUILD_TOPIC, "progress")


def _record_failure(build: MapBuild, error: InputError) -> None:
    build.status = "failed"
    build.error_en = str(error)
    with force_locale("fr"):
        build.error_fr = translate_error(error)
