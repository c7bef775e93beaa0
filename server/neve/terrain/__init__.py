"""Elevation model in, tiles and measurements out. Imports neither Flask nor SQLAlchemy."""
