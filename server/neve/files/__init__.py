"""Content-addressed files: archives and images."""
