"""Zones rated on the Avalanche Terrain Exposure Scale."""
