"""Settings of the one mountain range that a deployment serves."""
