def seed_editors() -> None:
    """Load this part of the sample range."""
