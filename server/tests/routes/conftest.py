import pytest

from tests.maps.builders import create_range_map
from tests.sectors.builders import create_sector


@pytest.fixture
def sector(mountain_range):
    return create_sector(id="summit", name="Summit", bbox=[-63.01, 48.54, -62.99, 48.56])


@pytest.fixture
def range_map(sector):
    """A 35° slope that faces east, under one sector."""
    return create_range_map()
