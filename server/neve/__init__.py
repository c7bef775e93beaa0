"""The Névé server."""
