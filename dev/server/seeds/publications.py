def seed_current_publications() -> None:
    """Load this part of the sample range."""
