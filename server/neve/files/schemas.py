from typing import Any

from marshmallow import fields

from neve.files.service import get_file_url


class FileUrl(fields.String):
    """Serializes a storage key as its URL."""

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> str | None:
        return get_file_url(value) if value else None
