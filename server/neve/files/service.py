"""Stores, reads and prunes content-addressed files."""

import hashlib
import os
from datetime import timedelta
from pathlib import Path
from typing import Any

from sqlalchemy import delete, select, union, update
from sqlalchemy.dialects.postgresql import insert

from neve.clock import get_current_time
from neve.database import Model
from neve.extensions import db
from neve.files.models import StoredFile
from neve.storage import get_storage

# A phone can finish a download of a superseded sector version during this time.
UNREFERENCED_FILE_RETENTION = timedelta(days=7)
KEY_DIGEST_LENGTH = 24


def store_file(source: Any, extension: str) -> StoredFile:
    """Store the seekable binary file `source` under a key derived from its content."""
    source.seek(0)
    digest = hashlib.file_digest(source, "sha256").hexdigest()
    source.seek(0)
    md5 = hashlib.file_digest(source, "md5").hexdigest()
    size_bytes = source.seek(0, os.SEEK_END)
    key = f"{digest[:KEY_DIGEST_LENGTH]}.{extension}"
    now = get_current_time()

    # The upsert comes first: its row lock excludes a concurrent prune of the same key.
    stored_file = db.session.scalars(
        insert(StoredFile)
        .values(key=key, size_bytes=size_bytes, md5=md5, last_referenced_at=now)
        .on_conflict_do_update(index_elements=[StoredFile.key], set_={"last_referenced_at": now})
        .returning(StoredFile)
    ).one()
    source.seek(0)
    get_storage().write_file(key, source)
    return stored_file


def read_stored_file(stored_file: StoredFile) -> bytes:
    return b"".join(get_storage().read_range(stored_file.key, 0, stored_file.size_bytes))


def copy_stored_file(key: str, destination_path: Path) -> None:
    size_bytes = db.session.get_one(StoredFile, key).size_bytes
    with destination_path.open("wb") as destination:
        destination.writelines(get_storage().read_range(key, 0, size_bytes))


def get_file_url(key: str) -> str:
    """Return the URL of `key`, relative to the API's base URL."""
    return f"/files/{key}"


def prune_unreferenced_files() -> None:
    """Delete the files that no row has referenced for UNREFERENCED_FILE_RETENTION."""
    now = get_current_time()
    key_queries = [
        select(foreign_key.parent)
        for table in Model.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is StoredFile.__table__
    ]
    db.session.execute(
        update(StoredFile)
        .where(StoredFile.key.in_(union(*key_queries)))
        .values(last_referenced_at=now)
    )
    expired_keys = db.session.scalars(
        delete(StoredFile)
        .where(StoredFile.last_referenced_at < now - UNREFERENCED_FILE_RETENTION)
        .returning(StoredFile.key)
    )
    for key in expired_keys:
        get_storage().delete_file(key)
