"""Readers of GPX, KML, KMZ and GeoJSON files."""
