"""Webcams and their recent frames."""
