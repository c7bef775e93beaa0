from datetime import datetime

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from neve.database import Model


class StoredFile(Model):
    """An immutable file in storage.

    A column that holds a key must be a foreign key to `stored_files.key`. Pruning finds the files
    that are in use through those constraints.
    """

    __tablename__ = "stored_files"

    key: Mapped[str] = mapped_column(primary_key=True)
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    md5: Mapped[str]
    last_referenced_at: Mapped[datetime]
