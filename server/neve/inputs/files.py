from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from neve.errors import InputError


def read_input_file(path: Path, max_size_mb: int) -> bytes:
    """Refuse a file above `max_size_mb` without reading it."""
    validate_file_size(path.stat().st_size, max_size_mb)
    return path.read_bytes()


def validate_file_size(size_bytes: int, max_size_mb: int) -> None:
    if size_bytes > max_size_mb * 1_000_000:
        raise InputError("The file is larger than %(limit)s MB.", limit=max_size_mb)


@contextmanager
def name_file_in_errors(file_name: str | Path) -> Iterator[None]:
    """Prefix an InputError of the block with `file_name`."""
    try:
        yield
    except InputError as error:
        raise InputError("%(file_name)s: %(cause)s", file_name=file_name, cause=error) from error
