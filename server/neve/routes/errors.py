from collections.abc import Iterator
from contextlib import contextmanager

from neve.errors import InputError


@contextmanager
def name_route_in_errors(name: str) -> Iterator[None]:
    """Prefix an InputError of the block with the route's `name`."""
    try:
        yield
    except InputError as error:
        raise InputError("Route “%(name)s”: %(cause)s", name=name, cause=error) from error
