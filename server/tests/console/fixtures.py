"""Fixtures for tests of console pages."""
