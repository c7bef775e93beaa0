"""Imports forecast products of Avalanche Canada."""
