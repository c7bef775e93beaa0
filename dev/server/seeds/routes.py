def seed_routes() -> None:
    """Load this part of the sample range."""
