"""Sectors: the areas that the app downloads."""
