def seed_terrain() -> None:
    """Load this part of the sample range."""
