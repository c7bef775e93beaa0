"""Ascent and descent routes."""
