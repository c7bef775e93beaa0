from collections.abc import Iterator
from contextlib import contextmanager

from neve.errors import InputError


@contextmanager
def name_photo_in_errors(file_name: str) -> Iterator[None]:
    """Prefix an InputError of the block with the photo's `file_name`."""
    try:
        yield
    except InputError as error:
        raise InputError("Photo %(name)s: %(cause)s", name=file_name, cause=error) from error
