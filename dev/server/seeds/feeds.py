def seed_feeds() -> None:
    """Load this part of the sample range."""
