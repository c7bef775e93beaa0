def seed_guide() -> None:
    """Load this part of the sample range."""
