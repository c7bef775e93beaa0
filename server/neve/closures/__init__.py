"""Dated notices that close a sector or a route."""
