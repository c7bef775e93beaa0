"""Avalanche bulletins: drafts, immutable revisions and the end of the season."""
