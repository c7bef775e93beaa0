from dev.server.environment import SAMPLE_RANGE_DIRECTORY
from neve.guide.importer import import_guide
from neve.guide.reader import read_guide_directory


def seed_guide() -> None:
    """Load the sample guidebook, as `guide import` does."""
    import_guide(read_guide_directory(SAMPLE_RANGE_DIRECTORY / "guide"))
